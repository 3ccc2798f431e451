import type { CampaignScope } from "@field/db";
import { nextCallingTime } from "@field/rules/phone/calling-hours";
import type { Wait } from "@field/validators/phone/calling";
import type { WaitReason } from "@field/validators/phone/phone-options";

import { laneParams } from "../queue/calling-order";
import { hasTail } from "../queue/tail";
import type { Seat } from "./take-seat";

interface ZoneOutlook {
  zone: string;
  anyReady: boolean;
  /** Ready, and in a language that this caller is offered. */
  anyOffered: boolean;
  wakesAt: Date | null;
  isResting: boolean | null;
  /** When the first of the caller's own skips of a ready voter ends. */
  skippedUntil: Date | null;
}

const IN_ZONE =
  "campaign_id = $1 and assignment_id = $2 and time_zone = zone and finished is null";

const OUTLOOK = `
  select zone, exists (select from queue_entry where ${IN_ZONE} and wakes_at is null offset 0) as "anyReady",
         exists (select from unnest($6::text[], $7::boolean[]) as lane (language, needs_speaker), lateral (
           select from queue_entry where ${IN_ZONE} and wakes_at is null
             and language = lane.language and needs_speaker = lane.needs_speaker limit 1) entry) as "anyOffered",
         first.wakes_at as "wakesAt", first.due_at >= first.wakes_at as "isResting",
         (select min(skipped_until) from handout
          where campaign_id = $1 and assignment_id = $2 and member_id = $3 and skipped_until > $4 and (
            select time_zone = zone and finished is null and wakes_at is null from queue_entry
            where campaign_id = $1 and assignment_id = $2 and voter_ordinal = handout.voter_ordinal)) as "skippedUntil"
  from unnest($5::text[]) as zone left join lateral (
    select wakes_at, due_at from queue_entry where ${IN_ZONE} and wakes_at is not null order by wakes_at limit 1) first on true`;

/** Why a caller got nothing: of all that they could be waiting for, the one that ends first. */
export async function explainWait(
  scope: CampaignScope,
  seat: Seat,
): Promise<Wait> {
  if (seat.status !== "open") return { reason: seat.status, resumesAt: null };
  // Asked first, or a batch entered between the two questions would be in neither answer.
  const isFilling = await hasTail(scope, seat.assignment.id);
  if (isFilling && seat.drawsLeft > 0)
    return { reason: "being_added", resumesAt: null };
  const zones = await scope.prepared<ZoneOutlook>(OUTLOOK, [
    scope.campaignId,
    seat.assignment.id,
    seat.memberId,
    scope.now,
    seat.timeZones,
    ...laneParams(seat.lanes),
  ]);
  const [first] = zones
    .flatMap((zone) => waitsIn(zone, seat, scope.now))
    .sort((a, b) => a.until.getTime() - b.until.getTime());
  if (!first) {
    const anyLeft = zones.some(({ anyReady }) => anyReady);
    return { reason: anyLeft ? "needs_speaker" : "finished", resumesAt: null };
  }
  if (seat.drawsLeft <= 0)
    return { reason: "hourly_cap", resumesAt: seat.hourEndsAt.toISOString() };
  return {
    reason: first.reason,
    resumesAt: first.until > scope.now ? first.until.toISOString() : null,
  };
}

function waitsIn(
  { zone, anyOffered, wakesAt, isResting, skippedUntil }: ZoneOutlook,
  seat: Seat,
  now: Date,
): { reason: WaitReason; until: Date }[] {
  const wait = (reason: WaitReason, from: Date) => ({
    reason:
      from <= now && !seat.openZones.includes(zone) ? "outside_hours" : reason,
    until: nextCallingTime(
      seat.assignment.callingHours,
      zone,
      from > now ? from : now,
    ),
  });
  // One who is ready and was not skipped is another caller's call-back, or is being drawn this instant.
  const ready = skippedUntil
    ? wait("skipped", skippedUntil)
    : wait("held_by_others", now);
  return [
    ...(anyOffered ? [ready] : []),
    ...(wakesAt
      ? [wait(isResting ? "resting" : "held_by_others", wakesAt)]
      : []),
  ];
}
