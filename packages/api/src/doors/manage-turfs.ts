import { and, eq, isNull } from "drizzle-orm";

import { insertRows } from "@field/db";
import type { CampaignScope } from "@field/db";
import { turf, turfHolder } from "@field/db/schema/doors/turfs";
import type { TurfChange } from "@field/validators/doors/turfs";

import { loadScript } from "../contacts";
import { refuse } from "../platform/errors";
import {
  assigneesOf,
  isAssigned,
  notify,
  recordAction,
  setAssignees,
} from "../team";
import { isTurf, lockTurf } from "./find-turfs";

function announce(
  scope: CampaignScope,
  { id, name }: { id: string; name: string },
  memberIds: string[],
): Promise<void> {
  return notify(scope, memberIds, {
    text: /* i18n */ `You have doors to knock: ${name}`,
    path: `/canvass/${id}`,
  });
}

/** Dispatches the drafts with this id, or of this list, and tells their people. Returns how many there were. */
export async function dispatchDrafts(
  scope: CampaignScope,
  key: "id" | "listId",
  value: string,
): Promise<number> {
  const dispatched = await scope.db
    .update(turf)
    .set({ dispatchedAt: scope.now })
    .where(
      and(
        eq(turf.campaignId, scope.campaignId),
        eq(turf[key], value),
        isNull(turf.dispatchedAt),
      ),
    )
    .returning({ id: turf.id, name: turf.name });
  for (const each of dispatched)
    await announce(scope, each, await assigneesOf(scope, each.id));
  return dispatched.length;
}

export async function changeTurf(
  scope: CampaignScope,
  { id, assigneeIds, assigneesSeen, scriptId, ...change }: TurfChange,
): Promise<void> {
  const { dispatchedAt, ...before } = await lockTurf(scope, id);
  const name = change.name ?? before.name;
  if (scriptId) await loadScript(scope, scriptId);
  await scope.db.update(turf).set({ name, scriptId }).where(isTurf(scope, id));
  if (!assigneeIds) return;

  const earlier = await assigneesOf(scope, id);
  const added = await setAssignees(
    scope,
    { id, kind: "canvass" },
    assigneeIds,
    assigneesSeen,
  );
  if (!dispatchedAt) return;
  await announce(scope, { id, name }, added);
  await insertRows(
    scope,
    turfHolder,
    earlier.map((memberId) => ({
      campaignId: scope.campaignId,
      turfId: id,
      memberId,
    })),
  );
}

export async function noteOpened(
  scope: CampaignScope,
  turfId: string,
  memberId: string,
): Promise<void> {
  if (!(await isAssigned(scope, turfId, memberId))) return;
  const { campaignId, now } = scope;
  await insertRows(
    scope,
    turfHolder,
    [{ campaignId, turfId, memberId, openedAt: now }],
    {
      key: ["campaignId", "turfId", "memberId"],
      replace: true,
    },
  );
}

export async function removeDraft(
  scope: CampaignScope,
  id: string,
  memberId: string,
): Promise<void> {
  const { name, dispatchedAt } = await lockTurf(scope, id);
  if (dispatchedAt)
    throw refuse(
      "CONFLICT",
      "A dispatched turf cannot be deleted, because phones may still hold its doors. Take its volunteers off it instead.",
    );
  await setAssignees(scope, { id, kind: "canvass" }, []);
  await scope.db.delete(turf).where(isTurf(scope, id));
  await recordAction(scope, memberId, "deletion", `Deleted the turf "${name}"`);
}
