import type { CampaignScope } from "@field/db";
import { codeExpiry, inviteStatus } from "@field/rules/team/invite-status";
import { outranks } from "@field/rules/team/roles";

import { found, refuse } from "../../platform/errors";
import { currentMember, needsReturnCode } from "../../team";
import type { Invite, Member } from "../../team";
import type { FoundCode } from "./find-code";

export type OfferedInvite = Omit<Invite, "campaignId" | "createdBy">;

const REFUSALS = {
  expired:
    /* i18n */ "That code has expired. Ask your organizer for a new one.",
  revoked:
    /* i18n */ "That code was revoked. Ask your organizer for a new one.",
  used_up:
    /* i18n */ "That code has been used up. Ask your organizer for a new one.",
};

export async function loadInvite(
  scope: CampaignScope,
  { inviteId, code, isTyped }: FoundCode,
): Promise<OfferedInvite> {
  const [row] = await scope.prepared<Omit<OfferedInvite, "code">>(
    `select id, role, uses, max_uses as "maxUses", assignment_ids as "assignmentIds",
            returning_member_id as "returningMemberId", expires_at as "expiresAt", revoked_at as "revokedAt",
            created_at as "createdAt"
     from invite where campaign_id = $1 and id = $2`,
    [scope.campaignId, inviteId],
  );
  const invite = { ...found(row, "code"), code };
  return isTyped ? { ...invite, expiresAt: codeExpiry(invite) } : invite;
}

export function ensureOpen(
  { now }: CampaignScope,
  invite: OfferedInvite,
): void {
  const status = inviteStatus(invite, now);
  if (status !== "open") throw refuse("CONFLICT", REFUSALS[status]);
}

/** Whether this member already came in on this invite, so that using it again changes nothing. */
export async function hasUsed(
  scope: CampaignScope,
  invite: OfferedInvite,
  member: Member,
): Promise<boolean> {
  if (invite.returningMemberId) return invite.returningMemberId === member.id;
  const uses = await scope.prepared(
    "select from invite_use where campaign_id = $1 and invite_id = $2 and member_id = $3",
    [scope.campaignId, invite.id, member.id],
  );
  return uses.length > 0;
}

/** Whom a return code reopens. It lapses if they have since been removed, promoted or added an email. */
export async function returningMember(
  scope: CampaignScope,
  { returningMemberId: id, role }: OfferedInvite,
): Promise<Member | undefined> {
  if (!id) return undefined;
  const member = await currentMember(scope, { id });
  if (
    !member ||
    outranks(member.role, role) ||
    !(await needsReturnCode(scope, member))
  )
    throw refuse(
      "CONFLICT",
      /* i18n */ "That return code no longer applies. Sign in, or ask your organizer for an invite.",
    );
  return member;
}

/** A return code makes its member one with whoever is signed in, who must have said that both are them. */
export function ensureSamePerson(
  returning: Member,
  bearer: Member | undefined,
  saidSo = false,
): void {
  const name = returning.displayName;
  if (bearer && outranks(bearer.role, returning.role))
    throw refuse(
      "CONFLICT",
      /* i18n */ `That return code is for ${name}, whose role is below yours, so the two cannot be merged.`,
    );
  if (!saidSo)
    throw refuse(
      "CONFLICT",
      /* i18n */ `That return code is for ${name}, and someone is already signed in here. Say whether these are one person.`,
    );
}
