import { expect, test } from "vitest";

import type { Shape } from "./bounds";
import { innerPointOf } from "./inner-point";
import { shapeTest } from "./point-in-polygon";

const ring = (...xy: number[]) =>
  [...xy, xy[0], xy[1]].flatMap((x, at, all) =>
    at % 2 ? [] : [[x, all[at + 1]]],
  );

test.each<[string, Shape]>([
  [
    "a horseshoe",
    {
      type: "Polygon",
      coordinates: [ring(0, 0, 9, 0, 9, 9, 7, 9, 7, 1, 1, 1, 1, 9, 0, 9)],
    },
  ],
  [
    "a ring",
    {
      type: "Polygon",
      coordinates: [ring(0, 0, 9, 0, 9, 9, 0, 9), ring(2, 2, 8, 2, 8, 8, 2, 8)],
    },
  ],
  [
    "two islands",
    {
      type: "MultiPolygon",
      coordinates: [
        [ring(0, 0, 1, 0, 1, 1, 0, 1)],
        [ring(6, 6, 9, 6, 9, 9, 6, 9)],
      ],
    },
  ],
])("the label of %s sits on its land", (_name, shape) => {
  expect(shapeTest(shape)(...innerPointOf(shape))).toBe(true);
});
