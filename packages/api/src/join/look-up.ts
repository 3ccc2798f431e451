import type { InvitePreview } from "@field/validators/invites";

import { readCampaign } from "../campaigns";
import type { RequestContext } from "../context";
import { identify } from "../identify";
import { currentMember } from "../members";
import type { Member } from "../members";
import { transactIn } from "../services";
import { findCode } from "./find-code";
import {
  ensureOpen,
  hasUsed,
  loadInvite,
  returningMember,
} from "./offered-invite";

export async function lookUpInvite(
  context: RequestContext,
  entered: { code: string; key?: string },
): Promise<InvitePreview> {
  const { code, campaignId, inviteId } = await findCode(context, entered);
  const user = await identify(context);
  return transactIn(
    context.services,
    campaignId,
  )(async (scope) => {
    const invite = await loadInvite(scope, inviteId, code);
    const member = user && (await currentMember(scope, { userId: user.id }));
    let returning: Member | undefined;
    if (!member || !(await hasUsed(scope, invite, member))) {
      ensureOpen(scope, invite);
      returning = await returningMember(scope, invite);
    }
    return {
      campaignName: (await readCampaign(scope)).name,
      role: invite.role,
      returningName: (returning ?? member)?.displayName ?? null,
      isReturnCode: returning !== undefined,
    };
  });
}
