// Tells a caller or canvasser that a voter's ballot is out or needs curing.
import type { ReactElement } from "react";

import { t } from "@field/rules/platform/translate";
import type { BallotStatus } from "@field/validators/voters/ballot-options";

import { Badge } from "~/components/ui";

const NOTES: Partial<Record<BallotStatus, string>> = {
  requested: /* i18n */ "Ballot requested",
  sent: /* i18n */ "Ballot sent, not back",
  rejected: /* i18n */ "Ballot needs curing",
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
      label={t(note)}
      tone={ballot === "rejected" ? "caution" : "muted"}
    />
  );
}
