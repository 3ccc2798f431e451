import type { Filters } from "@field/validators/map/filters";

import type { Bitset } from "../columns/bitset";
import { bitsetOf, both, countBits } from "../columns/bitset";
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
  const [names, sets] = [[...conditions.keys()], [...conditions.values()]];
  // Running intersections from each end, so that lifting any one filter is a single step.
  const before = [everyone];
  for (const set of sets) before.push(both(before.at(-1)!, set));
  const matching = before.at(-1)!;
  const tails: Bitset[] = [];
  const from = (at: number): Bitset =>
    (tails[at] ??=
      at === sets.length - 1 ? sets[at]! : both(sets[at]!, from(at + 1)));
  const lifting = (name: ConditionName): Bitset => {
    const at = names.indexOf(name);
    if (at < 0) return matching;
    return at === sets.length - 1
      ? before[at]!
      : both(before[at]!, from(at + 1));
  };
  return {
    index,
    filters,
    now,
    matching,
    count: countBits(matching),
    lifting,
  };
}
