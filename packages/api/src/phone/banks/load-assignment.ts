import { and, eq, gte, ne } from "drizzle-orm";
import type { SQL } from "drizzle-orm";

import type { CampaignScope } from "@field/db";
import { phoneAssignment } from "@field/db/schema/phone/banks";
import type { PhoneStatus } from "@field/validators/phone/phone-options";

import { readListOrdinals } from "../../map";
import { found, refuse } from "../../platform/errors";
import type { Transact } from "../../platform/services";

/** From this size on, what goes through the whole queue is done in the background. */
export const LARGE_VOTER_COUNT = 20_000;

export type AssignmentRow = typeof phoneAssignment.$inferSelect & {
  status: PhoneStatus;
};

export function isAssignment(
  { campaignId }: CampaignScope,
  id: string,
): SQL | undefined {
  return and(
    eq(phoneAssignment.campaignId, campaignId),
    eq(phoneAssignment.id, id),
  );
}

/** Newest first, without any that is still being prepared. */
export async function findAssignments(
  { db, campaignId }: CampaignScope,
  condition?: SQL,
): Promise<AssignmentRow[]> {
  const rows = await db
    .select()
    .from(phoneAssignment)
    .where(
      and(
        eq(phoneAssignment.campaignId, campaignId),
        ne(phoneAssignment.status, "preparing"),
        condition,
      ),
    )
    .orderBy(phoneAssignment.createdAt, phoneAssignment.id);
  return rows.reverse() as AssignmentRow[];
}

/** Those that take long enough to count for it to be done ahead of an organizer's visit. */
export async function largeOpenAssignments(
  transact: Transact,
): Promise<string[]> {
  const { status, voterCount } = phoneAssignment;
  const rows = await transact((scope) =>
    findAssignments(
      scope,
      and(eq(status, "open"), gte(voterCount, LARGE_VOTER_COUNT)),
    ),
  );
  return rows.map(({ id }) => id);
}

export async function loadAssignment(
  scope: CampaignScope,
  id: string,
): Promise<AssignmentRow> {
  const [row] = await findAssignments(scope, eq(phoneAssignment.id, id));
  return found(row, "phone assignment");
}

export async function loadChangeable(
  scope: CampaignScope,
  id: string,
): Promise<AssignmentRow> {
  const row = await loadAssignment(scope, id);
  if (row.status === "closed")
    throw refuse(
      "CONFLICT",
      "This assignment is closed. Make a new one from its list.",
    );
  return row;
}

export async function listOrdinals(
  scope: CampaignScope,
  listId: string,
): Promise<number[]> {
  return found(await readListOrdinals(scope, listId), "list");
}

/** The voters in an assignment's queue; with `restingAfter`, only those not due by then. */
export async function queuedOrdinals(
  scope: CampaignScope,
  id: string,
  restingAfter?: Date,
): Promise<number[]> {
  const [queue] = await scope.sql<{ ordinals: number[] }>(
    `select array(
       select voter_ordinal from queue_entry
       where campaign_id = $1 and assignment_id = $2 and ($3::timestamptz is null or finished is null and due_at > $3)
       order by 1) as ordinals`,
    [scope.campaignId, id, restingAfter],
  );
  return queue!.ordinals;
}
