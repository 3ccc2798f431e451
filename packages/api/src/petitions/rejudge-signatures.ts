import { inArray } from "drizzle-orm";

import { ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import { signature } from "@field/db/schema/petitions/petitions";

import type { VoidStep } from "../contacts";
import { capturesBehind, TOGGLE_VOID } from "../contacts";
import type { VoterMerge } from "../voters";

// Waits for the signatures that are being judged, and holds back new ones.
const LOCK_PETITIONS = `
  select id from petition
  where campaign_id = $1 and id = any (array(select petition_id from signature where campaign_id = $1 and id = any ($2)))
  order by id for update`;

const SAME_SIGNERS = `
  select other.* from signature marked, lateral (
    select id, petition_id, matched_voter_id, turn, captured_at, void_ids from signature
    where campaign_id = $1 and matched_voter_id = marked.matched_voter_id offset 0) other
  where marked.campaign_id = $1 and marked.id = any ($2) and other.petition_id = marked.petition_id`;

const DEMOTE = `
  update signature set status = 'duplicate'
  where campaign_id = $1 and id = any (array(select id from (${SAME_SIGNERS}) signed)) returning id`;

const PROMOTE = `
  update signature set status = 'valid'
  where campaign_id = $1 and id = any (array(
    select distinct on (petition_id, matched_voter_id) id from (${SAME_SIGNERS}) signed
    where void_ids = '{}' order by petition_id, matched_voter_id, turn, captured_at, id))`;

const RECOUNT = `
  update petition set valid_count = (
    select count(*) from signature
    where campaign_id = $1 and petition_id = petition.id and status = 'valid' and void_ids = '{}')
  where campaign_id = $1 and id = any ($2)`;

/** Makes some more of a member's signatures follow a void, or its undoing, and counts each voter's first that is left. Returns how many. */
export async function voidSignatures(
  scope: CampaignScope,
  step: VoidStep,
): Promise<number> {
  const { sql, campaignId } = scope;
  const ids = await capturesBehind(scope, "signature", step);
  if (!ids.length) return 0;
  await rejudge(scope, ids, () =>
    sql(
      `update signature set ${TOGGLE_VOID} where campaign_id = $1 and id = any ($3)`,
      [campaignId, step.voidId, ids],
    ),
  );
  return ids.length;
}

/** One person signs a petition once, so where both records did, only the first stays valid. */
export async function mergeSignatures(
  scope: CampaignScope,
  { kept, gone }: VoterMerge,
): Promise<void> {
  const ofEither = ofCampaign(
    scope,
    signature,
    inArray(signature.matchedVoterId, [kept.id, gone.id]),
  );
  const signed = await scope.db
    .select({ id: signature.id })
    .from(signature)
    .where(ofEither);
  if (!signed.length) return;
  await rejudge(
    scope,
    signed.map(({ id }) => id),
    () =>
      scope.db
        .update(signature)
        .set({ matchedVoterId: kept.id, matchedVoterOrdinal: kept.ordinal })
        .where(ofEither),
  );
}

/** Makes a change to some signatures, and then counts the first of each voter that they matched before or match now. */
export async function rejudge(
  { sql, campaignId }: CampaignScope,
  ids: string[],
  change: () => Promise<unknown>,
): Promise<void> {
  const petitions = await sql<{ id: string }>(LOCK_PETITIONS, [
    campaignId,
    ids,
  ]);
  // In this order, because the index allows no moment with two valid signatures of one voter.
  const before = await sql<{ id: string }>(DEMOTE, [campaignId, ids]);
  await change();
  await sql(DEMOTE, [campaignId, ids]);
  await sql(PROMOTE, [campaignId, [...ids, ...before.map(({ id }) => id)]]);
  await sql(RECOUNT, [campaignId, petitions.map(({ id }) => id)]);
}
