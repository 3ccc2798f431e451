import { randomUUID } from "node:crypto";

import type { CampaignScope } from "@field/db";
import { phoneAssignment } from "@field/db/schema/phone/banks";
import type { NewPhoneAssignment } from "@field/validators/phone/banks";
import { DEFAULT_QUEUE_SETTINGS as DEFAULTS } from "@field/validators/phone/phone-options";

import { loadScript } from "../../contacts";
import { everyTime } from "../../platform/repeats/once";
import type { Once } from "../../platform/repeats/once";
import type { Transact } from "../../platform/services";
import { requireMembers } from "../../team";
import { startQueue } from "../queue/start-queue";
import { isAssignment, listOrdinals } from "./load-assignment";
import { staffAssignment } from "./staff-assignment";

/** Returns its id once it is ready to call. */
export async function createAssignment(
  transact: Transact,
  {
    assigneeIds = [],
    order = DEFAULTS.order,
    restHours = DEFAULTS.restHours,
    maxTries = DEFAULTS.maxTries,
    hourlyCap = DEFAULTS.hourlyCap,
    callingHours = DEFAULTS.callingHours,
    ...given
  }: NewPhoneAssignment,
  once: Once = everyTime,
): Promise<string> {
  const id = randomUUID();
  const ordinals = await transact(async (scope) => {
    await loadScript(scope, given.scriptId);
    await requireMembers(scope, assigneeIds);
    const listed = await listOrdinals(scope, given.listId);
    await discardAbandoned(scope);
    await scope.db.insert(phoneAssignment).values({
      ...given,
      campaignId: scope.campaignId,
      id,
      status: "preparing",
      queueOrder: order,
      restHours,
      maxTries,
      hourlyCap,
      callingHours,
      voterCount: listed.length,
      createdAt: scope.now,
    });
    return listed;
  });
  await startQueue(transact, id, ordinals);
  const opened = await transact(
    once(async (scope) => {
      await scope.db
        .update(phoneAssignment)
        .set({ status: "open" })
        .where(isAssignment(scope, id));
      await staffAssignment(scope, { id, name: given.name }, assigneeIds);
      return id;
    }),
  );
  // A repeat of this request opened its own first.
  if (opened !== id) await transact((scope) => discard(scope, id));
  return opened;
}

/** Clears away any assignment that a crash left half made. */
async function discardAbandoned(scope: CampaignScope): Promise<void> {
  const abandoned = await scope.sql<{ id: string }>(
    `select id from phone_assignment
     where campaign_id = $1 and status = 'preparing' and created_at < $2::timestamptz - interval '1 hour' for update`,
    [scope.campaignId, scope.now],
  );
  for (const { id } of abandoned) await discard(scope, id);
}

async function discard(scope: CampaignScope, id: string): Promise<void> {
  await scope.db.delete(phoneAssignment).where(isAssignment(scope, id));
  for (const table of ["queue_tail", "queue_entry"])
    await scope.sql(
      `delete from ${table} where campaign_id = $1 and assignment_id = $2`,
      [scope.campaignId, id],
    );
}
