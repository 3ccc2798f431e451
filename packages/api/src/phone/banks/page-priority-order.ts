import type { CampaignScope } from "@field/db";
import { isCallingTime } from "@field/rules/phone/calling-hours";
import type {
  PriorityOrder,
  PriorityOrderRequest,
} from "@field/validators/phone/banks";

import {
  CALLING_ORDER,
  firstReady,
  IS_READY,
  isDue,
  isOnCall,
  laneParams,
  lanesOf,
  wakeEntries,
} from "../queue/calling-order";
import { hasTail } from "../queue/tail";
import type { AssignmentRow } from "./load-assignment";

interface Entry {
  cursor: string;
  /** Everyone on the number. Null where another of them comes first, and so has the call's place. */
  voterIds: string[] | null;
}

const BEFORE_EVERYONE = `${-(2 ** 31)}_0_0_0`;

const ON_NUMBER = `(
  select * from queue_entry where campaign_id = $1 and phone = next.phone and assignment_id = $2 offset 0) person`;

// Entries in a later tier than `$12` still wait for the present order.
const NEXT = firstReady({
  zones: "$4",
  limit: "$5",
  lanes: ["$10", "$11"],
  where: `(${CALLING_ORDER}) > ($6::int, $7::float8, $8::int, $9::int) and tier <= $12`,
});

const ENTRIES = `
  select replace(concat_ws('_', ${CALLING_ORDER}), '+', '') as cursor, case when not exists (
      select from ${ON_NUMBER}
      where ${IS_READY} and time_zone = any ($4) and (${CALLING_ORDER}) < (next.tier, next.sort_value, next.priority, next.voter_ordinal))
    then (
      select json_agg(v.id order by ${isDue("$3")} desc, ${CALLING_ORDER})
      from ${ON_NUMBER}, lateral (select id from voter where campaign_id = $1 and ordinal = person.voter_ordinal offset 0) v
      where ${isOnCall("next.phone", "$4")}) end as "voterIds"
  from (${NEXT}) next
  order by ${CALLING_ORDER}`;

/** One page of the voters whom claims would hand out next, in that order. A call is never divided between pages. */
export async function pagePriorityOrder(
  scope: CampaignScope,
  assignment: AssignmentRow,
  { cursor, limit }: PriorityOrderRequest,
): Promise<PriorityOrder> {
  if (!limit || assignment.status === "closed")
    return { priorityOrder: [], nextCursor: null };
  const zones = zonesToCall(assignment, scope.now);
  const moment = [scope.campaignId, assignment.id, scope.now, zones];
  const after = cursor ?? BEFORE_EVERYONE;
  const isFilling = await hasTail(scope, assignment.id);
  await scope.prepared(wakeEntries("$3", "$4"), moment);
  const entries = await scope.prepared<Entry>(ENTRIES, [
    ...moment,
    limit + 1,
    ...after.split("_"),
    ...laneParams(lanesOf(assignment.languages)),
    isFilling ? -2 * assignment.orderVersion : 0,
  ]);

  const priorityOrder: string[] = [];
  let reached = after;
  for (const [position, entry] of entries.entries()) {
    const call = entry.voterIds ?? [];
    const isFull = priorityOrder.length + call.length > limit;
    if (position === limit || (isFull && priorityOrder.length > 0))
      return { priorityOrder, nextCursor: reached };
    for (const id of call) priorityOrder.push(id);
    // A housemate enters the queue early, so calls that are still in the tail may belong before their entry.
    if (call.length > 0 || !isFilling) reached = entry.cursor;
  }
  return { priorityOrder, nextCursor: isFilling ? reached : null };
}

/** Where it is calling time. When that is nowhere, the order is the one that holds once it is everywhere. */
function zonesToCall(
  { timeZones, callingHours }: AssignmentRow,
  now: Date,
): string[] {
  const open = timeZones.filter((zone) =>
    isCallingTime(callingHours, zone, now),
  );
  return open.length ? open : timeZones;
}
