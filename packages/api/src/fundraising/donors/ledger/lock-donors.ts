import { advanceCounter } from "@field/db";
import type { CampaignScope } from "@field/db";

/** A transaction that alone may change the campaign's donors. Each donor that it changes takes `version`. */
export interface DonorScope extends CampaignScope {
  version: number;
}

/** Writers take turns on the counter's row, so two deliveries of one gift or one donor cannot both be new. */
export async function lockDonors(scope: CampaignScope): Promise<DonorScope> {
  return { ...scope, version: await advanceCounter(scope, "donor") };
}
