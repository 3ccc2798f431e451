import { betterAuth } from "better-auth";
import { drizzleAdapter } from "better-auth/adapters/drizzle";
import { isAPIError } from "better-auth/api";
import { emailOTP } from "better-auth/plugins/email-otp";
import { eq } from "drizzle-orm";

import type { Queries } from "@field/db";
import {
  account,
  session,
  user,
  verification,
} from "@field/db/schema/accounts";

import { keyedDigest } from "./secrets";

export const EMAIL_CODE_MINUTES = 10;

export interface EmailCodes {
  /** Makes a code, which the caller delivers. It replaces any earlier one. */
  issue: (email: string) => Promise<string>;
  redeem: (
    email: string,
    code: string,
  ) => Promise<{ userId: string } | { refusal: "wrong" | "spent" }>;
}

/** Sign-in by email code. better-auth's own HTTP handler is never mounted, so the API's limits cannot be bypassed. */
export function emailCodes(
  { db }: Queries,
  secretKey: string,
  publicUrl: string,
): EmailCodes {
  const { api } = betterAuth({
    baseURL: publicUrl,
    secret: secretKey,
    database: drizzleAdapter(db, {
      provider: "pg",
      schema: { account, session, user, verification },
    }),
    session: { fields: { token: "tokenHash" } },
    logger: { disabled: true },
    telemetry: { enabled: false },
    plugins: [
      emailOTP({
        expiresIn: EMAIL_CODE_MINUTES * 60,
        allowedAttempts: 3,
        // A plain hash of six digits is reversed by trying them all.
        storeOTP: {
          hash: (code) =>
            Promise.resolve(keyedDigest(secretKey, "email-code", code)),
        },
        // Never called: better-auth's sender hides a mail failure, which the user has to hear about.
        sendVerificationOTP: () => Promise.resolve(),
      }),
    ],
  });
  return {
    issue: (email) =>
      api.createVerificationOTP({ body: { email, type: "sign-in" } }),
    redeem: async (email, otp) => {
      try {
        const signedIn = await api.signInEmailOTP({ body: { email, otp } });
        // better-auth stores its token unhashed, so its session opens nothing. The caller makes one.
        await db.delete(session).where(eq(session.tokenHash, signedIn.token));
        return { userId: signedIn.user.id };
      } catch (error) {
        if (!isAPIError(error) || error.statusCode >= 500) throw error;
        return {
          refusal: error.body?.code === "INVALID_OTP" ? "wrong" : "spent",
        };
      }
    },
  };
}
