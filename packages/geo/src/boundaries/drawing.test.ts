import { expect, test } from "vitest";

import { layerAreas } from "@field/rules/map/layer-areas";
import { polygonsOf } from "@field/rules/platform/bounds";
import { shapeTest } from "@field/rules/platform/point-in-polygon";
import { seededRandom } from "@field/rules/platform/seeded-random";

import { approximateOutlines } from "./approximate-outlines";
import { packShapes } from "./pack-shapes";

const unpacked = (shapes) =>
  layerAreas({
    areas: shapes.map(() => ({ id: "", label: "" })),
    topology: packShapes(shapes),
  }).map(({ geometry }) => geometry);

function expectEachPointInOne(shapes, [west, south, east, north]) {
  const random = seededRandom(3);
  const tests = shapes.map((shape) => shapeTest(shape));
  const holders = Array.from({ length: 5_000 }, () => {
    const [lng, lat] = [
      west + random.next() * (east - west),
      south + random.next() * (north - south),
    ];
    return tests.filter((contains) => contains(lng, lat)).length;
  });
  expect(new Set(holders)).toEqual(new Set([1]));
}

test("neighbours with a long ragged border are simplified with no gap, and a speck stays tappable", () => {
  const random = seededRandom(1);
  const border = Array.from({ length: 20_001 }, (_, at) => [
    Math.sin(at / 150) / 20 + random.next() / 5_000,
    at / 20_000,
  ]);
  const speck = [
    [2, 0],
    [2.0003, 0],
    [2.0003, 0.0003],
    [2, 0.0003],
    [2, 0],
  ];
  const shapes = [
    [...border, [-1, 1], [-1, 0], border[0]],
    [...border, [1, 1], [1, 0], border[0]].reverse(),
    speck,
  ].map((ring) => ({ type: "Polygon", coordinates: [ring] }));

  const [west, east, small] = unpacked(shapes);
  expect(polygonsOf(west).flat(2).length).toBeLessThanOrEqual(4_010);
  expectEachPointInOne([west, east], [-0.06, 0.01, 0.06, 0.99]);
  expect(shapeTest(small)(2.00015, 0.00015)).toBe(true);
});

test("approximate outlines hold their own voters, and meet without gaps or overlaps", () => {
  const random = seededRandom(2);
  const areas = [0, 1, 2, 3].map((area) =>
    Array.from({ length: 200 }, () => [
      -87 + ((area % 2) + random.next()) / 50,
      30 + (Math.floor(area / 2) + random.next()) / 50,
    ]),
  );
  const outlines = approximateOutlines(areas);
  areas.forEach((points, area) => {
    const contains = shapeTest(outlines[area]);
    expect(
      points.filter(([lng, lat]) => !contains(lng, lat)).length,
    ).toBeLessThanOrEqual(1);
  });
  expectEachPointInOne(unpacked(outlines), [-86.999, 30.001, -86.961, 30.039]);
});

test("an area inside another is a hole in it, and an area in two places has two parts", () => {
  const areas = [[], []];
  for (let x = 0; x < 20; x++)
    for (let y = 0; y < 9; y++) {
      const isInner = y > 2 && y < 6 && x % 10 > 2 && x % 10 < 6;
      areas[+isInner].push([-87 + x / 1e3, 30 + y / 1e3]);
    }
  const outlines = approximateOutlines(areas);
  expect(
    outlines.map(({ coordinates }) => coordinates.map(({ length }) => length)),
  ).toEqual([[3], [1, 1]]);
  expectEachPointInOne(unpacked(outlines), [-87, 30, -86.981, 30.008]);
});

test("a stray pin draws no island", () => {
  const block = (west) =>
    Array.from({ length: 25 }, (_, at) => [
      west + (at % 5) / 1e3,
      30 + Math.floor(at / 5) / 1e3,
    ]);
  const [first] = approximateOutlines([
    [...block(-87), [-86.9925, 30.0025]],
    block(-86.995),
  ]);
  expect(first.coordinates).toHaveLength(1);
});

test.each([1, 2, 3, 6])(
  "%i voters in a straight line still get outlines",
  (count) => {
    const areas = Array.from({ length: count }, (_, at) => [
      [-87 + at / 100, 30],
    ]);
    const outlines = unpacked(approximateOutlines([...areas, []]));
    expect(
      areas.map(([[lng, lat]], at) => shapeTest(outlines[at])(lng, lat)),
    ).toEqual(areas.map(() => true));
    expect(outlines.at(-1)).toBeNull();
  },
);

test("an area with nothing to draw keeps its place, so that later ones keep their labels", () => {
  const triangle = (west, height) => ({
    type: "Polygon" as const,
    coordinates: [
      [
        [west, 0],
        [west + 1, 0],
        [west + 1, height],
        [west, 0],
      ],
    ],
  });
  const { geometries } = packShapes([null, triangle(0, 1e-9), triangle(2, 1)])
    .objects.areas;
  expect(geometries.map(({ type }) => !!type)).toEqual([false, false, true]);
});
