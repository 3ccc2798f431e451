import type { CampaignScope } from "@field/db";

import { found } from "../errors";

export async function readCampaign(
  scope: CampaignScope,
): Promise<{ name: string }> {
  const [campaign] = await scope.prepared<{ name: string }>(
    "select name from campaign where campaign_id = $1",
    [scope.campaignId],
  );
  return found(campaign, "campaign");
}
