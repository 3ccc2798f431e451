import { TRPCError } from "@trpc/server";

import { TABLE_LIMITS } from "@field/validators/table-limits";

/** A fault in the file itself, in words for the person who chose it. */
export function unreadable(message: string, cause?: unknown): TRPCError {
  return new TRPCError({ code: "BAD_REQUEST", message, cause });
}

type Limit = Exclude<keyof typeof TABLE_LIMITS, "fileBytes">;

const WORDS: Record<Limit, (limit: number) => string> = {
  unzippedBytes: (limit) => `unzips to over ${limit / 1e9} GB. Split it`,
  workbookBytes: (limit) =>
    `is a workbook that unzips to over ${limit / 1e6} MB. Save it as CSV`,
  rows: (limit) => `has over ${limit / 1e6} million rows. Split it`,
  emptyRows: (limit) =>
    `has over ${limit / 1e6} million empty rows together. Remove them`,
  columns: (limit) =>
    `has over ${limit.toLocaleString("en-US")} columns. Remove some`,
};

export function checkLimit(name: Limit, amount: number): void {
  if (amount > TABLE_LIMITS[name])
    throw unreadable(
      `This file ${WORDS[name](TABLE_LIMITS[name])} and try again.`,
    );
}
