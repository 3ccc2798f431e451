import { arrayContains, eq } from "drizzle-orm";

import { ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import { handout, queueTail } from "@field/db/schema/phone/banks";

import { mergedOrdinals } from "../../voters";
import type { VoterMerge } from "../../voters";
import { noteDroppedEntry, reviseQueue } from "./note-entries";
import { refreshEntries } from "./refresh-entries";
import { hasTail } from "./tail";

const entryOf = (
  ordinal: string,
): string => `campaign_id = $1 and voter_ordinal = ${ordinal}
  and assignment_id = any (array(select id from phone_assignment where campaign_id = $1))`;

const KEEP_PRIORITY = `
  update queue_entry set on_first_list = true where campaign_id = $1 and voter_ordinal = $2
    and assignment_id = any (array(select assignment_id from queue_entry where on_first_list and ${entryOf("$3")}))`;

const DROP_DOUBLES = `
  delete from queue_entry where campaign_id = $1 and voter_ordinal = $3
    and assignment_id = any (array(select assignment_id from queue_entry where ${entryOf("$2")}))
  returning assignment_id as id, has_phone as "hasPhone"`;

const MOVE_THE_REST = `update queue_entry set voter_ordinal = $2 where ${entryOf("$3")} returning assignment_id as id`;

/** Gives the kept voter one place in every queue that held either. */
export async function mergeEntries(
  scope: CampaignScope,
  merge: VoterMerge,
): Promise<void> {
  const [kept, gone] = [merge.kept.ordinal, merge.gone.ordinal];
  await scope.db
    .update(queueTail)
    .set({
      voterOrdinals: mergedOrdinals(queueTail.voterOrdinals, merge),
      firstOrdinals: mergedOrdinals(queueTail.firstOrdinals, merge),
    })
    .where(
      ofCampaign(
        scope,
        queueTail,
        arrayContains(queueTail.voterOrdinals, [gone]),
      ),
    );
  await moveHandouts(scope, kept, gone);

  const pair = [scope.campaignId, kept, gone];
  await scope.sql(KEEP_PRIORITY, pair);
  const doubles = await scope.sql<{ id: string; hasPhone: boolean }>(
    DROP_DOUBLES,
    pair,
  );
  for (const { id, hasPhone } of doubles) {
    await refreshEntries(scope, { assignmentId: id, ordinals: [kept] });
    // A queue that is still filling is counted when it is full.
    if (await hasTail(scope, id)) await reviseQueue(scope, id);
    else await noteDroppedEntry(scope, id, hasPhone);
  }
  for (const { id } of await scope.sql<{ id: string }>(MOVE_THE_REST, pair)) {
    await refreshEntries(scope, { assignmentId: id, ordinals: [kept] });
    await reviseQueue(scope, id);
  }
}

/** So that a call in progress, or one not yet uploaded, still counts. */
async function moveHandouts(
  scope: CampaignScope,
  kept: number,
  gone: number,
): Promise<void> {
  const handouts = await scope.db
    .delete(handout)
    .where(ofCampaign(scope, handout, eq(handout.voterOrdinal, gone)))
    .returning();
  if (handouts.length === 0) return;
  await scope.db
    .insert(handout)
    .values(handouts.map((row) => ({ ...row, voterOrdinal: kept })))
    .onConflictDoNothing();
}
