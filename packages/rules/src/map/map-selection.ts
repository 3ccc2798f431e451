import type { DrawnShape } from "@field/validators/map/filters";

/** Tapped areas, from any layers, and drawn shapes. A voter in any of them is selected. */
export interface MapSelection {
  areaIds: string[];
  shapes: DrawnShape[];
}

export interface SelectionHistory {
  past: MapSelection[];
  present: MapSelection;
  future: MapSelection[];
}

export type SelectionStep =
  | { type: "toggle"; areaId: string }
  | { type: "add"; areaIds: readonly string[] }
  | { type: "remove"; areaIds: readonly string[] }
  | { type: "replace"; areaIds: readonly string[] }
  | { type: "draw"; shape: DrawnShape }
  | { type: "erase"; shapeIndex: number }
  | { type: "clear" }
  | { type: "undo" }
  | { type: "redo" };

export const NOTHING_SELECTED: MapSelection = { areaIds: [], shapes: [] };
const UNDO_DEPTH = 100;

export function historyFrom(present: MapSelection): SelectionHistory {
  return { past: [], present, future: [] };
}

export function selectionSize({ areaIds, shapes }: MapSelection): number {
  return areaIds.length + shapes.length;
}

/** A step that changes nothing leaves the history alone, so Undo always has a visible effect. */
export function stepSelection(
  history: SelectionHistory,
  step: SelectionStep,
): SelectionHistory {
  const { past, present, future } = history;
  if (step.type === "undo") {
    const previous = past.at(-1);
    if (!previous) return history;
    return {
      past: past.slice(0, -1),
      present: previous,
      future: [present, ...future],
    };
  }
  if (step.type === "redo") {
    const [next, ...later] = future;
    return next
      ? { past: [...past, present], present: next, future: later }
      : history;
  }
  const edited = edit(present, step);
  if (
    selectionSize(edited) === selectionSize(present) &&
    edited.areaIds.every((id, at) => id === present.areaIds[at])
  )
    return history;
  return {
    past: [...past, present].slice(-UNDO_DEPTH),
    present: edited,
    future: [],
  };
}

function edit(
  selection: MapSelection,
  step: Exclude<SelectionStep, { type: "undo" | "redo" }>,
): MapSelection {
  const { areaIds, shapes } = selection;
  switch (step.type) {
    case "toggle":
      return edit(selection, {
        type: areaIds.includes(step.areaId) ? "remove" : "add",
        areaIds: [step.areaId],
      });
    case "add":
      return { shapes, areaIds: [...new Set([...areaIds, ...step.areaIds])] };
    case "remove": {
      const removed = new Set(step.areaIds);
      return { shapes, areaIds: areaIds.filter((id) => !removed.has(id)) };
    }
    case "replace":
      return { shapes: [], areaIds: [...step.areaIds] };
    case "draw":
      return { areaIds, shapes: [...shapes, step.shape] };
    case "erase":
      return {
        areaIds,
        shapes: shapes.filter((_, index) => index !== step.shapeIndex),
      };
    case "clear":
      return NOTHING_SELECTED;
  }
}
