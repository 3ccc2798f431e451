import { createHash } from "node:crypto";

import { randomSecret, sameSecret } from "@field/auth";
import type { CampaignScope } from "@field/db";
import type { Settings } from "@field/env";
import type {
  ActBlueHook,
  ActBlueWebhooks,
} from "@field/validators/fundraising/integrations";

import { refuse } from "../../../platform/errors";
import { readActBlue, saveActBlue } from "./connection";

// The password is long and random, so a plain hash is enough, and it outlives a change of the server's key.
const digestOf = (login: string | Buffer): string =>
  createHash("sha256").update(login).digest("hex");

/** Makes the login that ActBlue will send, in place of any earlier one. It is shown this once. */
export async function issueWebhookLogin(
  scope: CampaignScope,
  { PUBLIC_URL }: Settings,
): Promise<ActBlueWebhooks> {
  const [username, password] = [
    `campaign-${scope.campaignId.slice(0, 8)}`,
    randomSecret(),
  ];
  await saveActBlue(scope, {
    webhookDigest: digestOf(`${username}:${password}`),
  });
  const url = (hook: ActBlueHook): string =>
    `${PUBLIC_URL}/webhooks/actblue/${scope.campaignId}/${hook}`;
  return {
    username,
    password,
    webhookUrls: {
      donation: url("donation"),
      refund: url("refund"),
      cancellation: url("cancellation"),
    },
  };
}

export async function checkWebhookLogin(
  scope: CampaignScope,
  authorization = "",
): Promise<void> {
  const given = Buffer.from(
    /^Basic (\S+)$/i.exec(authorization)?.[1] ?? "",
    "base64",
  );
  const expected = (await readActBlue(scope))?.webhookDigest;
  if (!expected || !sameSecret(digestOf(given), expected))
    throw refuse(
      "UNAUTHORIZED",
      "The webhook's username or password is wrong.",
    );
}
