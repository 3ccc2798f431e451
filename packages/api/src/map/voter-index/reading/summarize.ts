import { mapValues } from "es-toolkit";

import { chipId } from "@field/rules/map/filter-chips";
import type { Chosen, FilterName } from "@field/validators/map/filters";
import type { OptionCount, VoterSummary } from "@field/validators/map/search";

import { both, without } from "../columns/bitset";
import type { Evaluation } from "./evaluate";
import type { Counts } from "./indexed-filters";
import { INDEXED_FILTERS } from "./indexed-filters";
import { readingOf } from "./open-sources";

export interface OpenChip {
  openChip?: string;
  optionSearch?: string;
}

export function summarize(
  evaluation: Evaluation,
  { openChip, optionSearch }: OpenChip,
): VoterSummary {
  const { index, filters, matching, count, lifting } = evaluation;
  const { voters, contacts } = index;
  const countOptions = <Name extends FilterName>(
    name: Name,
    chosen: Partial<Pick<Chosen, Name>>,
    among = lifting,
  ): Counts[Name] =>
    INDEXED_FILTERS[name].count(
      {
        ...readingOf(evaluation, name),
        search: optionSearch,
        among: (part) => among(chipId(name, part)),
        isOpen: (part) => chipId(name, part) === openChip,
      },
      chosen[name],
    );
  const counts = mapValues(INDEXED_FILTERS, (_, name) =>
    countOptions(name, filters),
  ) as Counts;
  const { inLists, notInLists, ...options } = counts;
  // A chip that filters nothing has already counted its chart.
  const bars = <Name extends keyof VoterSummary["charts"]>(name: Name) =>
    filters[name] ? countOptions(name, {}, () => matching) : counts[name];
  const toReach = without(
    without(without(matching, voters.departed.bits), voters.saysVoted.bits),
    voters.alreadyVoted.bits,
  );

  return {
    count,
    doors: voters.door.countDistinct(toReach),
    callableNumbers: voters.phone.countDistinct(
      both(toReach, voters.hasPhone.bits),
      [index.doNotCall, ...contacts.disconnected.values()],
    ),
    charts: {
      parties: bars("parties").filter(isCharted),
      age: bars("age").filter(isCharted),
      supportScore: bars("supportScore").filter(isCharted),
      statedSupport: bars("statedSupport").filter(isCharted),
    },
    options: {
      ...options,
      lists: index.lists.map(({ id, name }, at) => ({
        id,
        name,
        in: inLists[at]!,
        notIn: notInLists[at]!,
      })),
    },
  };
}

function isCharted({ value, count }: OptionCount<unknown>): boolean {
  return value !== null || count > 0;
}
