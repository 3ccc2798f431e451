import { execFileSync } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { describe, expect, onTestFinished, test } from "vitest";

import { callerFor } from "@field/api/testing";
import { sumOf } from "@field/rules/sum-of";

import { runCommand, spawnServer } from "../testing";
import { storedFacts } from "./stored-facts";

describe.each(readdirSync("releases"))("what release %s stored", (release) => {
  const fixture = (name) => path.resolve("releases", release, name);
  const { token, facts } = JSON.parse(
    readFileSync(fixture("stored.json"), "utf8"),
  );

  test.each([
    [
      "data folder",
      (DATA_DIR) =>
        execFileSync("tar", [
          "-xf",
          fixture("data-folder.tar.xz"),
          "-C",
          DATA_DIR,
        ]),
    ],
    [
      "backup",
      (DATA_DIR) =>
        expect(
          runCommand(["restore", fixture("backup.gz")], { DATA_DIR }).status,
        ).toBe(0),
    ],
  ])("opens whole from its %s", async (_kind, unpack) => {
    const DATA_DIR = mkdtempSync(path.join(tmpdir(), "campaign-field-"));
    unpack(DATA_DIR);
    const server = await spawnServer({ DATA_DIR });
    onTestFinished(() =>
      server.stop().then(() => rmSync(DATA_DIR, { recursive: true })),
    );
    const admin = callerFor(server, token);
    expect(await storedFacts(admin)).toMatchObject(facts);
    // Each member's totals are worked out by a migration, where a release did not keep them.
    const { members } = await admin.ok("GET", "/members");
    expect(sumOf(members, ({ calls }) => calls)).toBe(facts.report.attempts);
  });
});
