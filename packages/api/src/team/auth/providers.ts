import { appleProvider, googleProvider, grantsOf } from "@field/auth";
import type { IdentityProvider } from "@field/auth";
import type { SignInProvider } from "@field/validators/team/account-options";

import { logFailure, refuse } from "../../platform/errors";
import { perServer } from "../../platform/services";
import type { Services } from "../../platform/services";

const PROVIDER_NAMES: Record<SignInProvider, string> = {
  apple: "Apple",
  google: "Google",
};

export const providersOf = perServer(({ settings }) => ({
  apple: appleProvider(settings),
  google: googleProvider(settings),
}));

export function providerNamed(
  services: Services,
  name: SignInProvider,
): IdentityProvider {
  const provider = providersOf(services)[name];
  if (!provider) throw notSetUp(name);
  return provider;
}

export function notSetUp(name: SignInProvider): Error {
  return refuse(
    "NOT_FOUND",
    /* i18n */ `Sign-in with ${PROVIDER_NAMES[name]} is not set up on this server.`,
  );
}

/** Logs why, and tells the user only to try again. */
export function providerFailure(
  services: Services,
  name: SignInProvider,
  cause: unknown,
): Error {
  logFailure(services.log, cause, { service: name });
  return refuse(
    "BAD_REQUEST",
    /* i18n */ `Sign-in with ${PROVIDER_NAMES[name]} did not work. Try again, or use an email code.`,
  );
}

/** Apple requires this of a deleted account. An outage there does not hold up the deletion. */
export async function revokeGrants(
  services: Services,
  userId: string,
): Promise<void> {
  const providers = providersOf(services);
  const grants = await grantsOf(services.database, services.secretKey, userId);
  for (const { provider: service, ...grant } of grants)
    await providers[service]
      ?.revoke(grant)
      .catch((error) => logFailure(services.log, error, { service }));
}
