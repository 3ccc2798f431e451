import type { CampaignScope } from "@field/db";
import { PHONE_LIMITS } from "@field/validators/phone/phone-options";

import { firstReady, laneParams } from "../queue/calling-order";
import { HOLD_COLUMNS } from "./renew-holds";
import type { Hold } from "./renew-holds";
import { minutesAfter } from "./take-seat";
import type { Seat } from "./take-seat";

const skippedBy = (memberId: string): string => `exists (
  select from handout
  where campaign_id = $1 and assignment_id = $2 and member_id = ${memberId} and voter_ordinal = entry.voter_ordinal
    and skipped_until > $4 offset 0)`;

const KEPT_FOR_ANOTHER = `call_back_by is not null and call_back_by <> $3 and not ${skippedBy("call_back_by")} and exists (
  select from phone_caller
  where campaign_id = $1 and assignment_id = $2 and member_id = call_back_by and active_until > $4 offset 0)`;

/** Whether `entry` may go to member `$3` at time `$4`. */
export const IS_OFFERED = `not ${skippedBy("$3")} and not (${KEPT_FOR_ANOTHER})`;

const PICK = firstReady({
  zones: "$6",
  limit: "$7",
  lanes: ["$10", "$11"],
  where: IS_OFFERED,
  lock: "for update skip locked",
});

const TAKE_IF_LAPSED = [
  "call_id",
  "assignment_id",
  "member_id",
  "held_until",
  "dialled",
  "order_version",
  "drawn_at",
]
  .map(
    (column) =>
      `${column} = case when hold.held_until <= $4 then excluded.${column} else hold.${column} end`,
  )
  .join(", ");

// The upsert settles a race for a number and returns whoever holds it. Won or lost, its entries are set aside
// until that hold ends, in every assignment.
const DRAW = `
  with picked as (${PICK}),
  holds as (
    insert into phone_hold as hold (campaign_id, assignment_id, member_id, phone, held_until, order_version, drawn_at)
    select distinct $1::uuid, $2::uuid, $3::uuid, phone, $5::timestamptz, $9::int, $4::timestamptz from picked order by phone
    on conflict (campaign_id, phone) do update set ${TAKE_IF_LAPSED}
    returning call_id, phone, held_until, dialled, order_version,
      member_id = $3 and assignment_id = $2 and phone <> all ($8) as won),
  set_aside as (
    update queue_entry entry set wakes_at = greatest(wakes_at, (select held_until from holds where phone = entry.phone))
    where campaign_id = $1 and phone = any (array(select phone from holds)) and exists (
      select from queue_entry
      where campaign_id = $1 and assignment_id = entry.assignment_id and voter_ordinal = entry.voter_ordinal
      for update skip locked)),
  counted as (
    update phone_caller set drawn_this_hour = drawn_this_hour + (select count(*) from holds where won)
    where campaign_id = $1 and assignment_id = $2 and member_id = $3)
  select ${HOLD_COLUMNS}, won from holds`;

/** Takes holds on up to `wanted` of the best numbers that are free. Fewer means that there are no more. */
export async function drawCalls(
  scope: CampaignScope,
  seat: Seat,
  alreadyHeld: Hold[],
  wanted: number,
): Promise<Hold[]> {
  const drawn: Hold[] = [];
  while (drawn.length < wanted) {
    const tried = await scope.prepared<Hold & { won: boolean }>(DRAW, [
      scope.campaignId,
      seat.assignment.id,
      seat.memberId,
      scope.now,
      minutesAfter(scope.now, PHONE_LIMITS.holdMinutes),
      seat.openZones,
      wanted - drawn.length,
      [...alreadyHeld, ...drawn].map(({ phone }) => phone),
      seat.orderVersion,
      ...laneParams(seat.lanes),
    ]);
    if (!tried.length) break;
    drawn.push(...tried.filter(({ won }) => won));
  }
  return drawn;
}
