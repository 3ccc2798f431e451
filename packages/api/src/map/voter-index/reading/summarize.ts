import type { OptionCount, VoterSummary } from "@field/validators/map/search";

import { both, without } from "../columns/bitset";
import {
  countBands,
  countOptions,
  countSupport,
  countValues,
} from "./count-options";
import type { Evaluation } from "./evaluate";

export function summarize(
  evaluation: Evaluation,
  withPrecincts = false,
): VoterSummary {
  const { index, filters, matching, count } = evaluation;
  const { voters, contacts } = index;
  const options = countOptions(evaluation, withPrecincts);
  const toReach = without(
    without(matching, voters.departed.bits),
    voters.alreadyVoted.bits,
  );
  const withUnknown = <Value>(
    bars: OptionCount<Value>[],
  ): OptionCount<Value | null>[] => {
    const unknown = bars.reduce((left, bar) => left - bar.count, count);
    return unknown > 0 ? [...bars, { value: null, count: unknown }] : bars;
  };
  const bandChart = (filter: "age" | "supportScore") =>
    withUnknown(
      filters[filter]
        ? countBands(evaluation, filter, matching)
        : options[filter],
    );

  return {
    count,
    doors: voters.door.countDistinct(toReach),
    callableNumbers: voters.phone.countDistinct(
      both(toReach, voters.hasPhone.bits),
      [index.doNotCall, ...contacts.disconnected.values()],
    ),
    // A chip that filters nothing has already counted its chart.
    charts: {
      parties: withUnknown(
        filters.parties ? countValues(voters.party, matching) : options.parties,
      ),
      age: bandChart("age"),
      supportScore: bandChart("supportScore"),
      statedSupport: withUnknown(
        filters.statedSupport
          ? countSupport(evaluation, matching)
          : options.statedSupport,
      ),
    },
    options,
  };
}
