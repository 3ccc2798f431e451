import { randomUUID } from "node:crypto";

import type { Queries } from "@field/db";

import { keyedDigest, randomSecret, secretHash } from "./secrets";

/** A campaign season. Opening the app starts it again. */
const SESSION_SECONDS = 365 * 86_400;

const USER_AGENT_LENGTH = 300;

export interface OpenedSession {
  userId: string;
  token: string;
}

export interface SessionOrigin {
  userAgent?: string;
  /** The secret of the join request that asked, with which `repeatSession` gives the token again. */
  joinRequest?: string;
}

const joinToken = (joinRequest: string, sessionId: string): string =>
  keyedDigest(joinRequest, "session", sessionId);

const expiryFrom = (now: Date): Date =>
  new Date(now.getTime() + SESSION_SECONDS * 1000);

/** better-auth requires a unique address, and `.invalid` can never receive mail. */
export const placeholderEmail = (userId: string): string =>
  `${userId}@no-email.invalid`;

export async function openSession(
  queries: Queries,
  now: Date,
  userId: string,
  { userAgent, joinRequest }: SessionOrigin = {},
): Promise<OpenedSession> {
  const id = randomUUID();
  const token = joinRequest ? joinToken(joinRequest, id) : randomSecret();
  await queries.prepared(
    `insert into auth_session (id, user_id, token_hash, expires_at, join_request, user_agent, created_at, updated_at)
     values ($1, $2, $3, $4, $5, left($6, ${USER_AGENT_LENGTH}), $7, $7)`,
    [
      id,
      userId,
      secretHash(token),
      expiryFrom(now),
      joinRequest && secretHash(joinRequest),
      userAgent,
      now,
    ],
  );
  return { userId, token };
}

/** The session that this join request opened, if it did so after `since`. */
export async function repeatSession(
  queries: Queries,
  since: Date,
  joinRequest: string,
): Promise<OpenedSession | undefined> {
  const [session] = await queries.prepared<{ id: string; userId: string }>(
    `select id, user_id as "userId" from auth_session where join_request = $1 and created_at > $2`,
    [secretHash(joinRequest), since],
  );
  return (
    session && {
      userId: session.userId,
      token: joinToken(joinRequest, session.id),
    }
  );
}

/**
 * An account with no email, and its session. better-auth's anonymous sign-in cannot share the
 * caller's transaction, so a refused join would leave an account behind.
 */
export async function openCodeOnlyAccount(
  queries: Queries,
  now: Date,
  origin?: SessionOrigin,
): Promise<OpenedSession> {
  const userId = randomUUID();
  await queries.prepared(
    "insert into auth_user (id, name, email, is_anonymous, created_at, updated_at) values ($1, '', $2, true, $3, $3)",
    [userId, placeholderEmail(userId), now],
  );
  return openSession(queries, now, userId, origin);
}

/** Notes that the app was opened, at most every five minutes. */
export async function renewSession(
  queries: Queries,
  now: Date,
  sessionId: string,
  userAgent: string | undefined,
): Promise<void> {
  await queries.prepared(
    `update auth_session
     set expires_at = greatest(expires_at, $2), updated_at = $3, user_agent = coalesce(user_agent, left($4, ${USER_AGENT_LENGTH}))
     where id = $1 and updated_at < $3::timestamptz - interval '5 minutes'`,
    [sessionId, expiryFrom(now), now, userAgent],
  );
}
