import { progressText } from "@field/rules/map/area-table";
import { selectionSize } from "@field/rules/map/map-selection";

import { useGoal } from "../../goal";
import { useBuilder } from "../builder-store";
import type { ShownTable } from "./use-area-table";
import { useSelectedFigures } from "./use-area-table";

/** The selection's or the whole race's progress, in one line. Undefined where it has no goal. */
export function useProgressText(
  shown: ShownTable | undefined,
): string | undefined {
  const selection = useBuilder((state) => state.history.present);
  const selected = useSelectedFigures(shown, selection);
  const { data: goal } = useGoal();
  if (!goal?.votes) return undefined;
  return selectionSize(selection) > 0
    ? selected && progressText(selected)
    : progressText({ goal: goal.votes, supporters: goal.supporters });
}
