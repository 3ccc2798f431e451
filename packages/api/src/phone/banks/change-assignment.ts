import type { CampaignScope } from "@field/db";
import { phoneAssignment } from "@field/db/schema/phone/banks";
import type { PhoneAssignmentChanges } from "@field/validators/phone/banks";
import type { PhoneStatus } from "@field/validators/phone/phone-options";

import { loadScript } from "../../contacts";
import { inSlices } from "../../platform/in-slices";
import type { Transact } from "../../platform/services";
import { announceBank } from "../live/tell-callers";
import { refreshEntries, reviseQueue } from "../queue/refresh-entries";
import { releaseHolds } from "../queue/release-holds";
import { reworkBatch } from "../queue/rework-batch";
import {
  isAssignment,
  LARGE_VOTER_COUNT,
  loadAssignment,
  loadChangeable,
  queuedOrdinals,
} from "./load-assignment";
import { staffAssignment } from "./staff-assignment";

/** The settings that queue entries are derived from. */
const QUEUE_SHAPING = ["queueOrder", "restHours", "maxTries"] as const;

/** A large queue takes new settings in the background; any other has them on return. */
export async function updateAssignment(
  transact: Transact,
  { id, assigneeIds, assigneesSeen, order, ...changes }: PhoneAssignmentChanges,
): Promise<void> {
  const waitsForRework = await transact(async (scope) => {
    const before = await loadChangeable(scope, id);
    if (changes.scriptId && changes.scriptId !== before.scriptId)
      await loadScript(scope, changes.scriptId);
    const [after] = await scope.db
      .update(phoneAssignment)
      .set({ ...changes, queueOrder: order ?? before.queueOrder })
      .where(isAssignment(scope, id))
      .returning();
    await announceBank(scope, id);
    if (assigneeIds)
      await staffAssignment(scope, after!, assigneeIds, assigneesSeen);
    if (QUEUE_SHAPING.every((key) => before[key] === after![key])) return false;
    await scope.db
      .update(phoneAssignment)
      .set({ reworkFrom: 0 })
      .where(isAssignment(scope, id));
    return before.voterCount < LARGE_VOTER_COUNT;
  });
  if (waitsForRework) while (await reworkBatch(transact, id));
}

/** Pausing and closing free every hold. Results for calls already handed out are still kept. */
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
  if (status !== "open") await releaseHolds(scope, { assignmentId: id });
}

/** Ends the rests that this assignment's own dials began. Returns how many voters that made due. */
export async function startPass(
  transact: Transact,
  id: string,
): Promise<number> {
  const { resting, now } = await transact(async (scope) => {
    await loadChangeable(scope, id);
    await scope.db
      .update(phoneAssignment)
      .set({ passStartedAt: scope.now })
      .where(isAssignment(scope, id));
    return {
      resting: await queuedOrdinals(scope, id, scope.now),
      now: scope.now,
    };
  });
  await inSlices(transact, resting, async (scope, ordinals) => {
    await refreshEntries(scope, { ordinals, assignmentId: id });
    await reviseQueue(scope, id);
  });
  const still = new Set(
    await transact((scope) => queuedOrdinals(scope, id, now)),
  );
  return resting.filter((ordinal) => !still.has(ordinal)).length;
}
