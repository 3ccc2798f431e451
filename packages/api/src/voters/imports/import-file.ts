import { giveWay } from "@field/db";
import type { ImportTally } from "@field/validators/voters/import-fields";

import type { JobRun } from "../../platform/jobs/job";
import { readTable } from "../../platform/tables/read-table";
import type { Table } from "../../platform/tables/read-table";
import { settleGoneVoters } from "./gone-voters";
import { saveVotes } from "./history/save-votes";
import type { ImportRecord } from "./import-record";
import type { FileRow, PreparedBatch } from "./rows/prepare-batch";
import { withholder } from "./rows/withhold";
import { openRun } from "./saving/import-run";
import type { ImportRun } from "./saving/import-run";
import { saveBatch } from "./saving/save-batch";
import { readSeenRows } from "./saving/seen-rows";
import type { SeenRows } from "./saving/seen-rows";
import { readUpload } from "./stored-upload";
import { rowHash } from "./undoing/listings";
import { recordBatch } from "./undoing/undo-record";

export const BATCH_ROWS = 500;
/** New voters hold up no caller, except on the embedded engine's one connection. */
const NEW_VOTERS_AT_ONCE = 2_000;
const REPEATS_AT_ONCE = 10_000;

/** The rows after one position up to another, which are saved in one transaction. */
interface Stretch {
  from: number;
  to: number;
  rows: FileRow[];
  /** The others, which the last file had too, each with its place in that file's listings. */
  repeats: { at: number; ordinal: number; cells: string[] }[];
}

/**
 * Imports the rows after the record's position. Each batch is read and placed while the one before
 * is saved. Returns false if the import was cancelled, or another process has taken it over.
 */
export async function importFile(
  { services, transact, signal }: JobRun<unknown>,
  record: ImportRecord,
): Promise<boolean> {
  const run = await openRun(transact, record);
  const seen = await readSeenRows(transact, record, run.plan);
  const hasServer = services.database.engine !== "embedded";
  let batchRows = BATCH_ROWS;

  const save = (
    batch: PreparedBatch,
    { from, to, repeats }: Stretch,
    progress: number,
    onWriting: () => void,
  ): Promise<boolean> =>
    transact(async (scope) => {
      const key = [scope.campaignId, record.id];
      const [ours] = await scope.prepared<{ tally: ImportTally }>(
        "select tally from voter_import where campaign_id = $1 and id = $2 and status = 'running' and position = $3 for no key update",
        [...key, from],
      );
      if (!ours) return false;
      if (seen && repeats.length > 0) {
        for (const { ordinal } of repeats) run.listed.add(ordinal);
        await recordBatch(scope, run.id, {
          listings: seen.listings.pick(repeats.map(({ at }) => at)),
        });
        // Stated again, so that they outlast an undo of the last file.
        await saveVotes(scope, run.id, run.plan, repeats);
      }
      const { tally, saved } = await saveBatch(scope, run, ours.tally, batch, {
        onWriting,
      });
      const areNew = saved.every(({ as }) => as === "created");
      batchRows = hasServer && areNew ? NEW_VOTERS_AT_ONCE : BATCH_ROWS;
      tally.unchanged += repeats.length;
      await scope.prepared(
        "update voter_import set position = $3, progress = $4, tally = $5 where campaign_id = $1 and id = $2",
        [...key, to, progress, tally],
      );
      return true;
    });

  const saveAll = async (table: Table): Promise<boolean> => {
    let saving = Promise.resolve(true);
    try {
      for await (const stretch of stretchesAfter(
        table,
        record.position,
        run,
        seen,
        () => batchRows,
      )) {
        signal.throwIfAborted();
        const batch = await run.prepare(stretch.rows);
        if (!(await saving)) return false;
        await giveWay(services.database);
        const progress =
          table.progress.read / (table.progress.total || record.fileBytes);
        // Reading on any sooner would hold up the transaction's short statements, and then leave us idle for its long one.
        await new Promise<unknown>((readOn, fail) => {
          saving = save(batch, stretch, Math.min(0.99, progress), () =>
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
  const isRead = await readTable(
    readUpload(transact, record.fileId!),
    saveAll,
    {
      seconds: Infinity,
    },
  );
  if (isRead) await settleGoneVoters(transact, record, run.listed);
  return isRead;
}

async function* stretchesAfter(
  table: Table,
  done: number,
  { plan, listed }: ImportRun,
  seen: SeenRows | undefined,
  batchRows: () => number,
): AsyncGenerator<Stretch> {
  const withhold = withholder(plan.outline);
  let position = 0;
  let stretch: Stretch = { from: done, to: done, rows: [], repeats: [] };
  for await (const rows of table.batches) {
    for (const { number, cells, part } of rows) {
      if (++position <= done) continue;
      withhold(cells);
      const hash = rowHash(cells);
      const at = seen?.find(hash);
      if (at === undefined || listed.has(seen!.listings.ordinal(at)))
        stretch.rows.push({ number, cells, part, position, hash });
      else
        stretch.repeats.push({
          at,
          ordinal: seen!.listings.ordinal(at),
          cells,
        });
      stretch.to = position;
      if (
        stretch.rows.length < batchRows() &&
        stretch.repeats.length < REPEATS_AT_ONCE
      )
        continue;
      yield stretch;
      stretch = { from: position, to: position, rows: [], repeats: [] };
    }
  }
  if (stretch.to > stretch.from) yield stretch;
}
