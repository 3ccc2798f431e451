import { sumBy } from "es-toolkit/math/sumBy";

import type { Shape } from "@field/rules/platform/bounds";
import { shapeTest } from "@field/rules/platform/point-in-polygon";
import type { BuildingDot } from "@field/validators/doors/turfs";

export interface DotCount {
  doors: number;
  voters: number;
  votersInTurfs: number;
}

/** By the server's own rule, so that the count while drawing is the count that is saved. */
export function countInside(
  dots: BuildingDot[],
  shape: Shape | undefined,
): DotCount {
  const isInside = shape && shapeTest(shape);
  const inside = isInside
    ? dots.filter(([lng, lat]) => isInside(lng, lat))
    : [];
  const sum = (column: 2 | 3 | 4) => sumBy(inside, (dot) => dot[column]);
  return { doors: sum(2), voters: sum(3), votersInTurfs: sum(4) };
}
