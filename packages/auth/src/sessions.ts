import { randomUUID } from "node:crypto";

import type { Queries } from "@field/db";

import { randomSecret } from "./secrets";

/** A campaign season. Opening the app starts it again. */
export const SESSION_SECONDS = 365 * 86_400;

export interface OpenedSession {
  userId: string;
  token: string;
}

const expiryFrom = (now: Date): Date =>
  new Date(now.getTime() + SESSION_SECONDS * 1000);

/** better-auth requires a unique address, and `.invalid` can never receive mail. */
export const placeholderEmail = (userId: string): string =>
  `${userId}@no-email.invalid`;

export async function openSession(
  queries: Queries,
  now: Date,
  userId: string,
  joinRequest?: string,
): Promise<OpenedSession> {
  const token = randomSecret();
  await queries.prepared(
    `insert into auth_session (id, user_id, token, expires_at, join_request, created_at, updated_at)
     values ($1, $2, $3, $4, $5, $6, $6)`,
    [randomUUID(), userId, token, expiryFrom(now), joinRequest, now],
  );
  return { userId, token };
}

/**
 * An account with no email, and its session. better-auth's anonymous sign-in cannot share the
 * caller's transaction, so a refused join would leave an account behind.
 */
export async function openCodeOnlyAccount(
  queries: Queries,
  now: Date,
  joinRequest?: string,
): Promise<OpenedSession> {
  const userId = randomUUID();
  await queries.prepared(
    "insert into auth_user (id, name, email, is_anonymous, created_at, updated_at) values ($1, '', $2, true, $3, $3)",
    [userId, placeholderEmail(userId), now],
  );
  return openSession(queries, now, userId, joinRequest);
}

/** Writes at most once a day. */
export async function renewSession(
  queries: Queries,
  now: Date,
  token: string,
): Promise<void> {
  await queries.prepared(
    "update auth_session set expires_at = $2, updated_at = $3 where token = $1 and expires_at < $2::timestamptz - interval '1 day'",
    [token, expiryFrom(now), now],
  );
}
