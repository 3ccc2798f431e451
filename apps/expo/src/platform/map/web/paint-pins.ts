import type { Map as LibreMap } from "maplibre-gl";

import type { MapTheme } from "@field/rules/platform/map-themes";

import { typeface } from "~/styles";
import { inkOn } from "../map-metrics";
import { pinLook } from "../pin-look";
import type { MapPin } from "../types";
import { paintDisc } from "./paint-disc";
import { spotFinder } from "./spot-finder";

const { fontWeight, fontFamily } = typeface.strong as Record<string, string>;
const FONT = `${fontWeight} 12px ${fontFamily}`;
/** From a pin's middle down to its symbol's baseline: half the height of a digit. */
const BASELINE = 4.2;

/** Paints the pins that bear a symbol, later ones on top, and returns those in view. */
export function paintPins(
  brush: CanvasRenderingContext2D,
  map: LibreMap,
  theme: MapTheme,
  pins: readonly MapPin[] = [],
): MapPin[] {
  const spotOf = spotFinder(map);
  const painted: MapPin[] = [];
  Object.assign(brush, { font: FONT, textAlign: "center" });
  for (const pin of pins) {
    if (!pin.symbol) continue;
    const { color, radius, ringColor, ringWidth } = pinLook(pin, theme);
    const spot = spotOf(pin.at, radius + ringWidth);
    if (!spot) continue;
    paintDisc(brush, spot, radius + ringWidth, ringColor);
    paintDisc(brush, spot, radius, color);
    brush.save();
    brush.transform(spot.scale, 0, 0, spot.scale, spot.x, spot.y);
    brush.fillStyle = inkOn(color);
    brush.fillText(pin.symbol, 0, BASELINE);
    brush.restore();
    painted.push(pin);
  }
  return painted;
}
