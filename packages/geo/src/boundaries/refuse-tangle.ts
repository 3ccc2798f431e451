import type { Shape } from "@field/rules/platform/bounds";
import { boundsOf } from "@field/rules/platform/bounds";
import { areaFinder } from "@field/rules/platform/point-in-polygon";
import { seededRandom } from "@field/rules/platform/seeded-random";

import { GeoFileError } from "../files/geo-file-error";
import { BOUNDARY_LIMITS } from "./boundary";

const TRIAL_POINTS = 500;

/** Places some trial points, and refuses shapes in which placing a campaign's voters would stall the server. */
export function refuseTangle(shapes: Shape[]): void {
  const effort = { edges: 0 };
  const findArea = areaFinder(shapes, effort);
  const boxes = shapes.map(boundsOf);
  const random = seededRandom(1);
  for (let trial = 0; trial < TRIAL_POINTS; trial++) {
    const [west, south, east, north] = random.pick(boxes);
    findArea(
      west + random.next() * (east - west),
      south + random.next() * (north - south),
    );
    if (effort.edges > TRIAL_POINTS * BOUNDARY_LIMITS.edgesPerPoint)
      throw new GeoFileError(
        "This file's areas overlap or double back hundreds of times. Export one set of precincts or districts.",
      );
  }
}
