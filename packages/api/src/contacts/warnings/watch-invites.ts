import type { CampaignScope } from "@field/db";
import { SUSPECT } from "@field/rules/contacts/suspect-work";
import { counted } from "@field/rules/platform/wording";

import type { Chore } from "../../platform/jobs/job";
import { transactIn } from "../../platform/services";
import { warnAdmins } from "./warn-admins";

interface Draws {
  drawn: number;
  since: Date;
  /** Whoever drew the most comes first. */
  memberIds: string[];
  assignmentIds: string[];
}

const BUSY_CAMPAIGNS = `
  select campaign_id as id from phone_caller where hour_ends_at > $1
  group by campaign_id having sum(drawn_this_hour) >= ${SUSPECT.inviteDraws}`;

// Calls still in hand do not count, or every roomful would be reported as its shift began.
const DRAWS_BY_INVITE = `
  with held as (
    select member_id, assignment_id, count(*) as calls from phone_hold
    where campaign_id = $1 and held_until > $2 group by 1, 2),
  seats as (
    select member_id, assignment_id, hour_ends_at, greatest(drawn_this_hour - coalesce(held.calls, 0), 0) as drawn
    from phone_caller left join held using (member_id, assignment_id) where campaign_id = $1 and hour_ends_at > $2)
  select sum(drawn)::int as drawn, min(hour_ends_at) - interval '1 hour' as since,
    array_agg(member_id order by drawn desc) as "memberIds", array_agg(distinct assignment_id) as "assignmentIds"
  from seats join invite_use using (member_id) where campaign_id = $1
  group by invite_id having sum(drawn) >= ${SUSPECT.inviteDraws}`;

// It stops counting once there are enough to clear the invite.
const LOGGED = `
  select count(*) as logged from (
    select from attempt
    where campaign_id = $1 and assignment_id = any ($2::uuid[]) and synced_at >= $3 and member_id = any ($4::uuid[])
      and supersedes is null
    limit $5) enough`;

/** Someone who is copying the list draws calls and logs few, perhaps under many names from one invite. */
export const watchInvitesChore: Chore = {
  name: "watch invites",
  everyMs: 30_000,
  async run(services) {
    for (const { id } of await services.database.sql<{ id: string }>(
      BUSY_CAMPAIGNS,
      [services.now()],
    ))
      await transactIn(services, id)(lookAtInvites);
  },
};

async function lookAtInvites(scope: CampaignScope): Promise<void> {
  const { sql, campaignId, now } = scope;
  for (const { drawn, since, memberIds, assignmentIds } of await sql<Draws>(
    DRAWS_BY_INVITE,
    [campaignId, now],
  )) {
    const enough = Math.ceil(drawn / SUSPECT.drawsPerResult);
    const [row] = await sql<{ logged: number }>(LOGGED, [
      campaignId,
      assignmentIds,
      since,
      memberIds,
      enough,
    ]);
    if (row!.logged < enough)
      await warnAdmins(scope, {
        kind: "draws",
        memberId: memberIds[0]!,
        since,
        text: (name) =>
          `Callers from one invite drew ${counted(drawn, "call")} and logged ${row!.logged}. ${name} drew the most. Review their results, or revoke the invite under Team.`,
      });
  }
}
