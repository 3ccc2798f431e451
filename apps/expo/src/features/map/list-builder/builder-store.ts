import { create } from "zustand";

import type { AreaSort } from "@field/rules/map/area-table";
import type {
  SelectionHistory,
  SelectionStep,
} from "@field/rules/map/map-selection";
import {
  historyFrom,
  NOTHING_SELECTED,
  selectionSize,
  stepSelection,
} from "@field/rules/map/map-selection";
import type { Candidacy } from "@field/validators/map/contests";
import type { Filters } from "@field/validators/map/filters";
import type { ShadingMetric } from "@field/validators/map/map-options";

import { deviceStore } from "~/lib/device-store";
import { useSession } from "~/lib/session";

export type PaneTab = "plan" | "areas" | "voters" | "charts";

/** How the voters are shown. None of it changes who they are. */
interface BuilderView {
  tab: PaneTab;
  sort: AreaSort;
  metric: ShadingMetric | null;
  /** The kept column to shade by. */
  field?: string;
  /** Whose past share to show, and whose to measure a swing from. */
  result?: Candidacy;
  earlier?: Candidacy;
}

interface BuilderState extends BuilderView {
  history: SelectionHistory;
  /** What the chips hold: every filter but the selection. */
  chips: Filters;
  /** The selection or the chips have changed since a list was saved or opened. */
  isEdited: boolean;
  /** Null until the admin chooses one. */
  layerId: string | null;
}

const STORAGE_KEY = "list-builder";
const EMPTY: BuilderState = {
  history: historyFrom(NOTHING_SELECTED),
  chips: {},
  isEdited: false,
  layerId: null,
  tab: "plan",
  sort: { by: "label", descending: false },
  metric: "matching",
};

const restore = () => ({
  ...EMPTY,
  ...deviceStore.get<BuilderState>(STORAGE_KEY),
});

/** The list being built. It survives a reload, and belongs to one member of one campaign. */
export const useBuilder = create<BuilderState>(restore);

function update(change: Partial<BuilderState>): void {
  useBuilder.setState(change);
  const state = useBuilder.getState();
  deviceStore.set(STORAGE_KEY, {
    ...state,
    history: historyFrom(state.history.present),
  });
}

useSession.subscribe((now, before) => {
  if (now.member?.memberId !== before.member?.memberId)
    useBuilder.setState(restore());
});

export function select(step: SelectionStep): void {
  update({
    history: stepSelection(useBuilder.getState().history, step),
    isEdited: true,
  });
}

/** An undefined value removes that filter. */
export function changeFilters(change: Filters): void {
  const merged = Object.entries({ ...useBuilder.getState().chips, ...change });
  update({
    isEdited: true,
    chips: Object.fromEntries(
      merged.filter(([, value]) => value !== undefined),
    ),
  });
}

export function clearFilters(): void {
  update({ chips: {}, isEdited: true });
}

/** Replaces the selection and the chips, as when a saved list is reopened. */
export function startFrom(
  { areaIds = [], shapes = [], ...chips }: Filters,
  isEdited = false,
): void {
  update({ chips, history: historyFrom({ areaIds, shapes }), isEdited });
}

export function hasUnsavedFilters(): boolean {
  const { isEdited, chips, history } = useBuilder.getState();
  return (
    isEdited && Object.keys(chips).length + selectionSize(history.present) > 0
  );
}

export function showLayer(layerId: string): void {
  update({ layerId });
}

export function changeView(change: Partial<BuilderView>): void {
  update(change);
}

/** The chips and the selection together, as the server takes them. */
export function useFilters(): Filters {
  const chips = useBuilder((state) => state.chips);
  const selection = useBuilder((state) => state.history.present);
  return { ...chips, ...selection };
}
