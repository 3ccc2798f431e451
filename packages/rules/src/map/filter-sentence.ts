import type {
  Chosen,
  FilterName,
  Filters,
} from "@field/validators/map/filters";

import { counted } from "../platform/wording";
import type { FilterNames } from "./filter-kinds";
import { joined, MOST_NAMED } from "./filter-wording";
import { FILTER_NAMES, SHOWN_FILTERS } from "./shown-filters";

/** Who the voters are reads best first. The rest follow in the order of the chips. */
const CLAUSE_ORDER = new Set<FilterName>([
  "districts",
  "precincts",
  "parties",
  "genders",
  ...FILTER_NAMES,
]);

function placeText({ areaIds = [], shapes = [] }: Filters, names: FilterNames) {
  const labels =
    areaIds.length <= MOST_NAMED
      ? areaIds.map((id) => names.areas?.get(id)?.name)
      : [undefined];
  const areas = labels.every((label) => label !== undefined)
    ? labels
    : [counted(areaIds.length, "selected area")];
  const drawn =
    shapes.length === 1 ? "a drawn shape" : `${shapes.length} drawn shapes`;
  return joined(shapes.length ? [...areas, drawn] : areas, "and");
}

/** A short name for what is selected, such as "Oak, Pine, and 8 more". */
export function selectionName(
  { areaIds = [], shapes = [] }: Filters,
  areas: FilterNames["areas"],
): string {
  const size = areaIds.length + shapes.length;
  const named = areaIds
    .slice(0, size > MOST_NAMED ? MOST_NAMED - 1 : size)
    .flatMap((id) => areas?.get(id)?.name ?? []);
  if (named.length === 0) return "From the map";
  const more = size - named.length;
  return joined(more ? [...named, `${more} more`] : named, "and");
}

function clausesOf<Name extends FilterName>(
  name: Name,
  filters: Partial<Pick<Chosen, Name>>,
  names: FilterNames,
): string[] {
  const chosen = filters[name];
  return chosen === undefined ? [] : SHOWN_FILTERS[name].clauses(chosen, names);
}

/** The filter as one plain sentence. */
export function filterSentence(filters: Filters, names: FilterNames): string {
  const clauses = [...CLAUSE_ORDER].flatMap((name) =>
    clausesOf(name, filters, names),
  );
  const place = placeText(filters, names);
  const subject = clauses.length ? "Voters" : "All voters";
  const who = joined(clauses, "and");
  return `${subject}${place && ` in ${place}`}${who && ` who ${who}`}.`;
}
