import type { CampaignScope } from "@field/db";
import { isCallingTime } from "@field/rules/phone/calling-hours";
import type { Claim } from "@field/validators/phone/calling";
import { PHONE_LIMITS } from "@field/validators/phone/phone-options";
import type { PhoneStatus } from "@field/validators/phone/phone-options";

import { found, refuse } from "../../platform/errors";
import type { Membership } from "../../platform/identify";

/** One caller in one assignment, for the length of a request. */
export interface Seat {
  assignment: Claim["assignment"];
  memberId: string;
  status: PhoneStatus;
  timeZones: string[];
  /** Those of `timeZones` where it is calling time. */
  openZones: string[];
  drawsLeft: number;
  hourEndsAt: Date;
}

/** SQL: whether that member may call from assignment `a`. */
export function mayCall(memberId: string): string {
  return `(
    (select role = 'admin' or joins_every_phone_bank from member where campaign_id = $1 and id = ${memberId})
    or exists (select from assignee where campaign_id = $1 and member_id = ${memberId} and assignment_id = a.id offset 0))`;
}

const TAKE_SEAT = `
  with a as (
    select a.*, ${mayCall("$3")} as allowed
    from phone_assignment a where campaign_id = $1 and id = $2 and status <> 'preparing'),
  seat as (
    insert into phone_caller as seat (campaign_id, assignment_id, member_id, last_seen_at, active_until, hour_ends_at)
    select $1, $2, $3, $4, $5, $4::timestamptz + interval '1 hour' from a where allowed
    on conflict (campaign_id, assignment_id, member_id) do update set
      last_seen_at = $4,
      active_until = greatest(seat.active_until, $5),
      drawn_this_hour = case when seat.hour_ends_at > $4 then seat.drawn_this_hour else 0 end,
      hour_ends_at = case when seat.hour_ends_at > $4 then seat.hour_ends_at else excluded.hour_ends_at end
    returning drawn_this_hour, hour_ends_at)
  select allowed, status, time_zones as "timeZones",
         hourly_cap - drawn_this_hour as "drawsLeft", hour_ends_at as "hourEndsAt",
         json_build_object('id', id, 'name', name, 'order', queue_order, 'callingHours', calling_hours,
           'scriptId', script_id, 'scriptVersionId',
           (select current_version_id from script where campaign_id = $1 and id = a.script_id)) as assignment
  from a left join seat on true`;

export function minutesAfter(time: Date, minutes: number): Date {
  return new Date(time.getTime() + minutes * 60_000);
}

/** The row, or the refusal that fits where the assignment is missing or is not this member's. */
export function permitted<Row extends { allowed: boolean }>(
  row: Row | undefined,
): Row {
  const assignment = found(row, "phone assignment");
  if (!assignment.allowed)
    throw refuse("FORBIDDEN", "You are not on this phone assignment.");
  return assignment;
}

/** Checks access, marks the member as calling, and makes their other requests wait for this one. */
export async function takeSeat(
  scope: CampaignScope,
  member: Membership,
  assignmentId: string,
  activeMinutes: number = PHONE_LIMITS.holdMinutes,
): Promise<Seat> {
  const [row] = await scope.prepared<
    Omit<Seat, "memberId" | "openZones"> & { allowed: boolean }
  >(TAKE_SEAT, [
    scope.campaignId,
    assignmentId,
    member.id,
    scope.now,
    minutesAfter(scope.now, activeMinutes),
  ]);
  const seat = permitted(row);
  return {
    ...seat,
    memberId: member.id,
    openZones: seat.timeZones.filter((zone) =>
      isCallingTime(seat.assignment.callingHours, zone, scope.now),
    ),
  };
}
