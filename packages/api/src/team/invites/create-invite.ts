import type { CampaignScope } from "@field/db";
import { invite } from "@field/db/schema/team/invites";
import { DAY_MS } from "@field/rules/platform/durations";
import { ROLE_WORDS } from "@field/rules/team/roles";
import { INVITE_DAYS } from "@field/validators/team/account-options";
import type { NewInvite } from "@field/validators/team/invites";

import { refuse } from "../../platform/errors";
import { openWork } from "../assignments/member-assignments";
import { recordAction } from "../audit/record-action";
import { reserveCode } from "./invite-codes";

export type Invite = typeof invite.$inferSelect & { code: string };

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
  secretKey: string,
  createdBy: string,
  { role, assignmentIds, maxUses }: NewInvite,
): Promise<Invite> {
  await requireOpenWork(scope, assignmentIds);
  const terms = { role, assignmentIds, maxUses, createdBy };
  if (role === "volunteer") return storeInvite(scope, secretKey, terms);
  await recordAction(
    scope,
    createdBy,
    "role_change",
    `Made an invite for the ${ROLE_WORDS[role]} role`,
  );
  return storeInvite(scope, secretKey, { ...terms, maxUses: 1 });
}

export async function requireOpenWork(
  scope: CampaignScope,
  assignmentIds: string[] = [],
): Promise<void> {
  if (!assignmentIds.length) return;
  const open = new Set((await openWork(scope)).map(({ id }) => id));
  if (!assignmentIds.every((id) => open.has(id)))
    throw refuse(
      "NOT_FOUND",
      "One of those assignments was not found, or is closed.",
    );
}

export async function storeInvite(
  scope: CampaignScope,
  secretKey: string,
  terms: Terms,
): Promise<Invite> {
  const { db, campaignId, now } = scope;
  const isPersonal =
    terms.role !== "volunteer" || Boolean(terms.returningMemberId);
  const { id, code } = await reserveCode(scope, secretKey, isPersonal);
  const expiresAt = new Date(now.getTime() + INVITE_DAYS * DAY_MS);
  const [row] = await db
    .insert(invite)
    .values({
      ...terms,
      campaignId,
      id,
      code: isPersonal ? null : code,
      createdAt: now,
      expiresAt,
    })
    .returning();
  return { ...row!, code };
}
