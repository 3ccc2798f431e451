import { sumBy } from "es-toolkit";

import type { Point } from "../point";
import { METRES_PER_DEGREE } from "../point";
import type { StreetEdge } from "./street-edge";

const CORNER_METRES = 14;
const SETBACK_METRES = 9;

/** The point a fraction of the way along a line, clear of its corners and set back from one side. */
export function pointBeside(
  line: StreetEdge["line"],
  fraction: number,
  onLeft: boolean,
): Point {
  const [firstLng, firstLat] = line[0]!;
  const metresPerLng = METRES_PER_DEGREE * Math.cos((firstLat * Math.PI) / 180);
  const steps = line.slice(1).map(([lng, lat], at) => {
    const start = line[at]!;
    const east = (lng - start[0]) * metresPerLng;
    const north = (lat - start[1]) * METRES_PER_DEGREE;
    return {
      start,
      east,
      north,
      length: Math.sqrt(east * east + north * north),
    };
  });
  const total = sumBy(steps, (step) => step.length);
  const corner = Math.min(CORNER_METRES, total / 4);
  let remaining = corner + fraction * (total - 2 * corner);
  for (const { start, east, north, length } of steps) {
    if (length > 0 && remaining <= length) {
      const along = remaining / length;
      const aside = (onLeft ? SETBACK_METRES : -SETBACK_METRES) / length;
      return {
        lng: start[0] + (east * along - north * aside) / metresPerLng,
        lat: start[1] + (north * along + east * aside) / METRES_PER_DEGREE,
      };
    }
    remaining -= length;
  }
  return { lng: firstLng, lat: firstLat };
}
