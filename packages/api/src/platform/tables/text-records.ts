import { escapeRegExp } from "es-toolkit";
import Papa from "papaparse";

import { TABLE_LIMITS } from "@field/validators/platform/table-limits";

import { unreadable } from "../parsing/table-limits";
import { lengthAtLeast, peek } from "./peek";

const SAMPLE_LENGTH = 64 * 1024;
const TITLE_LINES = /^[^,\t|;]*[\r\n]/;
/** A byte order mark, and a line that names the separator. */
const PREAMBLE = /^\uFEFF?(?:"?sep=(.)"?[,;\t]*(?:\r\n|\r|\n))?/i;
/** A return at the very end waits for what follows it. */
const OTHER_LINE_ENDS = /\r\n|\r(?!$)/g;

/** A cell whose unclosed quotation mark ran on through later rows, until one that opens another cell. */
const RUNAWAY_CELL = /^"[^"\n]*(?=\n).*[,\t|;\n]"\S/s;

/** Every record of delimited text, empty ones too. A `SEP=` line is left out, as a spreadsheet does. */
export async function* textRecords(
  source: AsyncIterable<string>,
): AsyncGenerator<string[][]> {
  const { head, all } = await peek(source, lengthAtLeast(SAMPLE_LENGTH));
  const sample = head.join("");
  const [preamble, declared] = PREAMBLE.exec(sample)!;
  const delimiter =
    declared ??
    Papa.parse(sample.replace(TITLE_LINES, ""), {
      preview: 1,
      skipEmptyLines: "greedy",
    }).meta.delimiter;
  const parser = new Papa.Parser({ delimiter });

  let unread = "";
  let count = 0;
  const wholeRows = () =>
    parser.parse(unread, 0, true) as Papa.ParseResult<string[]>;
  function readOn(piece: string): string[][] {
    unread = (unread + piece).replace(OTHER_LINE_ENDS, "\n");
    let parsed = wholeRows();
    if (parsed.errors.length > 0) {
      unread = escapeStrayQuotes(unread, delimiter);
      parsed = wholeRows();
      const runaway = parsed.data.findIndex((record) =>
        record.some((cell) => RUNAWAY_CELL.test(cell)),
      );
      if (runaway >= 0) throw brokenAt(count + runaway + 1);
    }
    unread = unread.slice(parsed.meta.cursor);
    count += parsed.data.length;
    if (unread.length > TABLE_LIMITS.rowLength) throw brokenAt(count + 1);
    return parsed.data;
  }

  let toSkip = preamble.length;
  for await (const piece of all) {
    yield readOn(piece.slice(toSkip));
    toSkip = Math.max(0, toSkip - piece.length);
  }
  const last = unread ? readOn("\n") : [];
  if (unread) throw brokenAt(count + 1);
  yield last;
}

/** Makes a cell that goes on after its closing mark, as `"Bud" Lee` does, end at the next separator. */
function escapeStrayQuotes(text: string, delimiter: string): string {
  const ends = `${escapeRegExp(delimiter)}\\n`;
  return text.replace(
    new RegExp(`(?<![^${ends}])"[^"]*(?:""[^"]*)*"?([^${ends}]*)`, "g"),
    (cell, after: string, at: number) =>
      after.trim() && at + cell.length < text.length
        ? `"${cell.replaceAll('"', '""')}"`
        : cell,
  );
}

function brokenAt(row: number): Error {
  return unreadable(
    `Row ${row} never ends: it opens a quotation mark that is not closed, or this is not a table. Fix that row and try again.`,
  );
}
