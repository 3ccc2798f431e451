import { giveWay } from "@field/db";

import type { Chore } from "../../platform/jobs/job";
import { transactIn } from "../../platform/services";
import type { Services, Transact } from "../../platform/services";
import { transactRacing } from "../../platform/transact-racing";
import { wakeEntries } from "./calling-order";
import { enterBatch } from "./tail";

const BATCHES_PER_TURN = 20;
const WOKEN_PER_BATCH = 500;

const ASSIGNMENTS = `select campaign_id as "campaignId", id from phone_assignment a`;

interface Queue {
  campaignId: string;
  id: string;
}

/** Works through the waiting queues in turns, so that a huge one does not hold up a small one. `doBatch` says whether more may follow. */
function inTurns(
  findWaiting: (services: Services) => Promise<Queue[]>,
  doBatch: (transact: Transact, assignmentId: string) => Promise<boolean>,
): Chore["run"] {
  const takeTurn = async (services: Services, { campaignId, id }: Queue) => {
    for (let done = 0; done < BATCHES_PER_TURN; done++) {
      await giveWay(services.database);
      if (!(await doBatch(transactIn(services, campaignId), id))) return false;
    }
    return true;
  };
  return async (services, stopping) => {
    for (let more = true; more && !stopping?.aborted;) {
      more = false;
      for (const queue of await findWaiting(services))
        if (await takeTurn(services, queue)) more = true;
    }
  };
}

/** Enters every tail. It also resumes after a crash. */
export const fillQueuesChore: Chore = {
  name: "fill phone queues",
  everyMs: 1_000,
  run: inTurns(
    ({ database }) =>
      database.sql(
        `${ASSIGNMENTS} where (campaign_id, id) in (select campaign_id, assignment_id from queue_tail)`,
      ),
    enterBatch,
  ),
};

const ZONES =
  "(select time_zones from phone_assignment where campaign_id = $1 and id = $2)";

const WAKE = `${wakeEntries("$3", ZONES, WOKEN_PER_BATCH)} returning voter_ordinal`;

/** Wakes some of the entries whose wait is over, as a claim would. False once none is left. */
async function wakeBatch(
  transact: Transact,
  assignmentId: string,
): Promise<boolean> {
  const woken = await transactRacing(transact, (scope) =>
    scope.prepared(WAKE, [scope.campaignId, assignmentId, scope.now]),
  );
  return woken.length >= WOKEN_PER_BATCH;
}

/** While nobody calls, rests end by the thousand. Without this, the next claim would have to wake them all. */
export const wakeQueuesChore: Chore = {
  name: "wake phone queues",
  everyMs: 60_000,
  atStart: true,
  run: inTurns(
    ({ database, now }) =>
      database.sql(
        `${ASSIGNMENTS} where status in ('open', 'paused') and exists (
           select from queue_entry where campaign_id = a.campaign_id and assignment_id = a.id
             and time_zone = any (a.time_zones) and finished is null and wakes_at <= $1)`,
        [now()],
      ),
    wakeBatch,
  ),
};
