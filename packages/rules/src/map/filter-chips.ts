import type { Filters } from "@field/validators/map/filters";
import type { Band } from "@field/validators/map/map-options";
import type {
  FilterOptions,
  OptionCount,
  YesNoCount,
} from "@field/validators/map/search";
import { OUTCOME_WORDS } from "@field/validators/platform/outcomes";

import { SUPPORT_WORDS } from "../platform/wording";
import { ageText, bandText } from "./filter-sentence";

export interface ChipOption {
  label: string;
  /** How many voters this option would give. */
  count: number;
  chosen: boolean;
  /** The change that tapping it makes. */
  change: Filters;
}

export interface FilterChip {
  id: keyof Filters;
  title: string;
  groups: { title?: string; options: ChipOption[] }[];
  /** What is chosen, in a word or two; undefined when the chip limits nothing. */
  value?: string;
  /** The change that makes it limit nothing. */
  cleared: Filters;
}

export const RANGE_FILTERS = [
  "age",
  "voteHistoryCount",
  "supportScore",
] as const;
export type RangeFilter = (typeof RANGE_FILTERS)[number];
type ListFilter =
  | "districts"
  | "precincts"
  | "parties"
  | "genders"
  | "statedSupport"
  | "lastOutcomes";
type FlagFilter = "hasPhone" | "quality" | "alreadyVoted";

/** Adds or removes a value; a list left empty is dropped. */
function toggled<Value>(
  values: readonly Value[] = [],
  value: Value,
): Value[] | undefined {
  const next = values.includes(value)
    ? values.filter((each) => each !== value)
    : [...values, value];
  return next.length ? next : undefined;
}

export function bandOptions(
  filters: Filters,
  id: RangeFilter,
  counts: OptionCount<Band>[],
  word: (band: Band) => string,
): ChipOption[] {
  return counts.map(({ value, count }) => {
    const chosen =
      filters[id]?.min === value.min && filters[id]?.max === value.max;
    return {
      label: word(value),
      count,
      chosen,
      change: { [id]: chosen ? undefined : value },
    };
  });
}

export function valueOptions<Value>(
  counts: OptionCount<Value>[],
  chosen: readonly Value[] | undefined,
  change: (values: Value[] | undefined) => Filters,
  word: (value: Value) => string = String,
): ChipOption[] {
  // A chosen value that no voter has any more must stay, so that it can be unticked.
  const gone = (chosen ?? []).filter(
    (value) => !counts.some((each) => each.value === value),
  );
  return [...counts, ...gone.map((value) => ({ value, count: 0 }))].map(
    ({ value, count }) => ({
      label: word(value),
      count,
      chosen: chosen?.includes(value) ?? false,
      change: change(toggled(chosen, value)),
    }),
  );
}

function yesNoOptions(
  counts: YesNoCount,
  chosen: boolean | undefined,
  labels: [yes: string, no: string],
  change: (value: boolean | undefined) => Filters,
): ChipOption[] {
  return [true, false].map((value) => ({
    label: labels[value ? 0 : 1],
    count: value ? counts.yes : counts.no,
    chosen: chosen === value,
    change: change(chosen === value ? undefined : value),
  }));
}

function chipOf(
  id: keyof Filters,
  title: string,
  groups: FilterChip["groups"],
): FilterChip {
  const [first, ...others] = groups.flatMap(({ options }) =>
    options.filter(({ chosen }) => chosen),
  );
  const value =
    first && (others.length ? `${first.label} +${others.length}` : first.label);
  return { id, title, groups, value, cleared: { [id]: undefined } };
}

/** Every chip of the list builder, with its options, their counts and what tapping each would change. */
export function filterChips(
  filters: Filters,
  counts: FilterOptions,
): FilterChip[] {
  const list = <Value>(
    id: ListFilter,
    title: string,
    values: OptionCount<Value>[],
    word?: (value: Value) => string,
  ) =>
    chipOf(id, title, [
      {
        options: valueOptions(
          values,
          filters[id] as Value[] | undefined,
          (next) => ({ [id]: next }),
          word,
        ),
      },
    ]);
  const flag = (id: FlagFilter, title: string, yes: string, no: string) =>
    chipOf(id, title, [
      {
        options: yesNoOptions(counts[id], filters[id], [yes, no], (next) => ({
          [id]: next,
        })),
      },
    ]);
  const range = (
    id: RangeFilter,
    title: string,
    word: (band: Band) => string,
  ) => {
    const options = bandOptions(filters, id, counts[id], word);
    const band = filters[id];
    return { ...chipOf(id, title, [{ options }]), value: band && word(band) };
  };
  const membership = (
    id: "inLists" | "notInLists",
    title: string,
    side: "in" | "notIn",
  ) =>
    chipOf(id, title, [
      {
        options: valueOptions(
          counts.lists.map((each) => ({ value: each.id, count: each[side] })),
          filters[id],
          (next) => ({ [id]: next }),
          (listId) =>
            counts.lists.find((each) => each.id === listId)?.name ??
            "A deleted list",
        ),
      },
    ]);
  const answers = counts.answers.map(({ key, text, options }) => ({
    title: text,
    options: valueOptions(options, filters.answers?.[key], (next) => {
      const { [key]: _old, ...others } = filters.answers ?? {};
      const kept = next ? { ...others, [key]: next } : others;
      return { answers: Object.keys(kept).length ? kept : undefined };
    }),
  }));
  const contact = yesNoOptions(
    counts.contact,
    filters.contact?.contacted,
    ["Contacted", "Not contacted"],
    (contacted) => ({
      contact:
        contacted === undefined ? undefined : { ...filters.contact, contacted },
    }),
  );

  return [
    list("parties", "Party", counts.parties),
    range("age", "Age", ageText),
    list("genders", "Gender", counts.genders),
    range("supportScore", "Support score", bandText),
    range("voteHistoryCount", "Vote history", (band) =>
      bandText(band, "more", "fewer"),
    ),
    list("districts", "District", counts.districts),
    list("precincts", "Precinct", counts.precincts ?? []),
    flag("hasPhone", "Phone", "Has a phone", "No phone"),
    chipOf("contact", "Contact", [{ options: contact }]),
    list(
      "statedSupport",
      "Stated support",
      counts.statedSupport,
      (level) => SUPPORT_WORDS[level]!,
    ),
    list(
      "lastOutcomes",
      "Last outcome",
      counts.lastOutcomes,
      (outcome) => OUTCOME_WORDS[outcome],
    ),
    chipOf("answers", "Survey answer", answers),
    flag("quality", "Quality conversation", "Had one", "None yet"),
    flag("alreadyVoted", "Already voted", "Voted", "Not yet"),
    membership("inLists", "In list", "in"),
    membership("notInLists", "Not in list", "notIn"),
  ];
}
