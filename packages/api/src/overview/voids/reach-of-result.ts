import type { CampaignScope } from "@field/db";

import { found } from "../../platform/errors";
import type { Reach } from "./count-results";

const OWNER = `
  select member_id as "memberId" from attempt where campaign_id = $1 and id = $2
  union all
  select captured_by from signature where campaign_id = $1 and id = $2`;

const LINKED = `
  select link.id from unnest($3::uuid[]) as known (id), lateral (
    select supersedes as id, member_id from attempt where campaign_id = $1 and id = known.id
    union all
    select id, member_id from attempt where campaign_id = $1 and supersedes = known.id offset 0) link
  where link.member_id = $2 and link.id is not null`;

/** One result with every version of it, so that voiding a correction does not bring back the mistake that it corrected. */
export async function reachOfResult(
  { sql, campaignId }: CampaignScope,
  id: string,
): Promise<Reach> {
  const [owner] = await sql<{ memberId: string }>(OWNER, [campaignId, id]);
  const { memberId } = found(owner, "result");
  const versions = new Set<string>();
  for (let fresh = [id]; fresh.length;) {
    for (const each of fresh) versions.add(each);
    const links = await sql<{ id: string }>(LINKED, [
      campaignId,
      memberId,
      fresh,
    ]);
    fresh = links.map((link) => link.id).filter((each) => !versions.has(each));
  }
  return { memberId, captureIds: [...versions] };
}
