import type { CampaignScope } from "@field/db";
import { callingHoursEnd } from "@field/rules/phone/calling-hours";
import type { DialAnswer } from "@field/validators/phone/calling";
import { PHONE_LIMITS } from "@field/validators/phone/phone-options";
import type { DialRefusal } from "@field/validators/phone/phone-options";

import type { Membership } from "../../platform/identify";
import { CALLING_ORDER } from "../queue/calling-order";
import { minutesAfter, takeSeat } from "./take-seat";

interface Person {
  finished: string | null;
  timeZone: string;
  due: boolean;
  callable: boolean;
  held: boolean;
}

const IS_OWN = "hold.member_id = $3 and hold.assignment_id = $2";

// Entries are left as they are: a claim that wakes or draws one finds the hold, and sets it aside again.
const DIAL = `
  with people as (
    select finished, time_zone, ${CALLING_ORDER}, due, finished is null and due and time_zone = any ($7) as callable
    from queue_entry entry, coalesce(due_at <= $5, true) as due
    where campaign_id = $1 and phone = $4 and assignment_id = $2 and exists (
      select from handout
      where campaign_id = $1 and assignment_id = $2 and member_id = $3 and voter_ordinal = entry.voter_ordinal
        and phone = $4 offset 0)),
  held as (
    insert into phone_hold as hold (campaign_id, assignment_id, member_id, phone, held_until, dialled)
    select $1, $2, $3, $4, $6, true where exists (select from people where callable)
    on conflict (campaign_id, phone) do update
    set assignment_id = $2, member_id = $3, held_until = $6, dialled = true,
        call_id = case when ${IS_OWN} then hold.call_id else excluded.call_id end
    where ${IS_OWN} or hold.held_until <= $5
    returning phone)
  select finished, time_zone as "timeZone", due, callable, exists (select from held) as held
  from people order by ${CALLING_ORDER}`;

/** The server's word on a tap of Call. Yes keeps the number for an hour, also where the hold had lapsed. */
export async function dialNumber(
  scope: CampaignScope,
  member: Membership,
  { id, phone }: { id: string; phone: string },
): Promise<DialAnswer> {
  const minutes = PHONE_LIMITS.dialledHoldMinutes;
  const { status, openZones, assignment } = await takeSeat(
    scope,
    member,
    id,
    minutes,
  );
  if (status !== "open") return { allowed: false, reason: status };

  const heldUntil = minutesAfter(scope.now, minutes);
  const people = await scope.prepared<Person>(DIAL, [
    scope.campaignId,
    id,
    member.id,
    phone,
    scope.now,
    heldUntil,
    openZones,
  ]);
  const lead = people.find(({ callable }) => callable);
  if (!lead) return { allowed: false, reason: whyNobody(people) };
  if (!lead.held) return { allowed: false, reason: "taken" };
  const end = callingHoursEnd(
    assignment.callingHours,
    lead.timeZone,
    scope.now,
  );
  return {
    allowed: true,
    heldUntil: heldUntil.toISOString(),
    hoursEndAt: end?.toISOString() ?? null,
  };
}

function whyNobody(people: Person[]): DialRefusal {
  if (people.some(({ finished }) => finished === "do_not_call"))
    return "do_not_call";
  const queued = people.filter(({ finished }) => !finished);
  if (!queued.length) return "left_queue";
  return queued.some(({ due }) => due) ? "outside_hours" : "resting";
}
