import { and, eq } from "drizzle-orm";

import type { CampaignScope } from "@field/db";
import { assignee } from "@field/db/schema/team/assignments";
import type { Assignment, OpenWork } from "@field/validators/team/assignments";

import type { Membership } from "../../platform/identify";
import type { Services } from "../../platform/services";
import { addAssignees } from "./assignees";
import { assignmentProviders } from "./assignment-provider";

export async function assignmentsOf(
  scope: CampaignScope,
  member: Membership,
  services: Services,
): Promise<Assignment[]> {
  const assignments: Assignment[] = [];
  for (const provider of assignmentProviders)
    assignments.push(...(await provider.assignedTo(scope, member, services)));
  return assignments;
}

export async function openWork(scope: CampaignScope): Promise<OpenWork[]> {
  const work: OpenWork[] = [];
  for (const provider of assignmentProviders)
    for (const open of await provider.open(scope))
      work.push({ ...open, kind: provider.kind });
  return work;
}

/** The open work that an invite carries. */
export function workOfInvite<Work extends OpenWork>(
  { assignmentIds }: { assignmentIds: string[] | null },
  open: Work[],
): Work[] {
  return open.filter(
    ({ id, kind, onlyAssignees }) =>
      assignmentIds?.includes(id) ?? (kind === "phone" && !onlyAssignees),
  );
}

export async function withoutFinished<Work extends OpenWork>(
  scope: CampaignScope,
  work: Work[],
): Promise<Work[]> {
  const finished: string[] = [];
  for (const provider of assignmentProviders) {
    const ids = work.flatMap(({ id, kind }) =>
      kind === provider.kind ? id : [],
    );
    if (ids.length && provider.finished)
      finished.push(...(await provider.finished(scope, ids)));
  }
  return work.filter(({ id }) => !finished.includes(id));
}

/** Gives a newcomer the assignments that their invite names. Any that closed since are passed over. */
export async function giveWork(
  scope: CampaignScope,
  memberId: string,
  assignmentIds: string[],
): Promise<void> {
  if (!assignmentIds.length) return;
  for (const provider of assignmentProviders) {
    const ids = (await provider.open(scope))
      .map(({ id }) => id)
      .filter((id) => assignmentIds.includes(id));
    if (!ids.length) continue;
    for (const id of (await provider.pickForNewcomer?.(scope, ids)) ?? ids)
      await addAssignees(scope, { id, kind: provider.kind }, [memberId]);
  }
}

/** Takes all work from a member who is being removed. Their history stays. */
export async function withdrawWork(
  scope: CampaignScope,
  memberId: string,
): Promise<void> {
  for (const provider of assignmentProviders)
    await provider.release?.(scope, memberId);
  await scope.db
    .delete(assignee)
    .where(
      and(
        eq(assignee.campaignId, scope.campaignId),
        eq(assignee.memberId, memberId),
      ),
    );
}
