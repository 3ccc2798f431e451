import { and, eq, lt } from "drizzle-orm";

import { userCampaign } from "@field/db/schema/team/accounts";
import { campaign } from "@field/db/schema/team/campaigns";
import { HOUR_MS } from "@field/rules/platform/durations";

import type { Chore } from "../platform/jobs/job";
import { eraseCampaign } from "../team";

/** Erases the samples whose build a crash cut short, which nobody was ever let into. */
export const unfinishedSamplesChore: Chore = {
  name: "unfinished-samples",
  everyMs: HOUR_MS,
  async run(services) {
    const { database, now } = services;
    const samples = await database.db
      .select({ id: campaign.campaignId })
      .from(campaign)
      .where(
        and(
          campaign.isSample,
          lt(campaign.createdAt, new Date(now().getTime() - HOUR_MS)),
        ),
      );
    for (const { id } of samples)
      if (
        !(await database.db.$count(
          userCampaign,
          eq(userCampaign.campaignId, id),
        ))
      )
        await eraseCampaign(services, id);
  },
};
