import type { CampaignScope } from "@field/db";
import { member } from "@field/db/schema/team/campaigns";
import type { AppLanguage } from "@field/rules/platform/app-languages";
import { outranks, ROLE_WORDS } from "@field/rules/team/roles";
import type { JoinRequest } from "@field/validators/team/invites";

import { refuse } from "../../platform/errors";
import { countUse } from "../../platform/limits/count-use";
import {
  admitMember,
  dropUnusedAccount,
  giveWork,
  handOverMember,
  isThisMember,
  notifyAdmins,
  openWork,
  recordAction,
  setRole,
} from "../../team";
import type { Member } from "../../team";
import type { OfferedInvite } from "./offered-invite";

export type Admitted = Pick<Member, "id" | "role">;

export async function admitNewcomer(
  scope: CampaignScope,
  invite: OfferedInvite,
  userId: string,
  { name, secondsTaken }: JoinRequest,
  language: AppLanguage,
): Promise<Admitted> {
  if (!name) throw refuse("BAD_REQUEST", /* i18n */ "Enter your name.");
  const { role, assignmentIds } = invite;
  const id = await admitMember(scope, {
    userId,
    role,
    displayName: name,
    languages: language === "en" ? null : [language],
    joinsEveryPhoneBank: assignmentIds === null,
    lastSeenAt: scope.now,
  });
  await recordUse(scope, invite, id, secondsTaken);
  if (role !== "volunteer") await recordRoleGained(scope, invite, id);
  else if (!(await hasWork(scope, invite, id))) await reportNoWork(scope, name);
  return { id, role };
}

/** A current member gains the invite's work, and its role if that is higher. An admin who tries out a link spends nothing. */
export async function widenMembership(
  scope: CampaignScope,
  invite: OfferedInvite,
  existing: Member,
): Promise<Admitted> {
  const { id } = existing;
  const promotes = outranks(invite.role, existing.role);
  if (!promotes && (existing.role === "admin" || invite.role !== "volunteer"))
    return existing;
  await recordUse(scope, invite, id);
  if (invite.assignmentIds === null)
    await scope.db
      .update(member)
      .set({ joinsEveryPhoneBank: true })
      .where(isThisMember(scope, id));
  if (!promotes) return existing;
  await setRole(scope, id, invite.role);
  await recordRoleGained(scope, invite, id);
  return { id, role: invite.role };
}

/** Moves the one membership. The old account keeps its other campaigns, and its phone loses this one. */
export async function readmitReturner(
  scope: CampaignScope,
  invite: OfferedInvite,
  returning: Member,
  userId: string,
): Promise<Admitted> {
  // The phone may still hold captures under the returning member's id, which only that member can send.
  const readmitted = await handOverMember(
    scope,
    returning.id,
    userId,
    "moving",
  );
  await spend(scope, invite);
  await dropUnusedAccount(scope, returning.userId);
  return readmitted;
}

/** A personal code works once, so from here on it can be stored, for the roster to show. */
async function spend(
  scope: CampaignScope,
  invite: OfferedInvite,
): Promise<void> {
  await scope.prepared(
    "update invite set uses = uses + 1, code = $3 where campaign_id = $1 and id = $2",
    [scope.campaignId, invite.id, invite.code],
  );
}

async function recordUse(
  scope: CampaignScope,
  invite: OfferedInvite,
  memberId: string,
  secondsTaken?: number,
): Promise<void> {
  await spend(scope, invite);
  await scope.prepared(
    "insert into invite_use (campaign_id, invite_id, member_id, seconds_taken, created_at) values ($1, $2, $3, $4, $5)",
    [scope.campaignId, invite.id, memberId, secondsTaken, scope.now],
  );
  await giveWork(scope, memberId, invite.assignmentIds ?? []);
}

function recordRoleGained(
  scope: CampaignScope,
  { role, code }: OfferedInvite,
  memberId: string,
): Promise<void> {
  return recordAction(
    scope,
    memberId,
    "role_change",
    `Took the ${ROLE_WORDS[role]} role with invite ${code}`,
  );
}

async function hasWork(
  scope: CampaignScope,
  invite: OfferedInvite,
  memberId: string,
): Promise<boolean> {
  if (invite.assignmentIds === null)
    return (await openWork(scope)).some(
      ({ kind, onlyAssignees }) => kind === "phone" && !onlyAssignees,
    );
  const given = await scope.prepared(
    "select from assignee where campaign_id = $1 and member_id = $2 limit 1",
    [scope.campaignId, memberId],
  );
  return given.length > 0;
}

/** At most once an hour, or a roomful would bury the admin. */
async function reportNoWork(scope: CampaignScope, name: string): Promise<void> {
  const times = await countUse(scope, scope.now, {
    key: `no-work:${scope.campaignId}`,
    windowSeconds: 3_600,
  });
  if (times === 1)
    await notifyAdmins(scope, {
      text: `${name} joined and has no work yet. Open a phone bank or assign a turf.`,
      path: "/team",
    });
}
