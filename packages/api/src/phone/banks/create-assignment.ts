import { randomUUID } from "node:crypto";

import { phoneAssignment } from "@field/db/schema/phone/banks";
import type { NewPhoneAssignment } from "@field/validators/phone/banks";
import {
  DEFAULT_LEAVE_OUT,
  DEFAULT_QUEUE_SETTINGS as DEFAULTS,
} from "@field/validators/phone/phone-options";

import { everyTime } from "../../platform/repeats/once";
import type { Once } from "../../platform/repeats/once";
import type { Transact } from "../../platform/services";
import { transactRacing } from "../../platform/transact-racing";
import { requireMembers } from "../../team";
import { rankVoters } from "../queue/rank-voters";
import { recheckHeld, startTail } from "../queue/tail";
import { checkSettings, orderSlotOf } from "./check-settings";
import { withoutLeftOut } from "./leave-out";
import { listOrdinals } from "./load-assignment";
import { staffAssignment } from "./staff-assignment";

/** Returns its id once it is ready to call. Nothing is stored before then. */
export async function createAssignment(
  transact: Transact,
  {
    assigneeIds = [],
    leaveOut = DEFAULT_LEAVE_OUT,
    order: queueOrder = DEFAULTS.order,
    orderBy = DEFAULTS.orderBy,
    firstListId = DEFAULTS.firstListId,
    restHours = DEFAULTS.restHours,
    maxTries = DEFAULTS.maxTries,
    hourlyCap = DEFAULTS.hourlyCap,
    callingHours = DEFAULTS.callingHours,
    ...given
  }: NewPhoneAssignment,
  once: Once = everyTime,
): Promise<string> {
  const id = randomUUID();
  const { listed, orderSlot } = await transact(async (scope) => {
    await checkSettings(scope, given.listId, { ...given, firstListId });
    await requireMembers(scope, assigneeIds);
    return {
      orderSlot: await orderSlotOf(scope, orderBy),
      listed: await listOrdinals(scope, given.listId),
    };
  });
  const ordinals = await transact((scope) =>
    withoutLeftOut(scope, { id, leaveOut }, listed),
  );
  const ordering = { id, queueOrder, orderBy, orderSlot, firstListId };
  const { batches, phoneCount } = await rankVoters(
    transact,
    ordering,
    ordinals,
  );

  let held: string[] = [];
  const opened = await transactRacing(
    transact,
    once(async (scope) => {
      await scope.db.insert(phoneAssignment).values({
        ...given,
        ...ordering,
        campaignId: scope.campaignId,
        status: "open",
        leaveOut,
        restHours,
        maxTries,
        hourlyCap,
        callingHours,
        voterCount: ordinals.length,
        phoneCount,
        createdAt: scope.now,
      });
      held = await startTail(scope, id, batches);
      await staffAssignment(scope, { id, name: given.name }, assigneeIds);
      return id;
    }),
  );
  await recheckHeld(transact, held);
  return opened;
}
