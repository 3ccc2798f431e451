import type { CampaignScope } from "@field/db";

import { found } from "../errors";

export async function readCampaign(
  scope: CampaignScope,
): Promise<{ name: string; isSample: boolean }> {
  const [campaign] = await scope.prepared<{ name: string; isSample: boolean }>(
    'select name, is_sample as "isSample" from campaign where campaign_id = $1',
    [scope.campaignId],
  );
  return found(campaign, "campaign");
}
