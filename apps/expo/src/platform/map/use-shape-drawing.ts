import { useState } from "react";

import type { LngLat } from "@field/rules/platform/bounds";
import type { DrawnShape } from "@field/validators/map/filters";

export interface ShapeDrawing {
  /** Pass to FieldMap's `draft`. Undefined unless a shape is being drawn. */
  corners: LngLat[] | undefined;
  /** The closed shape, once it has three corners. */
  shape: DrawnShape | undefined;
  start: () => void;
  addCorner: (at: LngLat) => void;
  undoCorner: () => void;
  stop: () => void;
}

const MAX_CORNERS = 200;

/** Drawing by tapping corners, which leaves dragging free to move the map. */
export function useShapeDrawing(): ShapeDrawing {
  const [corners, setCorners] = useState<LngLat[]>();
  return {
    corners,
    shape:
      corners && corners.length >= 3
        ? { type: "Polygon", coordinates: [[...corners, corners[0]!]] }
        : undefined,
    start: () => setCorners([]),
    addCorner: (at) =>
      setCorners((now) => now && [...now, at].slice(0, MAX_CORNERS)),
    undoCorner: () => setCorners((now) => now?.slice(0, -1)),
    stop: () => setCorners(undefined),
  };
}
