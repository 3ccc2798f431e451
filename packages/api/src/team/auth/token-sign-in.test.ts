import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, expect, test } from "vitest";

import {
  callerFor,
  CLIENTS,
  joinByCode,
  newCampaign,
  signInByEmail,
  startIdentityStandIn,
  startTestServer,
  testServer,
} from "../../testing";

const AUDIENCES = { apple: CLIENTS.appleNative, google: CLIENTS.google };

let provider, server;

beforeAll(async () => {
  provider = await startIdentityStandIn();
  server = await startTestServer({
    environment: { ...provider.environment, LOG_LEVEL: "silent" },
  });
});
afterAll(() => Promise.all([server.stop(), provider.stop()]));

async function credentials(name, claims = {}, signer = provider) {
  const { nonce } = await callerFor(server).ok("POST", "/auth/nonce");
  return {
    nonce,
    idToken: await signer.idToken({
      aud: AUDIENCES[name],
      sub: randomUUID(),
      nonce,
      ...claims,
    }),
  };
}

async function signIn(name, claims, extra = {}, from = callerFor(server)) {
  const { token } = await from.ok("POST", `/auth/${name}`, {
    ...(await credentials(name, claims)),
    ...extra,
  });
  const user = callerFor(server, token);
  return { ...user, me: await user.ok("GET", "/me") };
}

test("a provider is offered only once it is set up", async () => {
  expect(
    (await callerFor(server).ok("GET", "/auth/options")).providers,
  ).toEqual({ apple: true, appleNative: true, google: true });
  const plain = callerFor(await testServer());
  expect(await plain.ok("GET", "/auth/options")).toEqual({
    codeDelivery: "terminal",
    providers: { apple: false, appleNative: false, google: false },
    sentryDsn: null,
  });
  expect(
    await plain.request("POST", "/auth/google", { idToken: "x", nonce: "y" }),
  ).toMatchObject({
    status: 404,
    body: { message: "Sign-in with Google is not set up on this server." },
  });
});

test("an Apple user is known by subject, with or without an email, and keeps the name given once", async () => {
  const sub = randomUUID();
  const first = await signIn(
    "apple",
    { sub, email: `${sub}@example.test`, email_verified: "true" },
    { name: "Tobias Example" },
  );
  const again = await signIn("apple", { sub });
  expect(again.me).toMatchObject({
    userId: first.me.userId,
    email: `${sub}@example.test`,
    codeOnly: false,
  });
  await again.ok("POST", "/campaigns", {
    name: "Example",
    level: "state",
    state: "WA",
  });
  expect((await again.ok("GET", "/me")).memberships[0].displayName).toBe(
    "Tobias Example",
  );
});

test.each([
  ["google", "gmail.com", { email_verified: true }, true],
  [
    "google",
    "example.test",
    { email_verified: true, hd: "example.test" },
    true,
  ],
  ["google", "example.test", { email_verified: true }, false],
  ["google", "gmail.com", { email_verified: false }, false],
  ["apple", "example.test", { email_verified: "true" }, true],
  ["apple", "example.test", { email_verified: "false" }, false],
])(
  "%s with an address at %s and %j opens that email's account: %s",
  async (name, domain, claims, opens) => {
    const email = `invented-${randomUUID()}@${domain}`;
    const owner = await (await signInByEmail(server, email)).ok("GET", "/me");
    const { me } = await signIn(name, { email, ...claims });
    expect([me.userId === owner.userId, me.email]).toEqual([
      opens,
      opens ? email : null,
    ]);
  },
);

test("Google's issuer may be written without its scheme", async () => {
  expect(
    (await signIn("google", { iss: new URL(provider.url).host })).me.codeOnly,
  ).toBe(false);
});

test.each([
  ["another app's", { aud: "someone-else" }],
  ["another issuer's", { iss: "https://other.example.test" }],
  ["an expired", { exp: 1_000_000 }],
  ["another nonce's", { nonce: "made-up" }],
  ["a subjectless", { sub: undefined }],
])("%s token is refused with a retry message", async (_kind, claims) => {
  expect(
    await callerFor(server).request(
      "POST",
      "/auth/google",
      await credentials("google", claims),
    ),
  ).toMatchObject({
    status: 400,
    body: {
      message:
        "Sign-in with Google did not work. Try again, or use an email code.",
    },
  });
});

test("a token signed with another key is refused", async () => {
  const stranger = await startIdentityStandIn();
  const given = await credentials("apple", { iss: provider.url }, stranger);
  await stranger.stop();
  expect(
    (await callerFor(server).request("POST", "/auth/apple", given)).status,
  ).toBe(400);
});

test("a nonce must come from this server, and works once, for ten minutes", async () => {
  const send = async (given) =>
    (await callerFor(server).request("POST", "/auth/apple", given)).status;
  const [fresh, stale] = [
    await credentials("apple"),
    await credentials("apple"),
  ];
  expect((await Promise.all([send(fresh), send(fresh)])).sort()).toEqual([
    200, 400,
  ]);
  expect(
    await send({
      ...(await credentials("apple", { nonce: "mine" })),
      nonce: "mine",
    }),
  ).toBe(400);
  server.setClock(new Date(Date.now() + 601_000));
  expect(await send(stale)).toBe(400);
  server.setClock(null);
});

test("a code-only volunteer who signs in with a provider keeps their campaign", async () => {
  const volunteer = await joinByCode(await newCampaign(server));
  const { me } = await signIn("google", {}, {}, volunteer);
  expect(me).toMatchObject({
    codeOnly: false,
    memberships: [{ memberId: volunteer.memberId }],
  });
});

test("Apple's refresh token is stored sealed, and revoked when the account is deleted", async () => {
  const sub = randomUUID();
  const user = await signIn(
    "apple",
    { sub },
    {
      authorizationCode: provider.authorize({ aud: CLIENTS.appleNative, sub }),
    },
  );
  await signIn("apple", { sub });
  const [stored] = await server.services.database.sql(
    "select refresh_token from auth_account where account_id = $1",
    [sub],
  );
  expect(stored.refresh_token).not.toContain(sub);
  await user.ok("DELETE", "/me");
  expect(provider.revoked).toEqual([`refresh-${sub}`]);
});
