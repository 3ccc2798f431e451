import { router } from "expo-router";

import { refreshAccount } from "~/lib/account";
import { chooseCampaign } from "~/lib/session";

export function openCampaign(campaignId: string, path = "/"): void {
  chooseCampaign(campaignId);
  router.dismissTo(path);
}

/** Opens a campaign that the kept account does not list yet. */
export async function openNewCampaign(campaignId: string): Promise<void> {
  await refreshAccount();
  openCampaign(campaignId);
}
