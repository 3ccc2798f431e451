import type { CampaignScope } from "@field/db";
import { auditEntry } from "@field/db/schema/team/audit";

/** Adds a line to the admin's activity log. Every export, import, role change and deletion has one. */
export async function recordAction(
  { db, campaignId, now }: CampaignScope,
  memberId: string,
  kind: typeof auditEntry.$inferInsert.kind,
  summary: string,
): Promise<void> {
  await db
    .insert(auditEntry)
    .values({ campaignId, memberId, kind, summary, createdAt: now });
}
