// Signed rather than stored, so that a command can make one while a running server holds the embedded database.
import { randomUUID } from "node:crypto";
import { jwtVerify, SignJWT } from "jose";

import { keyedDigest } from "./secrets";

export const OPERATOR_KEY_MINUTES = 60;

export interface OperatorKey {
  id: string;
  /** As the operator typed it. Left out, the first account. */
  who?: string;
}

const signingKey = (secretKey: string): Buffer =>
  Buffer.from(keyedDigest(secretKey, "operator key", ""), "hex");

export function signOperatorKey(
  secretKey: string,
  now: Date,
  who?: string,
): Promise<string> {
  return new SignJWT({ id: randomUUID(), who })
    .setProtectedHeader({ alg: "HS256" })
    .setExpirationTime(new Date(now.getTime() + OPERATOR_KEY_MINUTES * 60_000))
    .sign(signingKey(secretKey));
}

/** What the key says, unless it is forged or has expired. */
export function readOperatorKey(
  secretKey: string,
  now: Date,
  key: string,
): Promise<OperatorKey | undefined> {
  return jwtVerify<OperatorKey>(key, signingKey(secretKey), {
    algorithms: ["HS256"],
    currentDate: now,
  }).then(
    ({ payload }) => payload,
    () => undefined,
  );
}
