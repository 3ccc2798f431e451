import type { Filters } from "@field/validators/filters";

import type { Bitset } from "../columns/bitset";
import { allOf, bitsetOf, both, countBits } from "../columns/bitset";
import type { VoterIndex } from "../voter-index";
import type { ConditionName } from "./conditions";
import { conditionsOf } from "./conditions";

/** Valid until the next await. Its bitsets may be the index's own, so never change them. */
export interface Evaluation {
  index: VoterIndex;
  filters: Filters;
  now: Date;
  matching: Bitset;
  count: number;
  /** Who would match if this filter were lifted: `matching` itself, when it limits nothing. */
  lifting: (name: ConditionName) => Bitset;
}

/** The one place where filters become voters, so that counts, shading, pages and lists agree. */
export function evaluate(
  index: VoterIndex,
  filters: Filters,
  now: Date,
  among?: Iterable<number>,
): Evaluation {
  const active = index.voters.active.bits;
  const everyone = among
    ? both(active, bitsetOf(among, index.capacity))
    : active;
  const conditions = conditionsOf(index, filters, now);
  const allBut = (lifted?: ConditionName): Bitset =>
    allOf([
      everyone,
      ...[...conditions].flatMap(([name, set]) =>
        name === lifted ? [] : [set],
      ),
    ]);
  const matching = allBut();
  return {
    index,
    filters,
    now,
    matching,
    count: countBits(matching),
    lifting: (name) => (conditions.has(name) ? allBut(name) : matching),
  };
}
