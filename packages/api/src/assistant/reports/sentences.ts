import { sumBy } from "es-toolkit";

import { t } from "@field/rules/platform/translate";
import {
  formatCount,
  SUPPORT_LEVELS,
  SUPPORT_WORDS,
} from "@field/rules/platform/wording";

export type Tally = [label: string, count: number][];

const MOST_PARTS = 6;

export function percent(part: number, whole: number): string {
  return `${whole ? Math.round((100 * part) / whole) : 0}%`;
}

/** Adds up equal labels, and keeps the largest few. */
export function largest(tally: Tally): Tally {
  const sums = new Map<string, number>();
  for (const [label, count] of tally)
    sums.set(label, (sums.get(label) ?? 0) + count);
  return [...sums].sort((a, b) => b[1] - a[1]).slice(0, MOST_PARTS);
}

/** A heading and a line for each count, with its share of `whole`. With nothing to count, no lines. */
export function breakdown(
  heading: string,
  tally: Tally,
  whole?: number,
): string[] {
  const lines = tally
    .filter(([, count]) => count > 0)
    .map(
      ([label, count]) =>
        `• ${label}: ${formatCount(count)}${whole ? ` (${percent(count, whole)})` : ""}`,
    );
  return lines.length ? [[heading, ...lines].join("\n")] : [];
}

export function supportBreakdown(
  countAt: (level: number) => number | undefined,
): string[] {
  const tally: Tally = SUPPORT_LEVELS.map((level) => [
    t(SUPPORT_WORDS[level]!),
    countAt(level) ?? 0,
  ]);
  return breakdown(
    t("Support, among those who said"),
    tally,
    sumBy(tally, ([, count]) => count),
  );
}
