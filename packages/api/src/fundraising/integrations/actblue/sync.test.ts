import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";

import {
  actBlueNotice,
  connectWebhooks,
  donorTotals,
  eventually,
  newCampaign,
  startActBlueStandIn,
  startTestServer,
} from "../../../testing";
import { seal } from "../sealed";
import { actBlueSyncJob } from "./sync-job";

let actBlue, server;

beforeAll(async () => {
  actBlue = await startActBlueStandIn();
  server = await startTestServer({
    environment: { ACTBLUE_URL: actBlue.url, LOG_LEVEL: "silent" },
  });
  server.setClock("2026-05-01T12:00:00Z");
});
afterAll(() => Promise.all([server.stop(), actBlue.stop()]));

const row = (id, date, more) => ({
  "Lineitem ID": id,
  Date: `${date} 14:05:00`,
  Amount: "25.00",
  "Donor First Name": "Nora",
  "Donor Last Name": "Mockwell",
  "Donor Email": "nora@example.org",
  "Recipient ID": "7001",
  ...more,
});

beforeEach(() => {
  actBlue.interfere = () => undefined;
  actBlue.rows = [
    row("101", "2026-03-02"),
    row("102", "2026-05-01"),
    row("50", "2024-09-09"),
  ];
});

const settled = (admin) =>
  eventually(async () => {
    const { actBlue } = await admin.ok("GET", "/integrations");
    return !actBlue.syncing && actBlue;
  });

async function connect({ admin }, keys = actBlue.keys) {
  await admin.ok("PUT", "/integrations/actblue/keys", keys);
  return settled(admin);
}

async function syncAgain({ admin }) {
  await admin.ok("POST", "/integrations/actblue/sync");
  return settled(admin);
}

test("a sync reads two years, skips what a webhook brought, and later finds a refund of an old gift", async () => {
  const campaign = await newCampaign(server);
  await (
    await connectWebhooks(campaign.admin)
  )(actBlueNotice());
  expect(await connect(campaign)).toMatchObject({
    lastSyncAt: "2026-05-01T12:00:00.000Z",
    lastError: null,
  });
  expect(await donorTotals(campaign.admin)).toEqual(["Nora Mockwell 75.00"]);

  Object.assign(actBlue.rows[2], { "Refund ID": "9", Amount: "-25.00" });
  const before = actBlue.requested.length;
  await syncAgain(campaign);
  expect(await donorTotals(campaign.admin)).toEqual(["Nora Mockwell 50.00"]);
  expect(
    actBlue.requested
      .slice(before)
      .filter(({ csv_type }) => csv_type === "paid_contributions"),
  ).toHaveLength(1);
});

test("a sync waits out rate limits and passing faults", async () => {
  const faults = [429, undefined, 503, 429, 500];
  actBlue.interfere = () => faults.shift();
  const campaign = await newCampaign(server);
  expect((await connect(campaign)).lastError).toBeNull();
  expect(await donorTotals(campaign.admin)).toEqual(["Nora Mockwell 75.00"]);
});

test.each([
  ["stays down", () => 500, /error 500/],
  ["keeps limiting", () => 429, /limiting requests/],
  [
    "completes a report with no download",
    () => ({ id: "1", status: "complete", download_url: null }),
    /could not make/,
  ],
  [
    "never finishes",
    () => ({ id: "1", status: "in_progress" }),
    /took too long/,
  ],
  ["answers nonsense", () => ({ hello: 1 }), /could not be read/],
])(
  "when ActBlue %s, the connection says so, and the next sync recovers",
  async (_, interfere, message) => {
    actBlue.interfere = interfere;
    const campaign = await newCampaign(server);
    expect(await connect(campaign)).toMatchObject({
      lastSyncAt: null,
      lastError: expect.stringMatching(message),
    });
    actBlue.interfere = () => undefined;
    expect((await syncAgain(campaign)).lastError).toBeNull();
    expect(await donorTotals(campaign.admin)).toEqual(["Nora Mockwell 75.00"]);
  },
);

test("a row that cannot be read is reported, and the rest count", async () => {
  actBlue.rows[0].Amount = "many";
  const campaign = await newCampaign(server);
  expect((await connect(campaign)).lastError).toMatch(
    /^1 row of ActBlue's report/,
  );
  expect(await donorTotals(campaign.admin)).toEqual(["Nora Mockwell 50.00"]);
});

test("a sync that is cut short goes on from the report that it was reading", async () => {
  const campaign = await newCampaign(server);
  await connect(campaign);
  const [syncId, stopping] = [crypto.randomUUID(), new AbortController()];
  const reports = ["2026-01-01", "2026-02-01", "2026-03-01"].map((from) => ({
    type: "paid_contributions",
    from,
    until: "2026-04-01",
  }));
  await server.services.database.sql(
    "update actblue_connection set sync_id = $2, pending_reports = $3 where campaign_id = $1",
    [campaign.id, syncId, JSON.stringify(reports)],
  );
  const before = actBlue.requested.length;
  actBlue.interfere = () =>
    void (actBlue.requested.length === before + 2 && stopping.abort());
  const run = (signal) =>
    actBlueSyncJob.run({
      services: server.services,
      campaignId: campaign.id,
      transact: campaign.transact,
      data: { syncId },
      signal,
    });

  await expect(run(stopping.signal)).rejects.toThrow();
  await run(new AbortController().signal);
  expect(
    actBlue.requested
      .slice(before)
      .map(({ date_range_start }) => date_range_start.slice(5, 7)),
  ).toEqual(["01", "02", "02", "03"]);
  expect((await settled(campaign.admin)).lastError).toBeNull();
});

test("keys are stored encrypted and never sent back; wrong or undecryptable ones ask to be entered again", async () => {
  const campaign = await newCampaign(server);
  expect(
    (await connect(campaign, { ...actBlue.keys, clientSecret: "wrong" }))
      .lastError,
  ).toMatch(/refused the API keys/);
  const status = await connect(campaign);
  const { sql } = server.services.database;
  const stored = await sql(
    "select * from actblue_connection where campaign_id = $1",
    [campaign.id],
  );
  expect(JSON.stringify([status, stored])).not.toMatch(
    /test-client|test-actblue-secret/,
  );

  const underOldKey = await seal(
    { secretKey: "an older key" },
    campaign.id,
    JSON.stringify(actBlue.keys),
  );
  await sql(
    "update actblue_connection set sealed_keys = $2 where campaign_id = $1",
    [campaign.id, underOldKey],
  );
  expect((await syncAgain(campaign)).lastError).toMatch(
    /cannot be decrypted.*Connect again/,
  );
});
