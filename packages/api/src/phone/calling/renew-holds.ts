import type { CampaignScope } from "@field/db";
import type { NextRequest } from "@field/validators/phone/calling";
import { PHONE_LIMITS } from "@field/validators/phone/phone-options";

import { wakeEntries } from "../queue/calling-order";
import { minutesAfter } from "./take-seat";
import type { Seat } from "./take-seat";

export interface Hold {
  callId: string;
  phone: string;
  heldUntil: Date;
  dialled: boolean;
  orderVersion: number;
}

export const HOLD_COLUMNS = `call_id as "callId", phone, held_until as "heldUntil", dialled, order_version as "orderVersion"`;

const RENEW = `
  with woken as (${wakeEntries("$4", "$6")})
  update phone_hold set dialled = dialled and held_until > $4 or call_id = any ($9),
    held_until = case when phone = $7 then $8 when dialled then greatest(held_until, $5) else $5 end
  where campaign_id = $1 and assignment_id = $2 and member_id = $3
  returning ${HOLD_COLUMNS}`;

/**
 * Renews what the caller holds, a lapsed hold too if nobody has taken it. The call on screen is held as long as
 * a dialled one, since Call sends no request. The same round trip wakes the voters whose wait is over, which is
 * how they return with no timer and no admin.
 */
export function renewHolds(
  scope: CampaignScope,
  seat: Seat,
  { onScreen, finished = [] }: Pick<NextRequest, "onScreen" | "finished">,
): Promise<Hold[]> {
  return scope.prepared<Hold>(RENEW, [
    scope.campaignId,
    seat.assignment.id,
    seat.memberId,
    scope.now,
    minutesAfter(scope.now, PHONE_LIMITS.holdMinutes),
    seat.openZones,
    onScreen,
    minutesAfter(scope.now, PHONE_LIMITS.dialledHoldMinutes),
    finished,
  ]);
}
