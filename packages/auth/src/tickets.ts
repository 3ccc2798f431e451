import { randomUUID } from "node:crypto";
import { and, eq, gt } from "drizzle-orm";

import type { Queries } from "@field/db";
import { verification } from "@field/db/schema/team/accounts";

import { randomSecret, secretHash } from "./secrets";

export const TICKET_MS = 10 * 60_000;

const identifierOf = (kind: string, ticket: string): string =>
  `${kind}:${secretHash(ticket)}`;

/** A secret that can be exchanged for `content` once, within ten minutes. */
export async function issueTicket(
  { db }: Queries,
  now: Date,
  kind: string,
  content: object,
): Promise<string> {
  const ticket = randomSecret();
  await db.insert(verification).values({
    id: randomUUID(),
    identifier: identifierOf(kind, ticket),
    value: JSON.stringify(content),
    expiresAt: new Date(now.getTime() + TICKET_MS),
  });
  return ticket;
}

export async function redeemTicket<Content>(
  { db }: Queries,
  now: Date,
  kind: string,
  ticket: string,
): Promise<Content | undefined> {
  const [row] = await db
    .delete(verification)
    .where(
      and(
        eq(verification.identifier, identifierOf(kind, ticket)),
        gt(verification.expiresAt, now),
      ),
    )
    .returning({ value: verification.value });
  return row && (JSON.parse(row.value) as Content);
}
