import { expect, test } from "vitest";

import type { SelectionStep } from "./map-selection";
import { historyFrom, NOTHING_SELECTED, stepSelection } from "./map-selection";

const after = (...steps: SelectionStep[]) =>
  steps.reduce(stepSelection, historyFrom(NOTHING_SELECTED));
const tap = (areaId: string): SelectionStep => ({ type: "toggle", areaId });
const undo: SelectionStep = { type: "undo" };
const redo: SelectionStep = { type: "redo" };
const draw: SelectionStep = {
  type: "draw",
  shape: {
    type: "Polygon",
    coordinates: [
      [
        [0, 0],
        [1, 0],
        [1, 1],
      ],
    ],
  },
};

test("a tap adds an area and a second removes it", () => {
  expect(after(tap("a"), tap("b")).present.areaIds).toEqual(["a", "b"]);
  expect(after(tap("a"), tap("b"), tap("a")).present.areaIds).toEqual(["b"]);
});

test("undo and redo walk through taps, shapes and clearing", () => {
  const steps = [tap("a"), draw, { type: "clear" } as const];
  expect(after(...steps, undo).present).toEqual(after(tap("a"), draw).present);
  expect(after(...steps, undo, undo).present).toEqual({
    areaIds: ["a"],
    shapes: [],
  });
  expect(after(...steps, undo, undo, redo, redo).present).toEqual(
    NOTHING_SELECTED,
  );
});

test("a new step after an undo drops what could be redone", () => {
  expect(after(tap("a"), undo, tap("b"), redo).present.areaIds).toEqual(["b"]);
});

test("selecting all in view is one step and repeats no area", () => {
  const all: SelectionStep = { type: "add", areaIds: ["a", "b", "c"] };
  expect(after(tap("b"), all).present.areaIds).toEqual(["b", "a", "c"]);
  expect(after(tap("b"), all, all, undo).present.areaIds).toEqual(["b"]);
});

test("undo and redo with nothing to do change nothing", () => {
  expect(after(undo, redo, { type: "clear" })).toEqual(
    historyFrom(NOTHING_SELECTED),
  );
});
