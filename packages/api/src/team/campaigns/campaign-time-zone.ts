import { ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import { voter } from "@field/db/schema/voters/voters";

/** That of its first voter, for a request that names none. */
export async function campaignTimeZone(scope: CampaignScope): Promise<string> {
  const [first] = await scope.db
    .select({ timeZone: voter.timeZone })
    .from(voter)
    .where(ofCampaign(scope, voter))
    .orderBy(voter.ordinal)
    .limit(1);
  return first?.timeZone ?? "UTC";
}
