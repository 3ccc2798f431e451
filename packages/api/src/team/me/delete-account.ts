import { eq, or } from "drizzle-orm";

import type { CampaignScope } from "@field/db";
import { ofCampaign } from "@field/db";
import { user } from "@field/db/schema/team/accounts";
import { member } from "@field/db/schema/team/campaigns";

import { refuse } from "../../platform/errors";
import type { SignedInUser } from "../../platform/identify";
import { transactIn } from "../../platform/services";
import type { Services } from "../../platform/services";
import { recordAction } from "../audit/record-action";
import { revokeGrants } from "../auth/providers";
import { eraseCampaign } from "../campaign-data/erase-campaign";
import { readCampaign } from "../campaigns/read-campaign";
import { othersOnTeam } from "../members/manage-members";
import { removalsOf } from "../members/removals";
import { retireMember } from "../members/retire-member";

/** Deletes the account, its name and its photos. The calls and doors that it logged stay with their campaigns. */
export async function deleteAccount(
  services: Services,
  { id, memberships }: SignedInUser,
  mayErase: boolean,
): Promise<void> {
  // Every campaign is checked before any is left, so that a refusal changes nothing.
  for (const each of memberships)
    await transactIn(
      services,
      each.campaignId,
    )((scope) => isLastMember(scope, each.id, mayErase));
  for (const each of memberships)
    await eraseCampaign(services, each.campaignId, async (scope) => {
      if (await isLastMember(scope, each.id, mayErase)) return true;
      await retireMember(scope, each.id);
      await forgetName(scope, each.id);
      await recordAction(scope, each.id, "deletion", "Deleted their account");
      return false;
    });
  for (const { campaignId, memberId } of await removalsOf(services, id))
    await transactIn(
      services,
      campaignId,
    )((scope) => forgetName(scope, memberId));
  await revokeGrants(services, id);
  await services.database.db.delete(user).where(eq(user.id, id));
}

async function forgetName(scope: CampaignScope, id: string): Promise<void> {
  await scope.db
    .update(member)
    .set({ displayName: "Former member" })
    .where(
      ofCampaign(
        scope,
        member,
        or(eq(member.id, id), eq(member.mergedInto, id)),
      ),
    );
}

/** Refuses to leave a team with no admin, or to erase a campaign unasked. */
async function isLastMember(
  scope: CampaignScope,
  memberId: string,
  mayErase: boolean,
): Promise<boolean> {
  const others = await othersOnTeam(scope, memberId);
  if (others.admins) return false;
  const { name } = await readCampaign(scope);
  if (others.members)
    throw refuse(
      "CONFLICT",
      /* i18n */ `You are the only admin of ${name}. In Team, make someone else an admin or remove everyone else first.`,
    );
  if (!mayErase)
    throw refuse(
      "PRECONDITION_FAILED",
      /* i18n */ `You are the only member of ${name}. Deleting your account also erases, for good, every campaign that has nobody else, with all its voters and results.`,
    );
  return true;
}
