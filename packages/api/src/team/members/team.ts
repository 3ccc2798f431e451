import { and, eq, isNull } from "drizzle-orm";
import type { SQL } from "drizzle-orm";

import type { CampaignScope } from "@field/db";
import { userCampaign } from "@field/db/schema/team/accounts";
import { member } from "@field/db/schema/team/campaigns";
import type { Role } from "@field/validators/platform/enums";

import { endWindows, rooms } from "../../platform/live";

export type Member = typeof member.$inferSelect;

/** Makes the campaign's joins, role changes and removals take turns, so that each sees the last one's result. */
export async function lockTeam(scope: CampaignScope): Promise<void> {
  // Not a row lock: a Citus worker frees that before the coordinator has committed the account and session.
  await scope.prepared(
    "select pg_advisory_xact_lock(hashtextextended($1, 0))",
    [scope.campaignId],
  );
}

export function isThisMember(
  { campaignId }: CampaignScope,
  id: string,
): SQL | undefined {
  return and(eq(member.campaignId, campaignId), eq(member.id, id));
}

/** The member, unless they were removed. */
export async function currentMember(
  scope: CampaignScope,
  by: { id: string } | { userId: string },
): Promise<Member | undefined> {
  const [row] = await scope.db
    .select()
    .from(member)
    .where(
      and(
        eq(member.campaignId, scope.campaignId),
        "id" in by ? eq(member.id, by.id) : eq(member.userId, by.userId),
        isNull(member.removedAt),
      ),
    );
  return row;
}

export async function setRole(
  scope: CampaignScope,
  memberId: string,
  role: Role,
): Promise<void> {
  await scope.db
    .update(member)
    .set({ role })
    .where(isThisMember(scope, memberId));
  await scope.db
    .update(userCampaign)
    .set({ role })
    .where(eq(userCampaign.memberId, memberId));
  endWindows(scope, rooms.member(memberId));
}
