import type { RequestContext } from "../context";
import { refuse } from "../errors";
import { clientNetwork, countUse } from "../limits";
import type { Limit } from "../limits";

interface SignInLimit extends Limit {
  allowed: number;
  message: string;
}

const fromNetwork = (context: RequestContext): SignInLimit => ({
  key: `sign-in:${clientNetwork(context)}`,
  windowSeconds: 3_600,
  allowed: 300,
  message:
    "Too many sign-ins were started from this network. Try again in an hour.",
});

const forEmail = (email: string): SignInLimit[] => [
  {
    key: `email-code:${email}`,
    windowSeconds: 900,
    allowed: 5,
    message:
      "Several codes were sent to this address. Use the newest, or try again in 15 minutes.",
  },
  {
    key: `email-code-day:${email}`,
    windowSeconds: 86_400,
    allowed: 20,
    message:
      "Too many codes were sent to this address today. Use the newest, or try again tomorrow.",
  },
];

const limitsOn = (context: RequestContext, email?: string): SignInLimit[] => [
  fromNetwork(context),
  ...(email ? forEmail(email) : []),
];

export async function countSignInStart(
  context: RequestContext,
  email?: string,
): Promise<void> {
  const { database, now } = context.services;
  for (const limit of limitsOn(context, email))
    if ((await countUse(database, now(), limit)) > limit.allowed)
      throw refuse("TOO_MANY_REQUESTS", limit.message);
}

/** A sign-in that succeeds gives its count back, so a whole office on one address never meets a limit. */
export async function countSignInSuccess(
  context: RequestContext,
  email?: string,
): Promise<void> {
  const { database, now } = context.services;
  for (const limit of limitsOn(context, email))
    await countUse(database, now(), limit, -1);
}
