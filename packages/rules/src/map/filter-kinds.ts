import type { ChipId, Filters } from "@field/validators/map/filters";
import type { Band, Bands } from "@field/validators/map/map-options";
import { listBands } from "@field/validators/map/map-options";
import type {
  FilterOptions,
  OptionCount,
  YesNoCount,
} from "@field/validators/map/search";

import { joined } from "./filter-wording";

export const UNKNOWN = "Unknown";

export interface ChipOption {
  label: string;
  /** How many voters this option would give. */
  count: number;
  chosen: boolean;
  /** The change that tapping it makes. */
  change: Filters;
}

/** A range that the admin types, where no ready-made one fits. */
export interface OwnRange {
  kind: "number" | "date";
  band: Band<number | string>;
  change: (typed: Band<string>) => Filters;
}

export interface FilterChip {
  id: ChipId;
  title: string;
  groups: { title?: string; options: ChipOption[] }[];
  /** What is chosen, in a word or two; undefined when the chip limits nothing. */
  value?: string;
  /** The change that makes it limit nothing. */
  cleared: Filters;
  range?: OwnRange;
  /** Shown under the options. */
  hint?: string;
  /** Left out of the row until it is used. */
  isRare?: boolean;
}

/** The names of what a filter holds only by id or key. */
export interface FilterNames {
  areas?: ReadonlyMap<string, { name: string }>;
  lists: readonly { id: string; name: string }[];
  answers: readonly { key: string; text: string }[];
  fields: FilterOptions["fields"];
  ballots: FilterOptions["ballots"];
}

/** How one filter is shown and worded. */
export interface ShownFilter<Chosen> {
  chips: (
    chosen: Chosen | undefined,
    counts: FilterOptions,
    change: (next: Chosen | undefined) => Filters,
  ) => (Omit<FilterChip, "id" | "value"> & { part?: string })[];
  /** Each follows "Voters who". There is none where the filter limits nothing. */
  clauses: (chosen: Chosen, names: FilterNames) => string[];
}

interface Choices<Value> {
  title: string;
  counts: (options: FilterOptions) => OptionCount<Value>[] | undefined;
  word?: (value: Value, names: FilterNames) => string;
  clause?: (words: string[]) => string;
  /** The clause for voters with no value. */
  unknown?: string;
  /** What to do while there is no value to choose. */
  whenEmpty?: string;
}

/** Any of the values ticked. */
export function anyOf<Value>({
  title,
  counts,
  word = String,
  clause = (words) => joined(words, "or"),
  unknown = `have no ${title.toLowerCase()} on file`,
  whenEmpty = "No voter has a value for this yet.",
}: Choices<Value>): ShownFilter<(Value | null)[]> {
  return {
    chips(chosen = [], all, change) {
      const counted = counts(all) ?? [];
      const offered = new Set(counted.map(({ value }) => identity(value)));
      const ticked = new Set(chosen.map(identity));
      // A chosen value that is not on offer must stay, so that it can be unticked.
      const others = chosen
        .filter((value) => !offered.has(identity(value)))
        .map((value) => ({ value, count: 0 }));
      const options = [...counted, ...others].map(({ value, count }) => {
        const isChosen = ticked.has(identity(value));
        const next = isChosen
          ? chosen.filter((each) => identity(each) !== identity(value))
          : [...chosen, value];
        return {
          label: value === null ? UNKNOWN : word(value, all),
          count,
          chosen: isChosen,
          change: change(next.length ? next : undefined),
        };
      });
      const isEmpty = counts(all)?.every(({ value }) => value === null);
      return [
        {
          title,
          groups: [{ options }],
          cleared: change(undefined),
          hint: isEmpty ? whenEmpty : undefined,
        },
      ];
    },
    clauses(chosen, names) {
      const words = chosen
        .filter((value) => value !== null)
        .map((value) => word(value, names));
      const withUnknown = words.length < chosen.length;
      if (words.length === 0) return withUnknown ? [unknown] : [];
      return [withUnknown ? `${clause(words)} (or ${unknown})` : clause(words)];
    },
  };
}

/** Equal for equal values and ranges. */
function identity(value: unknown): string {
  return JSON.stringify(value, ["min", "max"]);
}

/** Any of the ranges ticked, or one that was typed. */
export function ranges<End extends number | string = number>(
  choices: Choices<Band<End>>,
  kind: OwnRange["kind"] = "number",
): ShownFilter<Bands<End>> {
  const list = anyOf(choices);
  const endOf = (text?: string) =>
    (text && kind === "number" ? Number(text) : text) as End | undefined;
  return {
    chips(chosen, all, change) {
      const bands = listBands(chosen);
      const known = bands.filter((band) => band !== null);
      const set = (next: typeof bands = []) =>
        change(next.length > 1 || next[0] === null ? next : next[0]);
      const range: OwnRange = {
        kind,
        band: known.length === 1 ? known[0]! : {},
        change: ({ min, max }) =>
          set([
            ...listBands({ min: endOf(min), max: endOf(max) }),
            ...bands.filter((band) => band === null),
          ]),
      };
      return list.chips(bands, all, set).map((chip) => ({ ...chip, range }));
    },
    clauses: (chosen, names) => list.clauses(listBands(chosen), names),
  };
}

type Side = [label: string, clause: string];

export function yesOrNo(sides: {
  title: string;
  counts: (options: FilterOptions) => YesNoCount;
  yes: Side;
  no: Side;
}): ShownFilter<boolean> {
  return {
    chips(chosen, all, change) {
      const options = (["yes", "no"] as const).map((side) => {
        const value = side === "yes";
        return {
          label: sides[side][0],
          count: sides.counts(all)[side],
          chosen: chosen === value,
          change: change(chosen === value ? undefined : value),
        };
      });
      const cleared = change(undefined);
      return [{ title: sides.title, groups: [{ options }], cleared }];
    },
    clauses: (chosen) => [sides[chosen ? "yes" : "no"][1]],
  };
}

/** Replaces or removes one key's part of a filter. A filter left with none is dropped. */
export function withPart<Part>(
  parts: Record<string, Part> = {},
  key: string,
  next: Part | undefined,
): Record<string, Part> | undefined {
  const { [key]: _old, ...others } = parts;
  const kept = next ? { ...others, [key]: next } : others;
  return Object.keys(kept).length ? kept : undefined;
}

/** Keys are users' words, and "constructor" is one. */
export function partOf<Part>(
  parts: Record<string, Part> = {},
  key: string,
): Part | undefined {
  return Object.hasOwn(parts, key) ? parts[key] : undefined;
}
