import type { InvitePreview } from "@field/validators/team/invites";

import type { RequestContext } from "../../platform/context";
import { identify } from "../../platform/identify";
import { transactIn } from "../../platform/services";
import {
  currentMember,
  pathOnTheDay,
  readCampaign,
  shiftOfInvite,
  toShift,
} from "../../team";
import type { Member } from "../../team";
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
  const known = await findCode(context, entered);
  const { campaignId } = known;
  const user = await identify(context);
  return transactIn(
    context.services,
    campaignId,
  )(async (scope) => {
    const invite = await loadInvite(scope, known);
    const member = user && (await currentMember(scope, { userId: user.id }));
    const shift = await shiftOfInvite(scope, invite.id, member?.id);
    const path =
      member &&
      shift?.signedUp &&
      (await pathOnTheDay(scope, shift, member.id));
    let returning: Member | undefined;
    if (!member || (!path && !(await hasUsed(scope, invite, member)))) {
      ensureOpen(scope, invite);
      returning = await returningMember(scope, invite);
    }
    return {
      campaignName: (await readCampaign(scope)).name,
      role: invite.role,
      returningName: (returning ?? member)?.displayName ?? null,
      isReturnCode: returning !== undefined,
      shift: shift && toShift(shift),
      work: path ? { campaignId, path } : undefined,
    };
  });
}
