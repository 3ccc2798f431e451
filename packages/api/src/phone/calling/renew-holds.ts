import type { CampaignScope } from "@field/db";
import { PHONE_LIMITS } from "@field/validators/phone-options";

import { minutesAfter } from "./take-seat";
import type { Seat } from "./take-seat";

export interface Hold {
  callId: string;
  phone: string;
  heldUntil: Date;
}

export const HOLD_COLUMNS = `call_id as "callId", phone, held_until as "heldUntil"`;

// An entry whose hold has been renewed since it was set aside waits on; any other becomes ready.
const WAKE = `
  update queue_entry entry set wakes_at = (
    select held_until from phone_hold where campaign_id = $1 and phone = entry.phone and held_until > $4)
  where campaign_id = $1 and assignment_id = $2 and voter_ordinal = any (array(
    select due.voter_ordinal from unnest($6::text[]) as zone, lateral (
      select voter_ordinal from queue_entry
      where campaign_id = $1 and assignment_id = $2 and time_zone = zone and finished is null and wakes_at <= $4
      for update skip locked) due))`;

const RENEW = `
  with woken as (${WAKE})
  update phone_hold set held_until = greatest(held_until, $5), dialled = dialled and held_until > $4
  where campaign_id = $1 and assignment_id = $2 and member_id = $3
  returning ${HOLD_COLUMNS}`;

/**
 * Renews what the caller holds, a lapsed hold too if nobody has taken it. The same round trip wakes
 * the voters whose wait is over, which is how they return with no timer and no admin.
 */
export function renewHolds(scope: CampaignScope, seat: Seat): Promise<Hold[]> {
  return scope.prepared<Hold>(RENEW, [
    scope.campaignId,
    seat.assignment.id,
    seat.memberId,
    scope.now,
    minutesAfter(scope.now, PHONE_LIMITS.holdMinutes),
    seat.openZones,
  ]);
}
