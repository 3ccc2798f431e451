import { readInvite } from "@field/rules/team/invite-code";

import type { RequestContext } from "../../platform/context";
import { refuse } from "../../platform/errors";
import { clientNetwork } from "../../platform/limits/client-network";
import { countUse, usesSoFar } from "../../platform/limits/count-use";
import { isKeyOf, storedForms } from "../../team";

/** docs/operate/sign-in.md works out the odds that these leave. */
export const WRONG_CODES = {
  fromOneAddress: { allowed: 750, windowSeconds: 86_400 },
  overall: { allowed: 3_000, windowSeconds: 86_400 },
};

export interface FoundCode {
  code: string;
  campaignId: string;
  inviteId: string;
  /** It came without its link's key. */
  isTyped: boolean;
}

/** Finds a code's invite. Without a link's key this is a guess, and is limited. */
export async function findCode(
  context: RequestContext,
  entered: { code: string; key?: string },
): Promise<FoundCode> {
  const { services } = context;
  const { code, key = entered.key } = readInvite(entered.code);
  const [row] = await services.database.prepared<
    Omit<FoundCode, "code" | "isTyped">
  >(
    `select campaign_id as "campaignId", invite_id as "inviteId" from invite_code where code in ($1, $2)`,
    storedForms(services.secretKey, code),
  );
  const isTyped = !key || !isKeyOf(services, code, key);
  if (isTyped) await judgeGuess(context, Boolean(row));
  if (!row)
    throw refuse(
      "NOT_FOUND",
      /* i18n */ "That code was not found. Check it and try again.",
    );
  return { ...row, code, isTyped };
}

/**
 * Only wrong guesses are counted, but a right one is refused past the limit too, or the reply would give it away.
 * Both are judged after the look-up, so a burst cannot slip through before its count is written.
 * An address that is over its limit adds nothing to the overall count, so it cannot lock out the rest.
 */
async function judgeGuess(
  context: RequestContext,
  isRight: boolean,
): Promise<void> {
  const { database, now } = context.services;
  const limits = [
    {
      ...WRONG_CODES.fromOneAddress,
      key: `wrong-code:${clientNetwork(context)}`,
    },
    { ...WRONG_CODES.overall, key: "wrong-code" },
  ];
  for (const limit of limits) {
    const position = isRight
      ? (await usesSoFar(database, now(), limit)) + 1
      : await countUse(database, now(), limit);
    if (position > limit.allowed)
      throw refuse(
        "TOO_MANY_REQUESTS",
        /* i18n */ "Too many wrong codes were tried. Scan the invite's QR code or open its link instead.",
      );
  }
}
