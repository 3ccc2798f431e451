import { pino } from "pino";

import {
  clearForRestore,
  migrate,
  migrationHashes,
  openDatabase,
  writeAllRows,
} from "@field/db";
import type { DatabaseLocation, RowPage } from "@field/db";

import { requeueJobs } from "../jobs/unfinished-jobs";
import { BACKUP_FORMAT, JOBS_PAGE } from "./backup-parts";
import type { BackupHeader, BackupPart } from "./backup-parts";

/** Loads a backup into an empty database of either kind, and brings it up to this release. */
export async function restoreParts(
  parts: AsyncGenerator<BackupPart>,
  location: DatabaseLocation,
): Promise<void> {
  try {
    const { migrations } = checkHeader(
      (await parts.next()).value as Partial<BackupHeader> | undefined,
    );
    const database = await openDatabase(location, 0);
    let jobs: string[] | undefined;
    async function* tablePages(): AsyncGenerator<RowPage> {
      for await (const page of parts as AsyncGenerator<RowPage>) {
        if (page.table === JOBS_PAGE) jobs = page.rows;
        else yield page;
      }
      // The jobs come last, so a backup without them was cut short.
      if (!jobs)
        throw new Error("The backup is incomplete. Nothing was restored.");
    }
    try {
      await clearForRestore(database, migrations.length);
      await writeAllRows(database, tablePages());
      await migrate(database.pool);
      await requeueJobs(database, pino(process.stderr), jobs ?? []);
    } finally {
      await database.close();
    }
  } finally {
    await parts.return(undefined);
  }
}

function checkHeader({
  format,
  migrations,
}: Partial<BackupHeader> = {}): BackupHeader {
  if (!format || !migrations)
    throw new Error("That file is not a Campaign Field backup.");
  const known = migrationHashes();
  if (
    format > BACKUP_FORMAT ||
    migrations.some((hash, at) => hash !== known[at])
  )
    throw new Error(
      "That backup was made by a newer Campaign Field. Upgrade, then restore it.",
    );
  return { format, migrations };
}
