// What a caller's screen hears. Each event says enough to act on, so a pause causes no requests.
import type { CampaignScope } from "@field/db";
import type { PublishedEvent } from "@field/validators/platform/live";

import { changed, publish, rooms } from "../../platform/live";
import type { Arrival } from "../../team";
import { mayCall } from "../calling/take-seat";
import { floorChanged } from "../floor/open-floor";
import { followPresence } from "../floor/presence";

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

const holdsOn = (phones: string): string => `
  select hold.* from (${phones}) given (phone), lateral (
    select * from phone_hold where campaign_id = $1 and phone = given.phone offset 0) hold`;

const OF_CALLER = withdrawnAmong(
  "select * from phone_hold where campaign_id = $1 and assignment_id = $2 and member_id = $3",
);
const OF_NUMBERS = withdrawnAmong(holdsOn("select unnest($2::text[])"));
const OF_VOTERS = withdrawnAmong(
  holdsOn(`
    select distinct entry.phone from (
      select id from phone_assignment a where campaign_id = $1 and status <> 'closed'
        and exists (select from phone_hold where campaign_id = $1 and assignment_id = a.id offset 0) offset 0) a,
    lateral (
      select phone from queue_entry
      where campaign_id = $1 and assignment_id = a.id and voter_ordinal = any ($2) and finished is not null offset 0) entry`),
);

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

/** Call once the queue has followed a change to these numbers. */
export async function withdrawNumbers(
  scope: CampaignScope,
  phones: string[],
): Promise<void> {
  if (phones.length)
    withdraw(
      scope,
      await scope.prepared(OF_NUMBERS, [scope.campaignId, phones]),
    );
}

/** Call once the queue has followed a change to these voters. */
export async function withdrawVoters(
  scope: CampaignScope,
  ordinals: number[],
): Promise<void> {
  if (!ordinals.length) return;
  withdraw(
    scope,
    await scope.prepared(OF_VOTERS, [scope.campaignId, ordinals]),
  );
  changed(scope, "voters");
}
