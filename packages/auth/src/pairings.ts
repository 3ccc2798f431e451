// A key that lets one phone dial for one session, and do nothing else.
import { randomUUID } from "node:crypto";
import { and, eq, gt } from "drizzle-orm";

import type { Queries } from "@field/db";
import {
  session,
  userCampaign,
  verification,
} from "@field/db/schema/team/accounts";

import { randomSecret, secretHash } from "./secrets";

const PAIRING_MS = 12 * 3_600_000;

interface Paired {
  id: string;
  sessionId: string;
  memberId: string;
}

export type Pairing = Paired & typeof userCampaign.$inferSelect;

const rowOf = (sessionId: string): string => `pairing:${sessionId}`;
const identifierOf = (key: string): string => `pairing:${secretHash(key)}`;

/** Ends the session's earlier pairing, if it has one. */
export async function startPairing(
  { db }: Queries,
  now: Date,
  owner: Omit<Paired, "id">,
): Promise<{ id: string; key: string; expiresAt: Date }> {
  const [id, key] = [randomUUID(), randomSecret()];
  const row = {
    identifier: identifierOf(key),
    value: JSON.stringify({ id, ...owner }),
    expiresAt: new Date(now.getTime() + PAIRING_MS),
  };
  await db
    .insert(verification)
    .values({ id: rowOf(owner.sessionId), ...row })
    .onConflictDoUpdate({ target: verification.id, set: row });
  return { id, key, expiresAt: row.expiresAt };
}

export async function endPairing(
  { db }: Queries,
  sessionId: string,
): Promise<void> {
  await db.delete(verification).where(eq(verification.id, rowOf(sessionId)));
}

/** A key stops working with its session or membership. */
export async function findPairing(
  { db }: Queries,
  now: Date,
  key: string,
): Promise<Pairing | undefined> {
  const [row] = await db
    .select({ value: verification.value })
    .from(verification)
    .where(
      and(
        eq(verification.identifier, identifierOf(key)),
        gt(verification.expiresAt, now),
      ),
    );
  if (!row) return undefined;
  const paired = JSON.parse(row.value) as Paired;
  const [owner] = await db
    .select({ membership: userCampaign })
    .from(session)
    .innerJoin(userCampaign, eq(userCampaign.userId, session.userId))
    .where(
      and(
        eq(session.id, paired.sessionId),
        gt(session.expiresAt, now),
        eq(userCampaign.memberId, paired.memberId),
      ),
    );
  return owner && { ...paired, ...owner.membership };
}
