import { and, eq } from "drizzle-orm";

import type { CampaignScope } from "@field/db";
import { attempt } from "@field/db/schema/contacts/attempts";
import { signature } from "@field/db/schema/petitions/petitions";
import { voter } from "@field/db/schema/voters/voters";

import { recordAction } from "../../team";
import { votersChanged } from "../events";
import { retireVoter } from "./delete-voters";
import { isVoter, lockVoter } from "./read-voters";

/** Deletes a voter, unless attempts or signatures name them: history is kept, so they become inactive instead. */
export async function removeVoter(
  scope: CampaignScope,
  memberId: string,
  id: string,
): Promise<"deleted" | "inactive"> {
  const { db, campaignId } = scope;
  const row = await lockVoter(scope, id);
  const { ordinal, correctedFields } = row;
  const attempts = await db.$count(
    attempt,
    and(eq(attempt.campaignId, campaignId), eq(attempt.voterId, id)),
  );
  const signatures = await db.$count(
    signature,
    and(eq(signature.campaignId, campaignId), eq(signature.matchedVoterId, id)),
  );
  scope.touchVoters([ordinal]);

  if (attempts + signatures === 0) {
    await retireVoter(scope, row);
    await recordAction(scope, memberId, "deletion", "Deleted a voter");
    return "deleted";
  }
  await db
    .update(voter)
    .set({
      active: false,
      correctedFields: [...new Set([...correctedFields, "active"])],
    })
    .where(isVoter(scope, id));
  await recordAction(scope, memberId, "deletion", "Marked a voter inactive");
  await votersChanged.announce(scope, [ordinal]);
  return "inactive";
}
