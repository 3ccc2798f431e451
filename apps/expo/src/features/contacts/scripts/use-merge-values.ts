import type { MergeValues } from "@field/rules/contacts/merge-fields";

import { useMember } from "~/lib/session";

/** The values for a script that this member reads to this voter. */
export function useMergeValues(voter: MergeValues): MergeValues {
  const { displayName, campaignName } = useMember();
  return { ...voter, callerName: displayName, campaignName };
}
