import { desc, eq, lte } from "drizzle-orm";

import { ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import { assignee } from "@field/db/schema/team/assignments";
import { removal } from "@field/db/schema/team/removals";
import { DAY_MS, HOUR_MS } from "@field/rules/platform/durations";

import type { Chore } from "../../platform/jobs/job";
import type { Services } from "../../platform/services";
import { openWork } from "../assignments/member-assignments";
import { dropUnusedAccount } from "./retire-member";
import type { Member } from "./team";

type Removal = typeof removal.$inferSelect;

const lapsedBy = (now: Date): Date => new Date(now.getTime() - 30 * DAY_MS);

/** Call it while the member still has their work. */
export async function recordRemoval(
  scope: CampaignScope,
  { id, userId, role }: Member,
): Promise<void> {
  if (!userId) return;
  const { db, campaignId, now } = scope;
  const work =
    role === "admin"
      ? await openWork(scope)
      : await scope.db
          .select({ id: assignee.assignmentId })
          .from(assignee)
          .where(ofCampaign(scope, assignee, eq(assignee.memberId, id)));
  await db.insert(removal).values({
    memberId: id,
    userId,
    campaignId,
    assignmentIds: work.map((each) => each.id),
    removedAt: now,
  });
}

/** Newest first. */
export async function removalsOf(
  { database, now }: Services,
  userId: string,
): Promise<Removal[]> {
  const removals = await database.db
    .select()
    .from(removal)
    .where(eq(removal.userId, userId))
    .orderBy(desc(removal.removedAt));
  return removals.filter(({ removedAt }) => removedAt > lapsedBy(now()));
}

export const lapsedRemovalsChore: Chore = {
  name: "lapsed removals",
  everyMs: HOUR_MS,
  run: async ({ database, now }) => {
    const lapsed = await database.db
      .delete(removal)
      .where(lte(removal.removedAt, lapsedBy(now())))
      .returning();
    for (const { userId } of lapsed) await dropUnusedAccount(database, userId);
  },
};
