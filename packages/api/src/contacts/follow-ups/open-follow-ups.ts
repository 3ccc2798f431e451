import type { CampaignScope } from "@field/db";
import { hasTrait } from "@field/validators/platform/outcomes";

import { changedIn, rooms } from "../../platform/live";
import type { StoredAttempt } from "../attempts/attempt-channel";
import { CALL_ID } from "../attempts/call-id";

const WITHDRAW = `
  update follow_up set attempt_id = null where campaign_id = $1 and attempt_id = any ($2::uuid[])
  returning owner_id as "ownerId"`;

const OPEN = `
  insert into follow_up (campaign_id, id, call_id, title, attempt_id, captured_at)
  select distinct on (call_id, title)
    campaign_id, case when title = '' then call_id else gen_random_uuid() end, call_id, title, asked.id, captured_at
  from unnest($2::uuid[], $3::text[]) as asked (id, title), lateral (
    select campaign_id, ${CALL_ID} as call_id, captured_at, stands from attempt a
    where campaign_id = $1 and id = asked.id offset 0) asking
  where stands
  order by call_id, title, asked.id
  on conflict (campaign_id, call_id, title) do update
  set attempt_id = excluded.attempt_id, captured_at = excluded.captured_at
  returning owner_id as "ownerId"`;

interface Owned {
  ownerId: string | null;
}

function titlesOf({ quality, outcome, effects }: StoredAttempt): string[] {
  return [
    ...(quality || hasTrait(outcome, "opensFollowUp") ? [""] : []),
    ...(effects?.followUps ?? []),
  ];
}

/** Opens the follow-ups of those attempts that stand, and withdraws those of the rest. */
export async function openFollowUps(
  scope: CampaignScope,
  changed: StoredAttempt[],
): Promise<void> {
  const asked = changed.flatMap((attempt) =>
    titlesOf(attempt).map((title) => ({ id: attempt.id, title })),
  );
  if (!asked.length) return;
  const ids = asked.map(({ id }) => id);
  const withdrawn = await scope.prepared<Owned>(WITHDRAW, [
    scope.campaignId,
    ids,
  ]);
  const opened = await scope.prepared<Owned>(OPEN, [
    scope.campaignId,
    ids,
    asked.map(({ title }) => title),
  ]);
  for (const { ownerId } of [...withdrawn, ...opened])
    if (ownerId) changedIn(scope, rooms.member(ownerId), "followUps");
}
