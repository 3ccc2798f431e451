import type { CampaignScope } from "@field/db";
import type { campaign } from "@field/db/schema/team/campaigns";

import { found } from "../../platform/errors";

type Campaign = Omit<typeof campaign.$inferSelect, "campaignId"> & {
  id: string;
};

export async function readCampaign(scope: CampaignScope): Promise<Campaign> {
  const [row] = await scope.prepared<Campaign>(
    `select campaign_id as id, name, level, state, is_sample as "isSample", created_at as "createdAt"
     from campaign where campaign_id = $1`,
    [scope.campaignId],
  );
  return found(row, "campaign");
}
