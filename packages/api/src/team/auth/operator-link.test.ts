import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";

import { openCodeOnlyAccount } from "@field/auth";

import { callerFor, newCampaign, startTestServer } from "../../testing";
import { claimFirstAccount } from "./first-account";
import { operatorLink } from "./sign-in-links";

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

const keyFor = async (who?, services = server.services) =>
  new URL((await operatorLink(services, who)).url).searchParams.get("key");
const open = (key) => callerFor(server).request("POST", "/auth/link", { key });
const signedInBy = async (key) =>
  (await callerFor(server, (await open(key)).body.token).ok("GET", "/me"))
    .userId;

test("the first account, which has no email, gets back in after signing out", async () => {
  const { database } = server.services;
  expect((await open(await keyFor())).body.message).toContain(
    "no first account",
  );
  const { userId, token } = await openCodeOnlyAccount(database, new Date());
  await claimFirstAccount(database, userId);
  await callerFor(server, token).ok("POST", "/auth/sign-out");
  expect(await signedInBy(await keyFor())).toBe(userId);
});

test("a link names someone by email or name, and a volunteer cannot take that name", async () => {
  const campaign = await newCampaign(server);
  const { userId } = await campaign.addMember("finance", "Fay Example");
  await campaign.addMember("volunteer", "Fay Example");
  for (const who of [`${userId}@Example.test`, "fay example"])
    expect(await signedInBy(await keyFor(who))).toBe(userId);
  expect((await open(await keyFor("Nobody Example"))).status).toBe(404);
});

test("a name that two people share opens neither, and gives ids that do", async () => {
  const addTwin = async () =>
    (await newCampaign(server)).addMember("admin", "Sam Example");
  const twins = [await addTwin(), await addTwin()];
  const { status, body } = await open(await keyFor("Sam Example"));
  expect(status).toBe(409);
  for (const { memberId, userId } of twins) {
    expect(body.message).toContain(memberId);
    expect(await signedInBy(await keyFor(memberId))).toBe(userId);
  }
});

test("a link works once, for an hour, and only on the server whose key signed it", async () => {
  const { memberId } = (await newCampaign(server)).admin;
  const [key, late] = [await keyFor(memberId), await keyFor(memberId)];
  const replies = await Promise.all([open(key), open(key), open(key)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  const elsewhere = { ...server.services, secretKey: randomUUID() };
  expect((await open(await keyFor(memberId, elsewhere))).status).toBe(400);
  server.setClock(new Date(Date.now() + 3_601_000));
  onTestFinished(() => server.setClock(null));
  expect((await open(late)).status).toBe(400);
});
