import fc from "fast-check";
import type { Polygon } from "geojson";
import { expect, test } from "vitest";

import { areaFinder, shapeTest } from "./point-in-polygon";

const ring = (west, south, east, north) => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
  [west, south],
];
const polygon = (...coordinates): Polygon => ({ type: "Polygon", coordinates });

test("a hole is outside its shape, and an island in the hole is inside", () => {
  const contains = shapeTest({
    type: "MultiPolygon",
    coordinates: [[ring(0, 0, 9, 9), ring(3, 3, 6, 6)], [ring(4, 4, 5, 5)]],
  });
  expect([
    contains(1, 1),
    contains(3.5, 3.5),
    contains(4.5, 4.5),
    contains(10, 1),
  ]).toEqual([true, false, true, false]);
});

test("a ring that does not repeat its first corner is closed all the same", () => {
  const contains = shapeTest(
    polygon([
      [0, 0],
      [4, 0],
      [4, 4],
    ]),
  );
  expect([contains(3, 1), contains(1, 3)]).toEqual([true, false]);
});

test("a point on a shared edge or corner is in exactly one area", () => {
  const quarters = [
    ring(0, 0, 1, 1),
    ring(1, 0, 2, 1),
    ring(0, 1, 1, 2),
    ring(1, 1, 2, 2),
  ].map((quarter) => shapeTest(polygon(quarter)));
  for (const [lng, lat] of [
    [1, 1],
    [1, 0.5],
    [0.5, 1],
    [1, 1.5],
    [1.5, 1],
  ]) {
    expect(quarters.filter((contains) => contains(lng, lat))).toHaveLength(1);
  }
});

test("a point along a slanted shared edge is in exactly one area, however it rounds", () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  fc.assert(
    fc.property(
      between(-87.09, -87.01),
      between(-87.09, -87.01),
      between(0.01, 0.99),
      (from, to, along) => {
        const [low, high] = [
          [from, 30.6],
          [to, 30.7],
        ];
        const sides = [-87.1, -87].map((far) =>
          shapeTest(
            polygon(
              far < from
                ? [low, high, [far, 30.7], [far, 30.6]]
                : [high, low, [far, 30.6], [far, 30.7]],
            ),
          ),
        );
        expect(
          sides.filter((contains) =>
            contains(from + (to - from) * along, 30.6 + 0.1 * along),
          ),
        ).toHaveLength(1);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test("the finder gives the first of overlapping shapes, and -1 outside them all", () => {
  const find = areaFinder([
    polygon(ring(0, 0, 2, 2)),
    polygon(ring(1, 1, 3, 3)),
  ]);
  expect([find(1.5, 1.5), find(2.5, 2.5), find(2.5, 0.5), find(9, 9)]).toEqual([
    0, 1, -1, -1,
  ]);
  expect(areaFinder([])(0, 0)).toBe(-1);
});

test("bands, cells and grids never change the answer, however tangled the shapes", () => {
  const plainlyHolds = (corners, [x, y]) =>
    corners.filter((from, at) => {
      const [low, high] = [from, corners.at(at - 1)].sort(
        (a, b) => a[1] - b[1],
      );
      const slope = (high[0] - low[0]) / (high[1] - low[1]);
      return y >= low[1] && y < high[1] && x < low[0] + (y - low[1]) * slope;
    }).length %
      2 ===
    1;
  const some = (item, minLength, maxLength) =>
    fc.array(item, { minLength, maxLength, size: "max" });
  const point = fc.tuple(fc.nat(200), fc.nat(200));
  const rings = fc.oneof(
    some(some(point, 3, 150), 1, 3),
    some(some(point, 3, 4), 1, 120),
  );
  fc.assert(
    fc.property(rings, some(point, 50, 50), (all, points) => {
      const find = areaFinder(all.map((corners) => polygon(corners)));
      expect(points.map(([x, y]) => find(x, y))).toEqual(
        points.map((at) =>
          all.findIndex((corners) => plainlyHolds(corners, at)),
        ),
      );
    }),
    { seed: 1, numRuns: 100 },
  );
});
