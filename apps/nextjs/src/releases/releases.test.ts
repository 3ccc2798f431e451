import { execFileSync } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  onTestFinished,
  test,
} from "vitest";

import { readBackupFile } from "@field/api";
import { callerFor } from "@field/api/testing";
import {
  clearForRestore,
  distributeTables,
  openDatabase,
  writeAllRows,
} from "@field/db";
import { emptySnapshot, scratchPostgres } from "@field/db/testing";
import { readSettings } from "@field/env";

import { withDatabase } from "../server/commands/data-commands";
import { databaseLocation } from "../server/database-location";
import { runCommand, spawnServer } from "../testing";
import { MIGRATION_MOVES } from "./migration-moves";
import { savedListCounts, storedFacts } from "./stored-facts";
import { emptyTables, storedRows } from "./stored-rows";

const readJson = (file) => JSON.parse(readFileSync(file, "utf8"));
const journal = readJson("../../packages/db/drizzle/meta/_journal.json");

/** Each row as one line of these columns' values, whatever order its objects' keys are in. */
function linesOf(rows, columns) {
  const sortKeys = (_key, value) =>
    value?.constructor === Object
      ? Object.fromEntries(
          Object.entries(value).sort(([a], [b]) => a.localeCompare(b)),
        )
      : value;
  return rows
    .map((row) =>
      JSON.stringify(
        Object.fromEntries(columns.map((name) => [name, row[name]])),
        sortKeys,
      ),
    )
    .sort();
}

describe.each(readdirSync("releases"))("what release %s stored", (release) => {
  const fixture = (name) => path.resolve("releases", release, name);
  const { token, facts, worked } = readJson(fixture("stored.json"));
  let scratch, applied, expected, empty;

  beforeAll(async () => {
    scratch = mkdtempSync(path.join(tmpdir(), "campaign-field-"));
    execFileSync("tar", ["-xf", fixture("data-folder.tar.xz"), "-C", scratch]);
    const parts = readBackupFile(fixture("backup.gz"));
    applied = (await parts.next()).value.migrations.length;
    await parts.return(undefined);
    const asReleased = await openDatabase(
      { folder: path.join(scratch, "database") },
      applied,
    );
    expected = await storedRows(asReleased).finally(asReleased.close);
    empty = emptyTables(expected);
    for (const { tag } of journal.entries.slice(applied))
      MIGRATION_MOVES[tag]?.(expected);
  });
  afterAll(() => rmSync(scratch, { recursive: true }));

  async function expectEveryRow(environment) {
    const found = await withDatabase(readSettings(environment), storedRows);
    for (const [name, rows] of Object.entries(expected)) {
      if (!rows.length) continue;
      const columns = Object.keys(rows[0]);
      const lines = linesOf(found[name] ?? [], columns);
      expect(lines.length, `rows of ${name}`).toBe(rows.length);
      linesOf(rows, columns).forEach((line, at) =>
        expect(lines[at], `${name}, after MIGRATION_MOVES`).toBe(line),
      );
    }
  }

  async function expectItServed(environment) {
    const server = await spawnServer(environment);
    onTestFinished(() => server.stop());
    const admin = callerFor(server, token);
    expect(await storedFacts(admin)).toMatchObject(facts);
    // Each member's totals are worked out by a migration, where a release did not keep them.
    const { members } = await admin.ok("GET", "/members");
    expect(members.reduce((sum, { calls }) => sum + calls, 0)).toBe(
      facts.report.attempts,
    );
    if (!worked) return;

    const organizer = callerFor(server, worked.token);
    expect(await savedListCounts(organizer)).toEqual(worked.listCounts);
    const { assignments } = await organizer.ok("GET", "/assignments/open");
    const banks = assignments.filter(({ kind }) => kind === "phone");
    expect(banks).toHaveLength(2);
    for (const { id } of banks)
      expect(
        (await organizer.ok("POST", `/phone-assignments/${id}/claim`)).calls,
      ).toHaveLength(3);
  }

  /** Into a database that this release has already started on, whose schema is therefore newer than the backup's. */
  async function restored(environment) {
    const started = await openDatabase({
      ...databaseLocation(readSettings(environment)),
      snapshot: await emptySnapshot(),
    });
    await started.close();
    expect(
      runCommand(["restore", fixture("backup.gz")], environment),
    ).toMatchObject({ status: 0, stderr: "" });
    return environment;
  }

  if (worked) test("has rows in every table", () => expect(empty).toEqual([]));

  test.each([
    ["data folder", () => ({ DATA_DIR: scratch })],
    ["backup", () => restored({ DATA_DIR: path.join(scratch, "restored") })],
  ])("opens whole from its %s", async (_kind, unpack) => {
    const environment = await unpack();
    await expectEveryRow(environment);
    await expectItServed(environment);
  });

  test.skipIf(!worked || !process.env.TEST_POSTGRES_URL)(
    "opens whole on PostgreSQL",
    async () => {
      const { url, drop } = await scratchPostgres(
        process.env.TEST_POSTGRES_URL,
      );
      onTestFinished(drop);
      await expectEveryRow(
        await restored({ DATA_DIR: scratch, POSTGRES_URL: url }),
      );
    },
  );

  test.skipIf(!worked || !process.env.TEST_CITUS_WORKERS)(
    "opens whole on Citus, from tables that were sharded before the upgrade",
    async () => {
      const { url, drop } = await scratchPostgres(
        process.env.TEST_POSTGRES_URL,
      );
      onTestFinished(drop);
      async function* tablePages() {
        for await (const part of readBackupFile(fixture("backup.gz")))
          if (part.table in expected) yield part;
      }
      const asReleased = await openDatabase({ url });
      await clearForRestore(asReleased, applied);
      expect(await distributeTables(asReleased)).toContain("voter");
      await writeAllRows(asReleased, tablePages()).finally(asReleased.close);

      const environment = { DATA_DIR: scratch, POSTGRES_URL: url };
      await withDatabase(readSettings(environment), distributeTables);
      await expectEveryRow(environment);
    },
  );
});
