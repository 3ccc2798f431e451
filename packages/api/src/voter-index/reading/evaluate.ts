import type { Filters } from "@field/validators/filters";

import type { Bitset } from "../columns/bitset";
import { bitsetOf, both } from "../columns/bitset";
import type { VoterIndex } from "../voter-index";
import type { ConditionName } from "./conditions";
import { conditionsOf } from "./conditions";

/** Valid until the next await. Its bitsets may be the index's own, so never change them. */
export interface Evaluation {
  index: VoterIndex;
  filters: Filters;
  now: Date;
  matching: Bitset;
  /** Who would match if these filters were lifted. */
  lifting: (...names: ConditionName[]) => Bitset;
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
  const allBut = (names: ConditionName[]): Bitset =>
    [...conditions]
      .filter(([name]) => !names.includes(name))
      .reduce((kept, [, set]) => both(kept, set), everyone);
  const matching = allBut([]);
  return {
    index,
    filters,
    now,
    matching,
    lifting: (...names) =>
      names.some((name) => conditions.has(name)) ? allBut(names) : matching,
  };
}
