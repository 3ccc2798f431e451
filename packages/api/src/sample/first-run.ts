import { keyedDigest, openCodeOnlyAccount, sameSecret } from "@field/auth";

import { refuse } from "../platform/errors";
import type { Services } from "../platform/services";
import { claimFirstAccount, eraseCampaign, firstAccountId } from "../team";
import { buildSample } from "./build-sample";

const firstRunKey = ({ secretKey }: Services): string =>
  keyedDigest(secretKey, "first run", "").slice(0, 24);

/** The link that opens the sample as the first account, for as long as there is none. */
export async function firstRunLink(
  services: Services,
): Promise<string | undefined> {
  if (await firstAccountId(services.database)) return undefined;
  return `${services.settings.PUBLIC_URL}/app/start?key=${firstRunKey(services)}`;
}

export async function startFirstRun(
  services: Services,
  key: string,
): Promise<{ token: string; campaignId: string }> {
  const { database } = services;
  const used = refuse(
    "CONFLICT",
    "This link has been used. Sign in with your email, or print a new link with the server's sign-in-link command.",
  );
  if (!sameSecret(key, firstRunKey(services)))
    throw refuse(
      "NOT_FOUND",
      "This is not the link that the server printed. Copy it again from the terminal.",
    );
  if (await firstAccountId(database)) throw used;
  const { userId, token } = await openCodeOnlyAccount(database, services.now());
  const campaignId = await buildSample(services, userId);
  // Claimed last, so that a build that fails does not use the link up.
  if (await claimFirstAccount(database, userId)) return { token, campaignId };
  await eraseCampaign(services, campaignId);
  throw used;
}
