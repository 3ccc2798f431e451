import type { CampaignScope } from "@field/db";
import type { Outcome } from "@field/validators/platform/outcomes";

import { offeredChoices } from "../../map";
import type { Choices } from "../../map";
import type { Span } from "./spans";
import { IS_VAN_ID } from "./van/van-conditions";

/** What a report counts of one call that stands. */
export interface ReportedCall {
  ordinal: number;
  /** A quarter hour's start in epoch seconds, since every zone's offset is a whole number of those. */
  time: number;
  caller: string;
  precinct: string | null;
  hasVanId: boolean | null;
  outcome: Outcome;
  support: number | null;
  quality: boolean;
  versionId: string | null;
  choices: Choices;
}

// One JSON value is parsed several times faster than rows.
const callsFrom = (attemptsAndVoters: string): string => `
  select coalesce(json_agg(call), '[]') as calls from (
    select a.voter_ordinal as ordinal, date_part('epoch', date_bin('15 minutes', a.captured_at, 'epoch')) as time,
      a.member_id as caller, v.precinct, v."hasVanId", a.outcome, a.support, a.quality,
      a.script_version_id as "versionId", ${offeredChoices("a.answers", "asked.questions")} as choices
    from ${attemptsAndVoters} left join lateral (
      select questions from script_version where campaign_id = $1 and id = a.script_version_id offset 0) asked on true
    where a.assignment_id = $2 and a.stands) call`;

const VOTERS = `select id, precinct, ${IS_VAN_ID} as "hasVanId" from voter where campaign_id = $1`;
const ATTEMPTS = "select * from attempt where campaign_id = $1";

// Each second table is a subquery so that it costs one look-up a row, never a scan.
const IN_SPAN = callsFrom(`
  (${ATTEMPTS} and captured_at >= $3 and captured_at < $4) a
  cross join lateral (${VOTERS} and id = a.voter_id offset 0) v`);
const TO_VOTERS = callsFrom(`
  (${VOTERS} and ordinal = any ($3)) v
  cross join lateral (${ATTEMPTS} and voter_id = v.id offset 0) a`);

async function readCalls(
  { sql, campaignId }: CampaignScope,
  query: string,
  params: unknown[],
): Promise<ReportedCall[]> {
  const [row] = await sql<{ calls: ReportedCall[] }>(query, [
    campaignId,
    ...params,
  ]);
  return row!.calls;
}

export function callsInSpan(
  scope: CampaignScope,
  assignmentId: string,
  { start, end }: Span,
): Promise<ReportedCall[]> {
  return readCalls(scope, IN_SPAN, [assignmentId, start, end]);
}

export function callsToVoters(
  scope: CampaignScope,
  assignmentId: string,
  ordinals: number[],
): Promise<ReportedCall[]> {
  return readCalls(scope, TO_VOTERS, [assignmentId, ordinals]);
}
