import type { CampaignScope } from "@field/db";
import { callingHoursEnd } from "@field/rules/calling-hours";
import type { DialAnswer } from "@field/validators/calls";
import { PHONE_LIMITS } from "@field/validators/phone-options";
import type { DialRefusal } from "@field/validators/phone-options";

import type { Membership } from "../../identify";
import { refreshEntries } from "../queue/refresh-entries";
import { minutesAfter, takeSeat } from "./take-seat";

interface Person {
  finished: string | null;
  timeZone: string;
  due: boolean;
}

const HANDED_PEOPLE = `
  select finished, time_zone as "timeZone", coalesce(due_at <= $5, true) as due from queue_entry entry
  where campaign_id = $1 and phone = $4 and assignment_id = $2 and exists (
    select from handout
    where campaign_id = $1 and assignment_id = $2 and member_id = $3 and voter_ordinal = entry.voter_ordinal
      and phone = $4 offset 0)
  order by priority for update`;

const IS_OWN = "hold.member_id = $3 and hold.assignment_id = $2";

const HOLD_FOR_CALL = `
  insert into phone_hold as hold (campaign_id, assignment_id, member_id, phone, held_until, dialled)
  values ($1, $2, $3, $4, $6, true)
  on conflict (campaign_id, phone) do update
  set assignment_id = $2, member_id = $3, held_until = $6, dialled = true,
      call_id = case when ${IS_OWN} then hold.call_id else excluded.call_id end
  where ${IS_OWN} or hold.held_until <= $5
  returning phone`;

const refused = (reason: DialRefusal): DialAnswer => ({
  allowed: false,
  reason,
});

/** The server's word on a tap of Call. Yes keeps the number for an hour, also where the hold had lapsed. */
export async function dialNumber(
  scope: CampaignScope,
  member: Membership,
  { id, phone }: { id: string; phone: string },
): Promise<DialAnswer> {
  const minutes = PHONE_LIMITS.dialledHoldMinutes;
  const seat = await takeSeat(scope, member, id, minutes);
  if (seat.status !== "open") return refused(seat.status);

  const params = [scope.campaignId, id, member.id, phone, scope.now];
  const people = await scope.prepared<Person>(HANDED_PEOPLE, params);
  if (people.some(({ finished }) => finished === "do_not_call"))
    return refused("do_not_call");
  const queued = people.filter(({ finished }) => !finished);
  if (!queued.length) return refused("left_queue");
  if (!queued.some(({ due }) => due)) return refused("resting");
  const lead = queued.find(
    ({ due, timeZone }) => due && seat.openZones.includes(timeZone),
  );
  if (!lead) return refused("outside_hours");

  const heldUntil = minutesAfter(scope.now, minutes);
  const held = await scope.prepared(HOLD_FOR_CALL, [...params, heldUntil]);
  if (!held.length) return refused("taken");
  await refreshEntries(scope, { phones: [phone] });
  const end = callingHoursEnd(
    seat.assignment.callingHours,
    lead.timeZone,
    scope.now,
  );
  return {
    allowed: true,
    heldUntil: heldUntil.toISOString(),
    hoursEndAt: end?.toISOString() ?? null,
  };
}
