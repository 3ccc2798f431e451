import { useLayoutEffect, useRef } from "react";
import type { Map as LibreMap } from "maplibre-gl";

import type { MapTheme } from "@field/rules/map-themes";

import type { MapScene } from "../types";
import { paintHighlights } from "./paint-highlights";

interface HighlightsProps extends Pick<MapScene, "selected" | "previewed"> {
  map: LibreMap;
  theme: MapTheme;
}

/**
 * The selection, on a canvas of its own over the map. As a MapLibre layer, each tap would wait for
 * a worker and redraw thousands of areas three times, which holds up the count where graphics are slow.
 */
export function Highlights({
  map,
  theme,
  selected,
  previewed,
}: HighlightsProps) {
  const canvas = useRef<HTMLCanvasElement>(null);
  useLayoutEffect(() => {
    const paint = () =>
      paintHighlights(canvas.current!, map, theme, { selected, previewed });
    paint();
    const frames = map.on("render", paint);
    return () => frames.unsubscribe();
  }, [map, theme, selected, previewed]);

  return (
    <canvas
      ref={canvas}
      aria-hidden
      data-testid="map-highlights"
      style={{
        position: "absolute",
        width: "100%",
        height: "100%",
        pointerEvents: "none",
      }}
    />
  );
}
