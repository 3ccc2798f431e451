import { partition } from "es-toolkit/array/partition";

import type { Filters } from "@field/validators/map/filters";

import { counted } from "../platform/wording";

const APPROXIMATE_CHIPS = [
  { prefix: "p:", chip: "precincts", word: "Precinct" },
  { prefix: "d:", chip: "districts", word: "District" },
] as const;

/** The filters without areas that no layer shows any more, and the word to give. Undefined if there are none. */
export function visibleSelection(
  filters: Filters,
  layers: { areaPrefix: string }[],
): { filters: Filters; news: string } | undefined {
  const { areaIds = [], shapes = [] } = filters;
  const [shown, unseen] = partition(areaIds, (id) =>
    layers.some(({ areaPrefix }) => id.startsWith(areaPrefix)),
  );
  if (unseen.length === 0) return;

  // A chip gives the very same voters, but only if those areas were the whole selection.
  const same = APPROXIMATE_CHIPS.find(
    ({ prefix, chip }) =>
      shapes.length === 0 &&
      !filters[chip]?.length &&
      areaIds.every((id) => id.startsWith(prefix)),
  );
  if (same)
    return {
      filters: {
        ...filters,
        areaIds: [],
        [same.chip]: areaIds.map((id) => id.slice(same.prefix.length)),
      },
      news: `The approximate outlines are gone, so your selection is now in the ${same.word} filter.`,
    };
  return {
    filters: { ...filters, areaIds: shown },
    news: `Cleared ${counted(unseen.length, "selected area")} whose layer is no longer on the map.`,
  };
}
