import { lowerCase } from "es-toolkit";

import { unreadable } from "../../platform/parsing/table-limits";
import type { TableRow } from "../../platform/tables/find-header";

/** One number in a results file, whichever way the file is laid out. */
export interface ResultRow {
  county: string;
  precinct: string;
  office: string;
  district: string;
  /** A candidate, or another line such as "Undervotes". */
  line: string;
  party: string;
  /** How the votes were cast, where each way has its own row. */
  method: string;
  votes: number;
}

/** For each column, the likeliest heading first. */
const HEADINGS = {
  precinct: [
    /^precinct$/,
    /^(precinct|pct|prec|vtd)\b(?!.*(total|report))/,
    /\bprecinct$|^(election district|ed|reporting unit)$/,
    /^(ward|area|town|municipality|district|name)$/,
  ],
  county: [/^(county|parish)( name)?$/],
  office: [/^(office|contest|race)( name| title)?$/],
  district: [/^district$/],
  line: [/^(candidate|choice)( name)?$/],
  party: [/^(candidate |choice )?party/],
  method: [/^(mode|method|(vote|voting) (type|method|mode))$/],
  votes: [/^votes$/, /^(total votes|vote (total|count)s?|total)$/],
};

const PRECINCT_TOTAL =
  /^((total )?registered( voters)?|registration|reg voters|(total )?ballots( cast)?)$/;
/** After the precinct, "Ward" is more likely a candidate. */
const PLACE =
  /\b(ward|dist(rict)?|division|zone|town|city|[acehls]d|row|number|index|column)\b|^$/;
const NOT_VOTES =
  /^votes$|\b(percent(age)?|pct|share|turnout|margin|id|code|fips|year|date|precincts?)\b/;
const COUNT = /^(\d+|\d{1,3}([, ]\d{3})+)(\.00?)?$/;
/** Election offices hide small counts, to keep ballots secret. */
const WITHHELD = /^(\**|-+|x|n\/?a)$/i;

function countIn({ number, cells }: TableRow, column: number): number {
  const cell = cells[column] ?? "";
  if (WITHHELD.test(cell)) return 0;
  const count = Number(cell.replace(/[, ]/g, ""));
  if (COUNT.test(cell) && count < 1e9) return count;
  throw unreadable(`Row ${number} has "${cell}" where a number of votes goes.`);
}

/** Reads a row for each candidate, as OpenElections publishes, or else a column for each. */
export function resultReader(
  columns: string[],
  firstRows: TableRow[],
): (row: TableRow) => ResultRow[] {
  const headings = columns.map(lowerCase);
  const find = (name: keyof typeof HEADINGS, taken = -1): number =>
    HEADINGS[name]
      .map((pattern) => headings.findIndex((each) => pattern.test(each)))
      .find((column) => column >= 0 && column !== taken) ?? -1;
  const precinct = find("precinct");
  if (precinct < 0)
    throw unreadable(
      'No column of precincts was found. Head that column "Precinct".',
    );
  const [county, office, party, method, line, votes] = (
    ["county", "office", "party", "method", "line", "votes"] as const
  ).map((name) => find(name));
  const district = find("district", precinct);
  const isLong = line! >= 0;
  if (isLong && votes! < 0)
    throw unreadable('No column of votes was found. Head that column "Votes".');

  const holdsVotes = (column: number): boolean =>
    !isLong &&
    ![precinct, county, office, district].includes(column) &&
    !(column < precinct && PLACE.test(headings[column]!)) &&
    !NOT_VOTES.test(headings[column]!) &&
    !columns[column]!.includes("%") &&
    firstRows.some(({ cells }) => COUNT.test(cells[column] ?? ""));
  const counted = [...columns.keys()].filter(
    (column) => PRECINCT_TOTAL.test(headings[column]!) || holdsVotes(column),
  );

  return (row) => {
    const cell = (column = -1): string => row.cells[column] ?? "";
    // Files that were joined end to end repeat their header.
    if (cell(precinct) === columns[precinct]) return [];
    const numberIn = (column: number, name: string, of = ""): ResultRow => ({
      county: cell(county),
      precinct: cell(precinct),
      office: cell(office),
      district: cell(district),
      method: cell(method),
      line: name,
      party: of,
      votes: countIn(row, column),
    });
    return [
      ...(isLong ? [numberIn(votes!, cell(line), cell(party))] : []),
      ...counted
        .filter(cell)
        .map((column) => numberIn(column, columns[column]!)),
    ];
  };
}
