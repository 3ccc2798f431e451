import { naturalOrder } from "@field/rules/platform/natural-order";
import type { Band } from "@field/validators/map/map-options";
import type { OptionCount } from "@field/validators/map/search";

import type { Bitset } from "../columns/bitset";
import { countBits, countBoth, either, without } from "../columns/bitset";
import type { ValueColumn } from "../columns/value-column";
import type { VoterIndex } from "../voter-index";

/** A column as a chip sees it: options to choose among. */
export interface Facet<Value> {
  /** Given at least one value. */
  select: (values: Value[]) => Bitset;
  known: () => Bitset;
  count: (among: Bitset) => OptionCount<Value>[];
}

/** The voters with any of the values, where null is "unknown". Undefined where none is chosen. */
export function selectAny<Value>(
  { voters }: VoterIndex,
  facet: Facet<Value>,
  chosen: (Value | null)[],
): Bitset | undefined {
  const values = chosen.filter((value) => value !== null);
  const sets = values.length > 0 ? [facet.select(values)] : [];
  if (chosen.includes(null))
    sets.push(without(voters.active.bits, facet.known()));
  return sets.length > 0 ? sets.reduce(either) : undefined;
}

/** Every option's count, with "unknown" last. */
export function countEach<Value>(
  facet: Facet<Value>,
  among: Bitset,
): OptionCount<Value>[] {
  return [...facet.count(among), countUnknown(facet.known(), among)];
}

export function countUnknown(known: Bitset, among: Bitset): OptionCount<never> {
  return { value: null, count: countBits(among) - countBoth(among, known) };
}

/** The options are those listed, or else every value in use, in alphabetical order. */
export function valueFacet<Value extends string | number>(
  column: ValueColumn<Value>,
  listed?: readonly Value[],
): Facet<Value> {
  return {
    select: (values) => column.oneOf(values),
    known: () => column.known(),
    count(among) {
      const counts = column.tally(among);
      const values =
        listed ??
        [...counts.keys()].sort((a, b) =>
          naturalOrder.compare(String(a), String(b)),
        );
      return values.map((value) => ({ value, count: counts.get(value) ?? 0 }));
    },
  };
}

/** `scale` turns what the column holds into what the bands measure. Its name must change whenever its results do. */
export function bandFacet<End extends string | number>(
  column: ValueColumn<End>,
  offered: readonly Band<End>[],
  scale = { name: "", of: (value: End): End => value },
): Facet<Band<End>> {
  const within = ({ min, max }: Band<End>): Bitset =>
    column.view(`${min} to ${max} ${scale.name}`, (held) => {
      const value = scale.of(held);
      return value >= (min ?? value) && value <= (max ?? value);
    });
  return {
    select: (bands) => bands.map(within).reduce(either),
    known: () => column.known(),
    count: (among) =>
      offered.map((value) => ({
        value,
        count: countBoth(among, within(value)),
      })),
  };
}

/** For a column where a voter has several values, as a JSON list. */
export function listFacet(
  column: ValueColumn<string>,
  listed?: readonly string[],
): Facet<string> {
  const valuesIn = (list: string) => JSON.parse(list) as string[];
  return {
    select: (values) =>
      column.view(`any of ${JSON.stringify(values)}`, (list) =>
        valuesIn(list).some((value) => values.includes(value)),
      ),
    known: () => column.known(),
    count(among) {
      const counts = new Map<string, number>();
      for (const [list, count] of column.tally(among))
        for (const value of valuesIn(list))
          counts.set(value, (counts.get(value) ?? 0) + count);
      const values = listed ?? [...counts.keys()].sort(naturalOrder.compare);
      return values.map((value) => ({ value, count: counts.get(value) ?? 0 }));
    },
  };
}
