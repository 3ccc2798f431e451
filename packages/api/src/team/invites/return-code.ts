import { eq } from "drizzle-orm";

import type { CampaignScope } from "@field/db";
import { invite } from "@field/db/schema/team/invites";

import { found, refuse } from "../../platform/errors";
import { recordAction } from "../audit/record-action";
import { describeAccount } from "../auth/describe-account";
import { currentMember } from "../members/team";
import type { Member } from "../members/team";
import { storeInvite } from "./create-invite";
import type { Invite } from "./create-invite";
import { revokeUnused } from "./revoke-invites";

/** Anyone else can sign in by themselves, and a code would let an admin take their place. */
export async function needsReturnCode(
  scope: CampaignScope,
  { userId }: Member,
): Promise<boolean> {
  return userId !== null && (await describeAccount(scope, userId)).codeOnly;
}

/** A single-use code that moves one membership to another phone. It replaces any earlier one. */
export async function issueReturnCode(
  scope: CampaignScope,
  secretKey: string,
  createdBy: string,
  memberId: string,
): Promise<Invite> {
  const member = found(await currentMember(scope, { id: memberId }), "member");
  if (!(await needsReturnCode(scope, member)))
    throw refuse(
      "CONFLICT",
      "Return codes are only for members who joined by code and have added no email.",
    );
  await revokeUnused(scope, eq(invite.returningMemberId, memberId));
  await recordAction(
    scope,
    createdBy,
    "change",
    `Made a return code for ${member.displayName}`,
  );
  return storeInvite(scope, secretKey, {
    role: member.role,
    assignmentIds: [],
    maxUses: 1,
    createdBy,
    returningMemberId: memberId,
  });
}
