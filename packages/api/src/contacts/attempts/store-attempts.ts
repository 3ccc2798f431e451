import { partition, uniq, uniqBy } from "es-toolkit";

import type { CampaignScope } from "@field/db";

import { addToTotals, totalling } from "../member-totals/keep-totals";
import type { AttemptChanges, StoredAttempt } from "./attempt-channel";
import { MOST_CORRECTIONS } from "./call-id";
import type { AttemptRow } from "./to-attempt-row";
import { countLateResult, madeAt, voidsAwaiting } from "./void-reach";

const STORED = `id, voter_ordinal as "voterOrdinal", assignment_id as "assignmentId", channel, outcome,
  supersedes, quality, effects, phone_dialled as "phoneDialled"`;

const INSERT = `
  with stored as (
    insert into attempt (campaign_id, member_id, synced_at, stands, void_ids, id, voter_id, voter_ordinal, assignment_id, channel,
      outcome, supersedes, phone_dialled, script_version_id, answers, support, quality, quality_reasons, notes,
      call_back_at, language, captured_at, corrected_at, effects)
    select $1, $2, $3, outcome is not null and voids.ids = '{}', voids.ids, sent.*
    from jsonb_to_recordset($4) as sent (id uuid, "voterId" uuid, "voterOrdinal" int, "assignmentId" uuid, channel text,
      outcome text, supersedes uuid, "phoneDialled" text, "scriptVersionId" uuid, answers jsonb, support smallint,
      quality boolean, "qualityReasons" text[], notes text, "callBackAt" timestamptz, language text, "capturedAt" timestamptz,
      "correctedAt" timestamptz, effects jsonb),
    lateral (select ${voidsAwaiting({ id: "sent.id", memberId: "$2", capturedAt: 'sent."capturedAt"' })} as ids offset 0) voids
    on conflict do nothing
    returning id, voter_ordinal, assignment_id, channel, outcome, supersedes, phone_dialled, campaign_id, member_id, quality,
      effects, captured_at, stands, void_ids),
  totalled as (${totalling("(select * from stored where stands) standing")})
  select ${STORED}, void_ids as "voidIds",
    (select count(*) from attempt where campaign_id = $1 and supersedes = stored.id) > 0 as awaited
  from stored`;

interface AddedAttempt extends StoredAttempt {
  voidIds: string[];
  /** A correction of it arrived first. */
  awaited: boolean;
}

const correctionsOf = (id: string): string => `
  select from (select * from attempt where campaign_id = $1 and supersedes = ${id} offset 0) other
  where other.member_id = a.member_id and other.void_ids = '{}'`;

// Of several that supersede one capture, the latest stands. A voided capture is as if it had never arrived.
const SHOULD_STAND = `a.outcome is not null and a.void_ids = '{}'
  and not exists (${correctionsOf("a.id")})
  and not exists (${correctionsOf("a.supersedes")} and (${madeAt("other")}, other.id) > (${madeAt("a")}, a.id))`;

const REJUDGE = `
  update attempt set stands = not stands
  where campaign_id = $1 and id = any (array(
    select a.id from unnest($3::uuid[]) as target (id), lateral (
      select * from attempt where campaign_id = $1 and id = target.id
      union all
      select * from attempt where campaign_id = $1 and supersedes = target.id offset 0) a
    where a.member_id = $2 and a.stands <> (${SHOULD_STAND})))
  returning ${STORED}, stands`;

const REDATE = `
  update attempt a set captured_at = coalesce((
      select captured_at from (select * from attempt where campaign_id = $1 and id = a.supersedes offset 0) corrected
      where member_id = $2 and assignment_id = a.assignment_id and void_ids = '{}'), corrected_at)
  where campaign_id = $1 and id = any (array(
    select id from (select * from attempt where campaign_id = $1 and supersedes = any ($3::uuid[]) offset 0) correction
    where member_id = $2 and corrected_at is not null))
  returning ${STORED}`;

/** Inserts the rows, and withdraws whichever captures, old or new, are now superseded. The member's totals follow. */
export async function storeAttempts(
  scope: CampaignScope,
  memberId: string,
  rows: AttemptRow[],
): Promise<AttemptChanges> {
  const added = await scope.prepared<AddedAttempt>(INSERT, [
    scope.campaignId,
    memberId,
    scope.now,
    JSON.stringify(rows),
  ]);
  for (const { supersedes, channel, voidIds } of added)
    if (!supersedes) await countLateResult(scope, channel, voidIds);
  const superseded = added.flatMap(({ id, supersedes, awaited }) => [
    ...(supersedes ? [supersedes] : []),
    ...(awaited ? [id] : []),
  ]);
  return {
    added,
    rejudged: await rejudgeAttempts(scope, memberId, superseded),
  };
}

/**
 * Works out afresh whether these attempts and their corrections stand, so that neither the order of uploads nor
 * that of voids can matter. Returns those that changed. The member's totals follow.
 */
export async function rejudgeAttempts(
  scope: CampaignScope,
  memberId: string,
  ids: string[],
): Promise<StoredAttempt[]> {
  if (!ids.length) return [];
  const rejudged = await scope.prepared<StoredAttempt & { stands: boolean }>(
    REJUDGE,
    [scope.campaignId, memberId, uniq(ids)],
  );
  const [restored, withdrawn] = partition(rejudged, ({ stands }) => stands);
  await addToTotals(scope, restored);
  await addToTotals(scope, withdrawn, -1);
  const redated = await redateCorrections(scope, memberId, ids);
  return uniqBy([...rejudged, ...redated], ({ id }) => id);
}

/** Hands each of these attempts' date down its line of corrections, so that fixing an old call never makes it the latest. */
async function redateCorrections(
  scope: CampaignScope,
  memberId: string,
  ids: string[],
): Promise<StoredAttempt[]> {
  const redated: StoredAttempt[] = [];
  let corrected = ids;
  for (let depth = 0; corrected.length && depth < MOST_CORRECTIONS; depth++) {
    const corrections = await scope.prepared<StoredAttempt>(REDATE, [
      scope.campaignId,
      memberId,
      corrected,
    ]);
    redated.push(...corrections);
    corrected = corrections.map(({ id }) => id);
  }
  return redated;
}
