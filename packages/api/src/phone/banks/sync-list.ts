import { eq } from "drizzle-orm";
import { difference, intersection, xor } from "es-toolkit";

import { queueEntry } from "@field/db/schema/phone/banks";

import { matchListFilters } from "../../map";
import type { IndexReader } from "../../map";
import { inSlices } from "../../platform/in-slices";
import { changed } from "../../platform/live";
import type { Transact } from "../../platform/services";
import { withdrawNumbers } from "../live/tell-callers";
import { recountEntries, reviseQueue } from "../queue/note-entries";
import { firstListOrdinals, rankVoters } from "../queue/rank-voters";
import { extendTail, finishQueue } from "../queue/tail";
import { withoutLeftOut } from "./leave-out";
import {
  enteredOrdinals,
  listOrdinals,
  loadChangeable,
} from "./load-assignment";
import type { AssignmentRow } from "./load-assignment";

// A phone bank that follows "not yet contacted" would show no progress if it dropped those whom it has finished with.
const REMOVE = `
  delete from queue_entry where campaign_id = $1 and assignment_id = $2 and voter_ordinal = any ($3)
    and case when finished is null then call_back_by is null else not (attempted and $4) end
  returning phone`;

const COUNT_OWED = `
  select count(*) from queue_entry
  where campaign_id = $1 and assignment_id = $2 and voter_ordinal = any ($3) and finished is null`;

/**
 * Makes the queue hold the list's voters as they are now, or those who match its filters if the assignment follows
 * them, and anyone still owed a call-back. Results already logged stay.
 */
export async function syncList(
  reader: IndexReader & { transact: Transact },
  id: string,
): Promise<{ added: number; removed: number; keptForCallBack: number }> {
  const { transact } = reader;
  await finishQueue(transact, id);
  const assignment = await transact((scope) => loadChangeable(scope, id));
  const listed = assignment.followList
    ? await matchListFilters(reader, assignment.listId)
    : await transact((scope) => listOrdinals(scope, assignment.listId));
  const queued = await transact((scope) => enteredOrdinals(scope, id));

  const went = await removeVoters(
    transact,
    assignment,
    difference(queued, listed),
  );
  const came = await transact((scope) =>
    withoutLeftOut(scope, assignment, difference(listed, queued)),
  );
  const toWrite = came
    .concat(await movedOnFirstList(transact, assignment))
    .sort((a, b) => a - b);
  if (toWrite.length) {
    const { batches } = await rankVoters(transact, assignment, toWrite);
    await transact((scope) => extendTail(scope, id, batches));
    await finishQueue(transact, id);
  }
  return { added: came.length, ...went };
}

async function removeVoters(
  transact: Transact,
  { id, followList }: AssignmentRow,
  went: number[],
): Promise<{ removed: number; keptForCallBack: number }> {
  const counts = { removed: 0, keptForCallBack: 0 };
  await inSlices(transact, went, async (scope, ordinals) => {
    const voters = [scope.campaignId, id, ordinals];
    const deleted = await scope.sql<{ phone: string | null }>(REMOVE, [
      ...voters,
      followList,
    ]);
    if (deleted.length) {
      await reviseQueue(scope, id);
      await withdrawNumbers(
        scope,
        deleted.flatMap(({ phone }) => phone ?? []),
      );
      changed(scope, "phone");
    }
    const [owed] = await scope.sql<{ count: number }>(COUNT_OWED, voters);
    counts.removed += deleted.length;
    counts.keptForCallBack += owed!.count;
  });
  if (counts.removed) await transact((scope) => recountEntries(scope, id));
  return counts;
}

/** Those in the queue who have joined or left the list that goes first. */
async function movedOnFirstList(
  transact: Transact,
  { id, firstListId }: AssignmentRow,
): Promise<number[]> {
  if (!firstListId) return [];
  const first = await firstListOrdinals(transact, firstListId);
  return transact(async (scope) =>
    xor(
      intersection(first, await enteredOrdinals(scope, id)),
      await enteredOrdinals(scope, id, eq(queueEntry.onFirstList, true)),
    ),
  );
}
