import type { CampaignScope } from "@field/db";
import { naturalOrder } from "@field/rules/platform/natural-order";
import type {
  FeedChoices,
  FeedPerson,
} from "@field/validators/contacts/conversations";

import { IN_FEED } from "./in-feed";

/** The people and precincts that appear in the feed, removed members included. */
export async function feedChoices(
  { sql, campaignId }: CampaignScope,
  precincts: Iterable<string | null>,
): Promise<FeedChoices> {
  const peopleAmong = async (ids: string): Promise<FeedPerson[]> => {
    const people = await sql<FeedPerson>(
      `select id, display_name as name from member where campaign_id = $1 and id in (${ids})`,
      [campaignId],
    );
    return people.sort((a, b) => naturalOrder.compare(a.name, b.name));
  };
  return {
    callers: await peopleAmong(
      `select distinct member_id from attempt a where ${IN_FEED}`,
    ),
    owners: await peopleAmong(
      "select owner_id from follow_up where campaign_id = $1",
    ),
    precincts: [...new Set(precincts)]
      .filter((name) => name !== null)
      .sort(naturalOrder.compare),
  };
}
