import { eq } from "drizzle-orm";

import type { CampaignScope } from "@field/db";
import { userCampaign } from "@field/db/schema/team/accounts";
import { member } from "@field/db/schema/team/campaigns";
import { outranks, ROLE_WORDS } from "@field/rules/team/roles";

import { found } from "../../platform/errors";
import { recordAction } from "../audit/record-action";
import { membersMerged } from "../events";
import { retireMember } from "./retire-member";
import { currentMember, isThisMember, lockTeam, setRole } from "./team";
import type { Member } from "./team";

/**
 * Moves a membership to another account, and returns the member that the account ends up with.
 * If the account has one already, the two are merged, and `survivor` says which keeps its id.
 */
export async function handOverMember(
  scope: CampaignScope,
  memberId: string,
  userId: string,
  survivor: "moving" | "existing",
): Promise<Member> {
  await lockTeam(scope);
  let moving = found(await currentMember(scope, { id: memberId }), "member");
  const existing = await currentMember(scope, { userId });
  if (existing && existing.id !== moving.id) {
    if (survivor === "existing") return mergeMembers(scope, moving, existing);
    moving = await mergeMembers(scope, existing, moving);
  }
  await scope.db
    .update(member)
    .set({ userId })
    .where(isThisMember(scope, memberId));
  await scope.db
    .update(userCampaign)
    .set({ userId })
    .where(eq(userCampaign.memberId, memberId));
  return { ...moving, userId };
}

/** One person joined twice. The member that stays gets the other's calls, doors, signatures, work and invites, and the higher role. */
async function mergeMembers(
  scope: CampaignScope,
  twin: Member,
  kept: Member,
): Promise<Member> {
  const ids = [scope.campaignId, twin.id, kept.id];
  // First, because the twin's row lock waits out an upload that is under way.
  await scope.sql(
    "update member set merged_into = $3 where campaign_id = $1 and (id = $2 or merged_into = $2)",
    ids,
  );
  const moved = await scope.sql<{ ordinal: number }>(
    "update attempt set member_id = $3 where campaign_id = $1 and member_id = $2 returning voter_ordinal as ordinal",
    ids,
  );
  scope.touchVoters(moved.map(({ ordinal }) => ordinal));
  await membersMerged.announce(scope, twin.id, kept.id);
  await scope.sql(
    "update signature set captured_by = $3 where campaign_id = $1 and captured_by = $2",
    ids,
  );
  await scope.sql(
    `insert into assignee (campaign_id, member_id, assignment_id, kind)
     select campaign_id, $3, assignment_id, kind from assignee where campaign_id = $1 and member_id = $2
     on conflict do nothing`,
    ids,
  );
  await scope.sql(
    `update invite_use set member_id = $3 where campaign_id = $1 and member_id = $2
       and invite_id not in (select invite_id from invite_use where campaign_id = $1 and member_id = $3)`,
    ids,
  );
  // A result is taken only from someone who was handed its voter, or has held its turf.
  await scope.sql(
    `insert into handout (campaign_id, assignment_id, member_id, voter_ordinal, phone, call_id, script_version_id, handed_at)
     select campaign_id, assignment_id, $3, voter_ordinal, phone, call_id, script_version_id, handed_at
     from handout where campaign_id = $1 and member_id = $2
     on conflict do nothing`,
    ids,
  );
  await scope.sql(
    `insert into turf_holder (campaign_id, turf_id, member_id, opened_at)
     select campaign_id, turf_id, $3, opened_at from turf_holder where campaign_id = $1 and member_id = $2
     on conflict do nothing`,
    ids,
  );
  await retireMember(scope, twin.id);
  const role = outranks(twin.role, kept.role) ? twin.role : kept.role;
  const joinsEveryPhoneBank =
    twin.joinsEveryPhoneBank || kept.joinsEveryPhoneBank;
  await setRole(scope, kept.id, role);
  await recordAction(
    scope,
    kept.id,
    role === kept.role ? "change" : "role_change",
    `Merged with ${twin.displayName}, and has the ${ROLE_WORDS[role]} role`,
  );
  await scope.db
    .update(member)
    .set({ joinsEveryPhoneBank })
    .where(isThisMember(scope, kept.id));
  return { ...kept, role, joinsEveryPhoneBank };
}
