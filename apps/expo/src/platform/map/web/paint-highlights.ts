import type { Map as LibreMap } from "maplibre-gl";
import { MercatorCoordinate } from "maplibre-gl";

import type { Bounds, LngLat, Shape } from "@field/rules/platform/bounds";
import {
  boundsOf,
  boundsOverlap,
  polygonsOf,
} from "@field/rules/platform/bounds";
import type { MapTheme } from "@field/rules/platform/map-themes";

import type { MapScene } from "../types";
import { boundsInView } from "./camera";
import { spareLabels } from "./spare-labels";

/** Paths are kept in pixels at this zoom, from their own corner, because a canvas holds only 32-bit numbers. */
const PATH_ZOOM = 12;
const WORLD_PIXELS = 512 * 2 ** PATH_ZOOM;
const OUTSIDE_VEIL = 0.28;
const INSIDE_TINT = 0.07;
/** Past this many outlines in view, thick ones would hide the areas. */
const MANY = 200;

interface Outline {
  path: Path2D;
  bounds: Bounds;
}

const outlines = new WeakMap<Shape, Outline>();

function outlineOf(shape: Shape): Outline {
  const known = outlines.get(shape);
  if (known) return known;
  const outline = { path: new Path2D(), bounds: boundsOf(shape) };
  const corner = MercatorCoordinate.fromLngLat([
    outline.bounds[0],
    outline.bounds[1],
  ]);
  for (const ring of polygonsOf(shape).flat()) {
    ring.forEach(([lng, lat], at) => {
      const { x, y } = MercatorCoordinate.fromLngLat([lng, lat] as LngLat);
      outline.path[at ? "lineTo" : "moveTo"](
        (x - corner.x) * WORLD_PIXELS,
        (y - corner.y) * WORLD_PIXELS,
      );
    });
    outline.path.closePath();
  }
  outlines.set(shape, outline);
  return outline;
}

/** Veils what is outside the selection, and outlines the selected and previewed areas. A tilted map gets neither. */
export function paintHighlights(
  brush: CanvasRenderingContext2D,
  map: LibreMap,
  theme: MapTheme,
  { selected = [], previewed }: Pick<MapScene, "selected" | "previewed">,
): void {
  if (map.getPitch() > 0) return;

  const ratio = map.getPixelRatio();
  const scale = 2 ** (map.getZoom() - PATH_ZOOM);
  const view = boundsInView(map);
  const inView = selected
    .map(({ geometry }) => outlineOf(geometry))
    .filter(({ bounds }) => boundsOverlap(bounds, view));
  const paint = (
    all: Outline[],
    color: string,
    opacity: number,
    lineWidth?: number,
  ) => {
    Object.assign(brush, {
      fillStyle: color,
      strokeStyle: color,
      globalAlpha: opacity,
      lineJoin: "round",
    });
    if (lineWidth) brush.lineWidth = lineWidth / scale;
    for (const { path, bounds } of all) {
      const { x, y } = map.project([bounds[0], bounds[1]]);
      brush.setTransform(
        scale * ratio,
        0,
        0,
        scale * ratio,
        x * ratio,
        y * ratio,
      );
      if (lineWidth) brush.stroke(path);
      else brush.fill(path, "evenodd");
    }
  };

  if (selected.length > 0) {
    Object.assign(brush, { fillStyle: theme.land, globalAlpha: OUTSIDE_VEIL });
    brush.fillRect(
      0,
      0,
      brush.canvas.width / ratio,
      brush.canvas.height / ratio,
    );
    brush.globalCompositeOperation = "destination-out";
    paint(inView, theme.land, 1);
    brush.globalCompositeOperation = "source-over";
    paint(inView, theme.selected, INSIDE_TINT);
  }
  if (previewed || inView.length > 0) spareLabels(brush, map);
  if (previewed) paint([outlineOf(previewed.geometry)], theme.text, 1, 2);
  if (inView.length <= MANY) paint(inView, theme.halo, 1, 5.5);
  paint(inView, theme.selected, 1, inView.length <= MANY ? 3 : 1);
}
