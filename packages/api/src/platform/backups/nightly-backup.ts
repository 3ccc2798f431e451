import { mkdir, readdir, rm } from "node:fs/promises";
import path from "node:path";

import type { CampaignScope } from "@field/db";
import { errorCode, openCopy, RESERVE_MB, usingDiskReserve } from "@field/db";
import { campaign } from "@field/db/schema/team/campaigns";
import { DAY_MS } from "@field/rules/platform/durations";

import { domainEvent } from "../domain-event";
import type { Chore } from "../jobs/job";
import { countUse } from "../limits/count-use";
import { transactIn } from "../services";
import type { Services } from "../services";
import { writeBackupFile } from "./backup-file";
import { backupParts } from "./backup-parts";

/** Announced in each campaign, with word for its admins. */
export const backupMissed =
  domainEvent<[scope: CampaignScope, notice: { text: string; path: string }]>();

const NIGHT_ENDS_AT_HOUR = 3;

/** A night's backup is due from 03:00 local time, or whenever the server next runs: a laptop sleeps at night. */
function nightName(now: Date): string {
  const night = new Date(now.getTime() - NIGHT_ENDS_AT_HOUR * 3_600_000);
  return `nightly-${night.toLocaleDateString("en-CA")}.backup.gz`;
}

export async function backUpIfDue(services: Services): Promise<void> {
  const { database, settings, now } = services;
  const { location, pool } = database;
  if ("url" in location || !location.folder || !settings.BACKUPS_KEPT) return;
  const name = nightName(now());
  try {
    await backUp(services, location.folder, name);
  } catch (error) {
    await usingDiskReserve(pool, () => tellAdmins(services, name, error));
    throw error;
  }
}

async function backUp(
  { database, settings, log }: Services,
  databaseFolder: string,
  name: string,
): Promise<void> {
  const folder = path.join(settings.DATA_DIR, "backups");
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const files = await readdir(folder);
  for (const cutShort of files.filter((file) =>
    /^nightly-.*\.partial$/.test(file),
  ))
    await rm(path.join(folder, cutShort));
  const earlier = files.filter((name) => /^nightly-.*\.gz$/.test(name)).sort();
  if (earlier.includes(name)) return;

  const copy = await openCopy(database, databaseFolder);
  await writeBackupFile(
    path.join(folder, name),
    backupParts(copy),
    RESERVE_MB,
  ).finally(copy.close);
  for (const old of [...earlier, name].slice(0, -settings.BACKUPS_KEPT))
    await rm(path.join(folder, old));
  log.info({ file: name }, "nightly backup written");
}

/** Once a night, however often the backup is tried. */
async function tellAdmins(
  services: Services,
  name: string,
  error: unknown,
): Promise<void> {
  const { database, now } = services;
  const failures = { key: `failed:${name}`, windowSeconds: DAY_MS / 1000 };
  if ((await countUse(database, now(), failures)) > 1) return;
  const text =
    errorCode(error) === "ENOSPC"
      ? "The nightly backup was skipped, because the server's disk is too full. Ask whoever runs the server to free some space."
      : "The nightly backup failed. Ask whoever runs the server to read its log.";
  for (const { campaignId } of await database.db.select().from(campaign))
    await transactIn(
      services,
      campaignId,
    )((scope) => backupMissed.announce(scope, { text, path: "/data" }));
}

export const nightlyBackupChore: Chore = {
  name: "nightly backup",
  everyMs: 15 * 60_000,
  run: backUpIfDue,
};
