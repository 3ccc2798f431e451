import type { CampaignScope } from "@field/db";
import { hasTrait, traitSql } from "@field/validators/platform/outcomes";

import type { StoredAttempt } from "../contacts";
import { refreshEntries } from "./queue/refresh-entries";

const REQUESTS = `attempt where campaign_id = $1 and ${traitSql("blocks")} and stands and not block_lifted`;

const BLOCK = `
  insert into do_not_call (campaign_id, phone, source, member_id, created_at)
  select distinct on (phone_dialled) campaign_id, phone_dialled, 'call', member_id, synced_at
  from ${REQUESTS} and phone_dialled = any ($2) order by phone_dialled, synced_at
  on conflict (campaign_id, phone) do update set member_id = excluded.member_id, created_at = excluded.created_at
  where do_not_call.source = 'call'`;

const UNBLOCK = `
  delete from do_not_call blocked
  where campaign_id = $1 and phone = any ($2) and source = 'call'
    and not exists (select from ${REQUESTS} and phone_dialled = blocked.phone offset 0)`;

/** A number is blocked, in the name of whoever first asked, for as long as a Do not call result about it stands. An admin's own block is left alone. */
export async function followDoNotCallResults(
  scope: CampaignScope,
  changed: StoredAttempt[],
): Promise<void> {
  const phones = changed.flatMap(({ outcome, phoneDialled }) =>
    hasTrait(outcome, "blocks") && phoneDialled ? [phoneDialled] : [],
  );
  if (!phones.length) return;
  const params = [scope.campaignId, phones];
  // Locked first, so that an undo sees a request that someone else is saving.
  await scope.sql(
    "select from do_not_call where campaign_id = $1 and phone = any ($2) order by phone for update",
    params,
  );
  await scope.sql(BLOCK, params);
  await scope.sql(UNBLOCK, params);
  scope.touchDoNotCall();
}

/** A block reaches everyone on the number, and whoever asked for it on any number that they have since. */
export async function followBlocks(
  scope: CampaignScope,
  phones: string[],
): Promise<void> {
  const askers = await scope.prepared<{ ordinal: number }>(
    `select voter_ordinal as ordinal from attempt
     where campaign_id = $1 and phone_dialled = any ($2) and ${traitSql("blocks")}`,
    [scope.campaignId, phones],
  );
  await refreshEntries(scope, {
    phones,
    ordinals: askers.map(({ ordinal }) => ordinal),
  });
}
