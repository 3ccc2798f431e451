// A sign-in that succeeds gives its counts back, so a whole office on one address never meets a limit.
import { keyedDigest } from "@field/auth";

import type { RequestContext } from "../../platform/context";
import { refuse } from "../../platform/errors";
import { clientNetwork } from "../../platform/limits/client-network";
import { countUse, usesSoFar } from "../../platform/limits/count-use";
import type { Limit } from "../../platform/limits/count-use";
import type { Services } from "../../platform/services";

const DAY_SECONDS = 86_400;
/** An email's later codes are longer, so that more of them barely help a guesser. */
const SHORT_CODES_A_DAY = 15;
const CODES_A_DAY = 200;

interface SignInLimit extends Limit {
  allowed: number;
  message: string;
}

const fromNetwork = (context: RequestContext): SignInLimit => ({
  key: `sign-in:${clientNetwork(context)}`,
  windowSeconds: 3_600,
  allowed: 300,
  message:
    /* i18n */ "Too many sign-ins were started from this network. Try again in an hour.",
});

const forAsker = (asker: string): SignInLimit[] => [
  {
    key: `email-code:${asker}`,
    windowSeconds: 900,
    allowed: 5,
    message:
      /* i18n */ "Several codes were sent to this address. Use the newest, or try again in 15 minutes.",
  },
  {
    key: `email-code-day:${asker}`,
    windowSeconds: DAY_SECONDS,
    allowed: 20,
    message:
      /* i18n */ "Too many codes were sent to this address today. Use the newest, or try again tomorrow.",
  },
];

const forEmail = (email: string): Limit => ({
  key: `email-codes-sent:${email}`,
  windowSeconds: DAY_SECONDS,
});

const successesOf = (asker: string): Limit => ({
  key: `email-code-used:${asker}`,
  windowSeconds: 365 * DAY_SECONDS,
});

async function take(
  { database, now }: Services,
  limit: SignInLimit,
): Promise<void> {
  if ((await countUse(database, now(), limit)) > limit.allowed)
    throw refuse("TOO_MANY_REQUESTS", limit.message);
}

async function giveBack(
  { database, now }: Services,
  limit: Limit,
): Promise<void> {
  await countUse(database, now(), limit, -1);
}

export function countSignInStart(context: RequestContext): Promise<void> {
  return take(context.services, fromNetwork(context));
}

export function countSignInSuccess(context: RequestContext): Promise<void> {
  return giveBack(context.services, fromNetwork(context));
}

/** Stands for this network asking for this email's codes. Nobody elsewhere can work it out. */
export function askerOf(context: RequestContext, email: string): string {
  return keyedDigest(
    context.services.secretKey,
    "email-code-asker",
    `${clientNetwork(context)} ${email}`,
  );
}

/** Counts a code, and says how many digits it needs. */
export async function countEmailCode(
  context: RequestContext,
  email: string,
  asker: string,
): Promise<number> {
  const { services } = context;
  const { database, now } = services;
  await countSignInStart(context);
  for (const limit of forAsker(asker)) await take(services, limit);
  const sent = await countUse(database, now(), forEmail(email));
  if (
    sent > CODES_A_DAY &&
    !(await usesSoFar(database, now(), successesOf(asker)))
  )
    throw refuse(
      "TOO_MANY_REQUESTS",
      /* i18n */ "Too many codes were sent to this address today. Ask from a network where you have signed in before, or try again tomorrow.",
    );
  return sent > SHORT_CODES_A_DAY ? 8 : 6;
}

export async function countEmailCodeUsed(
  context: RequestContext,
  email: string,
  asker: string,
): Promise<void> {
  const { services } = context;
  await countSignInSuccess(context);
  for (const limit of [...forAsker(asker), forEmail(email)])
    await giveBack(services, limit);
  await countUse(services.database, services.now(), successesOf(asker));
}
