import { setTimeout as sleep } from "node:timers/promises";

import type { Database } from "../open-database";

const LONGEST_WAIT_MS = 100;

/**
 * For long work, between its transactions. The embedded engine has one connection, taken in turn, so
 * a request of three statements would otherwise wait behind three batches.
 */
export async function giveWay({ engine, pool }: Database): Promise<void> {
  if (engine !== "embedded") return;
  const until = performance.now() + LONGEST_WAIT_MS;
  while (
    (pool.idleCount === 0 || pool.waitingCount > 0) &&
    performance.now() < until
  )
    await sleep(1);
}
