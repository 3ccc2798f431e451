import type { MapPin } from "./types";

export const FOLLOW_CAMERA = { pitch: 60, zoom: 17.5 };
export const CAMERA_MS = 400;

export function pinRadius({ symbol, active }: MapPin): number {
  const plain = symbol ? Math.max(11, 4 * symbol.length + 3) : 5;
  return active ? plain + 4 : plain;
}

/** Black or white, whichever reads on a #RRGGBB pin. */
export function inkOn(color: string): string {
  const channel = (at: number) =>
    (parseInt(color.slice(at, at + 2), 16) / 255) ** 2.2;
  const light = 0.2126 * channel(1) + 0.7152 * channel(3) + 0.0722 * channel(5);
  return light > 0.18 ? "#000000" : "#FFFFFF";
}

/** Controls stay this far above a map's foot, clear of Google's logo. */
export const CREDIT_ROOM = 32;
