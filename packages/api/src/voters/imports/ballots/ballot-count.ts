import type { BallotStatus } from "@field/validators/voters/ballot-options";
import { EMPTY_TALLY } from "@field/validators/voters/import-fields";
import type { ImportTally } from "@field/validators/voters/import-fields";

import type { Transact } from "../../../platform/services";
import { readBallots } from "../../elections/read-ballots";
import type { NamedElection } from "../../elections/save-elections";
import type { ImportRecord } from "../import-record";
import { findOrdinals } from "../matching/voter-matcher";
import { personReader } from "../rows/person-reader";
import type { FileRow } from "../rows/prepare-batch";
import { planRows } from "../rows/row-plan";
import type { RowPlan } from "../rows/row-plan";
import { keepOnlyTest, rowFaultFinder } from "../rows/row-screen";
import { MAX_REJECTIONS_KEPT } from "../saving/save-rejections";
import type { Rejection } from "../saving/save-rejections";
import { ballotReader, rowWeigher } from "./ballot-reader";
import {
  electionNamedBy,
  fileElection,
  strayElectionFinder,
} from "./file-election";

interface MatchedRows {
  rows: FileRow[];
  voters: (number | "conflict" | undefined)[];
}

/** What the rows of a ballot file add up to so far. */
export interface BallotCount {
  /** None while the campaign lacks the file's election. */
  electionId?: string;
  /** Finds a batch's voters. Several may be under way, but they are added in the file's order. */
  match: (batch: FileRow[]) => Promise<MatchedRows>;
  add: (matched: MatchedRows) => void;
  /** One for each voter. */
  ballots: () => [ordinal: number, status: BallotStatus][];
  rejections: Rejection[];
  /** Of the rows that give no ballot. */
  tally: ImportTally;
}

export async function openBallotCount(
  transact: Transact,
  record: ImportRecord,
): Promise<BallotCount> {
  const { dateOrder = "month_first" } = record.choices;
  const plan = planRows(
    { ...record, choices: { ...record.choices, dateOrder } },
    record.startedAt ?? record.createdAt,
  );
  const election = await transact((scope) =>
    fileElection(scope, plan, electionNamedBy(plan, record.sample)),
  );
  const [ballotOf, passes] = [ballotReader(plan), keepOnlyTest(plan)];
  const readPerson = personReader(plan);
  const weigh = rowWeigher(plan, parseInt(election.date));
  const heaviest = new Map<number, { weight: number; status: BallotStatus }>();
  const rejections: Rejection[] = [];
  const tally = { ...EMPTY_TALLY };
  let faultOf: ReturnType<typeof faultFinder> | undefined;

  function reject(source: FileRow, reason: string): void {
    if (tally.rejected++ < MAX_REJECTIONS_KEPT)
      rejections.push({ source, reason });
  }

  async function match(batch: FileRow[]): Promise<MatchedRows> {
    const rows: FileRow[] = [];
    faultOf ??= faultFinder(
      plan,
      election,
      batch.map(({ cells }) => cells),
    );
    for (const row of batch) {
      const reason = passes(row.cells) && faultOf(row.cells);
      if (reason === false) tally.filteredOut++;
      else if (reason) reject(row, reason);
      else rows.push(row);
    }
    const people = rows.map(({ cells }) => readPerson(cells));
    return {
      rows,
      voters: await transact((scope) => findOrdinals(scope, people)),
    };
  }

  function settle(row: FileRow, voter: MatchedRows["voters"][number]): void {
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

  return {
    electionId: election.id,
    match,
    add: ({ rows, voters }) =>
      rows.forEach((row, at) => settle(row, voters[at])),
    ballots: () =>
      Array.from(heaviest, ([ordinal, { status }]) => [ordinal, status]),
    rejections,
    tally,
  };
}

/** The tally that a run would give for these rows. Changes nothing. */
export async function forecastBallots(
  transact: Transact,
  record: ImportRecord,
  rows: FileRow[],
): Promise<ImportTally> {
  const count = await openBallotCount(transact, record);
  count.add(await count.match(rows));
  const [{ electionId, tally }, ballots] = [count, count.ballots()];
  const ordinals = ballots.map(([ordinal]) => ordinal);
  const statusOf = electionId
    ? await transact((scope) => readBallots(scope, electionId, ordinals))
    : () => "none";
  for (const [ordinal, status] of ballots)
    tally[statusOf(ordinal) === status ? "unchanged" : "updated"]++;
  return tally;
}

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
