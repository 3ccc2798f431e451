import type { CampaignScope } from "@field/db";
import type { Conversation } from "@field/validators/contacts/conversations";

import type { FeedSource } from "./feed-source";

const PAGE_SIZE = 30;

const nameOf = (memberId: string) =>
  `(select display_name from member where campaign_id = $1 and id = ${memberId})`;

const COLUMNS = `
  a.id, a.captured_at as "capturedAt", a.channel, a.outcome, a.support, a.quality_reasons as reasons, a.notes,
  ${nameOf("a.member_id")} as "callerName", a.voter_id as "voterId", v.first_name as "firstName",
  v.last_name as "lastName", v.precinct, coalesce(a.phone_dialled, v.phone) as phone,
  f.owner_id as "ownerId", ${nameOf("f.owner_id")} as "ownerName", f.done_at is not null as done`;

/** Newest first. */
export async function feedPage(
  { sql }: CampaignScope,
  { source, params }: FeedSource,
  cursor?: string | null,
): Promise<{ conversations: Conversation[]; nextCursor: string | null }> {
  const last = `$${params.length + 1}::uuid`;
  const lastTime = `coalesce((select captured_at from attempt where campaign_id = $1 and id = ${last}), 'infinity')`;
  const rows = await sql<Conversation>(
    `select ${COLUMNS} ${source} and (a.captured_at, a.id) < (${lastTime}, ${last})
     order by a.captured_at desc, a.id desc limit ${PAGE_SIZE + 1}`,
    [...params, cursor ?? null],
  );
  const conversations = rows.slice(0, PAGE_SIZE);
  return {
    conversations,
    nextCursor: rows.length > PAGE_SIZE ? conversations.at(-1)!.id : null,
  };
}
