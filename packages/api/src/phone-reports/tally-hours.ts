import type { CampaignScope } from "@field/db";
import { CONTACT_OUTCOMES } from "@field/validators/enums";
import type { CallCounts } from "@field/validators/phone-reports";

import { IS_VAN_ID } from "./van/van-conditions";

export type Dimension =
  "time" | "caller" | "precinct" | "outcome" | "support" | "hasVanId";

export interface TallyRow extends CallCounts {
  by: Dimension;
  /** For `time`, a quarter hour's start in epoch seconds, since every zone's offset is a whole number of those. */
  key: string | null;
}

export interface AnswerRow {
  versionId: string;
  key: string;
  /** Null counts everyone who answered the question. */
  choice: string | null;
  count: number;
}

export interface Tally {
  rows: TallyRow[];
  answers: AnswerRow[];
}

/** Whole hours, with the end left out. */
export interface Span {
  start: Date;
  end: Date;
}

export const hourOf = (column: string): string =>
  `date_bin('1 hour', ${column}, 'epoch')`;

const HOUR = `date_part('epoch', ${hourOf("a.captured_at")}) * 1000 as hour`;

const IN_SPAN = `a.campaign_id = $1 and a.assignment_id = $2 and a.stands
  and a.captured_at >= $3 and a.captured_at < $4`;

// The voter is a subquery so that it costs one look-up a call, never a scan of the voters.
const COUNTS = `
  with call as materialized (
    select ${HOUR}, date_bin('15 minutes', a.captured_at, 'epoch') as quarter, a.member_id, a.outcome, a.support, a.quality, v.*
    from attempt a, lateral (
      select precinct, ${IS_VAN_ID} as has_van_id from voter where campaign_id = $1 and id = a.voter_id offset 0) v
    where ${IN_SPAN})
  select hour,
    case 0 when grouping(quarter) then 'time' when grouping(member_id) then 'caller'
      when grouping(precinct) then 'precinct' when grouping(outcome) then 'outcome'
      when grouping(support) then 'support' else 'hasVanId' end as by,
    coalesce(extract(epoch from quarter)::text, member_id::text, precinct, outcome, support::text, has_van_id::text) as key,
    count(*) as dials,
    count(*) filter (where outcome = any($5)) as contacts,
    count(*) filter (where outcome = 'talked') as conversations,
    count(*) filter (where quality) as quality
  from call group by hour, grouping sets (quarter, member_id, precinct, outcome, support, has_van_id)`;

// Only choices that the script offered are kept, so free text stays in the database.
const ANSWERS = `
  select * from (
    select ${HOUR}, a.script_version_id as "versionId", given.key, picked.choice, count(*) as count
    from attempt a, jsonb_each(a.answers) given,
      lateral (select null as choice union select jsonb_path_query(given.value, '$[*]') #>> '{}') picked
    where ${IN_SPAN} and a.script_version_id is not null and given.value not in ('""', '[]')
    group by 1, 2, 3, 4) answer
  where choice is null or exists (
    select from script_version where campaign_id = $1 and id = "versionId" and questions @>
      jsonb_build_array(jsonb_build_object('key', key, 'options', jsonb_build_array(choice))))`;

/** Counts the standing calls of one assignment, giving a tally for each hour of the span that has any. */
export async function tallyHours(
  { sql, campaignId }: CampaignScope,
  assignmentId: string,
  { start, end }: Span,
): Promise<Map<number, Tally>> {
  const params = [campaignId, assignmentId, start, end];
  const rows = await sql<TallyRow & { hour: number }>(COUNTS, [
    ...params,
    CONTACT_OUTCOMES,
  ]);
  const answers = await sql<AnswerRow & { hour: number }>(ANSWERS, params);
  const tallies = new Map<number, Tally>();
  const tallyAt = (hour: number): Tally => {
    if (!tallies.has(hour)) tallies.set(hour, { rows: [], answers: [] });
    return tallies.get(hour)!;
  };
  for (const row of rows) tallyAt(row.hour).rows.push(row);
  for (const row of answers) tallyAt(row.hour).answers.push(row);
  return tallies;
}
