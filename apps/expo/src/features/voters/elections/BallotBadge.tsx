// Tells a caller or canvasser that a voter's ballot is out or needs curing.
import type { ReactElement } from "react";

import type { BallotStatus } from "@field/validators/voters/ballot-options";

import { Badge } from "~/components/ui";

const NOTES: Partial<Record<BallotStatus, string>> = {
  requested: "Ballot requested",
  sent: "Ballot sent, not back",
  rejected: "Ballot needs curing",
};

export function BallotBadge({
  ballot,
}: {
  ballot?: BallotStatus;
}): ReactElement | null {
  const note = ballot && NOTES[ballot];
  if (!note) return null;
  return (
    <Badge
      icon="mail"
      label={note}
      tone={ballot === "rejected" ? "caution" : "muted"}
    />
  );
}
