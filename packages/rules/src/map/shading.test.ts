import { expect, test } from "vitest";

import { MAP_THEMES } from "../platform/map-themes";
import { metricText, shadeOf, shadeSteps } from "./shading";

const COLORS = ["a", "b", "c", "d", "e"];

test("one huge area does not wash out the others", () => {
  const values = [110, 120, 230, 240, 350, 360, 470, 480, 590, 90_000];
  const steps = shadeSteps("matching", values, COLORS);
  expect(steps.map(({ from }) => from)).toEqual([110, 230, 350, 470, 590]);
  expect(values.map((value) => shadeOf(steps, value)).join("")).toBe(
    "aabbccddee",
  );
});

test("a few areas stand out when nearly all are at zero", () => {
  const steps = shadeSteps("quality", [...Array(97).fill(0), 1, 2, 9], COLORS);
  expect([0, 1, 2, 9].map((value) => shadeOf(steps, value))).toEqual([
    "a",
    "b",
    "d",
    "e",
  ]);
});

test("equal areas share one shade, and an area without data has none", () => {
  const steps = shadeSteps("share", [1, 1, null], COLORS);
  expect(steps).toEqual([{ from: 1, color: "a" }]);
  expect(shadeOf(steps, null)).toBeUndefined();
  expect(shadeSteps("support", [null], COLORS)).toEqual([]);
});

test("the legend's figures are round and read as shares or counts", () => {
  const steps = shadeSteps(
    "coverage",
    [0.0042, 0.057, 0.291, 0.578, 0.999],
    COLORS,
  );
  expect(steps.map(({ from }) => metricText("coverage", from))).toEqual([
    "0.4%",
    "5.7%",
    "29%",
    "57%",
    "99%",
  ]);
  expect(metricText("matching", 12_400)).toBe("12,400");
});

test("shades differ in lightness alone enough to be told apart without colour vision", () => {
  const grey = (hex: string) =>
    [0.299, 0.587, 0.114].reduce(
      (sum, weight, at) =>
        sum + weight * parseInt(hex.slice(1 + 2 * at, 3 + 2 * at), 16),
      0,
    );
  for (const [{ shades }, direction] of [
    [MAP_THEMES.day, -1],
    [MAP_THEMES.night, 1],
  ] as const)
    for (let at = 1; at < shades.length; at++)
      expect(
        direction * (grey(shades[at]) - grey(shades[at - 1])),
      ).toBeGreaterThan(18);
});
