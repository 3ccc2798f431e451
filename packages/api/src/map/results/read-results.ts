import { lowerCase, memoize, sum } from "es-toolkit";

import { precinctName } from "@field/rules/voters/precinct-name";

import { unreadable } from "../../platform/parsing/table-limits";
import type { Table } from "../../platform/tables/read-table";
import type { ResultRow } from "./result-rows";
import { resultReader } from "./result-rows";

/** A number that a file may give in parts, as a total, or both. */
class Count {
  #parts = 0;
  #total?: number;

  add(amount: number, isTotal: boolean): void {
    if (isTotal) this.#total = (this.#total ?? 0) + amount;
    else this.#parts += amount;
  }

  get value(): number {
    return this.#total ?? this.#parts;
  }
}

export interface FilePrecinct {
  label: string;
  county: string;
  registered: number;
  /** Ballots cast, by method. */
  cast: Map<string, number>;
}

export interface FileContest {
  /** Each candidate's party, in the file's order. */
  candidates: Map<string, string>;
  /** By candidate. `NO_CANDIDATE` has the overvotes and undervotes. */
  counts: Map<FilePrecinct, Map<string, Count>>;
}

export interface FileResults {
  precincts: FilePrecinct[];
  /** By office. */
  contests: Map<string, FileContest>;
}

const NO_CANDIDATE = "";
/** They are held in memory, and a zip can hold any number. */
const LIMITS = { numbers: 2e6, contests: 2_000, candidates: 300 };

const TOTAL = /^((grand|county|state|contest|precinct|vote) )?totals?\b/i;
const TOTAL_PRECINCT =
  /\b(sub)?totals?\W*$|^totals?\b|^cumulative|^all precincts/i;
const NO_CONTEST = /^(registered voters|ballots cast)\b/i;
const LINE_KINDS = [
  ["candidate", /write ?in/],
  ["registered", /\bregistered\b|^reg(istration| voters)$|^eligible voters/],
  [
    "unused",
    /\b(over|under) ?vote|^(total )?(blanks?|voids?|spoiled|invalid)( votes| ballots)?$|^blanks? (and )?voids?/,
  ],
  ["cast", /^((total )?ballots( cast)?|times (cast|counted))( total)?$/],
  ["total", /\btotals?\b|^(ballots|votes) cast|^not assigned$|turnout|^$/],
] as const;

function kindOf(line: string): (typeof LINE_KINDS)[number][0] {
  const words = lowerCase(line);
  return LINE_KINDS.find(([, test]) => test.test(words))?.[0] ?? "candidate";
}

function entry<Key, Value>(
  map: Map<Key, Value>,
  key: Key,
  create: () => NoInfer<Value>,
): Value {
  if (!map.has(key)) map.set(key, create());
  return map.get(key)!;
}

function checkSize(what: keyof typeof LIMITS, amount: number): void {
  if (amount > LIMITS[what])
    throw unreadable(
      `This file has over ${LIMITS[what].toLocaleString("en-US")} ${what}. Keep only the contests that you need.`,
    );
}

/** In a primary, each party's race for an office is a contest of its own. */
function officeOf(
  { office, district, party }: ResultRow,
  isPrimary: boolean,
): string {
  const seat = Number(district) ? `District ${Number(district)}` : district;
  const name = office.includes(seat) ? office : `${office}, ${seat}`;
  return isPrimary && party ? `${name} (${party})` : name;
}

export function ballotsCast({ cast }: FilePrecinct): number {
  const total = [...cast].find(([method]) => TOTAL.test(method));
  return total?.[1] ?? sum([...cast.values()]);
}

/** Adds up a results file by contest, precinct and candidate. */
export async function readResults(
  table: Table,
  isPrimary: boolean,
): Promise<FileResults> {
  const precincts = new Map<string, FilePrecinct>();
  const contests = new Map<string, FileContest>();
  const lineKind = memoize(kindOf);

  function take(row: ResultRow): void {
    const { precinct: label, county, line, party, method, votes } = row;
    if (!label || TOTAL_PRECINCT.test(label)) return;
    const precinct = entry(precincts, precinctName(label, county), () => ({
      ...{ label, county, registered: 0 },
      cast: new Map(),
    }));
    const isContest = line && !NO_CONTEST.test(row.office);
    const kind = lineKind(
      isContest || lineKind(line) === "registered" ? line : row.office,
    );
    // These may be repeated for each contest, or split by party beside their total.
    if (kind === "registered")
      precinct.registered = Math.max(precinct.registered, votes);
    if (kind === "cast")
      precinct.cast.set(
        method,
        Math.max(precinct.cast.get(method) ?? 0, votes),
      );
    if (!isContest || (kind !== "candidate" && kind !== "unused")) return;

    const contest = entry(contests, officeOf(row, isPrimary), () => ({
      candidates: new Map(),
      counts: new Map(),
    }));
    if (kind === "candidate") entry(contest.candidates, line, () => party);
    entry(
      entry(contest.counts, precinct, () => new Map()),
      kind === "candidate" ? line : NO_CANDIDATE,
      () => new Count(),
    ).add(votes, TOTAL.test(method));
    checkSize("contests", contests.size);
    checkSize("candidates", contest.candidates.size);
  }

  let read: ReturnType<typeof resultReader> | undefined;
  let numbers = 0;
  for await (const rows of table.batches) {
    if (rows.length === 0) continue;
    read ??= resultReader(table.columns, rows);
    const results = rows.flatMap(read);
    checkSize("numbers", (numbers += results.length));
    results.forEach(take);
  }
  for (const [office, { candidates }] of contests)
    if (candidates.size === 0) contests.delete(office);
  if (contests.size === 0)
    throw unreadable(
      'No votes were found. The file needs "Candidate" and "Votes" columns, or a column for each candidate.',
    );
  return { precincts: [...precincts.values()], contests };
}
