import { betterAuth } from "better-auth";
import { drizzleAdapter } from "better-auth/adapters/drizzle";
import { isAPIError } from "better-auth/api";
import { emailOTP } from "better-auth/plugins/email-otp";

import type { Queries } from "@field/db";
import {
  account,
  session,
  user,
  verification,
} from "@field/db/schema/accounts";

import { keyedDigest } from "./secrets";
import { SESSION_SECONDS } from "./sessions";
import type { OpenedSession } from "./sessions";

export const EMAIL_CODE_MINUTES = 10;

export interface EmailCodes {
  /** Makes a code, which the caller delivers. It replaces any earlier one. */
  issue: (email: string) => Promise<string>;
  redeem: (
    email: string,
    code: string,
  ) => Promise<OpenedSession | { refusal: "wrong" | "spent" }>;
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
    session: { expiresIn: SESSION_SECONDS },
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
        return { userId: signedIn.user.id, token: signedIn.token };
      } catch (error) {
        if (!isAPIError(error) || error.statusCode >= 500) throw error;
        return {
          refusal: error.body?.code === "INVALID_OTP" ? "wrong" : "spent",
        };
      }
    },
  };
}
