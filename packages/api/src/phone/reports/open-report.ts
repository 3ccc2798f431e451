import type { Membership } from "../../platform/identify";
import type { Chore } from "../../platform/jobs/job";
import { inMemory } from "../../platform/memory/in-memory";
import { keepWarm } from "../../platform/memory/keep-warm";
import { transactIn } from "../../platform/services";
import type { Services, Transact } from "../../platform/services";
import { largeOpenAssignments, loadAssignment } from "../banks/load-assignment";
import { CallLedger } from "./call-ledger";
import type { Tally } from "./running-tally";

const ledgers = inMemory(
  "calls",
  (services, campaignId, id) =>
    new CallLedger(transactIn(services, campaignId), id),
);

export const warmReportsChore: Chore = keepWarm(
  "call ledgers",
  ledgers,
  ["admin"],
  {
    partsOf: largeOpenAssignments,
    everyMs: 60_000,
  },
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
): Promise<{ name: string; tally: Tally }> {
  const { name } = await transact((scope) => loadAssignment(scope, id));
  const { tally } = await ledgers.open(services, member.campaignId, id);
  return { name, tally };
}
