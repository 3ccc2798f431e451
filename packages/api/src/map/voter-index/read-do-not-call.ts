import type { CampaignScope } from "@field/db";

/** The blocked numbers, as the digits of their E.164 form. */
export async function readDoNotCall(scope: CampaignScope): Promise<number[]> {
  const [row] = await scope.sql<{ numbers: number[] | null }>(
    "select json_agg(ltrim(phone, '+')::bigint) as numbers from do_not_call where campaign_id = $1",
    [scope.campaignId],
  );
  return row?.numbers ?? [];
}
