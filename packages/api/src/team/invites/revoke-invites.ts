import { and, eq, isNotNull, isNull, lt, ne, or } from "drizzle-orm";
import type { SQL } from "drizzle-orm";

import type { CampaignScope } from "@field/db";
import { invite } from "@field/db/schema/team/invites";
import { ROLE_WORDS } from "@field/rules/team/roles";

import { found } from "../../platform/errors";
import { recordAction } from "../audit/record-action";

export async function revokeInvite(
  scope: CampaignScope,
  actorId: string,
  id: string,
): Promise<void> {
  const { db, campaignId, now } = scope;
  const isThisInvite = and(
    eq(invite.campaignId, campaignId),
    eq(invite.id, id),
  );
  const [row] = await db.select().from(invite).where(isThisInvite);
  const { code, role, revokedAt } = found(row, "invite");
  if (revokedAt) return;
  await db.update(invite).set({ revokedAt: now }).where(isThisInvite);
  await recordAction(
    scope,
    actorId,
    "change",
    code
      ? `Revoked invite ${code}`
      : `Revoked an invite for the ${ROLE_WORDS[role]} role`,
  );
}

/** Revokes every unused code that opens more than a new volunteer's place: admin and finance invites, and return codes. */
export function revokePersonalCodes(scope: CampaignScope): Promise<void> {
  return revokeUnused(
    scope,
    or(ne(invite.role, "volunteer"), isNotNull(invite.returningMemberId)),
  );
}

export async function revokeUnused(
  { db, campaignId, now }: CampaignScope,
  which: SQL | undefined,
): Promise<void> {
  await db
    .update(invite)
    .set({ revokedAt: now })
    .where(
      and(
        eq(invite.campaignId, campaignId),
        isNull(invite.revokedAt),
        lt(invite.uses, invite.maxUses),
        which,
      ),
    );
}
