import { eraseRows, isDiskNearlyFull, listTables, ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import { campaign } from "@field/db/schema/team/campaigns";

import { enqueue } from "../../platform/jobs/job";
import type { Job } from "../../platform/jobs/job";
import type { JobQueue } from "../../platform/jobs/job-queue";
import { endWindows, rooms } from "../../platform/live";
import { transactIn } from "../../platform/services";
import type { Services } from "../../platform/services";
import { campaignEnding } from "../events";
import { lockTeam } from "../members/team";

/** A request erases for this long, and then leaves the rest to the job. */
const REQUEST_SECONDS = 20;

/** With the global tables, these hold every way in: the campaign itself, photos by address, and webhooks' credentials. */
const ENTRANCES = /^(campaign|member_photo|.*_connection)$/;

/** Finishes what a request left, or a crash cut short. */
export const eraseCampaignJob: Job<null> = {
  name: "erase-campaign",
  async run({ services, campaignId, signal }) {
    await eraseRows(services.database, campaignId, signal);
    signal.throwIfAborted();
  },
};

/**
 * Shuts everyone out at one stroke, then deletes every row. The tables come from the catalog, so a new one cannot be forgotten.
 * `isToGo` decides in the first transaction, while the team cannot change.
 */
export async function eraseCampaign(
  services: Services,
  campaignId: string,
  isToGo?: (scope: CampaignScope) => Promise<boolean>,
): Promise<void> {
  const { database, jobs } = services;
  const isShut = await transactIn(
    services,
    campaignId,
  )(async (scope) => {
    await lockTeam(scope);
    if (isToGo && !(await isToGo(scope))) return false;
    await shutCampaign(scope, jobs);
    return true;
  });
  if (!isShut) return;
  // No job runs while the disk is nearly full.
  const deadline = isDiskNearlyFull(database.pool)
    ? undefined
    : AbortSignal.timeout(REQUEST_SECONDS * 1000);
  await eraseRows(database, campaignId, deadline);
}

async function shutCampaign(
  scope: CampaignScope,
  jobs: JobQueue,
): Promise<void> {
  // Waits for the loads that write `whileCampaignLasts`, and holds back their next transactions.
  await scope.db
    .select({ campaignId: campaign.campaignId })
    .from(campaign)
    .where(ofCampaign(scope, campaign))
    .for("update");
  await campaignEnding.announce(jobs, scope);
  const childrenFirst = (await listTables(scope)).reverse();
  for (const { name, columns, perCampaign } of childrenFirst)
    if (perCampaign ? ENTRANCES.test(name) : columns.includes("campaign_id"))
      await scope.sql(`delete from "${name}" where campaign_id = $1`, [
        scope.campaignId,
      ]);
  endWindows(scope, rooms.everyone(scope.campaignId));
  await enqueue(jobs, scope, eraseCampaignJob, null, REQUEST_SECONDS);
}
