import { useCallback } from "react";
import type { Map as LibreMap } from "maplibre-gl";

import type { MapTheme } from "@field/rules/platform/map-themes";

import type { MapScene } from "../types";
import { Overlay } from "./Overlay";
import { paintHighlights } from "./paint-highlights";
import { paintLines } from "./paint-lines";
import { paintPins } from "./paint-pins";

interface PaintedSceneProps {
  map: LibreMap;
  theme: MapTheme;
  scene: MapScene;
}

/** The lines, the pins that bear a symbol, and the selection. Two canvases, so that a hover repaints no pin. */
export function PaintedScene({ map, theme, scene }: PaintedSceneProps) {
  const { lines, pins, selected, previewed } = scene;
  const marks = useCallback(
    (brush: CanvasRenderingContext2D) => ({
      lines: paintLines(brush, map, theme, lines),
      pins: paintPins(brush, map, theme, pins),
    }),
    [map, theme, lines, pins],
  );
  const highlights = useCallback(
    (brush: CanvasRenderingContext2D) =>
      paintHighlights(brush, map, theme, { selected, previewed }),
    [map, theme, selected, previewed],
  );
  const hasMarks = Boolean(lines?.length) || pins?.some((pin) => pin.symbol);
  return (
    <>
      {hasMarks && <Overlay map={map} testID="map-marks" paint={marks} />}
      {(selected ?? previewed) && (
        <Overlay map={map} testID="map-highlights" paint={highlights} />
      )}
    </>
  );
}
