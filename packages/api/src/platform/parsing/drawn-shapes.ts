import type { Shape } from "@field/rules/platform/bounds";
import type { PointTest } from "@field/rules/platform/point-in-polygon";
import { shapeTest } from "@field/rules/platform/point-in-polygon";

import { refuse } from "../errors";
import { PARSE_LIMITS } from "./parse-limits";

/** A test for each of a request's shapes. Together they refuse to go on once they cost far more than outlines do. */
export function drawnShapeTests(shapes: Shape[]): PointTest[] {
  const { edgesPerPoint, spareEdges } = PARSE_LIMITS;
  const effort = { edges: 0 };
  return shapes.map((shape) => {
    const contains = shapeTest(shape, effort);
    return (lng, lat) => {
      effort.edges = Math.max(0, effort.edges - edgesPerPoint);
      if (effort.edges > spareEdges)
        throw refuse(
          "BAD_REQUEST",
          "A drawn shape doubles back too many times. Draw it again with a simpler outline.",
        );
      return contains(lng, lat);
    };
  });
}
