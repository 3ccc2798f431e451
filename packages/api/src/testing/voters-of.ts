import { eq } from "drizzle-orm";

import { voter } from "@field/db/schema/voters/voters";

import type { TestCampaign } from "./test-campaign";

/** Every voter row of a campaign, in the order in which they were added. */
export function votersOf({
  transact,
}: TestCampaign): Promise<(typeof voter.$inferSelect)[]> {
  return transact(({ db, campaignId }) =>
    db
      .select()
      .from(voter)
      .where(eq(voter.campaignId, campaignId))
      .orderBy(voter.ordinal),
  );
}
