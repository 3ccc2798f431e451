import type { CampaignScope } from "@field/db";
import { findRemovals, findRush } from "@field/rules/contacts/suspect-work";
import type { Logged } from "@field/rules/contacts/suspect-work";
import { DAY_MS, HOUR_MS } from "@field/rules/platform/durations";
import { formatCount } from "@field/rules/platform/wording";

import type { Membership } from "../../platform/identify";
import type { Chore } from "../../platform/jobs/job";
import { perServer, transactIn } from "../../platform/services";
import type { Services } from "../../platform/services";
import { warnAdmins } from "./warn-admins";

const MOST_READ = 5_000;

// Pace goes by when each was captured, so a backlog from offline is no rush.
const ATTEMPTS = `
  select captured_at as "capturedAt", outcome, effects -> 'saysVoted' as "saysVoted", synced_at > $4 as "isFresh",
    coalesce(phone_dialled, home.building_key, voter_id::text) as stop,
    coalesce(phone_dialled, home.building_key || ' ' || coalesce(home.unit, ''), voter_id::text) as household
  from (select * from (
          select captured_at, synced_at, outcome, effects, phone_dialled, voter_id, stands from attempt
          where campaign_id = $1 and member_id = $2 offset 0) own
        where stands and synced_at > $3 order by captured_at desc limit ${MOST_READ}) a
  left join lateral (
    select building_key, unit from voter where campaign_id = $1 and id = a.voter_id and a.phone_dialled is null offset 0) home on true
  order by captured_at desc`;

const SIGNATURES = `
  select captured_at as "capturedAt", null as outcome, id as stop, id as household from signature
  where campaign_id = $1 and captured_by = $2 and captured_at > $3 and void_ids = '{}'
  order by captured_at desc limit ${MOST_READ}`;

const uploadersOf = perServer(() => new Map<string, Membership>());

/** Notes an upload for the chore to look into, so that saving waits for nothing. */
export function watchMember(services: Services, member: Membership): void {
  uploadersOf(services).set(member.id, member);
}

export const watchMembersChore: Chore = {
  name: "watch members",
  everyMs: 10_000,
  async run(services, stopping) {
    const uploaders = uploadersOf(services);
    for (const [memberId, { campaignId }] of [...uploaders]) {
      if (stopping?.aborted) return;
      uploaders.delete(memberId);
      await transactIn(services, campaignId)(
        (scope) => lookAtMember(scope, memberId),
        { keyed: true },
      );
    }
  },
};

async function lookAtMember(
  scope: CampaignScope,
  memberId: string,
): Promise<void> {
  const { prepared, campaignId, now } = scope;
  const [dayAgo, hourAgo] = [DAY_MS, HOUR_MS].map(
    (ago) => new Date(now.getTime() - ago),
  );
  const attempts = await prepared<Logged & { isFresh: boolean }>(ATTEMPTS, [
    campaignId,
    memberId,
    dayAgo,
    hourAgo,
  ]);
  const rush =
    findRush(attempts.filter(({ isFresh }) => isFresh)) ??
    findRush(
      await prepared<Logged>(SIGNATURES, [campaignId, memberId, hourAgo]),
    );
  if (rush)
    await warnAdmins(scope, {
      kind: "rush",
      memberId,
      since: rush.since,
      text: (name) =>
        `${name} logged ${formatCount(rush.count)} results faster than a person can work. Review or void them.`,
    });
  const removals = findRemovals(attempts);
  if (removals)
    await warnAdmins(scope, {
      kind: "removals",
      memberId,
      since: removals.since,
      text: (name) =>
        `Nearly all of ${name}'s latest results remove voters, in ${formatCount(removals.count)} households. Review or void them.`,
    });
}
