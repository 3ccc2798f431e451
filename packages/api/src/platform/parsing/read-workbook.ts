import { text } from "node:stream/consumers";
import { TRPCError } from "@trpc/server";
import { sumBy } from "es-toolkit";
import readSheets from "read-excel-file/node";
import { openPromise } from "yauzl";

import { checkLimit, unreadable } from "./table-limits";

/** The number of a row, or the address of a cell that is not just formatting. */
const ADDRESS =
  /<(?:\w+:)?(?:row\s(?:[^<>]{0,200}\s)?r=["'](\d+)|c\s(?:[^<>]{0,200}\s)?r=["']([A-Z]+)(\d+)["'][^<>/]{0,200}>(?!<\/))/g;

/** The records of a workbook's longest sheet, since the first may be a cover page. Dates come as YYYY-MM-DD. */
export async function readWorkbook(path: string): Promise<string[][]> {
  await checkExtent(path).catch(damaged);
  const sheets = await readSheets(path).catch(damaged);
  const rows =
    sheets.toSorted((a, b) => b.data.length - a.data.length)[0]?.data ?? [];
  // A workbook stores a text once, however many cells show it.
  let characters = 0;
  return rows.map((row) => {
    const cells = row.map(cellText);
    const length = sumBy(cells, (cell) => cell.length);
    checkLimit("rowLength", length);
    checkLimit("workbookBytes", (characters += length));
    return cells;
  });
}

/** The reader fills each sheet's whole rectangle, so a few far cells would cost gigabytes. */
async function checkExtent(path: string): Promise<void> {
  const zip = await openPromise(path);
  let cells = 0;
  for await (const entry of zip.eachEntry()) {
    if (!entry.fileName.endsWith(".xml")) continue;
    const xml = await text(await zip.openReadStreamPromise(entry));
    let [rows, columns] = [0, 0];
    for (const [, row, letters = "", rowOfCell = 0] of xml.matchAll(ADDRESS)) {
      checkLimit("workbookRows", Number(row ?? rowOfCell));
      rows = Math.max(rows, Number(rowOfCell));
      columns = Math.max(columns, columnNumber(letters));
    }
    checkLimit("columns", columns);
    checkLimit("workbookCells", (cells += rows * columns));
  }
}

function columnNumber(letters: string): number {
  let number = 0;
  for (const letter of letters) number = number * 26 + parseInt(letter, 36) - 9;
  return number;
}

function cellText(value: unknown): string {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? "";
  return value === null ? "" : `${value as string | number | boolean}`;
}

function damaged(cause: unknown): never {
  if (cause instanceof TRPCError) throw cause;
  throw unreadable(
    "This workbook cannot be opened. Save it again as .xlsx or CSV.",
  );
}
