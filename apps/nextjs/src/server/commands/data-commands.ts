import { existsSync } from "node:fs";

import {
  backupParts,
  readBackupFile,
  restoreParts,
  writeBackupFile,
} from "@field/api";
import { distributeTables, openDatabase, usingDiskReserve } from "@field/db";
import type { Database } from "@field/db";
import { readSettings } from "@field/env";
import type { Settings } from "@field/env";

import { databaseLocation, existingDatabase } from "../database-location";

/** Opens the installation's database for one piece of work. */
export async function withDatabase<Result>(
  settings: Settings,
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = await openDatabase(existingDatabase(settings));
  return usingDiskReserve(database.pool, () => work(database)).finally(
    database.close,
  );
}

export async function backUp(settings: Settings, file: string): Promise<void> {
  if (existsSync(file))
    throw new Error(`${file} already exists. Choose another name.`);
  await withDatabase(settings, (database) =>
    writeBackupFile(file, backupParts(database)),
  );
  console.log(`Wrote ${file}. It holds voter data, so keep it private.`);
}

export async function restore(settings: Settings, file: string): Promise<void> {
  await restoreParts(readBackupFile(file), databaseLocation(settings));
  console.log(
    "Restored. Use the old installation's secret key too, or ActBlue and Plaid must be connected again.",
  );
}

export async function moveToPostgres(
  settings: Settings,
  address: string,
): Promise<void> {
  const url = readSettings({ POSTGRES_URL: address }).POSTGRES_URL!;
  await withDatabase({ ...settings, POSTGRES_URL: undefined }, (database) =>
    restoreParts(backupParts(database), { url }),
  );
  console.log(
    "Copied. Set POSTGRES_URL to that address and start again. The embedded database is unchanged.",
  );
}

export async function distribute(settings: Settings): Promise<void> {
  const tables = await withDatabase(settings, distributeTables);
  console.log(`Distributed ${tables.length} tables by campaign.`);
}
