import { eq } from "drizzle-orm";

import { actBlueConnection } from "@field/db/schema/fundraising/integrations";

import { inSlices } from "../../../platform/in-slices";
import type { Transact } from "../../../platform/services";
import { whileCampaignLasts } from "../../../platform/while-campaign-lasts";
import { lockDonors } from "./lock-donors";
import type { IncomingGift } from "./record-gifts";
import { recordGifts } from "./record-gifts";

/**
 * Records any number of gifts in short transactions, and returns how many were new.
 * Those that ActBlue paid to another committee are skipped, or with `keepsOthers` stored uncounted.
 */
export async function recordInSlices(
  transact: Transact,
  gifts: IncomingGift[],
  { keepsOthers = false } = {},
): Promise<number> {
  let added = 0;
  await inSlices(whileCampaignLasts(transact), gifts, async (scope, slice) => {
    const locked = await lockDonors(scope);
    const [connection] = await scope.db
      .select({ entityId: actBlueConnection.entityId })
      .from(actBlueConnection)
      .where(eq(actBlueConnection.campaignId, scope.campaignId));
    const entityId = connection?.entityId;
    const count = await recordGifts(
      locked,
      slice.map((gift) => ({
        ...gift,
        otherCommittee: Boolean(
          entityId && gift.recipientId && gift.recipientId !== entityId,
        ),
      })),
      keepsOthers,
    );
    scope.afterCommit(() => (added += count));
  });
  return added;
}
