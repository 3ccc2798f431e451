import { chipId } from "@field/rules/map/filter-chips";
import { FILTER_NAMES } from "@field/rules/map/shown-filters";
import type {
  ChipId,
  Chosen,
  FilterName,
  Filters,
} from "@field/validators/map/filters";

import type { Bitset } from "../columns/bitset";
import { bitsetOf, both, countBits } from "../columns/bitset";
import { INDEXED_FILTERS } from "./indexed-filters";
import type { Sources } from "./open-sources";
import { readingOf } from "./open-sources";
import { selectAreas } from "./select-areas";

/** A chip, or the areas and shapes together. */
type ConditionName = ChipId | "selection";

/** Valid until the next await. Its bitsets may be the index's own, so never change them. */
export interface Evaluation extends Sources {
  filters: Filters;
  matching: Bitset;
  count: number;
  /** Who would match if this filter were lifted: `matching` itself, when it limits nothing. */
  lifting: (name: ConditionName) => Bitset;
}

/** The one place where filters become voters, so that counts, shading, pages and lists agree. */
export function evaluate(
  sources: Sources,
  filters: Filters,
  among?: Iterable<number>,
): Evaluation {
  const { index } = sources;
  const active = index.voters.active.bits;
  const everyone = among
    ? both(active, bitsetOf(among, index.capacity))
    : active;
  const conditions = conditionsOf(filters, sources);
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
    ...sources,
    filters,
    matching,
    count: countBits(matching),
    lifting,
  };
}

/** The voters who pass each filter that limits anything, taken on its own. */
function conditionsOf(
  filters: Filters,
  sources: Sources,
): Map<ConditionName, Bitset> {
  const conditions = new Map<ConditionName, Bitset>();
  const limit = (name: ConditionName, voters?: Bitset): void => {
    const earlier = conditions.get(name);
    if (voters) conditions.set(name, earlier ? both(earlier, voters) : voters);
  };
  const partsOf = <Name extends FilterName>(
    name: Name,
    chosen?: Chosen[Name],
  ) =>
    chosen === undefined
      ? []
      : INDEXED_FILTERS[name].select(chosen, readingOf(sources, name));

  limit("selection", selectAreas(sources.index, filters));
  for (const name of FILTER_NAMES)
    for (const { part, voters } of partsOf(name, filters[name]))
      limit(chipId(name, part), voters);
  return conditions;
}
