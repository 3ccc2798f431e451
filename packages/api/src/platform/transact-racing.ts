import { errorCode } from "@field/db";
import type { CampaignScope } from "@field/db";

import type { Transact } from "./services";

const TRIES = 4;

export function isDeadlock(error: unknown): boolean {
  return errorCode(error) === "40P01";
}

/** A short, keyed transaction that races with others. PostgreSQL ends a deadlock by failing one side, which then runs again. */
export async function transactRacing<Result>(
  transact: Transact,
  work: (scope: CampaignScope) => Promise<Result>,
): Promise<Result> {
  for (let tried = 1; ; tried++) {
    try {
      return await transact(work, { keyed: true });
    } catch (error) {
      if (!isDeadlock(error) || tried === TRIES) throw error;
    }
  }
}
