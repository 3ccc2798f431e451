import { importPKCS8, SignJWT } from "jose";

import { identityProvider } from "./identity-provider";
import type { IdentityProvider } from "./identity-provider";

interface AppleSettings {
  APPLE_ISSUER: string;
  APPLE_TEAM_ID?: string;
  APPLE_KEY_ID?: string;
  APPLE_PRIVATE_KEY?: string;
  APPLE_SERVICES_ID?: string;
  APP_BUNDLE_ID?: string;
}

/** Undefined until the team's key and at least one client are set. */
export function appleProvider(
  settings: AppleSettings,
): IdentityProvider | undefined {
  const {
    APPLE_ISSUER: issuer,
    APPLE_TEAM_ID: team,
    APPLE_KEY_ID: kid,
    APPLE_PRIVATE_KEY: pem,
  } = settings;
  const { APPLE_SERVICES_ID: browserClientId, APP_BUNDLE_ID: nativeClientId } =
    settings;
  if (!team || !kid || !pem || !(browserClientId ?? nativeClientId))
    return undefined;
  return identityProvider({
    issuer,
    browserClientId,
    nativeClientId,
    clientSecret: async (clientId) =>
      new SignJWT()
        .setProtectedHeader({ alg: "ES256", kid })
        .setIssuer(team)
        .setSubject(clientId)
        .setAudience(issuer)
        .setIssuedAt()
        .setExpirationTime("5m")
        .sign(await importPKCS8(pem, "ES256")),
    authorizationParameters: {
      scope: "name email",
      response_mode: "form_post",
    },
    vouchesForEmail: () => true,
  });
}
