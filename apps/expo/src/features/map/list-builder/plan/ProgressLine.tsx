import type { ReactElement } from "react";

import { progressText } from "@field/rules/map/area-table";
import { selectionSize } from "@field/rules/map/map-selection";

import { Text } from "~/components/ui";
import { useGoal } from "../../goal";
import { useBuilder } from "../builder-store";
import type { ShownTable } from "./use-area-table";
import { useSelectedFigures } from "./use-area-table";

/** The plan in one line, for a phone whose details are lowered. */
export function ProgressLine({
  shown,
}: {
  shown: ShownTable | undefined;
}): ReactElement {
  const selected = useSelectedFigures(shown);
  const { data: goal } = useGoal();
  const hasSelection = useBuilder(
    (state) => selectionSize(state.history.present) > 0,
  );
  const whole = goal?.votes
    ? progressText({ goal: goal.votes, supporters: goal.supporters })
    : goal && "Pull up to set a vote goal.";
  return (
    <Text variant="smallStrong" numberOfLines={1} testID="progress-line">
      {(hasSelection ? selected && progressText(selected) : whole) ?? "\u00A0"}
    </Text>
  );
}
