import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";

import { callerFor, newUser, tableDigests } from "@field/api/testing";
import { scratchPostgres } from "@field/db/testing";
import { readSettings } from "@field/env";

import {
  freePort,
  runCommand,
  seedInstallation,
  spawnServer,
} from "../../testing";
import { withDatabase } from "./data-commands";

const scratch = mkdtempSync(path.join(tmpdir(), "campaign-field-"));
const backup = path.join(scratch, "first.backup.gz");
const digestsOf = (environment) =>
  withDatabase(readSettings(environment), tableDigests);
const succeed = (args, environment) =>
  expect(runCommand(args, environment)).toMatchObject({
    status: 0,
    stderr: "",
  });

let original, digests;
beforeAll(async () => {
  original = await seedInstallation("embedded", async (server) => {
    const { token } = await newUser(server);
    await callerFor(server, token).ok("POST", "/sample");
    return token;
  });
  digests = await digestsOf(original.environment);
  succeed(["backup", backup], original.environment);
});
afterAll(async () => {
  await original.remove();
  rmSync(scratch, { recursive: true });
});

async function emptyPostgres() {
  const database = await scratchPostgres(process.env.TEST_POSTGRES_URL);
  onTestFinished(database.drop);
  return { POSTGRES_URL: database.url, DATA_DIR: scratch };
}

test("a damaged backup restores nothing, a whole one every table, and neither overwrites data", async () => {
  const target = { DATA_DIR: path.join(scratch, "restored") };
  const cut = path.join(scratch, "cut.backup.gz");
  writeFileSync(cut, readFileSync(backup).subarray(0, -200_000));
  expect(runCommand(["restore", cut], target)).toMatchObject({
    status: 1,
    stderr: `${cut} is damaged, or is not a Campaign Field backup.\n`,
  });

  succeed(["restore", backup], target);
  expect(await digestsOf(target)).toEqual(digests);
  expect(digests.voter).toMatch(/^\d{4,} rows/);

  expect(runCommand(["restore", backup], target).stderr).toContain(
    "already holds accounts",
  );
  expect(runCommand(["backup", backup], target).stderr).toContain(
    "already exists",
  );
  expect(runCommand(["restore", "nowhere.gz"], target).stderr).toBe(
    "There is no file nowhere.gz.\n",
  );
});

test.skipIf(!process.env.TEST_POSTGRES_URL)(
  "move copies every table to PostgreSQL, where sessions keep working and backups do too",
  async () => {
    const moved = await emptyPostgres();
    succeed(["move", moved.POSTGRES_URL], original.environment);
    expect(await digestsOf(moved)).toEqual(digests);

    const [second, again] = [
      path.join(scratch, "second.backup.gz"),
      await emptyPostgres(),
    ];
    succeed(["backup", second], moved);
    succeed(["restore", second], again);
    expect(await digestsOf(again)).toEqual(digests);

    const server = await spawnServer(moved);
    const { lists } = await callerFor(server, original.seeded).ok(
      "GET",
      "/lists",
    );
    await server.stop();
    expect(lists.map(({ name }) => name)).toContain("Likely supporters");
  },
);

test("doctor reports what is set without printing a value, and fails on a database that does not answer", async () => {
  const { stdout } = runCommand(["doctor"], original.environment);
  expect(stdout).toContain("SECRET_KEY");
  expect(stdout).not.toContain(original.environment.SECRET_KEY);
  const broken = runCommand(["doctor"], {
    POSTGRES_URL: `postgres://nobody@127.0.0.1:${await freePort()}/none`,
  });
  expect(broken).toMatchObject({
    status: 1,
    stdout: expect.stringContaining(
      "FAIL Cannot use the database at POSTGRES_URL",
    ),
  });
});
