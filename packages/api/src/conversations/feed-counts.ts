import type { CampaignScope } from "@field/db";
import type { FeedFilters } from "@field/validators/conversations";

import { feedSource } from "./feed-source";

interface FeedCounts {
  open: number;
  done: number;
}

/** Both statuses under the other filters. */
export async function feedCounts(
  { sql, campaignId }: CampaignScope,
  filters: FeedFilters,
): Promise<FeedCounts> {
  const { source, params } = feedSource(campaignId, {
    ...filters,
    status: undefined,
  });
  const [counts] = await sql<FeedCounts>(
    `select count(*) - count(f.done_at) as open, count(f.done_at) as done ${source}`,
    params,
  );
  return counts!;
}
