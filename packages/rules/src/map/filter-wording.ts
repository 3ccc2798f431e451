import type { Band } from "@field/validators/map/map-options";

/** More areas or values than this are counted, not named. */
export const MOST_NAMED = 3;

/** "25 to 34", "65 or more", "24 or less", "3". */
export function bandText(
  { min, max }: Band<number | string>,
  more = "more",
  less = "less",
): string {
  if (min === undefined) return `${max} or ${less}`;
  if (max === undefined) return `${min} or ${more}`;
  return min === max ? `${min}` : `${min} to ${max}`;
}

export function joined(parts: readonly string[], word: "and" | "or"): string {
  if (parts.length <= 2) return parts.join(` ${word} `);
  return `${parts.slice(0, -1).join(", ")}, ${word} ${parts.at(-1)}`;
}

export function quoted(text: string): string {
  return `“${text}”`;
}
