import type { CampaignScope } from "@field/db";
import type { ResultCounts } from "@field/validators/contacts/voids";

import { reaches, STORED_CAPTURES } from "../../contacts";

export interface Reach {
  memberId: string;
  since?: string | null;
  captureIds?: string[];
}

const reached = (table: keyof typeof STORED_CAPTURES): string =>
  `c.campaign_id = $1 and ${reaches(STORED_CAPTURES[table])}`;

const COUNTS = `
  select attempts.*, (select count(*) from signature c where ${reached("signature")} and void_ids = '{}') as signatures
  from (select $2::uuid as member_id, $3::timestamptz as since, $4::uuid[] as capture_ids, $5::timestamptz as created_at) v,
  lateral (
    select count(*) filter (where channel = 'phone') as calls, count(*) filter (where channel = 'door') as doors
    from attempt c where ${reached("attempt")} and stands) attempts`;

/** The results that stand now, and that a void with this reach would take back. */
export async function countResults(
  { sql, campaignId, now }: CampaignScope,
  { memberId, since, captureIds }: Reach,
): Promise<ResultCounts> {
  const [counts] = await sql<ResultCounts>(COUNTS, [
    campaignId,
    memberId,
    since,
    captureIds,
    now,
  ]);
  return counts!;
}
