import type { CampaignScope } from "@field/db";
import type { FeedCounts } from "@field/validators/contacts/conversations";

import type { FeedSource } from "./feed-source";

export async function feedCounts(
  { sql }: CampaignScope,
  { source, params }: FeedSource,
): Promise<FeedCounts> {
  const [counts] = await sql<FeedCounts>(
    `select count(*) - count(f.done_at) as open, count(f.done_at) as done ${source}`,
    params,
  );
  return counts!;
}
