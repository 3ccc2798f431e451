import type { CampaignScope } from "@field/db";

import { inSlices } from "../../platform/in-slices";
import type { Transact } from "../../platform/services";
import { deriveEntries } from "../queue/derive-entries";
import { finishQueue } from "../queue/enter-batch";
import { noteTimeZones } from "../queue/follow-voters";
import { reviseQueue } from "../queue/refresh-entries";
import {
  listOrdinals,
  loadChangeable,
  queuedOrdinals,
} from "./load-assignment";

function missingFrom(others: number[], ordinals: number[]): number[] {
  const present = new Set(others);
  return ordinals.filter((ordinal) => !present.has(ordinal));
}

/** Makes the queue hold the list's voters as they are now, and anyone still owed a call-back. Results already logged stay. */
export async function syncList(
  transact: Transact,
  id: string,
): Promise<{ added: number; removed: number; keptForCallBack: number }> {
  await finishQueue(transact, id);
  const { listed, queued } = await transact(async (scope) => {
    const { listId } = await loadChangeable(scope, id);
    return {
      listed: await listOrdinals(scope, listId),
      queued: await queuedOrdinals(scope, id),
    };
  });
  const came = missingFrom(queued, listed);
  const went = missingFrom(listed, queued);
  let removed = 0;
  await inSlices(transact, went, async (scope, ordinals) => {
    const deleted = await scope.sql(
      `delete from queue_entry where campaign_id = $1 and assignment_id = $2 and voter_ordinal = any ($3)
         and (call_back_by is null or finished is not null)
       returning voter_ordinal`,
      [scope.campaignId, id, ordinals],
    );
    await reviseQueue(scope, id);
    removed += deleted.length;
  });
  await inSlices(transact, came, async (scope, ordinals) => {
    const keys = ordinals.map((ordinal) => ({ assignmentId: id, ordinal }));
    await deriveEntries(scope, keys);
    await noteTimeZones(scope, keys);
    await reviseQueue(scope, id);
  });
  await transact((scope) => recount(scope, id));
  return {
    added: came.length,
    removed,
    keptForCallBack: went.length - removed,
  };
}

async function recount(scope: CampaignScope, id: string): Promise<void> {
  await scope.sql(
    `update phone_assignment
     set voter_count = (select count(*) from queue_entry where campaign_id = $1 and assignment_id = $2)
     where campaign_id = $1 and id = $2`,
    [scope.campaignId, id],
  );
}
