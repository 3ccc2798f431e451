// How "Wants to volunteer" and "Wants to give" end.
import { and, eq } from "drizzle-orm";

import type { CampaignScope } from "@field/db";
import { followUp } from "@field/db/schema/contacts/follow-ups";
import { invite } from "@field/db/schema/team/invites";
import { wantsTo } from "@field/rules/contacts/follow-up-wishes";
import type { Wish } from "@field/rules/contacts/follow-up-wishes";
import { inviteStatus } from "@field/rules/team/invite-status";
import type { FollowUp } from "@field/validators/contacts/follow-ups";

import { domainEvent } from "../../platform/domain-event";
import { refuse } from "../../platform/errors";
import type { Membership } from "../../platform/identify";
import { storeInvite } from "../../team";
import { isFollowUp, lockFollowUp } from "./update-follow-up";

/** Fundraising answers with the donor's id. */
export const prospectReferred = domainEvent<
  [scope: CampaignScope, prospect: FollowUp],
  string
>();

async function lockWish(
  scope: CampaignScope,
  member: Membership,
  id: string,
  wish: Wish,
): Promise<FollowUp> {
  const asked = await lockFollowUp(scope, member, id);
  if (member.role !== "admin" && !wantsTo(wish, asked))
    throw refuse("FORBIDDEN", /* i18n */ `This voter did not ask to ${wish}.`);
  return asked;
}

/** The code of the follow-up's invite, which admits one volunteer. Only an admin can replace one that was used or revoked. */
export async function inviteVoter(
  scope: CampaignScope,
  secretKey: string,
  member: Membership,
  id: string,
): Promise<string> {
  const isThis = isFollowUp(
    scope,
    (await lockWish(scope, member, id, "volunteer")).id,
  );
  const [earlier] = await scope.db
    .select({ invite })
    .from(followUp)
    .innerJoin(
      invite,
      and(
        eq(invite.campaignId, scope.campaignId),
        eq(invite.id, followUp.inviteId),
      ),
    )
    .where(isThis);
  if (earlier) {
    const status = inviteStatus(earlier.invite, scope.now);
    if (status === "open") return earlier.invite.code!;
    if (status !== "expired" && member.role !== "admin")
      throw refuse(
        "CONFLICT",
        /* i18n */ "Their invite was used or revoked. Ask an admin for another.",
      );
  }
  const made = await storeInvite(scope, secretKey, {
    role: "volunteer",
    maxUses: 1,
    createdBy: member.id,
  });
  await scope.db.update(followUp).set({ inviteId: made.id }).where(isThis);
  return made.code;
}

/** Hands the voter to finance, which finishes the follow-up unless they also want to volunteer. */
export async function referToFinance(
  scope: CampaignScope,
  member: Membership,
  id: string,
): Promise<{ donorId: string }> {
  const asked = await lockWish(scope, member, id, "give");
  const [donorId] = await prospectReferred.announce(scope, asked);
  if (!wantsTo("volunteer", asked))
    await scope.db
      .update(followUp)
      .set({ doneAt: scope.now })
      .where(isFollowUp(scope, asked.id));
  return { donorId: donorId! };
}
