import { union } from "es-toolkit";

import type { CampaignScope } from "@field/db";
import { isCallingTime } from "@field/rules/phone/calling-hours";
import type { Claim } from "@field/validators/phone/calling";
import { PHONE_LIMITS } from "@field/validators/phone/phone-options";
import type { PhoneStatus } from "@field/validators/phone/phone-options";

import { found, refuse } from "../../platform/errors";
import type { Membership } from "../../platform/identify";
import { lanesOf } from "../queue/calling-order";
import type { Lane } from "../queue/calling-order";
import { baseLanguage } from "../queue/entry-rules";

/** One caller in one assignment, for the length of a request. */
export interface Seat {
  assignment: Claim["assignment"];
  memberId: string;
  status: PhoneStatus;
  timeZones: string[];
  /** Those of `timeZones` where it is calling time. */
  openZones: string[];
  /** Those that this caller is offered. */
  lanes: Lane[];
  orderVersion: number;
  phoneCount: number;
  drawnThisHour: number;
  drawsLeft: number;
  hourEndsAt: Date;
}

interface SeatRow extends Omit<Seat, "memberId" | "openZones" | "lanes"> {
  allowed: boolean;
  /** The caller's languages, besides English. */
  spoken: string[];
  /** The queue's languages that no present caller speaks, and English. */
  forAnyone: string[];
}

/** SQL: whether that member may call from assignment `a`. */
export function mayCall(memberId: string): string {
  return `(
    (select role = 'admin' or joins_every_phone_bank and not a.only_assignees
     from member where campaign_id = $1 and id = ${memberId})
    or exists (select from assignee where campaign_id = $1 and member_id = ${memberId} and assignment_id = a.id offset 0))`;
}

const SPOKEN = `array(
  select distinct base from member, unnest(member.languages) as tag, ${baseLanguage("tag")} as base
  where campaign_id = $1 and id = $3 and base <> 'en')`;

const FOR_ANYONE = `array(
  select language from unnest(a.languages) as language where language = 'en' or not exists (
    select from phone_caller
    where campaign_id = $1 and assignment_id = $2 and languages <> '{}' and language = any (languages)
      and member_id <> $3 and active_until > $4 offset 0))`;

const TAKE_SEAT = `
  with a as (
    select a.*, ${mayCall("$3")} as allowed
    from phone_assignment a where campaign_id = $1 and id = $2),
  seat as (
    insert into phone_caller as seat (campaign_id, assignment_id, member_id, last_seen_at, active_until, hour_ends_at, languages)
    select $1, $2, $3, $4, $5, $4::timestamptz + interval '1 hour', ${SPOKEN} from a where allowed
    on conflict (campaign_id, assignment_id, member_id) do update set
      last_seen_at = $4,
      languages = excluded.languages,
      active_until = greatest(seat.active_until, $5),
      drawn_this_hour = case when seat.hour_ends_at > $4 then seat.drawn_this_hour else 0 end,
      hour_ends_at = case when seat.hour_ends_at > $4 then seat.hour_ends_at else excluded.hour_ends_at end
    returning drawn_this_hour, hour_ends_at, languages)
  select allowed, status, time_zones as "timeZones", order_version as "orderVersion", phone_count as "phoneCount",
         seat.languages as spoken, ${FOR_ANYONE} as "forAnyone", drawn_this_hour as "drawnThisHour",
         hourly_cap - drawn_this_hour as "drawsLeft", hour_ends_at as "hourEndsAt",
         json_build_object('id', id, 'name', name, 'briefing', briefing, 'order', queue_order, 'callingHours', calling_hours,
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
    throw refuse(
      "FORBIDDEN",
      /* i18n */ "You are not on this phone assignment.",
    );
  return assignment;
}

/** Checks access, marks the member as calling, and makes their other requests wait for this one. */
export async function takeSeat(
  scope: CampaignScope,
  member: Membership,
  assignmentId: string,
  activeMinutes: number = PHONE_LIMITS.holdMinutes,
): Promise<Seat> {
  const [row] = await scope.prepared<SeatRow>(TAKE_SEAT, [
    scope.campaignId,
    assignmentId,
    member.id,
    scope.now,
    minutesAfter(scope.now, activeMinutes),
  ]);
  const { spoken, forAnyone, ...seat } = permitted(row);
  return {
    ...seat,
    memberId: member.id,
    lanes: lanesOf(union(spoken, forAnyone)).filter(
      ({ language, needsSpeaker }) =>
        !needsSpeaker || spoken.includes(language),
    ),
    openZones: seat.timeZones.filter((zone) =>
      isCallingTime(seat.assignment.callingHours, zone, scope.now),
    ),
  };
}
