import { hasBit, openIndex } from "../../map";
import type { IndexReader } from "../../map";
import { IN_FEED } from "./in-feed";

/** The precinct of each voter in the feed, by ordinal. Looking thousands up in the database would be slow. */
export async function feedPrecincts(
  reader: IndexReader,
): Promise<Map<number, string | null>> {
  const index = await openIndex(reader.services, reader.member.campaignId);
  return index.transact(async ({ sql, campaignId }) => {
    const [feed] = await sql<{ ordinals: number[] }>(
      `select coalesce(json_agg(voter_ordinal), '[]') as ordinals from attempt a where ${IN_FEED}`,
      [campaignId],
    );
    const { active, precinct } = index.voters;
    const inactive = await sql<{ ordinal: number; precinct: string | null }>(
      "select ordinal, precinct from voter where campaign_id = $1 and ordinal = any ($2)",
      [campaignId, feed!.ordinals.filter((each) => !hasBit(active.bits, each))],
    );
    return new Map([
      ...feed!.ordinals.map((each) => [each, precinct.get(each)] as const),
      ...inactive.map((each) => [each.ordinal, each.precinct] as const),
    ]);
  });
}
