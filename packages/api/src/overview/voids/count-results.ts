import type { CampaignScope } from "@field/db";
import type { ResultCounts } from "@field/validators/contacts/voids";

import { reaches } from "../../contacts";

export interface Reach {
  memberId: string;
  since?: string | null;
  captureIds?: string[];
}

const reached = (memberId: string): string =>
  `c.campaign_id = $1 and ${reaches({ id: "c.id", memberId, capturedAt: "c.captured_at" })}`;

const COUNTS = `
  select attempts.*, (select count(*) from signature c where ${reached("c.captured_by")} and void_ids = '{}') as signatures
  from (select $2::uuid as member_id, $3::timestamptz as since, $4::uuid[] as capture_ids, $5::timestamptz as created_at) v,
  lateral (
    select count(*) filter (where channel = 'phone') as calls, count(*) filter (where channel = 'door') as doors
    from attempt c where ${reached("c.member_id")} and stands) attempts`;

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
