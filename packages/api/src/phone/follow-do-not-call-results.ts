import type { CampaignScope } from "@field/db";

import type { AttemptChanges, StoredAttempt } from "../attempts";

function requests(attempts: StoredAttempt[]): string[] {
  return attempts.flatMap(({ outcome, phoneDialled }) =>
    outcome === "do_not_call" && phoneDialled ? [phoneDialled] : [],
  );
}

/** A Do not call result blocks its number. An undo lifts that, unless an admin or another result also asked for it. */
export async function followDoNotCallResults(
  scope: CampaignScope,
  memberId: string,
  { added, withdrawn }: AttemptChanges,
): Promise<void> {
  const [asked, takenBack] = [requests(added), requests(withdrawn)];
  if (asked.length + takenBack.length > 0) scope.touchDoNotCall();
  if (asked.length)
    await scope.sql(
      `insert into do_not_call (campaign_id, phone, source, member_id, created_at)
       select $1, phone, 'call', $3, $4 from unnest($2::text[]) as phone on conflict do nothing`,
      [scope.campaignId, asked, memberId, scope.now],
    );
  if (takenBack.length)
    await scope.sql(
      `delete from do_not_call blocked
       where campaign_id = $1 and phone = any ($2) and source = 'call' and not exists (
         select from attempt
         where campaign_id = $1 and phone_dialled = blocked.phone and outcome = 'do_not_call' and stands
           and synced_at >= blocked.created_at offset 0)`,
      [scope.campaignId, takenBack],
    );
}
