import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";

import {
  askForCode,
  callerFor,
  signInByEmail,
  testServer,
} from "../../testing";

const newEmail = () => `${randomUUID()}@example.test`;
const other = (code) => (code === "000000" ? "000001" : "000000");

test("a printed code signs in once, and the account can create a campaign", async () => {
  const server = await testServer();
  const visitor = callerFor(server);
  const email = `tobias.${newEmail()}`;
  const code = await askForCode(server, ` ${email.toUpperCase()} `);
  expect(server.printed.at(-1)).toMatch(
    new RegExp(`^Sign-in code for ${email}: \\d{6}$`),
  );

  const { token } = await visitor.ok("POST", "/auth/verify", { email, code });
  const user = callerFor(server, token);
  const { id } = await user.ok("POST", "/campaigns", {
    name: "Example for Mayor",
    level: "local",
    state: "fl",
  });
  expect(await user.ok("GET", "/me")).toMatchObject({
    email,
    codeOnly: false,
    memberships: [
      {
        campaignId: id,
        role: "admin",
        campaignName: "Example for Mayor",
        campaignState: "FL",
        displayName: expect.stringMatching(/^Tobias\./),
      },
    ],
  });
  expect(
    (await visitor.request("POST", "/auth/verify", { email, code })).status,
  ).toBe(400);
});

test("three wrong tries spend a code", async () => {
  const [server, email] = [await testServer(), newEmail()];
  const code = await askForCode(server, email);
  const verify = (code) =>
    callerFor(server).request("POST", "/auth/verify", { email, code });
  for (let tries = 0; tries < 3; tries++)
    expect(await verify(other(code))).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining("not right") },
    });
  expect(await verify(code)).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining("tried too often") },
  });
});

test("a code is stored hashed and lasts ten minutes", async () => {
  const [server, email] = [await testServer(), newEmail()];
  const code = await askForCode(server, email);
  const { database } = server.services;
  const mine = [`%${email}`];
  const [stored] = await database.sql(
    "select value, expires_at from auth_verification where identifier like $1",
    mine,
  );
  expect(stored.value).toMatch(/^[0-9a-f]{64}:0$/);
  expect(stored.expires_at - Date.now()).toBeLessThanOrEqual(600_000);
  await database.sql(
    "update auth_verification set expires_at = '2000-01-01' where identifier like $1",
    mine,
  );
  const reply = await callerFor(server).request("POST", "/auth/verify", {
    email,
    code,
  });
  expect(reply.body.message).toContain("expired");
});

test("asking again replaces the code", async () => {
  const [server, email] = [await testServer(), newEmail()];
  const [first, second] = [
    await askForCode(server, email),
    await askForCode(server, email),
  ];
  const verify = async (code) =>
    (await callerFor(server).request("POST", "/auth/verify", { email, code }))
      .status;
  expect(await verify(second)).toBe(200);
  expect(await verify(first)).toBe(400);
});

test("one network gets five unused codes for an email in 15 minutes and twenty in a day", async () => {
  const [server, email] = [await testServer(), newEmail()];
  const statuses = [];
  for (let quarter = 0; quarter < 5; quarter++) {
    server.setClock(new Date(Date.now() + quarter * 16 * 60_000));
    for (let ask = 0; ask < 6; ask++)
      statuses.push(
        (await callerFor(server).request("POST", "/auth/email-code", { email }))
          .status,
      );
  }
  expect(statuses.slice(0, 7)).toEqual([200, 200, 200, 200, 200, 429, 200]);
  expect(statuses.filter((status) => status === 200)).toHaveLength(20);
});

test("codes that are used count toward no limit", async () => {
  const [server, email] = [await testServer(), newEmail()];
  const userIds = new Set();
  for (let time = 0; time < 7; time++)
    userIds.add(
      (await (await signInByEmail(server, email)).ok("GET", "/me")).userId,
    );
  expect(userIds.size).toBe(1);
});

test("signing out ends that session and no other", async () => {
  const [server, email] = [await testServer(), newEmail()];
  const [laptop, phone] = [
    await signInByEmail(server, email),
    await signInByEmail(server, email),
  ];
  await laptop.ok("POST", "/auth/sign-out");
  expect((await laptop.request("GET", "/me")).status).toBe(401);
  expect((await phone.request("GET", "/me")).status).toBe(200);
});

test.each([
  "",
  "nobody",
  "a@example.test, b@example.test",
  "a@example.test\r\nBcc: b@example.test",
])("%j is refused as an email", async (email) => {
  expect(
    await callerFor(await testServer()).request("POST", "/auth/email-code", {
      email,
    }),
  ).toMatchObject({
    status: 400,
    body: { message: "email: Enter a valid email address." },
  });
});
