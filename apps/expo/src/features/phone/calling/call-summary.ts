import { fullName } from "@field/rules/platform/name-case";
import { OUTCOME_WORDS } from "@field/validators/platform/outcomes";

import type { LoggedCall } from "./sitting/sitting";

/** "Ana Ruiz: Talked, Ben Ruiz: Refused". */
export function callSummary({ voters, draft }: LoggedCall): string {
  return draft.results
    .map(
      ({ voterId, outcome }) =>
        `${fullName(voters.find(({ id }) => id === voterId)!)}: ${OUTCOME_WORDS[outcome!]}`,
    )
    .join(", ");
}
