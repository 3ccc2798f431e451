import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";

import { startTestServer } from "../../testing";

const [HOME, CAFE, STRANGER] = ["192.0.2.1", "192.0.2.2", "198.51.100.1"];
let server, email;

// The test's own address is the proxy, so each request can say whom it is forwarded for.
beforeAll(async () => {
  server = await startTestServer({
    environment: { TRUSTED_PROXIES: "127.0.0.1" },
  });
});
beforeEach(() => void (email = `${randomUUID()}@example.test`));
afterAll(() => server.stop());

async function post(from, path, body) {
  const response = await fetch(server.url + path, {
    method: "POST",
    headers: { "content-type": "application/json", "x-forwarded-for": from },
    body: JSON.stringify({ email, ...body }),
  });
  return { ...(await response.json()), status: response.status };
}

async function ask(from) {
  const { status, asker } = await post(from, "/auth/email-code", {});
  return status === 200
    ? { asker, code: server.printed.at(-1).split(": ")[1] }
    : null;
}
const verify = async (from, code, asker?) =>
  (await post(from, "/auth/verify", { code, asker })).status;

test("a stranger who asks for five codes and guesses three times spends nothing of the owner's", async () => {
  const earlier = await ask(HOME);
  for (let time = 0; time < 5; time++) await ask(STRANGER);
  expect(await ask(STRANGER)).toBeNull();
  for (let time = 0; time < 4; time++) await verify(STRANGER, "wrong");
  expect(await verify(HOME, earlier.code)).toBe(200);
  expect(await verify(CAFE, (await ask(CAFE)).code)).toBe(200);
});

test("a code works on another network only for the device that asked", async () => {
  const { code, asker } = await ask(HOME);
  expect(await verify(CAFE, code)).toBe(400);
  expect(await verify(CAFE, code, asker)).toBe(200);
});

test("a code allows three tries, however many networks they come from", async () => {
  const { code, asker } = await ask(STRANGER);
  for (const from of [STRANGER, CAFE, HOME]) await verify(from, "wrong", asker);
  expect(await verify("192.0.2.9", code, asker)).toBe(400);
});

test("strangers on any number of networks get under 60 chances in a million a day, and the owner still signs in where they did before", async () => {
  await verify(HOME, (await ask(HOME)).code);
  let chance = 0;
  for (let host = 0, sent; (sent = await ask(`203.0.113.${host}`)); host++)
    chance += 3 / 10 ** sent.code.length;
  expect(Math.round(chance * 1e6)).toBe(51);
  expect(await ask(CAFE)).toBeNull();
  expect(await verify(HOME, (await ask(HOME)).code)).toBe(200);
});
