import { pMapIterable } from "p-map";

import { giveWay } from "@field/db";
import type { BallotStatus } from "@field/validators/voters/ballot-options";
import { EMPTY_TALLY } from "@field/validators/voters/import-fields";
import type { ImportTally } from "@field/validators/voters/import-fields";

import type { JobRun } from "../../../platform/jobs/job";
import { readTable } from "../../../platform/tables/read-table";
import type { Table } from "../../../platform/tables/read-table";
import type { NamedElection } from "../../elections/save-elections";
import type { ImportRecord } from "../import-record";
import { findOrdinals } from "../matching/voter-matcher";
import type { FileRow } from "../rows/prepare-batch";
import { planRows } from "../rows/row-plan";
import type { RowPlan } from "../rows/row-plan";
import { keepOnlyTest, rowFaultFinder } from "../rows/row-screen";
import { withholder } from "../rows/withhold";
import { MAX_REJECTIONS_KEPT } from "../saving/save-rejections";
import type { Rejection } from "../saving/save-rejections";
import { readUpload } from "../stored-upload";
import { ballotReader, rowWeigher } from "./ballot-reader";
import {
  electionNamedBy,
  fileElection,
  strayElectionFinder,
} from "./file-election";

const BATCH_ROWS = 2_000;
const BATCHES_AT_ONCE = 2;

interface BallotFile {
  /** One for each voter. */
  ballots: [ordinal: number, status: BallotStatus][];
  rejections: Rejection[];
  /** Of the rows that give no ballot. */
  tally: ImportTally;
}

/** Finds each row's voter and settles their ballot. Stops, with nothing, when `goOn` says no. */
export async function readBallotFile(
  { services, transact, signal }: JobRun<unknown>,
  record: ImportRecord,
  goOn: (position: number, share: number) => Promise<boolean>,
): Promise<BallotFile | undefined> {
  const { dateOrder = "month_first" } = record.choices;
  const plan = planRows(
    { ...record, choices: { ...record.choices, dateOrder } },
    record.startedAt ?? record.createdAt,
  );
  const election = await transact((scope) =>
    fileElection(scope, plan, undefined),
  );
  const [ballotOf, passes] = [ballotReader(plan), keepOnlyTest(plan)];
  const weigh = rowWeigher(plan, parseInt(election.date));
  const heaviest = new Map<number, { weight: number; status: BallotStatus }>();
  const rejections: Rejection[] = [];
  const tally = { ...EMPTY_TALLY };
  let faultOf: ReturnType<typeof faultFinder> | undefined;

  function reject(source: FileRow, reason: string): void {
    if (tally.rejected++ < MAX_REJECTIONS_KEPT)
      rejections.push({ source, reason });
  }

  async function match(batch: FileRow[]) {
    const rows: FileRow[] = [];
    faultOf ??= faultFinder(plan, election, cellsOf(batch));
    for (const row of batch) {
      const reason = passes(row.cells) && faultOf(row.cells);
      if (reason === false) tally.filteredOut++;
      else if (reason) reject(row, reason);
      else rows.push(row);
    }
    await giveWay(services.database);
    const voters = await transact((scope) =>
      findOrdinals(scope, plan, cellsOf(rows)),
    );
    return { rows, voters, position: batch.at(-1)!.position };
  }

  function settle(row: FileRow, voter: number | "conflict" | undefined): void {
    const status = ballotOf(row.cells);
    if (voter === undefined) tally.otherVoters++;
    else if (voter === "conflict")
      reject(row, "This row's id belongs to a different person.");
    else if (status === "unknown")
      reject(
        row,
        `The status "${plan.cellOf(row.cells, "ballotStatus")}" is unknown.`,
      );
    else if (status === null) tally.unchanged++;
    else {
      const weight = weigh(row.cells, status);
      if (weight >= (heaviest.get(voter)?.weight ?? 0))
        heaviest.set(voter, { weight, status });
    }
  }

  const readAll = async (table: Table): Promise<boolean> => {
    for await (const { rows, voters, position } of pMapIterable(
      batchesOf(table, plan),
      match,
      { concurrency: BATCHES_AT_ONCE },
    )) {
      signal.throwIfAborted();
      rows.forEach((row, at) => settle(row, voters[at]));
      const { read, total } = table.progress;
      const share = Math.min(1, read / (total || record.fileBytes));
      if (!(await goOn(position, share))) return false;
    }
    return true;
  };
  const upload = readUpload(transact, record.fileId!);
  if (!(await readTable(upload, readAll, { seconds: Infinity }))) return;
  return {
    ballots: [...heaviest].map(([ordinal, { status }]) => [ordinal, status]),
    rejections,
    tally,
  };
}

const cellsOf = (rows: FileRow[]): string[][] => rows.map(({ cells }) => cells);

/** The file's own election is the chosen one if any of its first rows name that, or else the one that most do. */
function faultFinder(
  plan: RowPlan,
  chosen: NamedElection,
  firstRows: string[][],
): (row: string[]) => string | null {
  const otherThanChosen = strayElectionFinder(plan, chosen);
  const own =
    electionNamedBy(
      plan,
      firstRows.filter((row) => !otherThanChosen(row)),
    ) ?? electionNamedBy(plan, firstRows);
  const strayOf = strayElectionFinder(plan, own ?? chosen);
  const faultOf = rowFaultFinder(plan);
  return (row) => {
    const stray = strayOf(row);
    return (
      faultOf(row) ?? (stray && `This row is for another election, ${stray}.`)
    );
  };
}

async function* batchesOf(
  table: Table,
  { outline }: RowPlan,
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
