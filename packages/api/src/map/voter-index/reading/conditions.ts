import { ageFromDigits, dateDigits } from "@field/rules/voters/age";
import type { Filters } from "@field/validators/map/filters";
import type { Band } from "@field/validators/map/map-options";

import type { Bitset } from "../columns/bitset";
import { either, emptyBitset, without } from "../columns/bitset";
import type { ValueColumn } from "../columns/value-column";
import type { VoterIndex } from "../voter-index";
import { selectAreas } from "./select-areas";

export type RangeFilter = "age" | "voteHistoryCount" | "supportScore";

/** A chip, one survey question, or the areas and shapes together. */
export type ConditionName =
  | Exclude<keyof Filters, "areaIds" | "shapes" | "answers">
  | "selection"
  | `answer:${string}`;

export function inRange(
  { voters }: VoterIndex,
  filter: RangeFilter,
  { min = -Infinity, max = Infinity }: Band,
  now: Date,
): Bitset {
  const within = (value: number): boolean => value >= min && value <= max;
  if (filter !== "age") return voters[filter].view(`${min} to ${max}`, within);
  const today = dateDigits(now.toISOString());
  return voters.birth.view(`${min} to ${max} on ${today}`, (birth) =>
    within(ageFromDigits(birth, today)),
  );
}

export function contactedSince({ contacts }: VoterIndex, since = ""): Bitset {
  return contacts.lastContactDay.view(`since ${since}`, (day) => day >= since);
}

export function answered(
  index: VoterIndex,
  key: string,
  options: string[],
): Bitset {
  return (
    index.contacts.answers
      .get(key)
      ?.view(JSON.stringify(options), (chosen) =>
        (JSON.parse(chosen) as string[]).some((option) =>
          options.includes(option),
        ),
      ) ?? emptyBitset(index.capacity)
  );
}

/** The voters who pass each filter that limits anything, taken on its own. */
export function conditionsOf(
  index: VoterIndex,
  filters: Filters,
  now: Date,
): Map<ConditionName, Bitset> {
  const { voters, contacts } = index;
  const oneOf = <Value extends string | number>(
    column: ValueColumn<Value>,
    values: Value[] | undefined,
  ) => (values?.length ? column.oneOf(values) : undefined);
  const range = (filter: RangeFilter) => {
    const band = filters[filter];
    return (band?.min ?? band?.max) === undefined
      ? undefined
      : inRange(index, filter, band!, now);
  };
  const is = (wanted: boolean | undefined, set: Bitset | undefined) =>
    wanted === undefined || !set
      ? undefined
      : wanted
        ? set
        : without(voters.active.bits, set);
  const listed = (ids: string[] | undefined) =>
    ids?.length
      ? index.lists
          .filter(({ id }) => ids.includes(id))
          .map(({ members }) => members.bits)
          .reduce(either, emptyBitset(index.capacity))
      : undefined;
  const { contact } = filters;

  const conditions: [ConditionName, Bitset | undefined][] = [
    ["selection", selectAreas(index, filters)],
    ["precincts", oneOf(voters.precinct, filters.precincts)],
    ["districts", oneOf(voters.district, filters.districts)],
    ["parties", oneOf(voters.party, filters.parties)],
    ["genders", oneOf(voters.gender, filters.genders)],
    ["age", range("age")],
    ["voteHistoryCount", range("voteHistoryCount")],
    ["supportScore", range("supportScore")],
    ["hasPhone", is(filters.hasPhone, voters.hasPhone.bits)],
    ["alreadyVoted", is(filters.alreadyVoted, voters.alreadyVoted.bits)],
    ["statedSupport", oneOf(contacts.statedSupport, filters.statedSupport)],
    ["lastOutcomes", oneOf(contacts.lastOutcome, filters.lastOutcomes)],
    ["quality", is(filters.quality, contacts.quality.bits)],
    [
      "contact",
      contact && is(contact.contacted, contactedSince(index, contact.since)),
    ],
    ["inLists", listed(filters.inLists)],
    ["notInLists", is(false, listed(filters.notInLists))],
  ];
  for (const [key, options] of Object.entries(filters.answers ?? {})) {
    if (options.length > 0)
      conditions.push([`answer:${key}`, answered(index, key, options)]);
  }
  return new Map(
    conditions.flatMap(([name, set]) => (set ? [[name, set]] : [])),
  );
}
