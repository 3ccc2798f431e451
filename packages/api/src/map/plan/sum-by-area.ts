import { isDeepStrictEqual } from "node:util";

import type { Bitset } from "../voter-index/columns/bitset";
import { lowestOrdinal } from "../voter-index/columns/bitset";
import type { Codes } from "../voter-index/columns/scan-codes";
import type { ValueColumn } from "../voter-index/columns/value-column";

/** A number for each voter, by their code in some column. */
export interface Amounts {
  codes: Codes;
  byCode: Float64Array;
}

export function amountsOf<Value extends string | number>(
  { codes, values }: ValueColumn<Value>,
  amountFor: (value: Value | null) => number,
): Amounts {
  return { codes, byCode: Float64Array.from(values.map(amountFor)) };
}

/** By the areas' codes. Code 0 has the voters in no area. */
export function sumByArea(
  areas: ValueColumn<string>,
  { codes, byCode }: Amounts,
  voters: Bitset,
): Float64Array {
  const sums = new Float64Array(areas.values.length);
  const areaCodes = areas.codes;
  for (let at = 0; at < voters.length; at++) {
    for (let word = voters[at]!; word !== 0; word &= word - 1) {
      const ordinal = lowestOrdinal(at, word);
      sums[areaCodes[ordinal]!]! += byCode[codes[ordinal]!]!;
    }
  }
  return sums;
}

const latest = new WeakMap<object, { inputs: unknown[]; sums: Float64Array }>();

/** Like `sumByArea`, but a layer keeps its latest sums: comparing their inputs is many times quicker. Do not change the result. */
export function keptSumByArea(
  areas: ValueColumn<string>,
  amounts: Amounts,
  voters: Bitset,
): Float64Array {
  const inputs = [areas.codes, amounts.codes, amounts.byCode, voters];
  const kept = latest.get(areas);
  if (kept && isDeepStrictEqual(kept.inputs, inputs)) return kept.sums;
  const sums = sumByArea(areas, amounts, voters);
  latest.set(areas, { inputs: inputs.map((input) => input.slice()), sums });
  return sums;
}
