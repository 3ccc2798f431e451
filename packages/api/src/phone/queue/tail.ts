// The tail holds the voters whose entries are still to be written, best first. A new queue, new settings and a
// list's newcomers all go through it.
import type { CampaignScope } from "@field/db";
import { insertRows } from "@field/db";
import { queueTail } from "@field/db/schema/phone/banks";

import { changed } from "../../platform/live";
import type { Transact } from "../../platform/services";
import { transactRacing } from "../../platform/transact-racing";
import { recountEntries, reviseQueue } from "./note-entries";
import { refreshEntries } from "./refresh-entries";
import { writeEntries } from "./write-entries";
import type { Batch } from "./write-entries";

const BATCHES_AT_ONCE = 8;

const TAIL = "queue_tail where campaign_id = $1 and assignment_id = $2";

// Settings must not change while a batch is written under them.
const LOCK_SETTINGS =
  "select from phone_assignment where campaign_id = $1 and id = $2 for no key update";

const TAKE_BATCH = `
  delete from ${TAIL} and position = (select min(position) from ${TAIL})
  returning voter_ordinals as "voterOrdinals", first_ordinals as "firstOrdinals"`;

const HELD_NUMBERS = `
  select phone from queue_entry
  where campaign_id = $1 and assignment_id = $2 and voter_ordinal = any ($3) and wakes_at is distinct from due_at
    and wakes_at is not null`;

export async function hasTail(
  scope: CampaignScope,
  assignmentId: string,
): Promise<boolean> {
  const batches = await scope.prepared(`select from ${TAIL} limit 1`, [
    scope.campaignId,
    assignmentId,
  ]);
  return batches.length > 0;
}

export async function extendTail(
  scope: CampaignScope,
  assignmentId: string,
  batches: Batch[],
): Promise<void> {
  const { campaignId } = scope;
  await reviseQueue(scope, assignmentId);
  const [end] = await scope.sql<{ position: number }>(
    `select coalesce(max(position) + 1, 0) as position from ${TAIL}`,
    [campaignId, assignmentId],
  );
  const rows = batches.map((batch, at) => ({
    ...batch,
    campaignId,
    assignmentId,
    position: end!.position + at,
  }));
  await insertRows(scope, queueTail, rows, "fail");
}

/** Writes the first of these batches at once, and makes the rest the whole tail. Pass the result to `recheckHeld` after the commit. */
export async function startTail(
  scope: CampaignScope,
  assignmentId: string,
  batches: Batch[],
): Promise<string[]> {
  await scope.sql(`delete from ${TAIL}`, [scope.campaignId, assignmentId]);
  await extendTail(scope, assignmentId, batches);
  const held: string[] = [];
  for (let done = 0; done < Math.min(BATCHES_AT_ONCE, batches.length); done++)
    held.push(...(await writeNextBatch(scope, assignmentId))!);
  return held;
}

/** Returns the numbers in it that a caller holds, or null if the tail is empty. */
async function writeNextBatch(
  scope: CampaignScope,
  assignmentId: string,
): Promise<string[] | null> {
  const key = [scope.campaignId, assignmentId];
  const [batch] = await scope.prepared<Batch>(TAKE_BATCH, key);
  if (!batch) return null;
  changed(scope, "phone");
  const withHistory = await writeEntries(scope, assignmentId, batch);
  if (!(await hasTail(scope, assignmentId)))
    await recountEntries(scope, assignmentId);
  if (!withHistory.length) return [];
  const held = await scope.prepared<{ phone: string }>(HELD_NUMBERS, [
    ...key,
    withHistory,
  ]);
  return held.map(({ phone }) => phone);
}

/** A result for a held number, saved in another assignment while its batch was written, could not see the new entries. */
export async function recheckHeld(
  transact: Transact,
  phones: string[],
): Promise<void> {
  if (phones.length)
    await transactRacing(transact, (scope) =>
      refreshEntries(scope, { phones }),
    );
}

/** Moves the tail's first batch into the queue, all of it or none. False if there was none. */
export async function enterBatch(
  transact: Transact,
  assignmentId: string,
): Promise<boolean> {
  const held = await transactRacing(transact, async (scope) => {
    // If a crash loses this commit, the batch is back in the tail.
    await scope.sql("set local synchronous_commit = off");
    await scope.prepared(LOCK_SETTINGS, [scope.campaignId, assignmentId]);
    return writeNextBatch(scope, assignmentId);
  });
  await recheckHeld(transact, held ?? []);
  return held !== null;
}

/** Returns once the whole tail is in the queue. */
export async function finishQueue(
  transact: Transact,
  assignmentId: string,
): Promise<void> {
  while (await enterBatch(transact, assignmentId));
}
