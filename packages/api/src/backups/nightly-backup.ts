import { mkdir, readdir, rm } from "node:fs/promises";
import path from "node:path";

import { openCopy } from "@field/db";

import type { Chore } from "../jobs";
import type { Services } from "../services";
import { writeBackupFile } from "./backup-file";
import { backupParts } from "./backup-parts";

const NIGHT_ENDS_AT_HOUR = 3;

/** A night's backup is due from 03:00 local time, or whenever the server next runs: a laptop sleeps at night. */
function nightName(now: Date): string {
  const night = new Date(now.getTime() - NIGHT_ENDS_AT_HOUR * 3_600_000);
  return `nightly-${night.toLocaleDateString("en-CA")}.backup.gz`;
}

export async function backUpIfDue({
  database,
  settings,
  now,
  log,
}: Services): Promise<void> {
  const { location } = database;
  if ("url" in location || !location.folder || !settings.BACKUPS_KEPT) return;
  const folder = path.join(settings.DATA_DIR, "backups");
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const earlier = (await readdir(folder))
    .filter((name) => /^nightly-.*\.gz$/.test(name))
    .sort();
  const name = nightName(now());
  if (earlier.includes(name)) return;

  const copy = await openCopy(database, location.folder);
  await writeBackupFile(path.join(folder, name), backupParts(copy)).finally(
    copy.close,
  );
  for (const old of [...earlier, name].slice(0, -settings.BACKUPS_KEPT))
    await rm(path.join(folder, old));
  log.info({ file: name }, "nightly backup written");
}

export const nightlyBackupChore: Chore = {
  name: "nightly backup",
  everyMs: 15 * 60_000,
  run: backUpIfDue,
};
