import type { CampaignScope } from "@field/db";

import { refreshEntries } from "./refresh-entries";

interface Holds {
  assignmentId?: string;
  memberId?: string;
  phones?: string[];
  /** Spares a number that was dialled and has no result yet. */
  keepDialled?: boolean;
}

/** Frees the holds that match all that is given, and puts their voters back in every queue. */
export async function releaseHolds(
  scope: CampaignScope,
  { assignmentId, memberId, phones, keepDialled = false }: Holds,
): Promise<void> {
  const freed = await scope.prepared<{ phone: string }>(
    `delete from phone_hold
     where campaign_id = $1 and coalesce(assignment_id = $2, true) and coalesce(member_id = $3, true)
       and coalesce(phone = any ($4), true) and not ($5 and dialled)
     returning phone`,
    [scope.campaignId, assignmentId, memberId, phones, keepDialled],
  );
  await refreshEntries(scope, { phones: freed.map(({ phone }) => phone) });
}
