import type { OptionCount, VoterSummary } from "@field/validators/voters";

import { countBits, without } from "../columns/bitset";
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
  const { index, matching } = evaluation;
  const { voters } = index;
  const count = countBits(matching);
  const stillHere = without(matching, voters.departed.bits);
  const withUnknown = <Value>(
    bars: OptionCount<Value>[],
  ): OptionCount<Value | null>[] => {
    const unknown = bars.reduce((left, bar) => left - bar.count, count);
    return unknown > 0 ? [...bars, { value: null, count: unknown }] : bars;
  };

  return {
    count,
    doors: voters.door.countDistinct(stillHere),
    callableNumbers: voters.phone.countDistinct(
      without(stillHere, voters.alreadyVoted.bits),
      [index.doNotCall, ...index.contacts.disconnected.values()],
    ),
    charts: {
      parties: withUnknown(countValues(voters.party, matching)),
      age: withUnknown(countBands(evaluation, "age", matching)),
      supportScore: withUnknown(
        countBands(evaluation, "supportScore", matching),
      ),
      statedSupport: withUnknown(countSupport(evaluation, matching)),
    },
    options: countOptions(evaluation, withPrecincts),
  };
}
