import { createHash } from "node:crypto";
import { jwtVerify } from "jose";
import { LRUCache } from "lru-cache";
import type { JWKPublicKey } from "plaid";

import { sameSecret } from "@field/auth";

import type { RequestContext } from "../../../platform/context";
import { refuse } from "../../../platform/errors";
import { clientNetwork } from "../../../platform/limits/client-network";
import { countUse } from "../../../platform/limits/count-use";
import { perServer } from "../../../platform/services";
import { askPlaid } from "./client";

const KEY_LOOKUPS_A_MINUTE = 20;

// Forgotten after an hour, so that a key's expiry is noticed.
const keysOf = perServer(
  () => new LRUCache<string, JWKPublicKey>({ max: 50, ttl: 3_600_000 }),
);

async function signingKey(
  context: RequestContext,
  key_id = "",
): Promise<JWKPublicKey> {
  const { services } = context;
  const keys = keysOf(services);
  if (!keys.has(key_id)) {
    // Anyone can name a key, and each look-up spends the campaign's allowance at Plaid.
    const limit = {
      key: `plaid-key:${clientNetwork(context)}`,
      windowSeconds: 60,
    };
    if (
      (await countUse(services.database, services.now(), limit)) >
      KEY_LOOKUPS_A_MINUTE
    )
      throw new Error("Too many unknown keys.");
    keys.set(
      key_id,
      (
        await askPlaid(services.settings, (plaid, options) =>
          plaid.webhookVerificationKeyGet({ key_id }, options),
        )
      ).key,
    );
  }
  const key = keys.get(key_id)!;
  if (key.expired_at) throw new Error("The key has expired.");
  return key;
}

/** The request's body, if Plaid signed exactly these bytes within the last five minutes. */
export async function verifiedBody(context: RequestContext): Promise<Buffer> {
  const body = await context.rawBody();
  const signed = await jwtVerify(
    String(context.request.headers["plaid-verification"]),
    ({ kid }) => signingKey(context, kid),
    {
      algorithms: ["ES256"],
      maxTokenAge: "5 minutes",
      clockTolerance: "5 seconds",
      currentDate: context.services.now(),
    },
  ).catch(() => null);
  if (
    !signed ||
    !sameSecret(
      String(signed.payload.request_body_sha256),
      createHash("sha256").update(body).digest("hex"),
    )
  )
    throw refuse(
      "UNAUTHORIZED",
      "The webhook's signature could not be verified.",
    );
  return body;
}
