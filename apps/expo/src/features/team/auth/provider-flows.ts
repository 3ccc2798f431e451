import type { SignInProvider } from "@field/validators/team/account-options";

import { rest } from "~/lib/api";
import {
  openAppleSheet,
  openProviderPage,
  RETURN_TO,
} from "~/platform/provider-sign-in";
import { storage } from "~/platform/storage";
import { AS_NOBODY } from "./shared-device";

// Proves that the device which comes back from the provider is the one that left.
const SECRET_KEY = "field.sign-in-secret";
const APPLE_NAME_KEY = "field.apple-name";

/** Sends the user to the provider. Gives the query that they came back with, if they have. */
export async function startInBrowser(
  provider: SignInProvider,
): Promise<Record<string, string> | null> {
  const { data } = await rest.post<{ url: string; secret: string }>(
    "/auth/browser/start",
    { provider, returnTo: RETURN_TO },
  );
  storage.set(SECRET_KEY, data.secret);
  const returned = await openProviderPage(data.url);
  return returned ? Object.fromEntries(new URL(returned).searchParams) : null;
}

/** Trades the provider's handoff for a token. Gives `null` if this device did not start a sign-in. */
export async function finishFromBrowser(
  handoff: string,
): Promise<string | null> {
  const secret = storage.get(SECRET_KEY);
  if (!secret) return null;
  storage.remove(SECRET_KEY);
  return (
    await rest.post<{ token: string }>(
      "/auth/browser/finish",
      {
        handoff,
        secret,
      },
      AS_NOBODY,
    )
  ).data.token;
}

/** Gives a token, or `null` if the user cancels. */
export async function signInWithAppleSheet(): Promise<string | null> {
  const { nonce } = (await rest.post<{ nonce: string }>("/auth/nonce", {}))
    .data;
  const credential = await openAppleSheet(nonce);
  if (!credential) return null;
  // Apple gives the name once only, so it is kept until the server has it.
  if (credential.name) storage.set(APPLE_NAME_KEY, credential.name);
  const name = storage.get(APPLE_NAME_KEY) ?? undefined;
  const { data } = await rest.post<{ token: string }>(
    "/auth/apple",
    {
      ...credential,
      nonce,
      name,
    },
    AS_NOBODY,
  );
  storage.remove(APPLE_NAME_KEY);
  return data.token;
}
