import type { RosterGroup } from "@field/validators/team/account-options";
import type { RosterMember } from "@field/validators/team/accounts";

import { languageName } from "../platform/spoken-languages";

/** The address that they gave the campaign, or else the one that they sign in with. */
export function emailOf({ contactEmail, email }: RosterMember): string | null {
  return contactEmail ?? email;
}

export function describeLanguages({ languages }: RosterMember): string {
  return languages.map((tag) => languageName(tag)).join(", ");
}

export const GROUP_RULES: Record<
  RosterGroup,
  { label: string; holds: (member: RosterMember) => boolean }
> = {
  everyone: { label: "Everyone", holds: () => true },
  came_once: { label: "Came once", holds: ({ cameOnce }) => cameOnce },
  missed: {
    label: "Missed a shift",
    holds: ({ shiftsMissed }) => shiftsMissed > 0,
  },
  unscheduled: {
    label: "No next shift",
    holds: ({ role, shiftsAhead }) => role === "volunteer" && !shiftsAhead,
  },
};
