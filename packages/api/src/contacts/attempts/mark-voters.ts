// Keeps voters' tags, and whether they say that they have voted, in step with the answers that stand.
import { chunk } from "es-toolkit";

import type { CampaignScope } from "@field/db";

import type { Transact } from "../../platform/services";
import { transactRacing } from "../../platform/transact-racing";
import { currentElectionStart, votersChanged } from "../../voters";
import type { StoredAttempt } from "./attempt-channel";

const VOTERS_PER_STEP = 500;

// So that an undo sees the same answer that someone else is saving.
const LOCK =
  "select from voter where campaign_id = $1 and ordinal = any ($2::int[]) order by ordinal for no key update";

const hasResult = (ordinal: string, condition: string): string => `exists (
  select from (
    select stands, effects, captured_at from attempt
    where campaign_id = $1 and voter_id = (select id from voter v where campaign_id = $1 and v.ordinal = ${ordinal}) offset 0) own
  where stands and ${condition})`;

const TAGGED = "unnest($2::int[], $3::text[]) as tagged (ordinal, tag)";
const IS_EARNED = hasResult("tagged.ordinal", "effects -> 'tags' ? tagged.tag");

const TAG = `
  insert into voter_tag (campaign_id, ordinal, tag, from_answer)
  select $1, ordinal, tag, true from ${TAGGED} where ${IS_EARNED} on conflict do nothing`;

const UNTAG = `
  delete from voter_tag held using ${TAGGED}
  where held.campaign_id = $1 and held.tag = tagged.tag and held.ordinal = tagged.ordinal
    and held.from_answer and not ${IS_EARNED}`;

const SAYS_VOTED = "effects -> 'saysVoted' = 'true'";

const MARK_SAYS_VOTED = `
  update voter set says_voted = not says_voted
  where campaign_id = $1 and ordinal = any ($2::int[])
    and says_voted <> ${hasResult("voter.ordinal", `${SAYS_VOTED} and captured_at >= $3`)}
  returning ordinal`;

export async function markVoters(
  scope: CampaignScope,
  changed: StoredAttempt[],
): Promise<void> {
  const tagged = changed.flatMap(
    ({ voterOrdinal, effects }) =>
      effects?.tags.map((tag) => ({ voterOrdinal, tag })) ?? [],
  );
  if (tagged.length) {
    const voters = [
      scope.campaignId,
      tagged.map(({ voterOrdinal }) => voterOrdinal),
    ];
    await scope.prepared(LOCK, voters);
    for (const query of [TAG, UNTAG])
      await scope.prepared(query, [...voters, tagged.map(({ tag }) => tag)]);
  }
  await markSaysVoted(
    scope,
    changed
      .filter(({ effects }) => effects?.saysVoted)
      .map(({ voterOrdinal }) => voterOrdinal),
  );
}

export async function markSaysVoted(
  scope: CampaignScope,
  ordinals: number[],
): Promise<void> {
  if (!ordinals.length) return;
  const voters = [scope.campaignId, ordinals];
  await scope.prepared(LOCK, voters);
  const rows = await scope.prepared<{ ordinal: number }>(MARK_SAYS_VOTED, [
    ...voters,
    await currentElectionStart(scope),
  ]);
  const marked = rows.map(({ ordinal }) => ordinal);
  if (!marked.length) return;
  scope.touchVoters(marked);
  await votersChanged.announce(scope, marked);
}

/** Having voted in the primary says nothing of the general. */
export async function remarkSaysVoted(transact: Transact): Promise<void> {
  const said = await transact(({ sql, campaignId }) =>
    sql<{ ordinal: number }>(
      `select distinct voter_ordinal as ordinal from attempt where campaign_id = $1 and stands and ${SAYS_VOTED}`,
      [campaignId],
    ),
  );
  const ordinals = said.map(({ ordinal }) => ordinal);
  for (const some of chunk(ordinals, VOTERS_PER_STEP))
    await transactRacing(transact, (scope) => markSaysVoted(scope, some));
}
