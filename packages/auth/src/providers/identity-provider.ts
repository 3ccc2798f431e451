import { createRemoteJWKSet, jwtVerify } from "jose";
import type { JWTPayload } from "jose";
import * as openid from "openid-client";

export interface Identity {
  subject: string;
  /** Only an address that the provider is the authority for. */
  email?: string;
  name?: string;
}

/** A refresh token, and the client that it was given to. */
export interface Grant {
  clientId: string;
  refreshToken: string;
}

export interface ProviderProfile {
  issuer: string;
  /** Other spellings of the issuer that its tokens use. */
  issuerAliases?: string[];
  browserClientId?: string;
  nativeClientId?: string;
  clientSecret: (clientId: string) => Promise<string>;
  authorizationParameters: Record<string, string>;
  /** Whether a verified address in these claims proves who owns it today. */
  vouchesForEmail: (claims: JWTPayload) => boolean;
}

export interface IdentityProvider extends Pick<
  ProviderProfile,
  "browserClientId" | "nativeClientId"
> {
  authorizationUrl: (request: {
    redirectUri: string;
    state: string;
    nonce: string;
  }) => Promise<string>;
  /** With a `redirectUri` the code is the browser client's, and otherwise the native one's. */
  exchangeCode: (
    code: string,
    redirectUri?: string,
  ) => Promise<{ idToken: string; grant?: Grant }>;
  /** Checks signature, issuer, audience, expiry and nonce, and throws if any is wrong. */
  verify: (idToken: string, nonce: string) => Promise<Identity>;
  revoke: (grant: Grant) => Promise<void>;
}

const TIMEOUT_SECONDS = 10;

/** An OpenID Connect provider, found through its discovery document. */
export function identityProvider(profile: ProviderProfile): IdentityProvider {
  const { issuer, browserClientId, nativeClientId } = profile;
  const audience = [browserClientId, nativeClientId].flatMap((id) => id ?? []);
  let keys: ReturnType<typeof createRemoteJWKSet> | undefined;

  const connect = async (
    clientId = audience[0]!,
  ): Promise<openid.Configuration> =>
    openid.discovery(
      new URL(issuer),
      clientId,
      await profile.clientSecret(clientId),
      undefined,
      {
        timeout: TIMEOUT_SECONDS,
        execute: issuer.startsWith("http:")
          ? [openid.allowInsecureRequests]
          : [],
      },
    );

  return {
    browserClientId,
    nativeClientId,
    authorizationUrl: async ({ redirectUri, state, nonce }) =>
      openid.buildAuthorizationUrl(await connect(browserClientId), {
        ...profile.authorizationParameters,
        redirect_uri: redirectUri,
        state,
        nonce,
      }).href,
    exchangeCode: async (code, redirectUri) => {
      const client = await connect(
        redirectUri ? browserClientId : nativeClientId,
      );
      const tokens = await openid.genericGrantRequest(
        client,
        "authorization_code",
        {
          code,
          ...(redirectUri && { redirect_uri: redirectUri }),
        },
      );
      const clientId = client.clientMetadata().client_id;
      return {
        idToken: tokens.id_token ?? "",
        grant: tokens.refresh_token
          ? { clientId, refreshToken: tokens.refresh_token }
          : undefined,
      };
    },
    verify: async (idToken, nonce) => {
      keys ??= createRemoteJWKSet(
        new URL((await connect()).serverMetadata().jwks_uri!),
      );
      const { payload } = await jwtVerify(idToken, keys, {
        algorithms: ["RS256"],
        issuer: [issuer, ...(profile.issuerAliases ?? [])],
        audience,
        requiredClaims: ["sub", "exp"],
        clockTolerance: 30,
      });
      if (payload.nonce !== nonce)
        throw new Error("The token was made for another nonce.");
      return identityIn(payload, profile);
    },
    revoke: async ({ clientId, refreshToken }) =>
      openid.tokenRevocation(await connect(clientId), refreshToken, {
        token_type_hint: "refresh_token",
      }),
  };
}

function identityIn(
  claims: JWTPayload,
  { vouchesForEmail }: ProviderProfile,
): Identity {
  const { sub, email, name, email_verified: verified } = claims;
  // Apple sends the flag as a string, and "false" is truthy.
  const trusted =
    (verified === true || verified === "true") && vouchesForEmail(claims);
  return {
    subject: sub!,
    email:
      trusted && typeof email === "string" ? email.toLowerCase() : undefined,
    name: typeof name === "string" ? name : undefined,
  };
}
