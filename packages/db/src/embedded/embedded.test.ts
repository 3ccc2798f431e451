import fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { PGlite } from "@electric-sql/pglite";
import { afterAll, expect, test, vi } from "vitest";

import { openDatabase, vacuumEmbedded } from "..";
import { emptySnapshot } from "../testing";
import { DurableFs } from "./durable-fs.mjs";

const scratch = fs.mkdtempSync(path.join(tmpdir(), "campaign-field-"));
afterAll(() => fs.rmSync(scratch, { recursive: true }));

test("a database in a folder runs with fsync on, and each commit reaches the disk", async () => {
  const folder = path.join(scratch, "durable");
  const database = await openDatabase({
    folder,
    snapshot: await emptySnapshot(),
  });
  const settings = await database.sql(
    "select name, setting from pg_settings where name in ('fsync', 'wal_sync_method') order by 1",
  );
  await database.close();
  expect(settings.map(({ setting }) => setting)).toEqual(["on", "fsync"]);

  // The same file system in this thread, where its calls can be counted.
  const engine = await PGlite.create({
    fs: new DurableFs(folder),
    startParams: [
      ...PGlite.defaultStartParams,
      ...settings.flatMap(({ name, setting }) => ["-c", `${name}=${setting}`]),
    ],
  });
  const fsync = vi.spyOn(fs, "fsyncSync");
  for (let n = 0; n < 20; n++)
    await engine.query("insert into installation_fact values ($1, '')", [
      `${n}`,
    ]);
  expect(fsync.mock.calls.length).toBeGreaterThanOrEqual(20);
  await engine.close();
});

test("the scheduled vacuum takes the tables that changed, and leaves the rest", async () => {
  const database = await openDatabase({ snapshot: await emptySnapshot() });
  await database.sql(
    "insert into installation_fact select n::text, '' from generate_series(1, 5000) as n",
  );
  await database.sql("delete from installation_fact");
  expect(await vacuumEmbedded(database)).toEqual(["installation_fact"]);
  expect(await vacuumEmbedded(database)).toEqual([]);
  await database.close();
});
