import { TRPCError } from "@trpc/server";
import { and, isNull, lte, or } from "drizzle-orm";

import { phoneAssignment } from "@field/db/schema/phone/banks";

import type { Chore } from "../../platform/jobs/job";
import { transactIn } from "../../platform/services";
import type { Services } from "../../platform/services";
import { isAssignment } from "./load-assignment";
import { syncList } from "./sync-list";

/** A run reads the whole queue, so a larger one waits longer for the next. */
const VOTERS_PER_MS_WAITED = 10;

interface Follower {
  campaignId: string;
  id: string;
  voterCount: number;
  version: number;
}

// Ages and dates change with no write, so the filters also run each hour.
const BEHIND = `
  select a.campaign_id as "campaignId", a.id, voter_count as "voterCount", log.value + list.revision as version
  from phone_assignment a
  join saved_list list on list.campaign_id = a.campaign_id and list.id = a.list_id
  join counter log on log.campaign_id = a.campaign_id and log.name = 'voter_change'
  where follow_list and status <> 'closed' and (follow_after is null or follow_after <= $1
    and (followed_version is distinct from log.value + list.revision or follow_after + interval '1 hour' <= $1))
  order by voter_count`;

export const followListsChore: Chore = {
  name: "follow lists",
  everyMs: 2_000,
  async run(services, stopping) {
    for (const follower of await services.database.prepared<Follower>(BEHIND, [
      services.now(),
    ]))
      if (!stopping?.aborted) await follow(services, follower);
  },
};

async function follow(
  services: Services,
  { campaignId, id, voterCount, version }: Follower,
): Promise<void> {
  const transact = transactIn(services, campaignId);
  const { followAfter } = phoneAssignment;
  // Of several server processes, one takes the turn.
  const [turn] = await transact((scope) =>
    scope.db
      .update(phoneAssignment)
      .set({
        followAfter: new Date(
          scope.now.getTime() + voterCount / VOTERS_PER_MS_WAITED,
        ),
      })
      .where(
        and(
          isAssignment(scope, id),
          or(isNull(followAfter), lte(followAfter, scope.now)),
        ),
      )
      .returning({ id: phoneAssignment.id }),
  );
  if (!turn) return;
  try {
    await syncList({ services, transact, member: { campaignId } }, id);
  } catch (error) {
    // Filters that use a deleted layer or list leave the queue as it is. Updating by hand says why.
    if (!(error instanceof TRPCError)) throw error;
  }
  await transact((scope) =>
    scope.db
      .update(phoneAssignment)
      .set({ followedVersion: version })
      .where(isAssignment(scope, id)),
  );
}
