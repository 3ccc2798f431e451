import { AsyncLocalStorage } from "node:async_hooks";
import { betterAuth } from "better-auth";
import { drizzleAdapter } from "better-auth/adapters/drizzle";
import { isAPIError } from "better-auth/api";
import { generateRandomString } from "better-auth/crypto";
import { emailOTP } from "better-auth/plugins/email-otp";
import { eq } from "drizzle-orm";

import type { Queries } from "@field/db";
import {
  account,
  session,
  user,
  verification,
} from "@field/db/schema/team/accounts";

import { keyedDigest } from "./secrets";

export const EMAIL_CODE_MINUTES = 10;

/** better-auth keeps one code for an email, and passes its hooks nothing of the call that they serve. */
const thisCall = new AsyncLocalStorage<{ asker: string; digits?: number }>();

/** Each asker has a code of their own for an email, which no other can replace, try or spend. */
export interface EmailCodes {
  /** Makes a code, which the caller delivers. It replaces the asker's earlier one. */
  issue: (email: string, asker: string, digits: number) => Promise<string>;
  redeem: (
    email: string,
    asker: string,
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
    verification: {
      storeIdentifier: {
        hash: (identifier) =>
          Promise.resolve(
            `${keyedDigest(secretKey, "email-code-slot", thisCall.getStore()!.asker)} ${identifier}`,
          ),
      },
    },
    logger: { disabled: true },
    telemetry: { enabled: false },
    plugins: [
      emailOTP({
        expiresIn: EMAIL_CODE_MINUTES * 60,
        allowedAttempts: 3,
        generateOTP: () =>
          generateRandomString(thisCall.getStore()!.digits!, "0-9"),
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
    issue: (email, asker, digits) =>
      thisCall.run({ asker, digits }, () =>
        api.createVerificationOTP({ body: { email, type: "sign-in" } }),
      ),
    redeem: async (email, asker, otp) => {
      try {
        const signedIn = await thisCall.run({ asker }, () =>
          api.signInEmailOTP({ body: { email, otp } }),
        );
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
