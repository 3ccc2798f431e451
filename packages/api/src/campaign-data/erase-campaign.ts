import { listTables } from "@field/db";
import type { CampaignScope } from "@field/db";

import { unlinkEveryBank } from "../integrations";
import type { JobQueue } from "../jobs";
import { lockTeam } from "../members";

/** Deletes every row of the campaign. The tables come from the catalog, so a new one cannot be forgotten. */
export async function eraseCampaign(
  scope: CampaignScope,
  jobs: JobQueue,
): Promise<void> {
  await lockTeam(scope);
  // Waits for the loads that write `whileCampaignLasts`, and holds back their next transactions.
  await scope.sql("select from campaign where campaign_id = $1 for update", [
    scope.campaignId,
  ]);
  await unlinkEveryBank(jobs, scope);
  const childrenFirst = (await listTables(scope)).reverse();
  for (const { name, columns } of childrenFirst)
    if (columns.includes("campaign_id"))
      await scope.sql(`delete from "${name}" where campaign_id = $1`, [
        scope.campaignId,
      ]);
}
