import type { CampaignScope } from "@field/db";

import { deriveEntries } from "./derive-entries";
import {
  ASSIGNMENT_ORDER,
  HAS_RESULTS,
  JOIN_VOTER,
  NO_RESULTS,
  PRIORITY,
  VOTER_EXCLUSION,
} from "./entry-rules";
import { noteTimeZones } from "./follow-voters";

const numberIn = (table: string, column: string): string =>
  `exists (select from ${table} where campaign_id = $1 and ${column} = number.phone offset 0)`;

// Row-level security lets an index look up a plain value but not a `coalesce`, so `offset 0` keeps the number plain.
const ADD_UNTOUCHED = `
  with added as (
    insert into queue_entry (campaign_id, assignment_id, voter_ordinal, priority, phone, time_zone, finished, scored)
    select $1, $2, key.ordinal, ${PRIORITY}, number.phone, coalesce(v.time_zone, 'UTC'),
           ${VOTER_EXCLUSION}, v.support_score is not null
    from (${ASSIGNMENT_ORDER}) a
    cross join (${NO_RESULTS}) own
    cross join unnest($3::int[]) as key (ordinal)
    ${JOIN_VOTER}
    cross join lateral (select coalesce(v.phone, v.spare_phones[1]) as phone offset 0) number
    where not (${HAS_RESULTS} or ${numberIn("attempt", "phone_dialled")}
      or ${numberIn("do_not_call", "phone")} or ${numberIn("phone_hold", "phone")})
    returning voter_ordinal, time_zone)
  select json_agg(voter_ordinal) as ordinals from added group by time_zone`;

/**
 * Gives entries to voters who have none. Most have no history, nor has their number, and go in the quick way.
 * Returns the others, who are worked out in full.
 */
export async function addEntries(
  scope: CampaignScope,
  assignmentId: string,
  ordinals: number[],
): Promise<number[]> {
  const byZone = await scope.prepared<{ ordinals: number[] }>(ADD_UNTOUCHED, [
    scope.campaignId,
    assignmentId,
    ordinals,
  ]);
  const added = new Set(byZone.flatMap((zone) => zone.ordinals));
  const withHistory = ordinals.filter((ordinal) => !added.has(ordinal));
  const keysOf = (voters: number[]) =>
    voters.map((ordinal) => ({ assignmentId, ordinal }));
  await deriveEntries(scope, keysOf(withHistory));
  await noteTimeZones(
    scope,
    keysOf([...withHistory, ...byZone.map((zone) => zone.ordinals[0]!)]),
  );
  return withHistory;
}
