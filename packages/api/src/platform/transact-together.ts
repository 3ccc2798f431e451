// Under load, the requests that would wait for a turn anyway share one transaction, its round trips and its commit.
import { setImmediate } from "node:timers/promises";
import { remove } from "es-toolkit";

import { isOutage } from "@field/db";
import type { CampaignScope } from "@field/db";

import type { Membership } from "./identify";
import { perServer, transactIn } from "./services";
import type { Services, Transact } from "./services";
import { isDeadlock, transactRacing } from "./transact-racing";

const MOST_SHARING = 12;
const AT_ONCE_ON_A_SERVER = 4;

interface Request {
  memberId: string;
  work: (scope: CampaignScope) => Promise<unknown>;
  resolve: (result: unknown) => void;
  reject: (error: unknown) => void;
}

interface Line {
  waiting: Request[];
  /** Locks mean nothing inside one transaction, so this keeps each member's requests in single file. */
  busyMembers: Set<string>;
  transactions: number;
}

const linesOf = perServer(() => new Map<string, Line>());

/** Like `transactRacing`, for work that stays right when other members' statements run between its own, whatever it has locked. */
export function transactTogether<Result>(
  services: Services,
  { id: memberId, campaignId }: Pick<Membership, "id" | "campaignId">,
  work: (scope: CampaignScope) => Promise<Result>,
): Promise<Result> {
  const lines = linesOf(services);
  if (!lines.has(campaignId))
    lines.set(campaignId, {
      waiting: [],
      busyMembers: new Set(),
      transactions: 0,
    });
  return new Promise<unknown>((resolve, reject) => {
    lines.get(campaignId)!.waiting.push({ memberId, work, resolve, reject });
    void serveLine(services, campaignId);
  }) as Promise<Result>;
}

async function serveLine(
  services: Services,
  campaignId: string,
): Promise<void> {
  const line = linesOf(services).get(campaignId)!;
  const isEmbedded = services.database.engine === "embedded";
  if (line.transactions >= (isEmbedded ? 1 : AT_ONCE_ON_A_SERVER)) return;
  const transact = transactIn(services, campaignId);
  line.transactions++;
  for (let group; (group = nextGroup(line)).length;) {
    try {
      void answer(group, await runGroup(transact, group));
    } catch (error) {
      if (isOutage(error) && !isDeadlock(error)) {
        for (const { reject } of [...group, ...line.waiting.splice(0)])
          reject(error);
      } else {
        // Each runs again alone, so that one's failure is not another's.
        for (const { work, resolve } of group)
          resolve(transactRacing(transact, work));
      }
    }
    for (const { memberId } of group) line.busyMembers.delete(memberId);
  }
  if (--line.transactions === 0) linesOf(services).delete(campaignId);
}

/** One at a time, so that the database is not left idle while all the replies are written. */
async function answer(group: Request[], results: unknown[]): Promise<void> {
  for (const [at, { resolve }] of group.entries()) {
    resolve(results[at]);
    await setImmediate();
  }
}

function nextGroup({ waiting, busyMembers }: Line): Request[] {
  const full = busyMembers.size + MOST_SHARING;
  return remove(waiting, ({ memberId }) => {
    if (busyMembers.size === full || busyMembers.has(memberId)) return false;
    busyMembers.add(memberId);
    return true;
  });
}

function runGroup(transact: Transact, group: Request[]): Promise<unknown[]> {
  return transact(
    async (scope) => {
      const results = group.map(async ({ work }) => work(scope));
      // None may still be using the connection when a failure gives it back.
      await Promise.allSettled(results);
      return Promise.all(results);
    },
    { keyed: true, shared: true },
  );
}
