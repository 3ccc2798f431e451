import fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterAll, afterEach, beforeAll, expect, test, vi } from "vitest";

import { isDiskNearlyFull, openCopy } from "@field/db";
import { emptySnapshot } from "@field/db/testing";

import {
  callerFor,
  eventually,
  joinByCode,
  newCampaign,
  signInByEmail,
  startTestServer,
} from "../../testing";
import { writeBackupFile } from "./backup-file";
import { backupParts } from "./backup-parts";
import { backUpIfDue } from "./nightly-backup";

const DATA_DIR = fs.mkdtempSync(path.join(tmpdir(), "campaign-field-"));
const folder = path.join(DATA_DIR, "database");
const start = (snapshot) =>
  startTestServer({
    environment: { DATA_DIR, LOG_LEVEL: "silent" },
    location: { folder, snapshot },
  });
const leftovers = () =>
  fs
    .readdirSync(DATA_DIR, { recursive: true })
    .filter((name) => /^database-copy|nightly/.test(name));
const reportFreeMb = (freeMbAt) =>
  vi
    .spyOn(fs, "statfsSync")
    .mockImplementation((at) => ({ bavail: freeMbAt(at), bsize: 2 ** 20 }));

let server;
beforeAll(async () => {
  server = await start(await emptySnapshot());
});
afterEach(async () => {
  vi.restoreAllMocks();
  await eventually(
    async () => !isDiskNearlyFull(server.services.database.pool),
  );
});
afterAll(async () => {
  await server.stop();
  fs.rmSync(DATA_DIR, { recursive: true });
});

async function leaveFreeMb(free) {
  reportFreeMb(() => free);
  await eventually(async () => server.services.database.pool.freeMb === free);
}

test.each([
  ["before the copy", "2026-10-01T04:00", () => 170],
  [
    "once the copy is made",
    "2026-10-02T04:00",
    (at) => (at.endsWith("-copy") ? 1 : 5_000),
  ],
  [
    "while the file is written",
    "2026-10-03T04:00",
    (at) => (at.endsWith("backups") ? 100 : 5_000),
  ],
])(
  "a nightly backup that finds no room %s is cleaned up, and the admins are told once",
  async (_when, night, freeMbAt) => {
    const { admin, addMember } = await newCampaign(server);
    const volunteer = await addMember();
    server.setClock(night);
    reportFreeMb(freeMbAt);
    for (let tries = 0; tries < 2; tries++)
      await expect(backUpIfDue(server.services)).rejects.toThrow("MB free");

    expect(leftovers()).toEqual([]);
    expect((await admin.ok("GET", "/notices")).notices).toMatchObject([
      { text: expect.stringContaining("backup was skipped") },
    ]);
    expect((await volunteer.ok("GET", "/notices")).notices).toEqual([]);
    await admin.ok("POST", "/lists", { name: "Still saving", filters: {} });
  },
);

test("a copy whose engine dies fails its queries, and the server goes on", async () => {
  const started = new Promise((resolve) => process.once("worker", resolve));
  const copy = await openCopy(server.services.database, folder);
  await (await started).terminate();
  await expect(copy.sql("select")).rejects.toThrow("Connection terminated");
  await copy.close();
  expect(leftovers()).toEqual([]);
  await callerFor(server).ok("GET", "/health");
});

test("on a nearly full disk people get in, take their data out and delete it, which gives room back", async () => {
  const campaign = await newCampaign(server);
  const { admin } = campaign;
  const { database } = server.services;
  const listId = await campaign.addList(await campaign.addVoters(2_500));
  const { code } = await admin.ok("POST", "/invites", { role: "volunteer" });
  await (await newCampaign(server)).addVoters(5);
  const voterBytes = async () =>
    (await database.sql("select pg_total_relation_size('voter') as size"))[0]
      .size;
  const before = await voterBytes();
  await leaveFreeMb(60);

  await (await signInByEmail(server, "low-disk@example.test")).ok("GET", "/me");
  await (await joinByCode(campaign, "Test Newcomer", code)).ok("GET", "/me");
  await admin.ok("GET", "/campaign/export");
  await writeBackupFile(
    path.join(DATA_DIR, "by-hand.gz"),
    backupParts(database),
  );
  const [saving] = await Promise.all([
    admin.request("POST", "/lists", { name: "More", filters: {} }),
    admin.ok("DELETE", `/lists/${listId}`),
  ]);
  expect(saving.status).toBe(503);
  await admin.ok("DELETE", "/campaign", { name: "Example for Council" });
  expect(await voterBytes()).toBeLessThan(before / 5);
});

test("a server starts on a nearly full disk, and removes the copy that a crash left", async () => {
  const { admin } = await newCampaign(server);
  await server.stop();
  fs.mkdirSync(`${folder}-copy`);
  reportFreeMb(() => (fs.existsSync(`${folder}-copy`) ? 0 : 60));
  server = await start();
  expect(leftovers()).toEqual([]);
  await callerFor(server, admin.token).ok("GET", "/me");
});
