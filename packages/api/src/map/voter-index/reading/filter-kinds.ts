import { differenceWith } from "es-toolkit";

import type { Band, Bands } from "@field/validators/map/map-options";
import { listBands } from "@field/validators/map/map-options";
import type { OptionCount, YesNoCount } from "@field/validators/map/search";

import type { Bitset } from "../columns/bitset";
import { countBits, countBoth, without } from "../columns/bitset";
import type { ValueColumn } from "../columns/value-column";
import type { OpenColumn } from "../on-demand-columns";
import type { Cell } from "../read-cells";
import type { VoterIndex } from "../voter-index";
import type { Facet } from "./facets";
import { countEach, selectAny } from "./facets";

/** A `part` is one question, kept column or election of a filter that has several. */
export interface Reading {
  index: VoterIndex;
  now: Date;
  /** This filter's on-demand column. */
  columnOf: <Value extends Cell = Cell>(part?: string) => ValueColumn<Value>;
}

export interface Counting extends Reading {
  /** Who would match if this filter, or this part of it, were lifted. */
  among: (part?: string) => Bitset;
  isOpen: (part?: string) => boolean;
  /** What the admin typed in the open chip. */
  search?: string;
}

export interface IndexedFilter<Chosen, Counts> {
  /** For a filter that the index itself does not hold: its column, or one for each part. */
  onDemand?: { open: OpenColumn; partsOf?: (chosen: Chosen) => string[] };
  /** Who passes each part, taken on its own. A part that limits nothing gives no voters. */
  select: (
    chosen: Chosen,
    reading: Reading,
  ) => { part?: string; voters?: Bitset }[];
  count: (counting: Counting, chosen?: Chosen) => Counts;
}

type FacetOf<Value> = (index: VoterIndex, reading: Reading) => Facet<Value>;

export function anyOf<Value>(
  facetOf: FacetOf<Value>,
): IndexedFilter<(Value | null)[], OptionCount<Value>[]> {
  return {
    select: (chosen, reading) => [
      {
        voters: selectAny(
          reading.index,
          facetOf(reading.index, reading),
          chosen,
        ),
      },
    ],
    count: (counting) =>
      countEach(facetOf(counting.index, counting), counting.among()),
  };
}

/** A range that was typed is counted too, after the ready-made ones. */
export function ranges<End>(
  facetOf: FacetOf<Band<End>>,
): IndexedFilter<Bands<End>, OptionCount<Band<End>>[]> {
  return {
    select: (chosen, reading) =>
      anyOf(facetOf).select(listBands(chosen), reading),
    count(counting, chosen) {
      const [facet, voters] = [
        facetOf(counting.index, counting),
        counting.among(),
      ];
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

/** For a chip with thousands of options, or whose column is opened on demand. */
export function whileOpen<Chosen, Counts>(
  { select, count }: IndexedFilter<Chosen, Counts>,
  open?: OpenColumn,
): IndexedFilter<Chosen, Counts | undefined> {
  return {
    onDemand: open && { open },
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
