import type { Map as LibreMap } from "maplibre-gl";

import type { MapTheme } from "@field/rules/platform/map-themes";

import type { MapLine } from "../types";
import { boundsInView, pixelsPerDegree } from "./camera";
import { dotsAlong } from "./dots-along";
import { paintDisc } from "./paint-disc";
import { spotFinder } from "./spot-finder";

const DOT_RADIUS = 1.6;
const DOT_GAP = 7;

/** Paints each line as a trail of dots, and returns those in view. */
export function paintLines(
  brush: CanvasRenderingContext2D,
  map: LibreMap,
  theme: MapTheme,
  lines: readonly MapLine[] = [],
): MapLine[] {
  const spotOf = spotFinder(map);
  const gap = DOT_GAP / pixelsPerDegree(map.getZoom());
  const painted = new Set<MapLine>();
  for (const line of lines) {
    for (const dot of dotsAlong(line.path, gap, boundsInView(map))) {
      const spot = spotOf(dot, DOT_RADIUS);
      if (!spot) continue;
      paintDisc(brush, spot, DOT_RADIUS, line.color ?? theme.route);
      painted.add(line);
    }
  }
  return [...painted];
}
