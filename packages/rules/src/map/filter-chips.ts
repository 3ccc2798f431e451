import type {
  ChipId,
  Chosen,
  FilterName,
  Filters,
} from "@field/validators/map/filters";
import type { FilterOptions } from "@field/validators/map/search";

import type { FilterChip } from "./filter-kinds";
import { FILTER_NAMES, SHOWN_FILTERS } from "./shown-filters";

export function chipId(name: FilterName, part?: string): ChipId {
  return part === undefined ? name : `${name}:${part}`;
}

/** Every chip of the list builder, with its options, their counts and what tapping each would change. */
export function filterChips(
  filters: Filters,
  counts: FilterOptions,
): FilterChip[] {
  return FILTER_NAMES.flatMap((name) => chipsOf(name, filters, counts));
}

export function chipsOf<Name extends FilterName>(
  name: Name,
  filters: Partial<Pick<Chosen, Name>>,
  counts: FilterOptions,
): FilterChip[] {
  return SHOWN_FILTERS[name]
    .chips(filters[name], counts, (next) => ({ [name]: next }))
    .map(({ part, ...chip }) => {
      const [first, ...others] = chip.groups.flatMap(({ options }) =>
        options.filter(({ chosen }) => chosen).map(({ label }) => label),
      );
      return {
        ...chip,
        id: chipId(name, part),
        value: others.length ? `${first} +${others.length}` : first,
      };
    });
}
