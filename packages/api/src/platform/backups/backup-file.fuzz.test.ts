import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { Readable } from "node:stream";
import fc from "fast-check";
import { expect, onTestFinished, test } from "vitest";

import { awkwardText, damagedBytes, runs } from "@field/rules/testing/fuzz";

import { readBackupFile, writeBackupFile } from "./backup-file";

test("a backup reads back whole, and a damaged one is never taken for another", async () => {
  const folder = await mkdtemp(path.join(tmpdir(), "backup-"));
  onTestFinished(() => rm(folder, { recursive: true }));
  const file = path.join(folder, "backup");
  const read = () => Readable.from(readBackupFile(file)).toArray();
  const parts = [
    { format: 1, migrations: [] },
    {
      table: "voter",
      rows: fc.sample(awkwardText("\r\n", "\u2028"), runs(20)),
    },
  ];
  await writeBackupFile(file, Readable.from(parts));
  expect(await read()).toEqual(parts);

  await fc.assert(
    fc.asyncProperty(damagedBytes(await readFile(file)), async (bytes) => {
      await writeFile(file, bytes);
      await read().then(
        (found) => expect(found).toEqual(parts),
        (error) => expect(error.message).toContain("is damaged"),
      );
    }),
    runs(200),
  );
});
