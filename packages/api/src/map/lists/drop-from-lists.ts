import type { CampaignScope } from "@field/db";

/** Takes a deleted voter out of every saved list, and out of its count. No index need read the lists again, since a deleted voter matches nothing there. */
export async function dropFromLists(
  scope: CampaignScope,
  ordinal: number,
): Promise<void> {
  await scope.sql(
    `update saved_list set voter_ordinals = array_remove(voter_ordinals, $2), count = count - 1
     where campaign_id = $1 and $2::int = any (voter_ordinals)`,
    [scope.campaignId, ordinal],
  );
}
