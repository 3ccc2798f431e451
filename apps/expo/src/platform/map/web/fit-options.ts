import type { FitBoundsOptions } from "maplibre-gl";

import type { MapInsets } from "../types";

const MARGIN = 32;
/** Fitting a single house stops at its street. */
const CLOSEST_ZOOM = 17;

export function fitOptions({
  top = 0,
  bottom = 0,
  toolbar = 0,
}: MapInsets): FitBoundsOptions {
  return {
    padding: {
      top: top + MARGIN,
      bottom: bottom + toolbar + MARGIN,
      left: MARGIN,
      right: MARGIN,
    },
    maxZoom: CLOSEST_ZOOM,
  };
}
