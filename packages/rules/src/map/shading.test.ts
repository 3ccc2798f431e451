import { expect, test } from "vitest";

import { MAP_THEMES } from "../platform/map-themes";
import { shadeOf, shadeSteps } from "./shading";
import { metricText } from "./shading-metrics";

const COLORS = { shades: ["a", "b", "c", "d", "e"] };
const { day } = MAP_THEMES;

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
  const steps = shadeSteps("voters", [1, 1, null], COLORS);
  expect(steps).toEqual([{ from: 1, color: "a" }]);
  expect(shadeOf(steps, null)).toBeUndefined();
  expect(shadeSteps("field", [null], COLORS)).toEqual([]);
});

test("a share has the same shade whatever the other areas have", () => {
  const steps = shadeSteps("coverage", [0, 0.004, 0.02], day);
  expect(steps).toEqual(shadeSteps("coverage", [0.5, 1], day));
  expect([0.02, 1].map((share) => shadeOf(steps, share))).toEqual([
    day.shades[0],
    day.shades[4],
  ]);
  expect(steps.map(({ from }) => metricText("coverage", from)).join(" ")).toBe(
    "0% 10% 20% 30% 40% 50% 60% 70% 80% 90%",
  );
});

test("a swing runs both ways from no change", () => {
  const steps = shadeSteps("swing", [], day);
  expect([-0.3, 0, 0.3].map((swing) => shadeOf(steps, swing))).toEqual(
    [0, 3, 6].map((at) => day.swings[at]),
  );
  expect([-0.051, 0.02].map((swing) => metricText("swing", swing))).toEqual([
    "−5.1",
    "+2",
  ]);
});

test.each([
  ["field", [0.412, 0.437, 0.461, 0.489, 0.523]],
  ["field", [2001.2, 2003.9, 2004.6, 2007.1, 2009.8]],
  ["gap", [-1234, -5, 0, 17, 4321]],
])("close or negative values of a %s are told apart", (metric, values) => {
  const steps = shadeSteps(metric, values, COLORS);
  expect(values.map((value) => shadeOf(steps, value)).join("")).toBe("abcde");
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
