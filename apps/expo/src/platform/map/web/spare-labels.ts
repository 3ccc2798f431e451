import type { Point } from "geojson";
import type { Map as LibreMap } from "maplibre-gl";

import type { LngLat } from "@field/rules/platform/bounds";

import { AREA_LABEL } from "./area-label";

/** MapLibre's own line height and longest line, in ems. */
const LINE_HEIGHT = 1.2;
const LONGEST_LINE = 10;
const CLEARANCE = 2;

function labelSize(zoom: number): number {
  const { far, near } = AREA_LABEL;
  const share = (zoom - far.zoom) / (near.zoom - far.zoom);
  return far.size + (near.size - far.size) * Math.min(1, Math.max(0, share));
}

/** Keeps what is painted from now on off the area labels, which lie under this canvas. */
export function spareLabels(
  brush: CanvasRenderingContext2D,
  map: LibreMap,
): void {
  if (!map.getLayer(AREA_LABEL.layer)) return;
  const size = labelSize(map.getZoom());
  const ratio = map.getPixelRatio();
  brush.setTransform(ratio, 0, 0, ratio, 0, 0);
  brush.font = `600 ${size}px "Albert Sans"`;
  const allowed = new Path2D();
  allowed.rect(0, 0, brush.canvas.width, brush.canvas.height);

  const labels = map.queryRenderedFeatures({ layers: [AREA_LABEL.layer] });
  for (const { geometry, properties } of labels) {
    const { label, caption } = properties as { label: string; caption: string };
    const length = brush.measureText(label).width;
    const lines = Math.ceil(length / (LONGEST_LINE * size));
    const scale = caption ? AREA_LABEL.captionScale : 0;
    const width =
      Math.max(
        Math.min(length, LONGEST_LINE * size),
        brush.measureText(caption.trim()).width * scale,
      ) +
      2 * CLEARANCE;
    const height = (lines + scale) * LINE_HEIGHT * size;
    const { x, y } = map.project((geometry as Point).coordinates as LngLat);
    allowed.rect(x - width / 2, y - height / 2, width, height);
  }
  brush.clip(allowed, "evenodd");
}
