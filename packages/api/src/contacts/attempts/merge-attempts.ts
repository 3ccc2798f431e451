import { eq } from "drizzle-orm";

import { ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import { attempt } from "@field/db/schema/contacts/attempts";

import type { VoterMerge } from "../../voters";
import { followAttempts } from "./follow-attempts";

/** Gives the kept voter the other's results, and all that follows from them. */
export async function mergeAttempts(
  scope: CampaignScope,
  { kept, gone, memberId, isSameHome }: VoterMerge,
): Promise<void> {
  const isTheirs = eq(attempt.voterId, gone.id);
  if (!isSameHome)
    await scope.db
      .update(attempt)
      .set({ isOfOtherHome: true })
      .where(
        ofCampaign(scope, attempt, isTheirs, eq(attempt.outcome, "moved")),
      );
  const moved = await scope.db
    .update(attempt)
    .set({ voterId: kept.id, voterOrdinal: kept.ordinal })
    .where(ofCampaign(scope, attempt, isTheirs))
    .returning();
  await followAttempts(scope, memberId, {
    added: [],
    rejudged: moved.filter(({ stands }) => stands),
  });
}
