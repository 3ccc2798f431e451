import type { FlyerWords } from "@field/validators/team/invites";

import type { RequestContext } from "../../platform/context";
import { refuse } from "../../platform/errors";
import { transactIn } from "../../platform/services";
import { isKeyOf, linkTo, readCampaign } from "../../team";
import { findCode } from "./find-code";
import { ensureOpen, loadInvite } from "./offered-invite";

/** What the flyer prints. It needs the link's key, so the page is no way to guess codes. */
export async function readFlyer(
  context: RequestContext,
  entered: { code: string; key: string },
): Promise<FlyerWords> {
  const { services } = context;
  if (!isKeyOf(services, entered.code, entered.key))
    throw refuse(
      "NOT_FOUND",
      "This link is incomplete. Open the flyer again from Team.",
    );
  const known = await findCode(context, entered);
  const { code, campaignId } = known;
  return transactIn(
    services,
    campaignId,
  )(async (scope) => {
    const invite = await loadInvite(scope, { ...known, isTyped: true });
    ensureOpen(scope, invite);
    if (invite.role !== "volunteer" || invite.returningMemberId)
      throw refuse(
        "CONFLICT",
        "This code is for one person, so it has no flyer.",
      );
    return {
      campaignName: (await readCampaign(scope)).name,
      code,
      url: linkTo(services, code),
      expiresAt: invite.expiresAt.toISOString(),
    };
  });
}
