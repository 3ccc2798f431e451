import type { CampaignScope } from "@field/db";
import { PHONE_LIMITS } from "@field/validators/phone/phone-options";

import { withdrawHolds } from "../live/tell-callers";
import { CALLING_ORDER, isDue, laneParams } from "../queue/calling-order";
import { refreshEntries } from "../queue/refresh-entries";
import type { FreedHold } from "../queue/release-holds";
import { IS_OFFERED } from "./draw-calls";
import { minutesAfter } from "./take-seat";
import type { Seat } from "./take-seat";

const OTHERS_HOLDS =
  "campaign_id = $1 and assignment_id = $2 and member_id <> $3 and held_until > $4";

// A caller's first call is the one that they are making, whether or not they have said so.
const SPARES = `
  select phone, call_id from (
    select hold.call_id, best.*,
      row_number() over (partition by member_id order by dialled desc, held_until desc, ${CALLING_ORDER}) as place
    from phone_hold hold, lateral (
      select * from queue_entry
      where campaign_id = $1 and assignment_id = $2 and phone = hold.phone and finished is null and ${isDue("$4")}
      order by ${CALLING_ORDER} limit 1) best
    where hold.campaign_id = $1 and hold.assignment_id = $2 and held_until > $4 and member_id = any (array(
      select member_id from phone_hold where ${OTHERS_HOLDS} group by 1 having count(*) > 1))) entry
  where place > 1 and time_zone = any ($5) and ${IS_OFFERED}
    and (language, needs_speaker) in (select * from unnest($6::text[], $7::boolean[]))
  order by place desc, ${CALLING_ORDER}`;

const FREE_ONE = `
  delete from phone_hold where campaign_id = $1 and phone = (
    select spare.phone from (${SPARES}) spare, lateral (
      select from phone_hold
      where campaign_id = $1 and phone = spare.phone and call_id = spare.call_id and not dialled and held_until <= $8
        and coalesce(drawn_at <= $9, true) for update skip locked) locked
    limit 1)
  returning phone, member_id as "memberId", assignment_id as "assignmentId"`;

/** Takes a spare from whoever holds most, for a caller who has no call. False if there is none that they could be given. */
export async function freeSpare(
  scope: CampaignScope,
  seat: Seat,
): Promise<boolean> {
  const { holdMinutes, spareSeconds } = PHONE_LIMITS;
  const [freed] = await scope.prepared<FreedHold>(FREE_ONE, [
    scope.campaignId,
    seat.assignment.id,
    seat.memberId,
    scope.now,
    seat.openZones,
    ...laneParams(seat.lanes),
    // Longer holds are on a screen. The extra minute allows for a claim that began after this one.
    minutesAfter(scope.now, holdMinutes + 1),
    // As a queue runs out, quick callers would otherwise take from each other the very calls that they are moving on to.
    seat.drawnThisHour ? minutesAfter(scope.now, -spareSeconds / 60) : null,
  ]);
  if (!freed) return false;
  await refreshEntries(scope, { phones: [freed.phone] });
  withdrawHolds(scope, [freed]);
  return true;
}
