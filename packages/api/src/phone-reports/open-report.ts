import { LRUCache } from "lru-cache";

import type { Membership } from "../identify";
import { loadAssignment } from "../phone";
import { perServer } from "../services";
import type { Services, Transact } from "../services";
import { CallLedger } from "./call-ledger";
import type { Tally } from "./tally-hours";

const LEDGERS_KEPT = 50;

const ledgersOf = perServer(
  () => new LRUCache<string, CallLedger>({ max: LEDGERS_KEPT }),
);

export interface Reader {
  services: Services;
  member: Membership;
  transact: Transact;
}

/** A phone bank's name and its counts as of now, or a 404. */
export async function openReport(
  { services, member, transact }: Reader,
  id: string,
): Promise<{ name: string; tallies: Tally[] }> {
  const { name } = await transact((scope) => loadAssignment(scope, id));
  const [ledgers, key] = [ledgersOf(services), `${member.campaignId}/${id}`];
  const ledger = ledgers.get(key) ?? new CallLedger(transact, id);
  ledgers.set(key, ledger);
  return { name, tallies: await ledger.read(services.now) };
}
