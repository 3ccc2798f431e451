import { TRPCError } from "@trpc/server";

import { TABLE_LIMITS } from "@field/validators/platform/table-limits";

/** A fault in the file itself, in words for the person who chose it. */
export function unreadable(message: string, cause?: unknown): TRPCError {
  return new TRPCError({ code: "BAD_REQUEST", message, cause });
}

type Limit = Exclude<keyof typeof TABLE_LIMITS, "fileBytes" | "cellLength">;

const WORDS: Record<Limit, (limit: number) => string> = {
  unzippedBytes: (limit) => `unzips to over ${limit / 1e9} GB. Split it`,
  zipRatio: (limit) =>
    `unzips to over ${limit} times its size. Unzip it, choose the file inside`,
  zipMembers: (limit) =>
    `is a zip of over ${limit.toLocaleString("en-US")} files. Zip only the tables`,
  workbookRows: (limit) =>
    `is a workbook of over ${limit / 1e6} million rows. Save it as CSV`,
  workbookCells: (limit) =>
    `is a workbook that spans over ${limit / 1e6} million cells. Save it as CSV`,
  rowLength: (limit) =>
    `has a row of over ${limit.toLocaleString("en-US")} characters. Shorten it`,
  workbookBytes: (limit) =>
    `is a workbook that unzips to over ${limit / 1e6} MB. Save it as CSV`,
  rows: (limit) => `has over ${limit / 1e6} million rows. Split it`,
  emptyRows: (limit) =>
    `has over ${limit / 1e6} million empty rows. Remove them`,
  columns: (limit) =>
    `has over ${limit.toLocaleString("en-US")} columns. Remove some`,
};

export function checkLimit(name: Limit, amount: number): void {
  if (amount > TABLE_LIMITS[name])
    throw unreadable(
      `This file ${WORDS[name](TABLE_LIMITS[name])} and try again.`,
    );
}
