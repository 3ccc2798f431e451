import type { SQLWrapper } from "drizzle-orm";
import { and, eq, inArray, isNull } from "drizzle-orm";
import { difference } from "es-toolkit";

import type { CampaignScope } from "@field/db";
import { assignee } from "@field/db/schema/team/assignments";
import { member } from "@field/db/schema/team/campaigns";
import type { WorkKind } from "@field/validators/platform/enums";

import { refuse } from "../../platform/errors";
import { changedIn, endWindows, rooms } from "../../platform/live";

interface Work {
  id: string;
  kind: WorkKind;
}

const ofAssignment = ({ campaignId }: CampaignScope, assignmentId: string) =>
  and(
    eq(assignee.campaignId, campaignId),
    eq(assignee.assignmentId, assignmentId),
  );

export async function assigneesOf(
  scope: CampaignScope,
  assignmentId: string,
): Promise<string[]> {
  const rows = await scope.db
    .select({ id: assignee.memberId })
    .from(assignee)
    .where(ofAssignment(scope, assignmentId));
  return rows.map(({ id }) => id);
}

/** A subquery for the ids of a member's work, of every kind. */
export function workOf(
  { db, campaignId }: CampaignScope,
  memberId: string,
): SQLWrapper {
  return db
    .select({ id: assignee.assignmentId })
    .from(assignee)
    .where(
      and(eq(assignee.campaignId, campaignId), eq(assignee.memberId, memberId)),
    );
}

export async function isAssigned(
  scope: CampaignScope,
  assignmentId: string,
  memberId: string,
): Promise<boolean> {
  const rows = await scope.prepared(
    "select from assignee where campaign_id = $1 and member_id = $2 and assignment_id = $3",
    [scope.campaignId, memberId, assignmentId],
  );
  return rows.length > 0;
}

/** Refuses anyone who is not a current member. */
export async function requireMembers(
  { db, campaignId }: CampaignScope,
  memberIds: string[],
): Promise<void> {
  const members = await db
    .select({ id: member.id })
    .from(member)
    .where(
      and(
        eq(member.campaignId, campaignId),
        inArray(member.id, memberIds),
        isNull(member.removedAt),
      ),
    );
  if (members.length < new Set(memberIds).size)
    throw refuse(
      "NOT_FOUND",
      "One of those people is not a member of this campaign.",
    );
}

/** Returns those who were not assigned before. Refuses anyone who is not a current member. */
export async function addAssignees(
  scope: CampaignScope,
  work: Work,
  memberIds: string[],
): Promise<string[]> {
  if (!memberIds.length) return [];
  const { db, campaignId } = scope;
  await requireMembers(scope, memberIds);
  const added = await db
    .insert(assignee)
    .values(
      memberIds.map((id) => ({
        campaignId,
        memberId: id,
        assignmentId: work.id,
        kind: work.kind,
      })),
    )
    .onConflictDoNothing()
    .returning({ id: assignee.memberId });
  for (const { id } of added) changedIn(scope, rooms.member(id), "assignments");
  return added.map(({ id }) => id);
}

/** Makes these members the assignees, and returns the new ones. With `seen`, only what differs from that list is changed. */
export async function setAssignees(
  scope: CampaignScope,
  work: Work,
  memberIds: string[],
  seen?: string[],
): Promise<string[]> {
  const before = seen ?? (await assigneesOf(scope, work.id));
  const dropped = await scope.db
    .delete(assignee)
    .where(
      and(
        ofAssignment(scope, work.id),
        inArray(assignee.memberId, difference(before, memberIds)),
      ),
    )
    .returning({ id: assignee.memberId });
  for (const { id } of dropped) endWindows(scope, rooms.member(id));
  return addAssignees(scope, work, difference(memberIds, before));
}
