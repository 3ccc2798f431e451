import { formatCount } from "~/lib/format";

/** "21%". A rate of nothing is a dash, never 0%. */
export function formatRate(part: number, whole: number): string {
  return whole > 0 ? `${Math.round((part / whole) * 100)}%` : "–";
}

/** "253 · 21%": a rate is never shown without its count. */
export function countWithRate(part: number, whole: number): string {
  return whole > 0 ? `${formatCount(part)} · ${formatRate(part, whole)}` : "–";
}
