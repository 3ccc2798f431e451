import { TRPCError } from "@trpc/server";
import readSheets from "read-excel-file/node";

/** The records of a workbook's longest sheet, since the first may be a cover page. Dates come as YYYY-MM-DD. */
export async function readWorkbook(path: string): Promise<string[][]> {
  const sheets = await readSheets(path).catch(() => {
    throw new TRPCError({
      code: "BAD_REQUEST",
      message: "This workbook cannot be opened. Save it again as .xlsx or CSV.",
    });
  });
  const rows =
    sheets.toSorted((a, b) => b.data.length - a.data.length)[0]?.data ?? [];
  return rows.map((row) => row.map(cellText));
}

function cellText(value: unknown): string {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? "";
  return value === null ? "" : `${value as string | number | boolean}`;
}
