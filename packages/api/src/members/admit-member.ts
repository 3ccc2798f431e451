import type { CampaignScope } from "@field/db";
import { userCampaign } from "@field/db/schema/accounts";
import { member } from "@field/db/schema/campaigns";

type Newcomer = Omit<
  typeof member.$inferInsert,
  "campaignId" | "createdAt" | "userId"
> & { userId: string };

/** Makes a user a member, and returns the member's id. */
export async function admitMember(
  { db, campaignId, now }: CampaignScope,
  newcomer: Newcomer,
): Promise<string> {
  const [row] = await db
    .insert(member)
    .values({ ...newcomer, campaignId, createdAt: now })
    .returning({ id: member.id });
  await db.insert(userCampaign).values({
    campaignId,
    memberId: row!.id,
    userId: newcomer.userId,
    role: newcomer.role,
  });
  return row!.id;
}
