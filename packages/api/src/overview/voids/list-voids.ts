import type { CampaignScope } from "@field/db";
import type { VoidPage } from "@field/validators/contacts/voids";

const PAGE_SIZE = 50;

const nameOf = (memberId: string): string =>
  `(select display_name from member where campaign_id = $1 and id = ${memberId})`;

const PAGE = `
  select id, member_id as "memberId", ${nameOf("v.member_id")} as "memberName", since, calls, doors, signatures,
    ${nameOf("v.created_by")} as "createdByName", created_at as "createdAt", undone_at as "undoneAt",
    coalesce(
      (select name from signature where campaign_id = $1 and id = v.capture_ids[1]),
      (select trim(first_name || ' ' || last_name) from voter where campaign_id = $1 and id = (
        select voter_id from attempt where campaign_id = $1 and id = v.capture_ids[1]))) as about
  from result_void v where campaign_id = $1
  order by created_at desc, id limit ${PAGE_SIZE + 1} offset $2`;

/** Newest first, undone ones too. */
export async function listVoids(
  { sql, campaignId }: CampaignScope,
  skipped: number,
): Promise<VoidPage> {
  const rows = await sql<VoidPage["voids"][number]>(PAGE, [
    campaignId,
    skipped,
  ]);
  return {
    voids: rows.slice(0, PAGE_SIZE),
    nextCursor: rows.length > PAGE_SIZE ? skipped + PAGE_SIZE : null,
  };
}
