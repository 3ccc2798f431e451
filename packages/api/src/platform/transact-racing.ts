import { errorCode } from "@field/db";
import type { CampaignScope } from "@field/db";

import type { Transact } from "./services";

const DEADLOCK = "40P01";
const TRIES = 4;

/** A short, keyed transaction that races with others. PostgreSQL ends a deadlock by failing one side, which then runs again. */
export async function transactRacing<Result>(
  transact: Transact,
  work: (scope: CampaignScope) => Promise<Result>,
): Promise<Result> {
  for (let tried = 1; ; tried++) {
    try {
      return await transact(work, { keyed: true });
    } catch (error) {
      if (errorCode(error) !== DEADLOCK || tried === TRIES) throw error;
    }
  }
}
