import type { CampaignScope } from "@field/db";

import { refuse } from "../errors";
import { countUse } from "./count-use";

export const HOURLY_CAPTURES = {
  signatures: 600,
  bytes: 20 * 2 ** 20,
} as const;

const WORDS = {
  signatures: `${HOURLY_CAPTURES.signatures} signatures`,
  bytes: `${HOURLY_CAPTURES.bytes / 2 ** 20} MB of signatures and notes`,
};

/** Counts what the transaction stores against the member's hour. The refusal is a 429, so the device keeps its backlog and tries again. */
export async function limitCaptures(
  scope: CampaignScope,
  memberId: string,
  kind: keyof typeof HOURLY_CAPTURES,
  amount: number,
): Promise<void> {
  if (!amount) return;
  const limit = { key: `${kind}:${memberId}`, windowSeconds: 3_600 };
  if ((await countUse(scope, scope.now, limit, amount)) > HOURLY_CAPTURES[kind])
    throw refuse(
      "TOO_MANY_REQUESTS",
      /* i18n */ `One person can upload ${WORDS[kind]} an hour. Send the rest later.`,
    );
}
