import { naturalOrder } from "@field/rules/platform/natural-order";
import { SUPPORT_LEVELS } from "@field/rules/platform/wording";
import type { Band } from "@field/validators/map/map-options";
import {
  AGE_BANDS,
  HISTORY_BANDS,
  SCORE_BANDS,
} from "@field/validators/map/map-options";
import type {
  FilterOptions,
  OptionCount,
  YesNoCount,
} from "@field/validators/map/search";
import { OUTCOMES } from "@field/validators/platform/outcomes";

import type { Bitset } from "../columns/bitset";
import { countBits, countBoth } from "../columns/bitset";
import type { ValueColumn } from "../columns/value-column";
import type { RangeFilter } from "./conditions";
import { answered, contactedSince, inRange } from "./conditions";
import type { Evaluation } from "./evaluate";

const BANDS: Record<RangeFilter, readonly Band[]> = {
  age: AGE_BANDS,
  voteHistoryCount: HISTORY_BANDS,
  supportScore: SCORE_BANDS,
};

/** Every value in use, in alphabetical order. */
export function countValues(
  column: ValueColumn<string>,
  voters: Bitset,
): OptionCount<string>[] {
  return [...column.tally(voters)]
    .map(([value, count]) => ({ value, count }))
    .sort((a, b) => naturalOrder.compare(a.value, b.value));
}

export function countBands(
  { index, now }: Evaluation,
  filter: RangeFilter,
  voters: Bitset,
): OptionCount<Band>[] {
  return BANDS[filter].map((value) => ({
    value,
    count: countBoth(voters, inRange(index, filter, value, now)),
  }));
}

export function countSupport(
  { index }: Evaluation,
  voters: Bitset,
): OptionCount<number>[] {
  return countListed(index.contacts.statedSupport, SUPPORT_LEVELS, voters);
}

function countListed<Value extends string | number>(
  column: ValueColumn<Value>,
  values: readonly Value[],
  voters: Bitset,
): OptionCount<Value>[] {
  const counts = column.tally(voters);
  return values.map((value) => ({ value, count: counts.get(value) ?? 0 }));
}

/** Counts each chip's options with that chip's own filter lifted. */
export function countOptions(
  evaluation: Evaluation,
  withPrecincts: boolean,
): FilterOptions {
  const { index, filters, lifting, matching, count } = evaluation;
  const { voters, contacts } = index;
  const bands = (filter: RangeFilter) =>
    countBands(evaluation, filter, lifting(filter));
  const sizeOf = (set: Bitset): number =>
    set === matching ? count : countBits(set);
  const countYesNo = (set: Bitset, among: Bitset): YesNoCount => {
    const yes = countBoth(among, set);
    return { yes, no: sizeOf(among) - yes };
  };
  const [couldBeIn, couldBeOut] = [lifting("inLists"), lifting("notInLists")];
  const beforeExcluding = sizeOf(couldBeOut);

  return {
    precincts: withPrecincts
      ? countValues(voters.precinct, lifting("precincts"))
      : undefined,
    districts: countValues(voters.district, lifting("districts")),
    parties: countValues(voters.party, lifting("parties")),
    genders: countValues(voters.gender, lifting("genders")),
    age: bands("age"),
    voteHistoryCount: bands("voteHistoryCount"),
    supportScore: bands("supportScore"),
    hasPhone: countYesNo(voters.hasPhone.bits, lifting("hasPhone")),
    statedSupport: countSupport(evaluation, lifting("statedSupport")),
    contact: countYesNo(
      contactedSince(index, filters.contact?.since),
      lifting("contact"),
    ),
    lastOutcomes: countListed(
      contacts.lastOutcome,
      OUTCOMES,
      lifting("lastOutcomes"),
    ),
    answers: contacts.questions.map(({ key, text, options }) => {
      const others = lifting(`answer:${key}`);
      return {
        key,
        text,
        options: options.map((value) => ({
          value,
          count: countBoth(others, answered(index, key, [value])),
        })),
      };
    }),
    quality: countYesNo(contacts.quality.bits, lifting("quality")),
    alreadyVoted: countYesNo(voters.alreadyVoted.bits, lifting("alreadyVoted")),
    lists: index.lists.map(({ id, name, members }) => ({
      id,
      name,
      in: countBoth(couldBeIn, members.bits),
      notIn: beforeExcluding - countBoth(couldBeOut, members.bits),
    })),
  };
}
