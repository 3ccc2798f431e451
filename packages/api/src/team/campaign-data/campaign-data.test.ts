import { buffer } from "node:stream/consumers";
import { strFromU8, unzipSync } from "fflate";
import { expect, test } from "vitest";

import { listTables } from "@field/db";

import {
  addTestAttempts,
  callerFor,
  newCampaign,
  newUser,
  testServer,
} from "../../testing";
import { exportCampaign } from "./export-campaign";

async function exported({ server, admin }) {
  const response = await fetch(`${server.url}/campaign/export`, {
    headers: admin.headers,
  });
  const files = unzipSync(new Uint8Array(await response.arrayBuffer()));
  return Object.fromEntries(
    Object.entries(files).map(([name, bytes]) => [name, strFromU8(bytes)]),
  );
}

test("an export holds every voter once, nothing of another campaign, and no invite code", async () => {
  const [ours, theirs] = [await newCampaign(), await newCampaign()];
  const voters = await ours.addVoters(4_500);
  await theirs.addVoters(3);
  const { code } = await ours.admin.ok("POST", "/invites", { role: "admin" });
  const files = await exported(ours);
  const ids = files["voter.jsonl"]
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line).id);
  expect(ids.sort()).toEqual(voters.map(({ id }) => id).sort());
  expect(Object.values(files).join()).not.toMatch(
    new RegExp(`${theirs.id}|"${code}"`),
  );
  expect((await ours.admin.ok("GET", "/activity")).entries[0]).toMatchObject({
    kind: "export",
    memberName: "Test admin",
  });
});

test("an export holds rows of megabytes whole, among the small ones", async () => {
  const campaign = await newCampaign();
  const sizes = [3, 3_000_000, 5, 3_000_001];
  const voters = await campaign.addVoters(sizes.length);
  await addTestAttempts(
    campaign,
    voters.map((voter, at) => ({ voter, notes: "x".repeat(sizes[at]) })),
  );
  const lines = (await exported(campaign))["attempt.jsonl"].trim().split("\n");
  expect(lines.map((line) => JSON.parse(line).notes.length).sort()).toEqual(
    sizes.sort(),
  );
});

test("an export holds each earlier voter once, though others are added meanwhile", async () => {
  const campaign = await newCampaign();
  const voters = await campaign.addVoters(4_500);
  const busy = async (work) => {
    let readVoters = false;
    const result = await campaign.transact((scope) =>
      work({
        ...scope,
        sql: (text, params) => {
          readVoters = text.includes('from "voter" ');
          return scope.sql(text, params);
        },
      }),
    );
    if (readVoters) await campaign.addVoters(50);
    return result;
  };
  const files = unzipSync(await buffer(exportCampaign(busy)));
  const ids = strFromU8(files["voter.jsonl"])
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line).id);
  const held = new Set(ids);
  expect(held.size).toBe(ids.length);
  expect(voters.filter(({ id }) => !held.has(id))).toEqual([]);
});

test("an export that the database breaks off fails, rather than ending as a whole zip", async () => {
  const campaign = await newCampaign();
  let transactions = 0;
  const failing = (work) =>
    ++transactions > 5
      ? Promise.reject(new Error("The database went away."))
      : campaign.transact(work);
  await expect(buffer(exportCampaign(failing))).rejects.toThrow("went away");
});

test("deleting a campaign needs its name, leaves no row of it, and spares the others", async () => {
  const server = await testServer();
  const other = await newCampaign();
  await other.addVoters(2);
  const admin = callerFor(server, (await newUser(server)).token);
  const { campaignId } = await admin.ok("POST", "/sample");
  const { campaignName } = (await admin.ok("GET", "/me")).memberships[0];

  expect(
    (await admin.request("DELETE", "/campaign", { name: "Another" })).status,
  ).toBe(400);
  await admin.ok("DELETE", "/campaign", { name: campaignName });

  const { database } = server.services;
  for (const { name, columns } of await listTables(database))
    if (columns.includes("campaign_id"))
      expect(
        await database.sql(`select from "${name}" where campaign_id = $1`, [
          campaignId,
        ]),
        name,
      ).toEqual([]);
  expect((await admin.request("GET", "/lists")).status).toBe(403);
  expect(
    (await other.admin.ok("POST", "/voters/count", { filters: {} })).count,
  ).toBe(2);
});
