import type { Map as LibreMap } from "maplibre-gl";

import type { LngLat } from "@field/rules/platform/bounds";

export interface Spot {
  x: number;
  y: number;
  /** 1 on a flat map. On a tilted one, less in the distance and more close by. */
  scale: number;
}

/** Finds where a circle is on screen for the camera as it is now; undefined if none of it shows. */
export function spotFinder(
  map: LibreMap,
): (at: LngLat, radius: number) => Spot | undefined {
  const { width, height } = map.getCanvas();
  const right = width / map.getPixelRatio();
  const bottom = height / map.getPixelRatio();
  const tan = (degrees: number) => Math.tan((degrees * Math.PI) / 180);
  const growth = tan(map.getPitch()) * tan(map.getVerticalFieldOfView() / 2);
  return (at, radius) => {
    const { x, y } = map.project(at);
    // Nothing at the horizon, and negative for what is behind the camera.
    const scale = 1 + growth * ((2 * y) / bottom - 1);
    const reach = radius * scale;
    const isAcross = x > -reach && x < right + reach;
    return scale > 0 && isAcross && y > -reach && y < bottom + reach
      ? { x, y, scale }
      : undefined;
  };
}
