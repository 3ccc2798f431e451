import type { Map as LibreMap } from "maplibre-gl";

import type { Bounds } from "@field/rules/platform/bounds";

export function boundsInView(map: LibreMap): Bounds {
  return map.getBounds().toArray().flat() as Bounds;
}

/** Of longitude. */
export function pixelsPerDegree(zoom: number): number {
  return (512 * 2 ** zoom) / 360;
}
