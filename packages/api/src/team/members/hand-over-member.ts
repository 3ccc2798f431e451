import { eq, getTableColumns, notInArray, or, sql } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import { union } from "es-toolkit";

import { ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import { attempt } from "@field/db/schema/contacts/attempts";
import { turfHolder } from "@field/db/schema/doors/turfs";
import { signature } from "@field/db/schema/petitions/petitions";
import { handout } from "@field/db/schema/phone/banks";
import { userCampaign } from "@field/db/schema/team/accounts";
import { assignee } from "@field/db/schema/team/assignments";
import { member } from "@field/db/schema/team/campaigns";
import { inviteUse } from "@field/db/schema/team/invites";
import { outranks, ROLE_WORDS } from "@field/rules/team/roles";

import { found } from "../../platform/errors";
import { endWindows, rooms } from "../../platform/live";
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
  endWindows(scope, rooms.member(memberId));
  return { ...moving, userId };
}

/** One person joined twice. The member that stays gets the other's calls, doors, signatures, work and invites, and the higher role. */
async function mergeMembers(
  scope: CampaignScope,
  twin: Member,
  kept: Member,
): Promise<Member> {
  const copyToKept = (
    table: PgTable & Record<"campaignId" | "memberId", PgColumn>,
  ): Promise<unknown> =>
    scope.db
      .insert<PgTable>(table)
      .select(
        scope.db
          .select({
            ...getTableColumns<PgTable>(table),
            memberId: sql`${kept.id}::uuid`.as("member_id"),
          })
          .from(table)
          .where(ofCampaign(scope, table, eq(table.memberId, twin.id))),
      )
      .onConflictDoNothing();
  // First, because the twin's row lock waits out an upload that is under way.
  await scope.db
    .update(member)
    .set({ mergedInto: kept.id })
    .where(
      ofCampaign(
        scope,
        member,
        or(eq(member.id, twin.id), eq(member.mergedInto, twin.id)),
      ),
    );
  const moved = await scope.db
    .update(attempt)
    .set({ memberId: kept.id })
    .where(ofCampaign(scope, attempt, eq(attempt.memberId, twin.id)))
    .returning({ ordinal: attempt.voterOrdinal });
  scope.touchVoters(moved.map(({ ordinal }) => ordinal));
  await membersMerged.announce(scope, twin.id, kept.id);
  await scope.db
    .update(signature)
    .set({ capturedBy: kept.id })
    .where(ofCampaign(scope, signature, eq(signature.capturedBy, twin.id)));
  await copyToKept(assignee);
  await scope.db
    .update(inviteUse)
    .set({ memberId: kept.id })
    .where(
      ofCampaign(
        scope,
        inviteUse,
        eq(inviteUse.memberId, twin.id),
        notInArray(
          inviteUse.inviteId,
          scope.db
            .select({ inviteId: inviteUse.inviteId })
            .from(inviteUse)
            .where(
              ofCampaign(scope, inviteUse, eq(inviteUse.memberId, kept.id)),
            ),
        ),
      ),
    );
  // A result is taken only from someone who was handed its voter, or has held its turf.
  await copyToKept(handout);
  await copyToKept(turfHolder);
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
    .set({
      joinsEveryPhoneBank,
      languages: kept.languages
        ? union(kept.languages, twin.languages ?? [])
        : twin.languages,
      mobile: kept.mobile ?? twin.mobile,
      contactEmail: kept.contactEmail ?? twin.contactEmail,
      contactAskedAt: kept.contactAskedAt ?? twin.contactAskedAt,
    })
    .where(isThisMember(scope, kept.id));
  return { ...kept, role, joinsEveryPhoneBank };
}
