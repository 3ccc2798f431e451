import { expect, test } from "vitest";

import type { LngLat } from "../platform/bounds";
import { walkingRoute } from "./walking-route";

const order = (points: Record<string, LngLat>, start?: LngLat) =>
  walkingRoute(
    Object.entries(points).map(([name, at]) => ({ name, at })),
    start,
  )
    .map(({ name }) => name)
    .join("");

test("each stop is the nearest to the one before, from wherever the walk starts", () => {
  const street: Record<string, LngLat> = {
    c: [3, 0],
    a: [0, 0],
    d: [7, 0],
    b: [2, 0],
  };
  expect(order(street)).toBe("abcd");
  expect(order(street, [3.1, 0])).toBe("cbad");
  expect(order({})).toBe("");
});

test("in Alaska a degree east is nearer than two thirds of a degree north", () => {
  expect(order({ n: [-150, 61.66], e: [-149, 61] }, [-150, 61])).toBe("en");
});
