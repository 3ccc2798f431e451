import { randomInt, randomUUID } from "node:crypto";

import type { CampaignScope } from "@field/db";
import { invite, inviteCode } from "@field/db/schema/invites";
import { DAY_MS } from "@field/rules/durations";
import { CODE_ALPHABET, CODE_LENGTH } from "@field/rules/invite-code";
import { ROLE_WORDS } from "@field/rules/roles";
import { INVITE_DAYS } from "@field/validators/account-options";
import type { NewInvite } from "@field/validators/invites";

import { openWork } from "../assignments";
import { recordAction } from "../audit";
import { refuse } from "../errors";

export type Invite = typeof invite.$inferSelect;

type Terms = Pick<
  typeof invite.$inferInsert,
  | "role"
  | "assignmentIds"
  | "maxUses"
  | "uses"
  | "createdBy"
  | "returningMemberId"
>;

export async function createInvite(
  scope: CampaignScope,
  createdBy: string,
  { role, assignmentIds, maxUses }: NewInvite,
): Promise<Invite> {
  if (assignmentIds?.length) {
    const open = new Set((await openWork(scope)).map(({ id }) => id));
    if (!assignmentIds.every((id) => open.has(id)))
      throw refuse(
        "NOT_FOUND",
        "One of those assignments was not found, or is closed.",
      );
  }
  const terms = { role, assignmentIds, maxUses, createdBy };
  if (role === "volunteer") return storeInvite(scope, terms);
  await recordAction(
    scope,
    createdBy,
    "role_change",
    `Made an invite for the ${ROLE_WORDS[role]} role`,
  );
  return storeInvite(scope, { ...terms, maxUses: 1 });
}

export async function storeInvite(
  scope: CampaignScope,
  terms: Terms,
): Promise<Invite> {
  const { db, campaignId, now } = scope;
  const id = randomUUID();
  const code = await reserveCode(scope, id);
  const expiresAt = new Date(now.getTime() + INVITE_DAYS * DAY_MS);
  const [row] = await db
    .insert(invite)
    .values({ ...terms, campaignId, id, code, createdAt: now, expiresAt })
    .returning();
  return row!;
}

async function reserveCode(
  { db, campaignId }: CampaignScope,
  inviteId: string,
): Promise<string> {
  for (;;) {
    const code = Array.from(
      { length: CODE_LENGTH },
      () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
    ).join("");
    const reserved = await db
      .insert(inviteCode)
      .values({ code, campaignId, inviteId })
      .onConflictDoNothing()
      .returning();
    if (reserved.length) return code;
  }
}
