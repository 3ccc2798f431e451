import { mkdtempSync, readdirSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { expect, test } from "vitest";

import { openDatabase } from "@field/db";
import { emptySnapshot } from "@field/db/testing";

import { newCampaign, startTestServer, tableDigests } from "../../testing";
import { readBackupFile } from "./backup-file";
import { backUpIfDue } from "./nightly-backup";
import { restoreParts } from "./restore-parts";

test("a running server backs up once a night, keeps the newest few, and the backup restores whole", async () => {
  const DATA_DIR = mkdtempSync(path.join(tmpdir(), "campaign-field-"));
  const server = await startTestServer({
    environment: { DATA_DIR, BACKUPS_KEPT: "2" },
    location: {
      folder: path.join(DATA_DIR, "database"),
      snapshot: await emptySnapshot(),
    },
  });
  await (await newCampaign(server)).addVoters(2_500);
  const backups = path.join(DATA_DIR, "backups");
  const backUpAt = async (localTime) => {
    server.setClock(localTime);
    await backUpIfDue(server.services);
    return readdirSync(backups).map((name) => name.slice(8, 18));
  };
  expect(await backUpAt("2026-10-01T03:10")).toEqual(["2026-10-01"]);
  expect(await backUpAt("2026-10-02T02:50")).toEqual(["2026-10-01"]);
  expect(await backUpAt("2026-10-02T03:05")).toEqual([
    "2026-10-01",
    "2026-10-02",
  ]);
  expect(await backUpAt("2026-10-05T14:00")).toEqual([
    "2026-10-02",
    "2026-10-05",
  ]);
  expect(readdirSync(DATA_DIR)).not.toContain("database-copy");

  const file = path.join(backups, "nightly-2026-10-05.backup.gz");
  expect(statSync(file).mode & 0o777).toBe(0o600);
  const location = { folder: path.join(DATA_DIR, "restored") };
  await restoreParts(readBackupFile(file), location);
  const restored = await openDatabase(location);
  expect(await tableDigests(restored)).toEqual(
    await tableDigests(server.services.database),
  );
  await restored.close();
  await server.stop();
  rmSync(DATA_DIR, { recursive: true });
});
