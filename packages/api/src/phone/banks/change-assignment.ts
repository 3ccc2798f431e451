import { and, eq, gt, isNotNull, isNull, or } from "drizzle-orm";
import type { SQL } from "drizzle-orm";
import { isEqual, pickBy } from "es-toolkit";

import type { CampaignScope } from "@field/db";
import { phoneAssignment, queueEntry } from "@field/db/schema/phone/banks";
import type { PhoneAssignmentChanges } from "@field/validators/phone/banks";
import type { PhoneStatus } from "@field/validators/phone/phone-options";

import { inSlices } from "../../platform/in-slices";
import type { Transact } from "../../platform/services";
import { transactRacing } from "../../platform/transact-racing";
import { notBegun } from "../calling/give-back";
import { announceBank } from "../live/tell-callers";
import { reviseQueue } from "../queue/note-entries";
import { rankVoters } from "../queue/rank-voters";
import { refreshEntries } from "../queue/refresh-entries";
import { releaseHolds } from "../queue/release-holds";
import { finishQueue, recheckHeld, startTail } from "../queue/tail";
import { checkSettings, orderSlotOf } from "./check-settings";
import type { AssignmentRow } from "./load-assignment";
import {
  enteredOrdinals,
  isAssignment,
  LARGE_VOTER_COUNT,
  loadAssignment,
  loadChangeable,
  queuedOrdinals,
} from "./load-assignment";
import { dropBarredCallers, staffAssignment } from "./staff-assignment";

/** The settings that queue entries are derived from. */
const QUEUE_SHAPING = [
  "queueOrder",
  "orderBy",
  "firstListId",
  "restHours",
  "maxTries",
];

/** A new order alone makes none of these ready, and their histories are slow to rank. */
const DONE_OR_RESTING = and(
  eq(queueEntry.attempted, true),
  or(isNotNull(queueEntry.finished), isNotNull(queueEntry.wakesAt)),
);

/** New settings govern the next claim. A large queue's other entries take them in the background; any other has them on return. */
export async function updateAssignment(
  transact: Transact,
  request: PhoneAssignmentChanges,
): Promise<void> {
  const { id, assigneeIds, assigneesSeen, order, ...given } = request;
  const { before, changes } = await transact(async (scope) => {
    const row = await loadChangeable(scope, id);
    return {
      before: row,
      changes: await realChanges(scope, row, { ...given, queueOrder: order }),
    };
  });
  /** False if the assignment no longer meets `condition`. */
  const save = async (scope: CampaignScope, condition?: SQL) => {
    const [after] = await scope.db
      .update(phoneAssignment)
      .set({ listId: before.listId, ...changes })
      .where(and(isAssignment(scope, id), condition))
      .returning();
    if (!after) return false;
    await announceBank(scope, id);
    if (assigneeIds)
      await staffAssignment(scope, after, assigneeIds, assigneesSeen);
    if (assigneeIds ?? changes.onlyAssignees)
      await dropBarredCallers(scope, id);
    return true;
  };
  if (!QUEUE_SHAPING.some((key) => key in changes))
    return void (await transact(save));

  // The voters are ranked first, so that the settings and the front of their queue commit together.
  const ordinals = await transact((scope) => queuedOrdinals(scope, id));
  const { batches } = await rankVoters(
    transact,
    { ...before, ...changes },
    ordinals,
    changes.restHours === undefined && changes.maxTries === undefined
      ? await transact((scope) => enteredOrdinals(scope, id, DONE_OR_RESTING))
      : [],
  );
  changes.orderVersion = before.orderVersion + 1;
  const held = await transactRacing(transact, async (scope) =>
    (await save(scope, eq(phoneAssignment.revision, before.revision)))
      ? startTail(scope, id, batches)
      : null,
  );
  // Its voters or settings changed during the ranking.
  if (!held) return updateAssignment(transact, request);
  await recheckHeld(transact, held);
  if (ordinals.length < LARGE_VOTER_COUNT) await finishQueue(transact, id);
}

/** Only what differs is checked, so a form that still names a deleted script or list can be saved. */
async function realChanges(
  scope: CampaignScope,
  before: AssignmentRow,
  given: Partial<AssignmentRow>,
): Promise<Partial<AssignmentRow>> {
  const changes = pickBy(
    given,
    (value, key) => value !== undefined && !isEqual(value, before[key]),
  );
  await checkSettings(scope, before.listId, changes);
  if (changes.orderBy !== undefined)
    changes.orderSlot = await orderSlotOf(scope, changes.orderBy);
  if (changes.followList) changes.followAfter = null;
  return changes;
}

/**
 * A pause frees no hold, since its call may still be on a screen when calling resumes; a caller's next claim does.
 * Closing frees all but the calls that may have begun. Results for calls already handed out are still kept.
 */
export async function setStatus(
  scope: CampaignScope,
  { id, status }: { id: string; status: PhoneStatus },
): Promise<void> {
  await (status === "closed" ? loadAssignment : loadChangeable)(scope, id);
  await scope.db
    .update(phoneAssignment)
    .set({ status })
    .where(isAssignment(scope, id));
  await announceBank(scope, id);
  if (status === "closed")
    await releaseHolds(scope, { assignmentId: id, ...notBegun(scope) });
}

/** Ends the rests that this assignment's own dials began. Returns how many voters that made due. */
export async function startPass(
  transact: Transact,
  id: string,
): Promise<number> {
  const restingAfter = (time: Date) =>
    and(isNull(queueEntry.finished), gt(queueEntry.dueAt, time));
  const { resting, now } = await transact(async (scope) => {
    await loadChangeable(scope, id);
    await scope.db
      .update(phoneAssignment)
      .set({ passStartedAt: scope.now })
      .where(isAssignment(scope, id));
    return {
      resting: await enteredOrdinals(scope, id, restingAfter(scope.now)),
      now: scope.now,
    };
  });
  await inSlices(transact, resting, async (scope, ordinals) => {
    await refreshEntries(scope, { ordinals, assignmentId: id });
    await reviseQueue(scope, id);
  });
  const still = new Set(
    await transact((scope) => enteredOrdinals(scope, id, restingAfter(now))),
  );
  return resting.filter((ordinal) => !still.has(ordinal)).length;
}
