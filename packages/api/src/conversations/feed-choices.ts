import type { CampaignScope } from "@field/db";
import { naturalOrder } from "@field/rules/natural-order";

import { feedSource } from "./feed-source";

interface Person {
  id: string;
  name: string;
}

interface FeedChoices {
  callers: Person[];
  owners: Person[];
  precincts: string[];
}

/** The people and precincts that appear in the feed, removed members included. */
export async function feedChoices({
  sql,
  campaignId,
}: CampaignScope): Promise<FeedChoices> {
  const { source, params } = feedSource(campaignId, {});
  const peopleAmong = async (ids: string): Promise<Person[]> => {
    const people = await sql<Person>(
      `select id, display_name as name from member where campaign_id = $1 and id in (${ids})`,
      params,
    );
    return people.sort((a, b) => naturalOrder.compare(a.name, b.name));
  };
  const precincts = await sql<{ precinct: string }>(
    `select distinct v.precinct ${source} and v.precinct is not null`,
    params,
  );
  return {
    callers: await peopleAmong(`select distinct a.member_id ${source}`),
    owners: await peopleAmong(
      "select owner_id from follow_up where campaign_id = $1",
    ),
    precincts: precincts
      .map(({ precinct }) => precinct)
      .sort(naturalOrder.compare),
  };
}
