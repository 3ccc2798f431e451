import { eq } from "drizzle-orm";

import { rateLimit } from "@field/db/schema/platform/installation";
import { userCampaign } from "@field/db/schema/team/accounts";

import { refuse } from "../platform/errors";
import { countUse } from "../platform/limits/count-use";
import { transactIn } from "../platform/services";
import type { Services } from "../platform/services";
import { readCampaign } from "../team";
import { buildSample } from "./build-sample";

/** The id of the user's sample campaign, which is made the first time that they ask. */
export async function openSample(
  services: Services,
  userId: string,
): Promise<string> {
  const { database } = services;
  // One build at a time for a user, whichever server process a double tap reaches.
  const turn = { key: `sample:${userId}`, windowSeconds: 60 };
  if ((await countUse(database, services.now(), turn)) > 1)
    throw refuse(
      "CONFLICT",
      "Your sample campaign is being built. Try again in a moment.",
    );
  try {
    for (const { campaignId, role } of await database.db
      .select()
      .from(userCampaign)
      .where(eq(userCampaign.userId, userId)))
      if (
        role === "admin" &&
        (await transactIn(services, campaignId)(readCampaign)).isSample
      )
        return campaignId;
    return await buildSample(services, userId);
  } finally {
    await database.db.delete(rateLimit).where(eq(rateLimit.key, turn.key));
  }
}
