import { eq } from "drizzle-orm";

// Single-use links that sign a device in. A signed-in device makes one for its own account, and the operator for any.
import {
  issueTicket,
  openSession,
  OPERATOR_KEY_MINUTES,
  readOperatorKey,
  redeemTicket,
  signOperatorKey,
  TICKET_MS,
} from "@field/auth";
import type { OperatorKey } from "@field/auth";
import { session } from "@field/db/schema/team/accounts";

import type { RequestContext } from "../../platform/context";
import { refuse } from "../../platform/errors";
import { countUse } from "../../platform/limits/count-use";
import { changedIn, rooms } from "../../platform/live";
import type { Services } from "../../platform/services";
import { findAccount } from "./find-account";

const linkWith = (publicUrl: string, key: string): string =>
  `${publicUrl}/app/sign-in-link?key=${key}`;

export async function operatorLink(
  {
    settings,
    secretKey,
    now,
  }: Pick<Services, "settings" | "secretKey" | "now">,
  who?: string,
): Promise<{ url: string; minutes: number }> {
  const key = await signOperatorKey(secretKey, now(), who);
  return {
    url: linkWith(settings.PUBLIC_URL, key),
    minutes: OPERATOR_KEY_MINUTES,
  };
}

export async function deviceLink(
  { database, settings, now }: Services,
  sessionId: string,
): Promise<{ url: string; expiresAt: string }> {
  const key = await issueTicket(database, now(), "device", { sessionId });
  return {
    url: linkWith(settings.PUBLIC_URL, key),
    expiresAt: new Date(now().getTime() + TICKET_MS).toISOString(),
  };
}

export async function signInWithLink(
  { services, request }: RequestContext,
  key: string,
): Promise<{ token: string }> {
  const { database, secretKey, now } = services;
  const operatorKey = await readOperatorKey(secretKey, now(), key);
  const userId = await (operatorKey
    ? spendOperatorKey(services, operatorKey)
    : spendDeviceKey(services, key));
  if (!userId)
    throw refuse(
      "BAD_REQUEST",
      /* i18n */ "This link was already used, has expired or is incomplete. Get a new one.",
    );
  const { token } = await openSession(database, now(), userId, {
    userAgent: request.headers["user-agent"],
  });
  changedIn(database, rooms.user(userId), "devices");
  return { token };
}

async function spendOperatorKey(
  services: Services,
  { id, who }: OperatorKey,
): Promise<string | undefined> {
  const userId = await findAccount(services, who);
  const uses = await countUse(services.database, services.now(), {
    key: `operator-key:${id}`,
    windowSeconds: 86_400,
  });
  return uses === 1 ? userId : undefined;
}

/** It ends with the session that made it, so that a lost phone keeps no way back in. */
async function spendDeviceKey(
  { database, now }: Services,
  key: string,
): Promise<string | undefined> {
  const ticket = await redeemTicket<{ sessionId: string }>(
    database,
    now(),
    "device",
    key,
  );
  if (!ticket) return undefined;
  const [maker] = await database.db
    .select({ userId: session.userId })
    .from(session)
    .where(eq(session.id, ticket.sessionId));
  return maker?.userId;
}
