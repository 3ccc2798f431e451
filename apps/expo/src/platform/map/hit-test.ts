import type { LngLat } from "@field/rules/platform/bounds";
import type { AreaFinder } from "@field/rules/platform/point-in-polygon";
import { areaFinder } from "@field/rules/platform/point-in-polygon";

import { pinRadius } from "./map-metrics";
import type { MapArea, MapPin, MapScene, MapTap, ToScreen } from "./types";

const THUMB_REACH = 22;
/** Small dots cover a street when zoomed in; a shorter reach leaves room to tap the area under them. */
const DOT_REACH = 14;

const finders = new WeakMap<readonly MapArea[], AreaFinder>();

export function areaAt(
  areas: readonly MapArea[],
  at: LngLat,
): MapArea | undefined {
  if (areas.length === 0) return undefined;
  const find =
    finders.get(areas) ?? areaFinder(areas.map((area) => area.geometry));
  finders.set(areas, find);
  return areas[find(...at)];
}

function pinNear(pins: readonly MapPin[], at: LngLat, toScreen: ToScreen) {
  const finger = toScreen(at);
  let nearest: MapPin | undefined;
  let nearestGap = Infinity;
  for (const pin of pins) {
    const { x, y } = toScreen(pin.at);
    const gap = Math.hypot(x - finger.x, y - finger.y);
    const reach = pin.symbol
      ? Math.max(THUMB_REACH, pinRadius(pin))
      : DOT_REACH;
    if (gap > reach || gap >= nearestGap) continue;
    nearest = pin;
    nearestGap = gap;
  }
  return nearest;
}

/** The one tap rule for both back ends, so a tap counts once and means the same everywhere. */
export function hitTest(
  { areas = [], pins = [] }: MapScene,
  at: LngLat,
  toScreen: ToScreen,
): MapTap {
  const pin = pinNear(pins, at, toScreen);
  return pin ? { at, pin } : { at, area: areaAt(areas, at) };
}
