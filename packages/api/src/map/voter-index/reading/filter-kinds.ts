import { differenceWith } from "es-toolkit";

import type { Band, Bands } from "@field/validators/map/map-options";
import { listBands } from "@field/validators/map/map-options";
import type { OptionCount, YesNoCount } from "@field/validators/map/search";

import type { Bitset } from "../columns/bitset";
import { countBits, countBoth, without } from "../columns/bitset";
import type { VoterIndex } from "../voter-index";
import type { Facet } from "./facets";
import { countEach, selectAny } from "./facets";

export interface Reading {
  index: VoterIndex;
  now: Date;
}

/** A `part` is one question, kept column or election of a filter that has several. */
export interface Counting extends Reading {
  /** Who would match if this filter, or this part of it, were lifted. */
  among: (part?: string) => Bitset;
  isOpen: (part?: string) => boolean;
}

export interface IndexedFilter<Chosen, Counts> {
  /** Who passes each part, taken on its own. A part that limits nothing gives no voters. */
  select: (
    chosen: Chosen,
    reading: Reading,
  ) => { part?: string; voters?: Bitset }[];
  count: (counting: Counting, chosen?: Chosen) => Counts;
}

type FacetOf<Value> = (index: VoterIndex, now: Date) => Facet<Value>;

export function anyOf<Value>(
  facetOf: FacetOf<Value>,
): IndexedFilter<(Value | null)[], OptionCount<Value>[]> {
  return {
    select: (chosen, { index, now }) => [
      { voters: selectAny(index, facetOf(index, now), chosen) },
    ],
    count: ({ index, now, among }) => countEach(facetOf(index, now), among()),
  };
}

/** A range that was typed is counted too, after the ready-made ones. */
export function ranges<End>(
  facetOf: FacetOf<Band<End>>,
): IndexedFilter<Bands<End>, OptionCount<Band<End>>[]> {
  return {
    select: (chosen, reading) =>
      anyOf(facetOf).select(listBands(chosen), reading),
    count({ index, now, among }, chosen) {
      const [facet, voters] = [facetOf(index, now), among()];
      const offered = countEach(facet, voters);
      const typed = differenceWith(
        listBands(chosen).filter((band) => band !== null),
        offered,
        ({ min, max }, { value }) => min === value?.min && max === value?.max,
      );
      return offered.concat(
        typed.map((value) => ({
          value,
          count: countBoth(voters, facet.select([value])),
        })),
      );
    },
  };
}

export function yesOrNo(
  bitsOf: (index: VoterIndex) => Bitset,
): IndexedFilter<boolean, YesNoCount> {
  return {
    select: (chosen, { index }) => [
      { voters: side(index, bitsOf(index), chosen) },
    ],
    count: ({ index, among }) => countSides(bitsOf(index), among()),
  };
}

/** For a chip with thousands of options. */
export function whileOpen<Chosen, Counts>({
  select,
  count,
}: IndexedFilter<Chosen, Counts>): IndexedFilter<Chosen, Counts | undefined> {
  return {
    select,
    count: (counting, chosen) =>
      counting.isOpen() ? count(counting, chosen) : undefined,
  };
}

/** The voters in the set, or those outside it. */
export function side(
  { voters }: VoterIndex,
  set: Bitset,
  inside: boolean,
): Bitset {
  return inside ? set : without(voters.active.bits, set);
}

export function countSides(set: Bitset, among: Bitset): YesNoCount {
  const yes = countBoth(among, set);
  return { yes, no: countBits(among) - yes };
}
