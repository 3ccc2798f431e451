import { and, eq } from "drizzle-orm";

import type { CampaignScope } from "@field/db";
import { donor } from "@field/db/schema/fundraising/donors";
import { fullName } from "@field/rules/platform/name-case";
import type { FollowUp } from "@field/validators/contacts/follow-ups";

import { notifyRole, recallNotice } from "../../team";
import { lockDonors } from "./ledger/lock-donors";
import { matchDonors } from "./ledger/match-donors";

/** Makes a donor of a voter who wants to give, unless they are one, and tells finance. */
export async function addProspect(
  scope: CampaignScope,
  prospect: FollowUp,
): Promise<string> {
  const { voterId, phone } = prospect;
  const locked = await lockDonors(scope);
  const [linked] = await scope.db
    .select({ donorId: donor.id })
    .from(donor)
    .where(
      and(eq(donor.campaignId, scope.campaignId), eq(donor.voterId, voterId)),
    );
  const [match] = linked
    ? [linked]
    : await matchDonors(locked, [
        { name: fullName(prospect), email: null, phone, voterId },
      ]);
  const notice = {
    text: "A voter wants to give",
    path: `/donors/${match.donorId}`,
  };
  await recallNotice(scope, notice);
  await notifyRole(scope, "finance", notice);
  return match.donorId;
}
