import { giveWay } from "@field/db";
import type { ImportTally } from "@field/validators/voters/import-fields";

import type { JobRun } from "../../platform/jobs/job";
import { readTable } from "../../platform/tables/read-table";
import type { Table } from "../../platform/tables/read-table";
import { openStreetBook } from "../streets/street-book";
import type { ImportRecord } from "./import-record";
import { batchPreparer } from "./rows/prepare-batch";
import type { FileRow, PreparedBatch } from "./rows/prepare-batch";
import { planRows } from "./rows/row-plan";
import { saveBatch } from "./saving/save-batch";
import { readUpload } from "./stored-upload";

export const BATCH_ROWS = 500;

/**
 * Imports the rows after the record's position. Each batch is read and placed while the one before
 * is saved. Returns false if the import was cancelled, or another process has taken it over.
 */
export async function importFile(
  { services, transact, signal }: JobRun<unknown>,
  record: ImportRecord,
): Promise<boolean> {
  const plan = planRows(record, record.startedAt!);
  const prepare = batchPreparer(plan, await openStreetBook(transact));

  const save = (
    batch: PreparedBatch,
    rows: FileRow[],
    progress: number,
    onWriting: () => void,
  ): Promise<boolean> =>
    transact(async (scope) => {
      const key = [scope.campaignId, record.id];
      const [ours] = await scope.prepared<{ tally: ImportTally }>(
        "select tally from voter_import where campaign_id = $1 and id = $2 and status = 'running' and position = $3 for no key update",
        [...key, rows[0]!.position - 1],
      );
      if (!ours) return false;
      const tally = await saveBatch(
        scope,
        { id: record.id, tally: ours.tally },
        plan,
        batch,
        onWriting,
      );
      await scope.prepared(
        "update voter_import set position = $3, progress = $4, tally = $5 where campaign_id = $1 and id = $2",
        [...key, rows.at(-1)!.position, progress, tally],
      );
      return true;
    });

  const saveAll = async (table: Table): Promise<boolean> => {
    let saving = Promise.resolve(true);
    try {
      for await (const rows of batchesAfter(table, record.position)) {
        signal.throwIfAborted();
        const batch = await prepare(rows);
        if (!(await saving)) return false;
        await giveWay(services.database);
        const progress =
          table.progress.read / (table.progress.total || record.fileBytes);
        // Reading on any sooner would hold up the transaction's short statements, and then leave us idle for its long one.
        await new Promise<unknown>((readOn, fail) => {
          saving = save(batch, rows, Math.min(0.99, progress), () =>
            readOn(null),
          );
          saving.then(readOn, fail);
        });
      }
    } finally {
      await saving;
    }
    return saving;
  };
  // A state's file takes long, but shows its progress and can be cancelled.
  return readTable(readUpload(transact, record.fileId!), saveAll, {
    seconds: Infinity,
  });
}

async function* batchesAfter(
  table: Table,
  done: number,
): AsyncGenerator<FileRow[]> {
  let position = 0;
  let batch: FileRow[] = [];
  for await (const rows of table.batches) {
    for (const { number, cells, part } of rows) {
      if (++position <= done) continue;
      if (batch.push({ number, cells, part, position }) < BATCH_ROWS) continue;
      yield batch;
      batch = [];
    }
  }
  if (batch.length > 0) yield batch;
}
