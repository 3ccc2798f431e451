import type { ReactNode } from "react";

import { keptText } from "@field/rules/voters/kept-values";
import type { VoterCard } from "@field/validators/voters/voters";

import { Text } from "~/components/ui";

/** The kept columns that an admin shows to volunteers. */
export function ShownColumns({ voter }: { voter: VoterCard }): ReactNode {
  return voter.kept
    ?.filter(({ isShown }) => isShown)
    .map((column) => (
      <Text key={column.key} variant="small">
        <Text variant="small" tone="muted">
          {column.label}:{" "}
        </Text>
        {keptText(column)}
      </Text>
    ));
}
