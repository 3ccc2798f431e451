import type { Transact } from "../../platform/services";
import { transactRacing } from "../../platform/transact-racing";
import { refreshEntries, reviseQueue } from "./refresh-entries";

const BATCH_SIZE = 500;

const IS_THIS = "campaign_id = $1 and id = $2";

// The lock keeps a further change of settings, which starts again from the front, from being overwritten.
const POSITION = `
  select rework_from as "from" from phone_assignment where ${IS_THIS} and rework_from is not null for no key update`;

const NEXT_ENTRIES = `
  select voter_ordinal as ordinal from queue_entry
  where campaign_id = $1 and assignment_id = $2 and voter_ordinal >= $3 order by voter_ordinal limit ${BATCH_SIZE}`;

/** Derives the next entries again under the assignment's new settings. False once none is left. */
export function reworkBatch(
  transact: Transact,
  assignmentId: string,
): Promise<boolean> {
  return transactRacing(transact, async (scope) => {
    const key = [scope.campaignId, assignmentId];
    const [position] = await scope.prepared<{ from: number }>(POSITION, key);
    if (!position) return false;
    const entries = await scope.prepared<{ ordinal: number }>(NEXT_ENTRIES, [
      ...key,
      position.from,
    ]);
    const ordinals = entries.map(({ ordinal }) => ordinal);
    await refreshEntries(scope, { ordinals, assignmentId });
    const next = ordinals.length < BATCH_SIZE ? null : ordinals.at(-1)! + 1;
    await scope.prepared(
      `update phone_assignment set rework_from = $3 where ${IS_THIS}`,
      [...key, next],
    );
    // Only at the end, since it has the standings read the whole queue.
    if (next === null) await reviseQueue(scope, assignmentId);
    return next !== null;
  });
}
