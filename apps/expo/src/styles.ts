// The one styles import for screens: shared tokens plus what only the app needs.
import { palette } from "@field/ui/tokens";

export { corner, palette, space } from "@field/ui/tokens";
export { textSize, typeface } from "~/platform/fonts";

/** The smallest height and width of anything that can be tapped. */
export const TOUCH_SIZE = 44;

export const WORK_COLORS = {
  phone: palette.phone,
  canvass: palette.doors,
  petition: palette.petitions,
} as const;

/** Status colours that keep their contrast as text on any surface. */
export const TONE_COLORS = {
  default: palette.text,
  muted: palette.muted,
  link: palette.link,
  good: "#34D399",
  caution: palette.caution,
  error: palette.errorText,
  onLight: palette.onLight,
} as const;
export type Tone = keyof typeof TONE_COLORS;

/** A six-digit hex colour as a faint fill. */
export function tint(color: string): string {
  return `${color}24`;
}
