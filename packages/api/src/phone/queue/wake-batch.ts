import type { Transact } from "../../platform/services";
import { transactRacing } from "../../platform/transact-racing";
import { wakeEntries } from "./calling-order";

const BATCH_SIZE = 500;

const ZONES =
  "(select time_zones from phone_assignment where campaign_id = $1 and id = $2)";

const WAKE = `${wakeEntries("$3", ZONES, BATCH_SIZE)} returning voter_ordinal`;

/** Wakes some of the entries whose wait is over, as a claim would. False once none is left. */
export async function wakeBatch(
  transact: Transact,
  assignmentId: string,
): Promise<boolean> {
  const woken = await transactRacing(transact, (scope) =>
    scope.prepared(WAKE, [scope.campaignId, assignmentId, scope.now]),
  );
  return woken.length >= BATCH_SIZE;
}
