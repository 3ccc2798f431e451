import contentDisposition from "content-disposition";
import { stringify } from "csv-stringify/sync";

import type { RawReply } from "../context";

export type CsvCell = string | number | null | undefined;

export function fileDownload(
  name: string,
  type: string,
  body: RawReply["body"],
): RawReply {
  return {
    headers: {
      "content-type": type,
      "content-disposition": contentDisposition(name.replace(/[\\/]/g, "-")),
    },
    body,
  };
}

/** Streams pages of rows as a CSV file that spreadsheets open as UTF-8, and in which no text can run as a formula. */
export function csvDownload(
  name: string,
  header: string[],
  pages: Iterable<CsvCell[][]> | AsyncIterable<CsvCell[][]>,
): RawReply {
  const options = {
    escape_formulas: true,
    record_delimiter: "windows",
    quote_record_delimiter: true,
  } as const;
  async function* text(): AsyncGenerator<string> {
    yield stringify([header], { ...options, bom: true });
    for await (const rows of pages) yield stringify(rows, options);
  }
  return fileDownload(`${name}.csv`, "text/csv; charset=utf-8", text());
}
