import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";

import {
  CODE_ALPHABET,
  CODE_LENGTH,
  readInvite,
} from "@field/rules/team/invite-code";

import { countUse } from "../../platform/limits/count-use";
import { newCampaign, startTestServer } from "../../testing";
import { WRONG_CODES } from "./find-code";

const { fromOneAddress, overall } = WRONG_CODES;
const WRONG = "000000";

let server, invite;

// The test's own address is the proxy, so each request can say whom it is forwarded for.
beforeAll(async () => {
  server = await startTestServer({
    environment: { TRUSTED_PROXIES: "127.0.0.1" },
  });
  invite = await (
    await newCampaign(server)
  ).admin.ok("POST", "/invites", { role: "volunteer", maxUses: 1_000 });
});
beforeEach(() => server.services.database.sql("delete from rate_limit"));
afterAll(() => server.stop());

async function send(address, entered, path = "/join", { url } = server) {
  const response = await fetch(url + path, {
    method: "POST",
    headers: { "content-type": "application/json", "x-forwarded-for": address },
    body: JSON.stringify({ name: "Test Newcomer", ...entered }),
  });
  await response.arrayBuffer();
  return response.status;
}

const times = (count, action) =>
  Promise.all(Array.from({ length: count }, (_, index) => action(index)));
const howMany = (statuses, status) =>
  statuses.filter((each) => each === status).length;
const spend = (key, limit, amount) =>
  countUse(server.services.database, new Date(), { ...limit, key }, amount);

test("a roomful on one Wi-Fi, one in five mistyping twice, all get in", async () => {
  const statuses = await times(200, async (person) => {
    if (person % 5 === 0)
      for (const path of ["/join/look-up", "/join"])
        expect(await send("192.0.2.1", { code: WRONG }, path)).toBe(404);
    expect(
      await send("192.0.2.1", { code: invite.code }, "/join/look-up"),
    ).toBe(200);
    return send("192.0.2.1", { code: invite.code });
  });
  expect(howMany(statuses, 200)).toBe(200);
});

test("the 400 slips of a rally of 2,000 leave its address free to join", async () => {
  await spend("wrong-code:192.0.2.6", fromOneAddress, 400);
  expect(await send("192.0.2.6", { code: invite.code })).toBe(200);
});

test("one address gets 750 wrong codes, look-ups included, however fast it sends them", async () => {
  const statuses = await times(810, (n) =>
    send("192.0.2.2", { code: WRONG }, n % 2 ? "/join" : "/join/look-up"),
  );
  expect([howMany(statuses, 404), howMany(statuses, 429)]).toEqual([750, 60]);
  expect(await send("192.0.2.2", { code: invite.code })).toBe(429);
  expect(await send("192.0.2.3", { code: invite.code })).toBe(200);
  const [{ used }] = await server.services.database.sql(
    "select used from rate_limit where key = 'wrong-code'",
  );
  expect(used).toBe(750);
});

test("past the overall limit a typed code is refused everywhere, but a link still works", async () => {
  await spend("wrong-code", overall, overall.allowed);
  const { code, key } = readInvite(invite.url);
  expect(await send("192.0.2.4", { code })).toBe(429);
  expect(await send("192.0.2.4", { code, key: "f".repeat(32) })).toBe(429);
  expect(await send("192.0.2.4", { code: WRONG, key })).toBe(429);
  expect(await send("192.0.2.4", { code, key })).toBe(200);
  expect(await send("192.0.2.4", { code: invite.url })).toBe(200);
});

test("an address is let back in when its window ends", async () => {
  await spend("wrong-code:192.0.2.5", fromOneAddress, fromOneAddress.allowed);
  expect(await send("192.0.2.5", { code: invite.code })).toBe(429);
  server.setClock(
    new Date(Date.now() + fromOneAddress.windowSeconds * 1000 + 1),
  );
  expect(await send("192.0.2.5", { code: invite.code })).toBe(200);
  server.setClock(null);
});

test("the addresses of one IPv6 network share a limit", async () => {
  await spend(
    "wrong-code:2001:db8:0:1",
    fromOneAddress,
    fromOneAddress.allowed,
  );
  expect(await send("2001:db8:0:1::abcd", { code: WRONG })).toBe(429);
  expect(await send("2001:db8:0:2::abcd", { code: WRONG })).toBe(404);
});

test("a forwarded address counts for nothing unless a proxy is configured", async () => {
  const direct = await startTestServer();
  const statuses = await times(fromOneAddress.allowed + 1, (n) =>
    send(`192.0.2.${n}`, { code: WRONG }, "/join", direct),
  );
  await direct.stop();
  expect(howMany(statuses, 429)).toBe(1);
});

test("the limits leave the odds that the manual states", () => {
  const oneIn = ({ allowed, windowSeconds }) => {
    // Fourteen days touch one window more than they hold.
    const guesses = allowed * ((14 * 86_400) / windowSeconds + 1);
    return (
      Math.floor(CODE_ALPHABET.length ** CODE_LENGTH / guesses / 100) * 100
    );
  };
  expect([oneIn(fromOneAddress), oneIn(overall)]).toEqual([34_400, 8_600]);
});
