import type { CampaignScope } from "@field/db";
import type { DoorResult } from "@field/validators/doors/turfs";

import { CALL_ID } from "../contacts";
import { storedAnswers } from "../voters";

// Far past any honest turf. They keep one that was flooded small enough to open.
const PER_VOTER = 50;
const TEXT_BYTES = 8 * 2 ** 20;

const NEWEST_FIRST = "order by captured_at desc, id desc";

const FIRST_LOGGED = `
  select json_build_object('voterId', voter_id, 'outcome', outcome, 'answers', ${storedAnswers("answers")}, 'support', support, 'notes', notes)
  from (select * from attempt where campaign_id = $1 and id = ${CALL_ID} offset 0) original
  where member_id = $3 and assignment_id = $2 and outcome is not null and void_ids = '{}'`;

const RESULTS = `
  select id, voter_id as "voterId", member_id as "memberId", outcome, support, captured_at as "capturedAt",
    case when fits then answers else '{}' end as answers, case when fits then notes else '' end as notes,
    case when fits and member_id = $3 and supersedes is not null then (${FIRST_LOGGED}) end as "firstLogged"
  from (
    select *, sum(octet_length(notes) + octet_length(answers::text)) over (${NEWEST_FIRST}) <= ${TEXT_BYTES} as fits
    from (
      select id, voter_id, member_id, outcome, support, notes, captured_at, supersedes,
        case when member_id = $3 then ${storedAnswers("answers")} else '{}' end as answers,
        row_number() over (partition by voter_id ${NEWEST_FIRST}) as age
      from attempt where campaign_id = $1 and assignment_id = $2 and stands) standing
    where age <= ${PER_VOTER}) a
  order by captured_at, id`;

/** A turf's results, oldest first, with the answers of only the reader's own. */
export async function readDoorResults(
  { sql, campaignId }: CampaignScope,
  turfId: string,
  readerId: string,
): Promise<DoorResult[]> {
  const rows = await sql<Omit<DoorResult, "capturedAt"> & { capturedAt: Date }>(
    RESULTS,
    [campaignId, turfId, readerId],
  );
  return rows.map((row) => ({
    ...row,
    capturedAt: row.capturedAt.toISOString(),
  }));
}
