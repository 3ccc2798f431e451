import { count, isNotNull, ne, sql } from "drizzle-orm";

import { ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import { member } from "@field/db/schema/team/campaigns";
import { outranks, ROLE_WORDS } from "@field/rules/team/roles";
import type { Role } from "@field/validators/platform/enums";

import { found, refuse } from "../../platform/errors";
import { recordAction } from "../audit/record-action";
import { memberLostAccess } from "../events";
import { revokePersonalCodes } from "../invites/revoke-invites";
import { forgetNotices } from "../notices/notify";
import { recordRemoval } from "./removals";
import { retireMember } from "./retire-member";
import { currentMember, lockTeam, setRole } from "./team";
import type { Member } from "./team";

export async function changeRole(
  scope: CampaignScope,
  actorId: string,
  memberId: string,
  role: Role,
): Promise<void> {
  const member = await memberToChange(scope, actorId, memberId);
  if (member.role === role) return;
  if (member.role === "admin") await stepDownAsAdmin(scope, member);
  await setRole(scope, memberId, role);
  if (outranks(member.role, role)) {
    await memberLostAccess.announce(scope, memberId);
    await forgetNotices(scope, memberId);
  }
  await recordAction(
    scope,
    actorId,
    "role_change",
    `Changed ${member.displayName} from ${ROLE_WORDS[member.role]} to ${ROLE_WORDS[role]}`,
  );
}

export async function removeMember(
  scope: CampaignScope,
  actorId: string,
  memberId: string,
): Promise<void> {
  const member = await memberToChange(scope, actorId, memberId);
  if (member.role === "admin") await stepDownAsAdmin(scope, member);
  await recordRemoval(scope, member);
  await retireMember(scope, memberId);
  await recordAction(
    scope,
    actorId,
    "deletion",
    `Removed ${member.displayName} from the team`,
  );
}

async function memberToChange(
  scope: CampaignScope,
  actorId: string,
  memberId: string,
): Promise<Member> {
  await lockTeam(scope);
  // Another admin may have removed this one while the request waited its turn.
  if ((await currentMember(scope, { id: actorId }))?.role !== "admin")
    throw refuse("FORBIDDEN", "You are no longer an admin of this campaign.");
  return found(await currentMember(scope, { id: memberId }), "member");
}

async function stepDownAsAdmin(
  scope: CampaignScope,
  admin: Member,
): Promise<void> {
  if (!(await othersOnTeam(scope, admin.id)).admins)
    throw refuse(
      "CONFLICT",
      "A campaign needs an admin. Make someone else an admin first.",
    );
  // They have seen these codes, and could come back in with one.
  await revokePersonalCodes(scope);
}

/** How many other members have an account, and how many of those are admins. */
export async function othersOnTeam(
  scope: CampaignScope,
  memberId: string,
): Promise<{ members: number; admins: number }> {
  const [others] = await scope.db
    .select({
      members: count(),
      admins: sql<number>`count(*) filter (where ${member.role} = 'admin')`,
    })
    .from(member)
    .where(
      ofCampaign(
        scope,
        member,
        ne(member.id, memberId),
        isNotNull(member.userId),
      ),
    );
  return others!;
}
