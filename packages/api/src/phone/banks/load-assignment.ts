import { and, eq, gte, sql } from "drizzle-orm";
import type { SQL } from "drizzle-orm";

import type { CampaignScope } from "@field/db";
import { phoneAssignment, queueEntry } from "@field/db/schema/phone/banks";

import { readListOrdinals } from "../../map";
import { found, refuse } from "../../platform/errors";
import type { Transact } from "../../platform/services";

/** From this size on, what goes through the whole queue is done in the background. */
export const LARGE_VOTER_COUNT = 20_000;

export type AssignmentRow = typeof phoneAssignment.$inferSelect;

export function isAssignment(
  { campaignId }: CampaignScope,
  id: string,
): SQL | undefined {
  return and(
    eq(phoneAssignment.campaignId, campaignId),
    eq(phoneAssignment.id, id),
  );
}

/** Newest first. */
export async function findAssignments(
  { db, campaignId }: CampaignScope,
  condition?: SQL,
): Promise<AssignmentRow[]> {
  const rows = await db
    .select()
    .from(phoneAssignment)
    .where(and(eq(phoneAssignment.campaignId, campaignId), condition))
    .orderBy(phoneAssignment.createdAt, phoneAssignment.id);
  return rows.reverse();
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

/** The voters who have an entry that meets this condition. */
export async function enteredOrdinals(
  { db, campaignId }: CampaignScope,
  id: string,
  condition?: SQL,
): Promise<number[]> {
  // JSON is parsed several times faster than the driver parses an array.
  const [entries] = await db
    .select({
      ordinals: sql<
        number[]
      >`coalesce(json_agg(${queueEntry.voterOrdinal}), '[]')`,
    })
    .from(queueEntry)
    .where(
      and(
        eq(queueEntry.campaignId, campaignId),
        eq(queueEntry.assignmentId, id),
        condition,
      ),
    );
  return entries!.ordinals;
}

/** Everyone in an assignment, its tail included, in ascending order. */
export async function queuedOrdinals(
  scope: CampaignScope,
  id: string,
): Promise<number[]> {
  // First, or a batch that is entered between the two reads would be in neither.
  const tail = await scope.sql<{ ordinals: number[] }>(
    "select to_json(voter_ordinals) as ordinals from queue_tail where campaign_id = $1 and assignment_id = $2",
    [scope.campaignId, id],
  );
  const entered = await enteredOrdinals(scope, id);
  const sorted = new Int32Array(
    entered.concat(...tail.map(({ ordinals }) => ordinals)),
  ).sort();
  return Array.from(sorted).filter((ordinal, at) => ordinal !== sorted[at - 1]);
}
