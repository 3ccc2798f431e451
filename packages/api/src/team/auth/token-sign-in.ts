import type { z } from "zod";

import { accountForIdentity, issueTicket, redeemTicket } from "@field/auth";
import type { SignInProvider } from "@field/validators/team/account-options";
import type { idTokenSchema, SignedIn } from "@field/validators/team/accounts";

import type { RequestContext } from "../../platform/context";
import { logFailure, refuse } from "../../platform/errors";
import { completeSignIn } from "./complete-sign-in";
import { providerFailure, providerNamed } from "./providers";
import { countSignInStart, countSignInSuccess } from "./sign-in-limits";

export const tookTooLong = (): Error =>
  refuse(
    "BAD_REQUEST",
    /* i18n */ "That sign-in took too long or was already used. Try again.",
  );

export async function issueNonce(context: RequestContext): Promise<string> {
  await countSignInStart(context);
  return issueTicket(
    context.services.database,
    context.services.now(),
    "nonce",
    {},
  );
}

/** Signs in with an ID token that the device got from the provider itself. */
export async function signInWithIdToken(
  context: RequestContext,
  name: SignInProvider,
  given: z.output<typeof idTokenSchema>,
): Promise<SignedIn> {
  const { services } = context;
  const { database, secretKey, now } = services;
  const provider = providerNamed(services, name);
  if (!(await redeemTicket(database, now(), "nonce", given.nonce)))
    throw tookTooLong();
  const identity = await provider
    .verify(given.idToken, given.nonce)
    .catch((error) => {
      throw providerFailure(services, name, error);
    });
  // The ID token has proved who this is, so a failed exchange costs only the later revocation.
  const exchanged = given.authorizationCode
    ? await provider
        .exchangeCode(given.authorizationCode)
        .catch((error) => logFailure(services.log, error, { service: name }))
    : undefined;
  const named = { ...identity, name: identity.name ?? given.name };
  return signInAs(
    context,
    await accountForIdentity(
      database,
      secretKey,
      name,
      named,
      exchanged?.grant,
    ),
  );
}

export async function signInAs(
  context: RequestContext,
  userId: string,
): Promise<SignedIn> {
  await countSignInSuccess(context);
  return completeSignIn(context, userId);
}
