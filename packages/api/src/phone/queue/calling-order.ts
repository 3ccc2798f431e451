// SQL for who is called next, which a claim and an assignment's `priorityOrder` share. $1 is the campaign and $2 the assignment.

import { ORDER_COLUMNS } from "./entry-rules";

export const CALLING_ORDER = `${ORDER_COLUMNS.join(", ")}, voter_ordinal`;

export const IS_READY = "finished is null and wakes_at is null";

/** A part of the queue that a caller is either offered or not. */
export interface Lane {
  language: string;
  needsSpeaker: boolean;
}

/** The two parameters that `lanes` names. */
export function laneParams(lanes: Lane[]): [string[], boolean[]] {
  return [
    lanes.map(({ language }) => language),
    lanes.map(({ needsSpeaker }) => needsSpeaker),
  ];
}

/** Both lanes of each language. */
export function lanesOf(languages: string[]): Lane[] {
  return languages.flatMap((language) =>
    [false, true].map((needsSpeaker) => ({ language, needsSpeaker })),
  );
}

interface Choice {
  zones: string;
  lanes: [languages: string, needsSpeaker: string];
  limit: string;
  /** A further condition on `entry`. */
  where: string;
  lock?: string;
}

/** The first ready entries in these time zones and lanes. Each pair of those is one short read of the index. */
export function firstReady({
  zones,
  lanes,
  limit,
  where,
  lock = "",
}: Choice): string {
  return `
    select best.* from unnest(${zones}::text[]) as zone,
      unnest(${lanes[0]}::text[], ${lanes[1]}::boolean[]) as lane (language, needs_speaker), lateral (
      select phone, ${CALLING_ORDER} from queue_entry entry
      where campaign_id = $1 and assignment_id = $2 and time_zone = zone and ${IS_READY}
        and language = lane.language and needs_speaker = lane.needs_speaker and ${where}
      order by ${CALLING_ORDER} limit ${limit} ${lock}) best
    order by ${CALLING_ORDER} limit ${limit}`;
}

/** Of the entries on a number, those that a call is for. Do-not-call is read again, so that no race in keeping entries up to date can show a blocked number. */
export function isOnCall(phone: string, zones: string): string {
  return `finished is null and time_zone = any (${zones})
    and not exists (select from do_not_call where campaign_id = $1 and phone = ${phone} offset 0)`;
}

export function isDue(now: string): string {
  return `coalesce(due_at <= ${now}, true)`;
}

/** An entry whose hold has been renewed since it was set aside waits on; any other whose wait is over becomes ready. */
export function wakeEntries(
  now: string,
  zones: string,
  perZone: number | "all" = "all",
): string {
  return `
    update queue_entry entry set wakes_at = (
      select held_until from phone_hold where campaign_id = $1 and phone = entry.phone and held_until > ${now})
    where campaign_id = $1 and assignment_id = $2 and voter_ordinal = any (array(
      select due.voter_ordinal from unnest(${zones}::text[]) as zone, lateral (
        select voter_ordinal from queue_entry
        where campaign_id = $1 and assignment_id = $2 and time_zone = zone and finished is null and wakes_at <= ${now}
        limit ${perZone} for update skip locked) due))`;
}
