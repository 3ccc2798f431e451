import { and, eq, isNull } from "drizzle-orm";

import type { CampaignScope } from "@field/db";
import { member } from "@field/db/schema/team/campaigns";
import { notice } from "@field/db/schema/team/notices";
import type { Role } from "@field/validators/platform/enums";

import { changedIn, rooms } from "../../platform/live";

/** The text may show on a lock screen, so it names no voter or donor. */
type Notice = Pick<typeof notice.$inferInsert, "text" | "path">;

export async function notify(
  scope: CampaignScope,
  memberIds: string[],
  content: Notice,
): Promise<void> {
  if (!memberIds.length) return;
  const { db, campaignId, now } = scope;
  for (const id of memberIds) changedIn(scope, rooms.member(id), "notices");
  await db.insert(notice).values(
    memberIds.map((memberId) => ({
      ...content,
      campaignId,
      memberId,
      createdAt: now,
    })),
  );
}

export function notifyAdmins(
  scope: CampaignScope,
  content: Notice,
): Promise<void> {
  return notifyRole(scope, "admin", content);
}

export async function notifyRole(
  scope: CampaignScope,
  role: Role,
  content: Notice,
): Promise<void> {
  const members = await scope.db
    .select({ id: member.id })
    .from(member)
    .where(
      and(
        eq(member.campaignId, scope.campaignId),
        eq(member.role, role),
        isNull(member.removedAt),
      ),
    );
  await notify(
    scope,
    members.map(({ id }) => id),
    content,
  );
}

export async function forgetNotices(
  { db, campaignId }: CampaignScope,
  memberId: string,
): Promise<void> {
  await db
    .delete(notice)
    .where(
      and(eq(notice.campaignId, campaignId), eq(notice.memberId, memberId)),
    );
}

/** Takes this notice from whoever has it, so that sending it again makes no second one. */
export async function recallNotice(
  { db, campaignId }: CampaignScope,
  { text, path }: Notice,
): Promise<void> {
  await db
    .delete(notice)
    .where(
      and(
        eq(notice.campaignId, campaignId),
        eq(notice.text, text),
        eq(notice.path, path),
      ),
    );
}
