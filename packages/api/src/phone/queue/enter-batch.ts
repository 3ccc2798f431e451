import type { Transact } from "../../platform/services";
import { transactRacing } from "../../platform/transact-racing";
import { addEntries } from "./add-entries";
import { refreshEntries } from "./refresh-entries";

const TAKE_BATCH = `
  delete from queue_tail where campaign_id = $1 and assignment_id = $2 and position = (
    select position from queue_tail where campaign_id = $1 and assignment_id = $2 order by position limit 1 for update)
  returning voter_ordinals as ordinals`;

// A change of settings reworks the entries that it can see, so it must not overlap with a batch.
const LOCK_SETTINGS =
  "select from phone_assignment where campaign_id = $1 and id = $2 for no key update";

const HELD_NUMBERS = `
  select phone from queue_entry
  where campaign_id = $1 and assignment_id = $2 and voter_ordinal = any ($3) and wakes_at is distinct from due_at
    and wakes_at is not null`;

/** Moves the tail's first batch into the queue, all of it or none. False if there was none. */
export async function enterBatch(
  transact: Transact,
  assignmentId: string,
): Promise<boolean> {
  const held = await transactRacing(transact, async (scope) => {
    const key = [scope.campaignId, assignmentId];
    // If a crash loses this commit, the batch is back in the tail.
    await scope.sql("set local synchronous_commit = off");
    const [batch] = await scope.prepared<{ ordinals: number[] }>(
      TAKE_BATCH,
      key,
    );
    if (!batch) return null;
    await scope.prepared(LOCK_SETTINGS, key);
    const withHistory = await addEntries(scope, assignmentId, batch.ordinals);
    return withHistory.length
      ? scope.prepared<{ phone: string }>(HELD_NUMBERS, [...key, withHistory])
      : [];
  });
  // A result for one of these, saved in another assignment meanwhile, could not see the new entries.
  if (held?.length)
    await transactRacing(transact, (scope) =>
      refreshEntries(scope, { phones: held.map(({ phone }) => phone) }),
    );
  return held !== null;
}

/** Returns once the whole tail is in the queue. */
export async function finishQueue(
  transact: Transact,
  assignmentId: string,
): Promise<void> {
  while (await enterBatch(transact, assignmentId));
}
