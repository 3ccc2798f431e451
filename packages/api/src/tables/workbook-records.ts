import readWorkbook from "read-excel-file/node";

import { unreadable } from "./table-limits";

const RECORDS_AT_ONCE = 500;

/** The records of a workbook's longest sheet, since the first may be a cover page. Dates come as YYYY-MM-DD. */
export async function* workbookRecords(
  path: string,
): AsyncGenerator<string[][]> {
  const sheets = await readWorkbook(path).catch((cause: unknown) => {
    throw unreadable(
      "This workbook cannot be opened. Save it again as .xlsx or CSV.",
      cause,
    );
  });
  const rows =
    sheets.toSorted((a, b) => b.data.length - a.data.length)[0]?.data ?? [];
  for (let at = 0; at < rows.length; at += RECORDS_AT_ONCE) {
    yield rows.slice(at, at + RECORDS_AT_ONCE).map((row) => row.map(cellText));
  }
}

function cellText(value: unknown): string {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? "";
  return value === null ? "" : `${value as string | number | boolean}`;
}
