import type { CampaignScope } from "@field/db";

/** A saved list's voters in ascending order. Undefined if there is no such list. */
export async function readListOrdinals(
  scope: CampaignScope,
  listId: string,
): Promise<number[] | undefined> {
  // JSON is parsed several times faster than the driver parses an array.
  const [list] = await scope.sql<{ ordinals: number[] }>(
    "select to_json(voter_ordinals) as ordinals from saved_list where campaign_id = $1 and id = $2",
    [scope.campaignId, listId],
  );
  return list?.ordinals;
}
