import { router } from "expo-router";

import type { Filters } from "@field/validators/map/filters";
import type { SavedListDetail } from "@field/validators/map/lists";

import { mayDiscard } from "~/lib/may-discard";
import { changeView, hasUnsavedFilters, startFrom } from "./builder-store";

/** Loads a saved list into the builder, unless the admin would rather keep their unsaved filters. */
export async function reopenList({
  id,
  filters,
}: Pick<SavedListDetail, "id" | "filters">): Promise<void> {
  const message = "Opening this list replaces the unsaved filters on the map.";
  if (await mayDiscard(hasUnsavedFilters(), message))
    startFrom(filters ?? { inLists: [id] });
}

/** Goes to the map with these voters chosen, on the same condition. */
export async function openOnMap(filters: Filters): Promise<void> {
  const message = "This replaces the unsaved filters on the map.";
  if (!(await mayDiscard(hasUnsavedFilters(), message))) return;
  startFrom(filters);
  router.navigate("/map");
}

export function openPlan(): void {
  changeView({ tab: "plan" });
  router.navigate("/map");
}
