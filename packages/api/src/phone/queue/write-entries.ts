import type { CampaignScope } from "@field/db";

import { deriveEntries } from "./derive-entries";
import {
  HAS_PHONE,
  HAS_RESULTS,
  JOIN_VOTER,
  LANGUAGE,
  NO_RESULTS,
  ORDER_COLUMNS,
  PRIORITY,
  replacing,
  SORT_VALUE,
  TIER,
  VOTER_EXCLUSION,
} from "./entry-rules";
import { noteEntries } from "./note-entries";

export interface Batch {
  voterOrdinals: number[];
  /** Those of them who are on the list that goes first. */
  firstOrdinals: number[];
}

const LOCK = `
  select count(*) from (
    select from queue_entry where campaign_id = $1 and assignment_id = $2 and voter_ordinal = any ($3)
    order by voter_ordinal for update) locked`;

const numberIn = (table: string, column: string): string =>
  `exists (select from ${table} where campaign_id = $1 and ${column} = number.phone offset 0)`;

// Row-level security lets an index look up a plain value but not a `coalesce`, so `offset 0` keeps the number plain.
const WRITE_UNTOUCHED = `
  with written as (
    insert into queue_entry (campaign_id, assignment_id, voter_ordinal, on_first_list, ${ORDER_COLUMNS.join(", ")},
      phone, has_phone, time_zone, language, finished, scored)
    select $1, $2, key.ordinal, key.on_first_list, ${TIER}, ${SORT_VALUE}, ${PRIORITY},
           number.phone, ${HAS_PHONE}, coalesce(v.time_zone, 'UTC'), ${LANGUAGE}, ${VOTER_EXCLUSION}, v.support_score is not null
    from (select queue_order, order_by, order_slot, order_version
          from phone_assignment where campaign_id = $1 and id = $2 offset 0) a
    cross join (${NO_RESULTS}) own
    cross join unnest($3::int[], $4::boolean[]) as key (ordinal, on_first_list)
    ${JOIN_VOTER}
    cross join lateral (select coalesce(v.phone, v.spare_phones[1]) as phone offset 0) number
    where not (${HAS_RESULTS} or ${numberIn("attempt", "phone_dialled")}
      or ${numberIn("do_not_call", "phone")} or ${numberIn("phone_hold", "phone")})
    on conflict (campaign_id, assignment_id, voter_ordinal) do update set ${replacing(["on_first_list", ...ORDER_COLUMNS])}
    returning voter_ordinal, time_zone, language)
  select time_zone as "timeZone", language, json_agg(voter_ordinal) as ordinals from written group by 1, 2`;

/**
 * Writes these voters' entries, new or not. Most have no history, nor has their number, and go the quick way.
 * Returns the others, who are worked out in full.
 */
export async function writeEntries(
  scope: CampaignScope,
  assignmentId: string,
  { voterOrdinals, firstOrdinals }: Batch,
): Promise<number[]> {
  const first = new Set(firstOrdinals);
  const voters = [scope.campaignId, assignmentId, voterOrdinals];
  await scope.prepared(LOCK, voters);
  const untouched = await scope.prepared<{
    timeZone: string;
    language: string;
    ordinals: number[];
  }>(WRITE_UNTOUCHED, [
    ...voters,
    voterOrdinals.map((ordinal) => first.has(ordinal)),
  ]);
  const written = new Set(untouched.flatMap(({ ordinals }) => ordinals));
  const withHistory = voterOrdinals.filter((ordinal) => !written.has(ordinal));
  const derived = await deriveEntries(
    scope,
    withHistory.map((ordinal) => ({
      assignmentId,
      ordinal,
      onFirstList: first.has(ordinal),
    })),
  );
  await noteEntries(scope, assignmentId, [...untouched, ...derived]);
  return withHistory;
}
