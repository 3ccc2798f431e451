import type { CampaignScope } from "@field/db";

import { addToTotals, totalling } from "../member-totals";
import type { AttemptChanges, StoredAttempt } from "./attempt-channel";
import type { AttemptRow } from "./to-attempt-row";

const STORED = `id, voter_ordinal as "voterOrdinal", assignment_id as "assignmentId", channel, outcome,
  supersedes, phone_dialled as "phoneDialled"`;

const INSERT = `
  with stored as (
    insert into attempt (campaign_id, member_id, synced_at, stands, id, voter_id, voter_ordinal, assignment_id, channel,
      outcome, supersedes, phone_dialled, script_version_id, answers, support, quality, quality_reasons, notes,
      call_back_at, captured_at)
    select $1, $2, $3, outcome is not null, sent.*
    from jsonb_to_recordset($4) as sent (id uuid, "voterId" uuid, "voterOrdinal" int, "assignmentId" uuid, channel text,
      outcome text, supersedes uuid, "phoneDialled" text, "scriptVersionId" uuid, answers jsonb, support smallint,
      quality boolean, "qualityReasons" text[], notes text, "callBackAt" timestamptz, "capturedAt" timestamptz)
    on conflict do nothing
    returning id, voter_ordinal, assignment_id, channel, outcome, supersedes, phone_dialled, campaign_id, member_id, quality, captured_at),
  totalled as (${totalling("stored")})
  select ${STORED}, (select count(*) from attempt where campaign_id = $1 and supersedes = stored.id) > 0 as awaited
  from stored`;

// Of several that supersede one capture, the latest stands. Nothing stands again, so arrival order cannot matter.
const WITHDRAW = `
  with links as (
    select link.* from unnest($3::uuid[]) as target (id), lateral (
      select id, member_id, supersedes, captured_at from attempt
      where campaign_id = $1 and supersedes = target.id offset 0) link
    where link.member_id = $2),
  replaced as (
    select supersedes as id from links
    union
    select id from links where exists (
      select from links later
      where later.supersedes = links.supersedes and (later.captured_at, later.id) > (links.captured_at, links.id)))
  update attempt set stands = false
  where campaign_id = $1 and id = any (array(select id from replaced)) and stands and member_id = $2
  returning ${STORED}`;

/** Inserts the rows, and withdraws whichever captures, old or new, are now superseded. The member's totals follow. */
export async function storeAttempts(
  scope: CampaignScope,
  memberId: string,
  rows: AttemptRow[],
): Promise<AttemptChanges> {
  const added = await scope.prepared<StoredAttempt & { awaited: boolean }>(
    INSERT,
    [scope.campaignId, memberId, scope.now, JSON.stringify(rows)],
  );
  const superseded = new Set(
    added.flatMap(({ id, supersedes, awaited }) => [
      ...(supersedes ? [supersedes] : []),
      ...(awaited ? [id] : []),
    ]),
  );
  const withdrawn = superseded.size
    ? await scope.prepared<StoredAttempt>(WITHDRAW, [
        scope.campaignId,
        memberId,
        [...superseded],
      ])
    : [];
  await addToTotals(scope, withdrawn, -1);
  return { added, withdrawn };
}
