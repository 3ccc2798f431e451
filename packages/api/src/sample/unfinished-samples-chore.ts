import { eq } from "drizzle-orm";

import { userCampaign } from "@field/db/schema/team/accounts";
import { HOUR_MS } from "@field/rules/platform/durations";

import type { Chore } from "../platform/jobs/job";
import { eraseCampaign } from "../team";

/** Erases the samples whose build a crash cut short, which nobody was ever let into. */
export const unfinishedSamplesChore: Chore = {
  name: "unfinished-samples",
  everyMs: HOUR_MS,
  async run(services) {
    const { database, now } = services;
    const samples = await database.sql<{ id: string }>(
      "select campaign_id as id from campaign where is_sample and created_at < $1",
      [new Date(now().getTime() - HOUR_MS)],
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
