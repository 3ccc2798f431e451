import type { MapTheme } from "@field/rules/platform/map-themes";

import { pinRadius } from "./map-metrics";
import type { MapPin } from "./types";

interface PinLook {
  color: string;
  radius: number;
  ringColor: string;
  /** The ring lies outside the radius. */
  ringWidth: number;
}

export function pinLook(pin: MapPin, theme: MapTheme): PinLook {
  return {
    color: pin.color,
    radius: pinRadius(pin),
    ringColor: pin.active ? theme.text : theme.halo,
    ringWidth: pin.active ? 3 : 1.5,
  };
}
