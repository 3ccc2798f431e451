// Says, beside Next, why Next did nothing.
import type { ReactElement } from "react";

import { fullName } from "@field/rules/platform/name-case";

import { Text } from "~/components/ui";
import type { CallView } from "../call-view";

export function MissingOutcome({
  view: { state, voter },
}: {
  view: CallView;
}): ReactElement | null {
  if (state.problem?.field !== "outcome") return null;
  return (
    <Text variant="small" tone="error" role="alert" center>
      Choose an outcome for {fullName(voter)} first.
    </Text>
  );
}
