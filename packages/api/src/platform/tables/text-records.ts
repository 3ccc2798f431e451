import { CsvError, parse } from "csv-parse";
import type { Parser } from "csv-parse";
import Papa from "papaparse";

import { TABLE_LIMITS } from "@field/validators/platform/table-limits";

import { unreadable } from "../parsing/table-limits";
import { lengthAtLeast, peek } from "./peek";
import { toUtf8 } from "./to-utf8";

const SAMPLE_BYTES = 64 * 1024;
const TITLE_LINES = /^[^,\t|;]*[\r\n]/;
const SEPARATOR_LINE = /^\uFEFF?"?sep=(.)"?[,;\t]*(?:\r\n|\r|\n)/i;

/** A cell whose unclosed quotation mark ran on through later rows, until one that opens another cell. */
const RUNAWAY_CELL = /^"[^"\r\n]*(?=[\r\n]).*[,\t|;\r\n]"\S/s;

/** Every record of delimited text, empty ones too. A `SEP=` line is left out, as a spreadsheet does. */
export async function* textRecords(
  source: AsyncIterable<Uint8Array>,
): AsyncGenerator<string[][]> {
  const { head, all } = await peek(toUtf8(source), lengthAtLeast(SAMPLE_BYTES));
  const sample = Buffer.concat(head).toString();
  const declared = SEPARATOR_LINE.exec(sample)?.[1];

  const records: string[][] = [];
  const parser = parse({
    bom: true,
    record_delimiter: ["\r\n", "\n", "\r"],
    relax_column_count: true,
    relax_quotes: true,
    // csv-parse's own guess fails on any accent.
    delimiter:
      declared ??
      Papa.parse(sample.replace(TITLE_LINES, ""), {
        preview: 1,
        skipEmptyLines: "greedy",
      }).meta.delimiter,
    from: declared ? 2 : 1,
  });
  expectAnyWidth(parser);
  parser.on("data", (record: string[]) => records.push(record));
  let taken = 0;
  const take = (): string[][] => {
    const runaway = records.findIndex((record) =>
      record.some((cell) => cell.startsWith('"') && RUNAWAY_CELL.test(cell)),
    );
    if (runaway >= 0) throw brokenAt(taken + runaway + 1);
    taken += records.length;
    return records.splice(0);
  };
  const ended = new Promise<Error | undefined>((resolve) =>
    parser.on("end", resolve).on("error", resolve),
  );

  let unfinishedBytes = 0;
  for await (const piece of all) {
    if (await new Promise((written) => parser.write(piece, written))) break;
    unfinishedBytes = records.length > 0 ? 0 : unfinishedBytes + piece.length;
    if (unfinishedBytes > TABLE_LIMITS.rowLength)
      throw brokenAt(parser.info.records + 1);
    yield take();
  }
  parser.end();
  const fault = await ended;
  if (fault)
    throw fault instanceof CsvError
      ? brokenAt(parser.info.records + 1, fault)
      : fault;
  yield take();
}

/** Even when told to allow it, csv-parse builds an Error for each row unlike the first, at 100 times a blank row's cost. */
function expectAnyWidth(parser: Parser): void {
  const { state } = parser as Parser & { state: { record: string[] } };
  Object.defineProperty(state, "expectedRecordLength", {
    get: () => state.record.length,
    set: () => undefined,
  });
}

function brokenAt(row: number, cause?: CsvError): Error {
  return unreadable(
    `Row ${row} never ends: it opens a quotation mark that is not closed, or this is not a table. Fix that row and try again.`,
    cause,
  );
}
