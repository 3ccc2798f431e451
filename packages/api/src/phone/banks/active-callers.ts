import type { CampaignScope } from "@field/db";
import type { ActiveCaller } from "@field/validators/phone/banks";

import type { AssignmentRow } from "./load-assignment";

/** Those who have the calling screen open or are on a call, by name. */
export async function activeCallers(
  scope: CampaignScope,
  { id, status }: AssignmentRow,
): Promise<ActiveCaller[]> {
  if (status !== "open") return [];
  const rows = await scope.sql<
    Omit<ActiveCaller, "lastSeenAt"> & { lastSeenAt: Date }
  >(
    `select member_id as "memberId", last_seen_at as "lastSeenAt", holds.*,
            (select display_name from member where campaign_id = $1 and id = seat.member_id) as "displayName"
     from phone_caller seat, lateral (
       select count(*) as "heldCalls", coalesce(bool_or(dialled), false) as "onCall" from phone_hold
       where campaign_id = $1 and assignment_id = $2 and member_id = seat.member_id and held_until > $3) holds
     where campaign_id = $1 and assignment_id = $2 and active_until > $3`,
    [scope.campaignId, id, scope.now],
  );
  return rows
    .map((row) => ({ ...row, lastSeenAt: row.lastSeenAt.toISOString() }))
    .sort((a, b) => a.displayName.localeCompare(b.displayName, "en"));
}
