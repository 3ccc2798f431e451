import { migrationHashes, readAllRows } from "@field/db";
import type { Database, RowPage } from "@field/db";

import { unfinishedJobs } from "../jobs/unfinished-jobs";

export const BACKUP_FORMAT = 1;

/** Stands in a page's `table` for jobs that had not finished, such as an import. */
export const JOBS_PAGE = "unfinished jobs";

export interface BackupHeader {
  format: number;
  /** The schema that the rows fit. A later release loads them into it, then migrates. */
  migrations: string[];
}

/** A header, then pages of rows. */
export type BackupPart = BackupHeader | RowPage;

export async function* backupParts(
  database: Database,
): AsyncGenerator<BackupPart> {
  yield { format: BACKUP_FORMAT, migrations: migrationHashes() };
  yield* readAllRows(database, async (queries) => ({
    table: JOBS_PAGE,
    rows: await unfinishedJobs(queries),
  }));
}
