import { pMapIterable } from "p-map";

import { giveWay } from "@field/db";
import type { FileOutline } from "@field/db/schema/voters/imports";

import type { JobRun } from "../../../platform/jobs/job";
import { readTable } from "../../../platform/tables/read-table";
import type { Table } from "../../../platform/tables/read-table";
import type { ImportRecord } from "../import-record";
import type { FileRow } from "../rows/prepare-batch";
import { withholder } from "../rows/withhold";
import { readUpload } from "../stored-upload";
import { openBallotCount } from "./ballot-count";
import type { BallotCount } from "./ballot-count";

/** Few, because each statement of a caller's request may wait while one batch is matched. */
const BATCH_ROWS = 1_000;
const BATCHES_AT_ONCE = 2;
const PROGRESS_ROWS = 10 * BATCH_ROWS;

/** Counts a whole upload. Stops, with nothing, when `goOn` says no. */
export async function readBallotFile(
  { services, transact, signal }: JobRun<unknown>,
  record: ImportRecord,
  goOn: (position: number, share: number) => Promise<boolean>,
): Promise<BallotCount | undefined> {
  const count = await openBallotCount(transact, record);
  const match = async (batch: FileRow[]) => {
    await giveWay(services.database);
    return { ...(await count.match(batch)), position: batch.at(-1)!.position };
  };

  const readAll = async (table: Table): Promise<BallotCount | undefined> => {
    for await (const matched of pMapIterable(
      batchesOf(table, record.outline),
      match,
      { concurrency: BATCHES_AT_ONCE },
    )) {
      signal.throwIfAborted();
      count.add(matched);
      const { read, total } = table.progress;
      const share = Math.min(1, read / (total || record.fileBytes));
      const isDue = matched.position % PROGRESS_ROWS === 0 || share === 1;
      if (isDue && !(await goOn(matched.position, share))) return;
    }
    return count;
  };
  const upload = readUpload(transact, record.fileId!);
  return readTable(upload, readAll, { seconds: Infinity });
}

async function* batchesOf(
  table: Table,
  outline: FileOutline,
): AsyncGenerator<FileRow[]> {
  const withhold = withholder(outline);
  let position = 0;
  let batch: FileRow[] = [];
  for await (const rows of table.batches)
    for (const { number, cells, part } of rows) {
      withhold(cells);
      batch.push({ number, cells, part, position: ++position });
      if (batch.length < BATCH_ROWS) continue;
      yield batch;
      batch = [];
    }
  if (batch.length > 0) yield batch;
}
