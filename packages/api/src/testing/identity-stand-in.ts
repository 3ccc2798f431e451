import { randomUUID } from "node:crypto";
import type { IncomingMessage } from "node:http";
import { text } from "node:stream/consumers";
import {
  exportJWK,
  exportPKCS8,
  generateKeyPair,
  jwtVerify,
  SignJWT,
} from "jose";
import type { JWTPayload } from "jose";

import { startStandIn } from "./stand-in";
import type { StandIn } from "./stand-in";

export const CLIENTS = {
  google: "example-web-client",
  appleWeb: "org.example.field.web",
  appleNative: "org.example.field",
};

export interface IdentityStandIn extends StandIn {
  /** The settings that make a server use this for both Apple and Google. */
  environment: Record<string, string>;
  idToken: (claims: JWTPayload) => Promise<string>;
  /** What the provider does once the user agrees: makes a single-use authorization code. */
  authorize: (claims: JWTPayload, redirectUri?: string) => string;
  revoked: string[];
}

/** An OpenID provider on loopback, written from Apple's and Google's documented behaviour. */
export async function startIdentityStandIn(): Promise<IdentityStandIn> {
  const signing = await generateKeyPair("RS256");
  const team = await generateKeyPair("ES256", { extractable: true });
  const codes = new Map<string, { claims: JWTPayload; redirectUri?: string }>();
  const revoked: string[] = [];

  const idToken = (claims: JWTPayload): Promise<string> => {
    const iat = Math.floor(Date.now() / 1000);
    return new SignJWT({ iss: server.url, iat, exp: iat + 600, ...claims })
      .setProtectedHeader({ alg: "RS256", kid: "one" })
      .sign(signing.privateKey);
  };

  async function authenticate(form: URLSearchParams): Promise<void> {
    const [client, secret] = [
      form.get("client_id") ?? "",
      form.get("client_secret") ?? "",
    ];
    if (client !== CLIENTS.google)
      await jwtVerify(secret, team.publicKey, {
        issuer: "TEAM",
        subject: client,
        audience: server.url,
      });
    else if (secret !== "example-secret") throw new Error("Wrong secret.");
  }

  async function answer(request: IncomingMessage): Promise<object> {
    const { url } = server;
    if (request.url === "/.well-known/openid-configuration")
      return {
        issuer: url,
        authorization_endpoint: `${url}/authorize`,
        token_endpoint: `${url}/token`,
        revocation_endpoint: `${url}/revoke`,
        jwks_uri: `${url}/keys`,
      };
    if (request.url === "/keys")
      return {
        keys: [
          { ...(await exportJWK(signing.publicKey)), kid: "one", alg: "RS256" },
        ],
      };
    const form = new URLSearchParams(await text(request));
    await authenticate(form);
    if (request.url === "/revoke")
      return { revoked: revoked.push(form.get("token") ?? "") };
    const code = form.get("code") ?? "";
    const granted = codes.get(code);
    codes.delete(code);
    if (
      granted?.claims.aud !== form.get("client_id") ||
      (granted.redirectUri ?? null) !== form.get("redirect_uri")
    )
      throw new Error("Wrong code.");
    return {
      token_type: "Bearer",
      access_token: randomUUID(),
      id_token: await idToken(granted.claims),
      refresh_token:
        granted.claims.aud === CLIENTS.google
          ? undefined
          : `refresh-${granted.claims.sub}`,
    };
  }

  const server: StandIn = await startStandIn(async (request, response) => {
    const body = await answer(request).catch(() => undefined);
    response
      .writeHead(body ? 200 : 400, { "content-type": "application/json" })
      .end(JSON.stringify(body ?? { error: "invalid_grant" }));
  });

  return {
    ...server,
    idToken,
    revoked,
    authorize: (claims, redirectUri) => {
      const code = randomUUID();
      codes.set(code, { claims, redirectUri });
      return code;
    },
    environment: {
      GOOGLE_ISSUER: server.url,
      GOOGLE_CLIENT_ID: CLIENTS.google,
      GOOGLE_CLIENT_SECRET: "example-secret",
      APPLE_ISSUER: server.url,
      APPLE_TEAM_ID: "TEAM",
      APPLE_KEY_ID: "KEY",
      APPLE_PRIVATE_KEY: (await exportPKCS8(team.privateKey)).replaceAll(
        "\n",
        "\\n",
      ),
      APPLE_SERVICES_ID: CLIENTS.appleWeb,
      APP_BUNDLE_ID: CLIENTS.appleNative,
    },
  };
}
