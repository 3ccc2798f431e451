import type { Bounds, LngLat } from "@field/rules/platform/bounds";

import { dotsAlong } from "./dots-along";

const dots = (view: Bounds, ...path: LngLat[]) => [...dotsAlong(path, 1, view)];

test("a path is dotted evenly, with one dot at each turn", () => {
  expect(dots([-9, -9, 9, 9], [0, 0], [2, 0], [2, 2])).toEqual([
    [0, 0],
    [1, 0],
    [2, 0],
    [2, 1],
  ]);
});

test("a leg from far away gets only the dots in view, where the whole leg has them", () => {
  expect(dots([-2.5, -1, 0.5, 1], [-64, 0], [64, 0])).toEqual([
    [-2, 0],
    [-1, 0],
    [0, 0],
  ]);
});

test("a leg that passes the view by gets no dots", () => {
  expect(dots([0, 0, 1, 1], [-5, 3], [5, 3], [5, -5])).toEqual([]);
});
