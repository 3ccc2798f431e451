import { randomBytes } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { expect, onTestFinished, test } from "vitest";

import { openDatabase } from "@field/db";
import {
  emptySnapshot,
  postgresForTests,
  scratchPostgres,
} from "@field/db/testing";

import {
  addTestAttempts,
  newCampaign,
  startTestServer,
  tableDigests,
} from "../../testing";
import { readBackupFile, writeBackupFile } from "./backup-file";
import { backupParts } from "./backup-parts";
import { restoreParts } from "./restore-parts";

/** A database on which a server has only been started, and a file name beside it. */
async function unusedDatabase(statement = "select") {
  const scratch = mkdtempSync(path.join(tmpdir(), "campaign-field-"));
  const postgres =
    postgresForTests && (await scratchPostgres(postgresForTests));
  onTestFinished(async () => {
    await postgres?.drop();
    rmSync(scratch, { recursive: true });
  });
  const location = postgres
    ? { url: postgres.url }
    : { folder: path.join(scratch, "database") };
  const database = await openDatabase({
    ...location,
    snapshot: await emptySnapshot(),
  });
  await database.sql(statement).finally(database.close);
  return { location, file: path.join(scratch, "backup.gz") };
}

test("rows of megabytes are backed up a few at a time, and restore whole", async () => {
  const server = await startTestServer({ runsChores: false });
  onTestFinished(server.stop);
  const { database } = server.services;
  const campaign = await newCampaign(server);
  const voters = await campaign.addVoters(30);
  await addTestAttempts(
    campaign,
    voters.map((voter) => ({ voter, outcome: "talked" })),
  );
  // One kind shrinks to almost nothing on disk, and the other hardly at all.
  for (const [remainder, text] of [
    'é"'.repeat(300_000),
    randomBytes(500_000).toString("base64"),
  ].entries())
    await database.sql(
      "update attempt set answers = $1 where voter_ordinal % 5 = $2",
      [{ text }, remainder],
    );

  const { location, file } = await unusedDatabase();
  await writeBackupFile(file, backupParts(database));
  const pageSizes = [];
  for await (const { table, rows } of readBackupFile(file))
    if (table === "attempt") pageSizes.push(rows.join("").length);
  expect(pageSizes.length).toBeGreaterThan(3);
  expect(Math.max(...pageSizes)).toBeLessThan(4_000_000);

  await restoreParts(readBackupFile(file), location);
  const restored = await openDatabase(location);
  expect(await tableDigests(restored).finally(restored.close)).toEqual(
    await tableDigests(database),
  );
});

test("a restore leaves alone a database that holds another program's data", async () => {
  const { location } = await unusedDatabase(
    "create table theirs as select 1 as kept",
  );
  const source = await openDatabase({ snapshot: await emptySnapshot() });
  onTestFinished(source.close);
  await expect(restoreParts(backupParts(source), location)).rejects.toThrow(
    "other data",
  );
  const database = await openDatabase(location);
  expect(
    await database.sql("select * from theirs").finally(database.close),
  ).toEqual([{ kept: 1 }]);
});
