import { and, eq, inArray } from "drizzle-orm";

import { importRejection } from "@field/db/schema/voters/imports";

import type { JobRun } from "../../platform/jobs/job";
import { BATCH_ROWS } from "./import-file";
import { getImport, isRejectionOf, updateImport } from "./import-record";
import type { ImportRecord } from "./import-record";
import { openRun } from "./saving/import-run";
import { saveBatch } from "./saving/save-batch";

/** Imports the rows that were rejected for an unknown street, at their ZIP area's point. False if cancelled. */
export async function keepByZip(
  { transact, signal }: JobRun<unknown>,
  record: ImportRecord,
): Promise<boolean> {
  const { id } = record;
  const run = await openRun(transact, record, { keepByZip: true });

  for (;;) {
    signal.throwIfAborted();
    const rows = await transact((scope) =>
      scope.db
        .select({
          position: importRejection.position,
          number: importRejection.row,
          cells: importRejection.cells,
        })
        .from(importRejection)
        .where(
          and(
            isRejectionOf(scope, id),
            eq(importRejection.kind, "unknown_street"),
          ),
        )
        .orderBy(importRejection.position)
        .limit(BATCH_ROWS),
    );
    if (rows.length === 0) return true;
    const batch = await run.prepare(rows);

    const saved = await transact(async (scope) => {
      const { status, tally } = await getImport(scope, id, { lock: true });
      if (status !== "running") return false;
      const taken = await scope.db
        .delete(importRejection)
        .where(
          and(
            isRejectionOf(scope, id),
            inArray(
              importRejection.position,
              rows.map(({ position }) => position),
            ),
          ),
        )
        .returning({ position: importRejection.position });
      if (taken.length === 0) return false;
      const left = {
        ...tally,
        rejected: tally.rejected - taken.length,
        unknownStreet: tally.unknownStreet - taken.length,
      };
      await updateImport(scope, id, {
        tally: (await saveBatch(scope, run, left, batch)).tally,
        progress: 1 - left.unknownStreet / record.tally.unknownStreet,
      });
      return true;
    });
    if (!saved) return false;
  }
}
