// What a caller's screen hears. Each event says enough to act on, so a pause causes no requests.
import { uniq } from "es-toolkit";

import type { CampaignScope } from "@field/db";
import type { PublishedEvent } from "@field/validators/platform/live";

import { changed, publish, rooms } from "../../platform/live";
import type { Arrival } from "../../team";
import { mayCall } from "../calling/take-seat";
import { floorChanged } from "../floor/open-floor";
import { followPresence } from "../floor/presence";
import { refreshEntries } from "../queue/refresh-entries";
import type { FreedHold } from "../queue/release-holds";

type BankEvent = Extract<PublishedEvent, { type: "bank" }>;
type Withdrawal = Extract<PublishedEvent, { type: "withdrawn" }> & {
  memberId: string;
};

const BANK = `
  select 'bank' as type, id as "assignmentId", status, calling_hours as "callingHours"
  from phone_assignment a where campaign_id = $1 and id = $2`;

/** Of the holds that `holds` selects, those whose caller was shown someone who is no longer to be called there. */
const withdrawnAmong = (holds: string): string => `
  select 'withdrawn' as type, hold.member_id as "memberId", hold.assignment_id as "assignmentId", hold.phone,
         case when gone.blocked then 'do_not_call' else 'left_queue' end as reason
  from (${holds}) hold, lateral (
    select count(*) as people, bool_or(finished = 'do_not_call') as blocked, bool_or(finished is not null and exists (
      select from handout
      where campaign_id = $1 and assignment_id = hold.assignment_id and member_id = hold.member_id
        and voter_ordinal = entry.voter_ordinal and phone = hold.phone and call_id = hold.call_id offset 0)) as shown
    from queue_entry entry where campaign_id = $1 and phone = hold.phone and assignment_id = hold.assignment_id) gone
  where gone.shown or gone.people = 0`;

const OF_CALLER = withdrawnAmong(
  "select * from phone_hold where campaign_id = $1 and assignment_id = $2 and member_id = $3",
);
const OF_NUMBERS = withdrawnAmong(`
  select hold.* from unnest($2::text[]) given (phone), lateral (
    select * from phone_hold where campaign_id = $1 and phone = given.phone offset 0) hold`);

/** A caller who connects hears all that they may have missed. */
export async function greetCaller(
  scope: CampaignScope,
  arrival: Arrival,
): Promise<PublishedEvent[] | undefined> {
  const { as, assignmentId, member, window } = arrival;
  if (as !== "caller") return undefined;
  const ids = [scope.campaignId, assignmentId, member.id];
  const readBank = () =>
    scope.prepared<BankEvent>(`${BANK} and ${mayCall("$3")}`, ids);
  if (!(await readBank()).length) return undefined;
  window.join(rooms.assignment(assignmentId));
  await followPresence(scope, arrival);
  return [
    ...(await readBank()),
    ...(await scope.prepared<Withdrawal>(OF_CALLER, ids)),
  ];
}

/** Call after changing a phone bank's status or settings. */
export async function announceBank(
  scope: CampaignScope,
  id: string,
): Promise<void> {
  for (const bank of await scope.prepared<BankEvent>(BANK, [
    scope.campaignId,
    id,
  ]))
    publish(scope, rooms.assignment(id), bank);
  floorChanged(scope, id);
}

function withdraw(scope: CampaignScope, withdrawals: Withdrawal[]): void {
  for (const each of withdrawals)
    publish(scope, rooms.member(each.memberId), each);
}

/** Tells the screens that may still show these calls that anyone can be given them now. */
export function withdrawHolds(scope: CampaignScope, holds: FreedHold[]): void {
  withdraw(
    scope,
    holds.map((hold) => ({ ...hold, type: "withdrawn", reason: "taken" })),
  );
}

/** Call once the queue has followed a change to these numbers. */
export async function withdrawNumbers(
  scope: CampaignScope,
  phones: string[],
): Promise<void> {
  if (phones.length)
    withdraw(
      scope,
      await scope.prepared(OF_NUMBERS, [scope.campaignId, uniq(phones)]),
    );
}

/** Makes every queue, and every screen that shows one of these voters, follow a change to them. */
export async function followVoters(
  scope: CampaignScope,
  ordinals: number[],
): Promise<void> {
  if (!ordinals.length) return;
  await withdrawNumbers(scope, await refreshEntries(scope, { ordinals }));
  changed(scope, "voters");
}
