import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, expect, test } from "vitest";

import {
  callerFor,
  startIdentityStandIn,
  startTestServer,
} from "../../testing";

let provider, server, visitor;

beforeAll(async () => {
  provider = await startIdentityStandIn();
  server = await startTestServer({
    environment: { ...provider.environment, LOG_LEVEL: "silent" },
  });
  visitor = callerFor(server);
});
afterAll(() => Promise.all([server.stop(), provider.stop()]));

/** Starts the flow, and plays the provider's part up to its redirect back. */
async function start(name, returnTo, claims = {}) {
  const { url, secret } = await visitor.ok("POST", "/auth/browser/start", {
    provider: name,
    returnTo,
  });
  const asked = Object.fromEntries(new URL(url).searchParams);
  const code = provider.authorize(
    { aud: asked.client_id, nonce: asked.nonce, sub: randomUUID(), ...claims },
    asked.redirect_uri,
  );
  const comeBack = async (fields = { code }) => {
    const form = new URLSearchParams({ state: asked.state, ...fields });
    const response =
      asked.response_mode === "form_post"
        ? await fetch(asked.redirect_uri, {
            method: "POST",
            body: form,
            redirect: "manual",
          })
        : await fetch(`${asked.redirect_uri}?${form}`, { redirect: "manual" });
    return new URL(response.headers.get("location"));
  };
  return { asked, secret, code, comeBack };
}

const finish = (back, secret) =>
  visitor.request("POST", "/auth/browser/finish", {
    handoff: back.searchParams.get("handoff"),
    secret,
  });

test("Google on the web returns to Sign in with a hand-off that works once", async () => {
  const email = `${randomUUID()}@example.test`;
  const { asked, secret, comeBack } = await start("google", "web", {
    email,
    email_verified: true,
    hd: "example.test",
  });
  expect(asked).toMatchObject({
    response_type: "code",
    scope: "openid email profile",
    redirect_uri: `${server.url}/auth/browser/callback`,
  });
  const back = await comeBack();
  expect(back.origin + back.pathname).toBe(`${server.url}/app/sign-in`);
  const { body } = await finish(back, secret);
  expect(await callerFor(server, body.token).ok("GET", "/me")).toMatchObject({
    email,
  });
  expect((await finish(back, secret)).status).toBe(400);
});

test("Apple posts a form, with the name, and returns to the installed app", async () => {
  const { secret, code, comeBack } = await start("apple", "app");
  const back = await comeBack({
    code,
    user: JSON.stringify({
      name: { firstName: "Tobias", lastName: "Example" },
    }),
  });
  expect(back.href).toMatch(/^campaignfield:\/\/sign-in\?handoff=/);
  const user = callerFor(server, (await finish(back, secret)).body.token);
  await user.ok("POST", "/campaigns", {
    name: "Example",
    level: "federal",
    state: "DC",
  });
  expect((await user.ok("GET", "/me")).memberships[0].displayName).toBe(
    "Tobias Example",
  );
});

test("a hand-off is useless to an app that did not start its flow", async () => {
  const [theirs, ours] = [
    await start("google", "app"),
    await start("google", "app"),
  ];
  expect((await finish(await theirs.comeBack(), ours.secret)).status).toBe(400);
});

test("a code from another flow is refused", async () => {
  const [theirs, ours] = [
    await start("google", "web"),
    await start("google", "web"),
  ];
  expect((await ours.comeBack({ code: theirs.code })).search).toBe(
    "?error=failed",
  );
});

test.each([
  ["google", { error: "access_denied" }, "cancelled"],
  ["apple", { error: "user_cancelled_authorize" }, "cancelled"],
  ["google", { error: "server_error" }, "failed"],
  ["google", { code: "never-issued" }, "failed"],
  ["apple", { code: "any", state: "never-issued" }, "failed"],
])("%s answering %j returns as %s", async (name, fields, error) => {
  const { comeBack } = await start(name, "web");
  expect((await comeBack(fields)).href).toBe(
    `${server.url}/app/sign-in?error=${error}`,
  );
});

test("one network may leave 300 sign-ins unfinished in an hour", async () => {
  await server.services.database.sql("delete from rate_limit");
  const replies = await Promise.all(
    Array.from({ length: 301 }, () => visitor.request("POST", "/auth/nonce")),
  );
  expect(replies.filter(({ status }) => status === 429)).toHaveLength(1);
  expect(
    (
      await visitor.request("POST", "/auth/email-code", {
        email: "late@example.test",
      })
    ).status,
  ).toBe(429);
});
