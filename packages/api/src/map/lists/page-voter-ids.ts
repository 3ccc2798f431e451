import type { CampaignScope } from "@field/db";
import type { ListVoterIds } from "@field/validators/map/lists";
import type { IdPageRequest } from "@field/validators/platform/pages";

// The ordinals ascend, so `width_bucket` finds the cursor's place, even if its voter has since left the list.
const SLICE = `
  select to_json(voter_ordinals[passed + 1 : passed + $4]) as ordinals
  from saved_list, width_bucket($3::int, voter_ordinals) as passed where campaign_id = $1 and id = $2`;

const IDS =
  "select id from voter where campaign_id = $1 and active and ordinal = any ($2::int[]) order by ordinal";

/** One page of a list's active voters, in the order in which they were imported. */
export async function pageVoterIds(
  { sql, campaignId }: CampaignScope,
  listId: string,
  { cursor, limit }: IdPageRequest,
): Promise<ListVoterIds> {
  if (!limit) return { voterIds: [], nextCursor: null };
  // One more than asked for shows whether another page follows.
  const [slice] = await sql<{ ordinals: number[] }>(SLICE, [
    campaignId,
    listId,
    cursor ?? -1,
    limit + 1,
  ]);
  const ordinals = slice?.ordinals ?? [];
  const page = ordinals.slice(0, limit);
  const voters = await sql<{ id: string }>(IDS, [campaignId, page]);
  return {
    voterIds: voters.map(({ id }) => id),
    nextCursor: ordinals.length > limit ? String(page.at(-1)) : null,
  };
}
