import { identityProvider } from "./identity-provider";
import type { IdentityProvider } from "./identity-provider";

interface GoogleSettings {
  GOOGLE_ISSUER: string;
  GOOGLE_CLIENT_ID?: string;
  GOOGLE_CLIENT_SECRET?: string;
}

/** Undefined until the client's id and secret are set. */
export function googleProvider(
  settings: GoogleSettings,
): IdentityProvider | undefined {
  const {
    GOOGLE_ISSUER: issuer,
    GOOGLE_CLIENT_ID: clientId,
    GOOGLE_CLIENT_SECRET: secret,
  } = settings;
  if (!clientId || !secret) return undefined;
  return identityProvider({
    issuer,
    issuerAliases: [new URL(issuer).host],
    browserClientId: clientId,
    clientSecret: () => Promise.resolve(secret),
    authorizationParameters: {
      scope: "openid email profile",
      prompt: "select_account",
    },
    // Any other address was verified once, and may have changed hands since.
    vouchesForEmail: ({ email, hd }) =>
      Boolean(hd) || /@gmail\.com$/i.test(String(email)),
  });
}
