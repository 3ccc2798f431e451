import type { Filters } from "@field/validators/map/filters";
import type { Band } from "@field/validators/map/map-options";
import type { VoterSummary } from "@field/validators/map/search";

import { chipsOf } from "./filter-chips";
import type { ChipOption } from "./filter-kinds";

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

/** The selection's small charts, whose bars act as their chips' options. One with nothing to show, as when a file has no scores, is left out. */
export function filterCharts(
  filters: Filters,
  { count, charts, options }: VoterSummary,
): FilterChart[] {
  const counts = {
    ...options,
    ...charts,
    parties: [...charts.parties].sort((a, b) => b.count - a.count),
  };
  const chartOf = (
    name: keyof typeof charts,
    restLabel: string,
  ): FilterChart => {
    const { title, groups } = chipsOf(name, filters, counts)[0]!;
    const bars = counts[name]
      .flatMap(({ value }, at) => {
        const bar = groups[0]!.options[at]!;
        if (value === null) return [];
        return typeof value === "object"
          ? { ...bar, label: shortBand(value) }
          : bar;
      })
      .slice(0, MOST_BARS);
    const rest = bars.reduce((left, bar) => left - bar.count, count);
    return { title, bars, restLabel, rest };
  };
  return [
    chartOf("parties", /* i18n */ "other or unknown"),
    chartOf("age", /* i18n */ "unknown"),
    chartOf("supportScore", /* i18n */ "unscored"),
    chartOf("statedSupport", /* i18n */ "have not said"),
  ].filter(({ bars }) => bars.some((bar) => bar.count > 0));
}
