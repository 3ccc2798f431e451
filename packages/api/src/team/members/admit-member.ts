import type { CampaignScope } from "@field/db";
import { userCampaign } from "@field/db/schema/team/accounts";
import { member } from "@field/db/schema/team/campaigns";

import { changed } from "../../platform/live";

type Newcomer = Omit<
  typeof member.$inferInsert,
  "campaignId" | "createdAt" | "userId"
> & { userId: string };

/** Makes a user a member, and returns the member's id. */
export async function admitMember(
  scope: CampaignScope,
  newcomer: Newcomer,
): Promise<string> {
  const memberId = await addMember(scope, newcomer);
  await letIn(scope, {
    memberId,
    userId: newcomer.userId,
    role: newcomer.role,
  });
  changed(scope, "members");
  return memberId;
}

/** Adds a member, whose account does not see the campaign until `letIn`. */
export async function addMember(
  { db, campaignId, now }: CampaignScope,
  newcomer: Newcomer,
): Promise<string> {
  const [row] = await db
    .insert(member)
    .values({ ...newcomer, campaignId, createdAt: now })
    .returning({ id: member.id });
  return row!.id;
}

export async function letIn(
  { db, campaignId }: CampaignScope,
  access: Omit<typeof userCampaign.$inferInsert, "campaignId">,
): Promise<void> {
  await db.insert(userCampaign).values({ ...access, campaignId });
}
