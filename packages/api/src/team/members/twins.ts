import { sql } from "drizzle-orm";

import type { CampaignScope } from "@field/db";
import { member } from "@field/db/schema/team/campaigns";
import { mayBeMergedAway } from "@field/rules/team/likely-twins";
import type { MemberPair } from "@field/validators/team/accounts";

import { found, refuse } from "../../platform/errors";
import { recordAction } from "../audit/record-action";
import { needsReturnCode } from "../invites/return-code";
import { handOverMember } from "./hand-over-member";
import { dropUnusedAccount } from "./retire-member";
import { currentMember, isThisMember, lockTeam } from "./team";
import type { Member } from "./team";

async function lockPair(
  scope: CampaignScope,
  { id, twinId }: MemberPair,
): Promise<[kept: Member, twin: Member]> {
  await lockTeam(scope);
  const kept = found(await currentMember(scope, { id }), "member");
  const twin = found(await currentMember(scope, { id: twinId }), "member");
  if (kept.id === twin.id)
    throw refuse("BAD_REQUEST", "Choose two different members.");
  return [kept, twin];
}

export async function mergeTwins(
  scope: CampaignScope,
  actorId: string,
  pair: MemberPair,
): Promise<void> {
  const [kept, twin] = await lockPair(scope, pair);
  const codeOnly = await needsReturnCode(scope, twin);
  if (!kept.userId || !mayBeMergedAway({ role: twin.role, codeOnly }))
    throw refuse(
      "CONFLICT",
      "Only a volunteer who joined by code, and cannot sign in, can be merged into another member.",
    );
  await handOverMember(scope, twin.id, kept.userId, "existing");
  await dropUnusedAccount(scope, twin.userId);
  await recordAction(
    scope,
    actorId,
    "change",
    `Merged ${twin.displayName} into ${kept.displayName}`,
  );
}

export async function tellTwinsApart(
  scope: CampaignScope,
  pair: MemberPair,
): Promise<void> {
  const [kept, twin] = await lockPair(scope, pair);
  for (const [one, other] of [
    [kept, twin],
    [twin, kept],
  ] as const)
    await scope.db
      .update(member)
      .set({ notTwinOf: sql`${member.notTwinOf} || ${other.id}::uuid` })
      .where(isThisMember(scope, one.id));
}
