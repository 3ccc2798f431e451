import { found } from "./errors";
import type { Transact } from "./services";

/**
 * For a load that may outlast its campaign. Each transaction either commits before a deletion
 * begins, which then erases its rows too, or fails with a 404.
 */
export function whileCampaignLasts(transact: Transact): Transact {
  return (work, options) =>
    transact(async (scope) => {
      const [row] = await scope.prepared(
        "select campaign_id from campaign where campaign_id = $1 for key share",
        [scope.campaignId],
      );
      found(row, "campaign");
      return work(scope);
    }, options);
}
