import { sumBy } from "es-toolkit/math/sumBy";

import type { Filters } from "@field/validators/map/filters";
import type { Band } from "@field/validators/map/map-options";
import type { OptionCount, VoterSummary } from "@field/validators/map/search";

import { SUPPORT_WORDS } from "../platform/wording";
import type { ChipOption } from "./filter-chips";
import { bandOptions, valueOptions } from "./filter-chips";

export interface FilterChart {
  title: string;
  bars: ChipOption[];
  /** Voters with no bar; with the bars they add up to the live count. */
  rest: number;
  restLabel: string;
}

const MOST_BARS = 5;

function shortBand({ min, max }: Band): string {
  if (min === undefined) return `Under ${max! + 1}`;
  return max === undefined ? `${min}+` : `${min}–${max}`;
}

function chartOf<Value>(
  title: string,
  restLabel: string,
  counts: OptionCount<Value | null>[],
  barsOf: (known: OptionCount<Value>[]) => ChipOption[],
): FilterChart {
  const sum = (all: { count: number }[]) => sumBy(all, ({ count }) => count);
  const known = counts.filter(
    (each): each is OptionCount<Value> => each.value !== null,
  );
  const bars = barsOf(known).slice(0, MOST_BARS);
  return { title, bars, restLabel, rest: sum(counts) - sum(bars) };
}

/** The selection's small charts. One with nothing to show, as when a file has no scores, is left out. */
export function filterCharts(
  filters: Filters,
  charts: VoterSummary["charts"],
): FilterChart[] {
  return [
    chartOf("Party", "other or unknown", charts.parties, (known) =>
      valueOptions(
        known.sort((a, b) => b.count - a.count),
        filters.parties,
        (parties) => ({ parties }),
      ),
    ),
    chartOf("Age", "unknown", charts.age, (known) =>
      bandOptions(filters, "age", known, shortBand),
    ),
    chartOf("Support score", "unscored", charts.supportScore, (known) =>
      bandOptions(filters, "supportScore", known, shortBand),
    ),
    chartOf("Stated support", "have not said", charts.statedSupport, (known) =>
      valueOptions(
        known,
        filters.statedSupport,
        (statedSupport) => ({ statedSupport }),
        (level) => SUPPORT_WORDS[level]!,
      ),
    ),
  ].filter(({ bars }) => bars.some(({ count }) => count > 0));
}
