import { and, gt } from "drizzle-orm";

import { importRejection } from "@field/db/schema/voters/imports";

import type { RawReply } from "../../platform/context";
import { csvDownload } from "../../platform/files/downloads";
import type { CsvCell } from "../../platform/files/downloads";
import type { Transact } from "../../platform/services";
import { isRejectionOf } from "./import-record";
import type { ImportRecord } from "./import-record";

export const REJECTION_COLUMNS = ["Rejected row", "Rejected because"];
const PAGE_ROWS = 1_000;

/** The rejected rows under their own columns, so that the file can be fixed and imported again. */
export function rejectedRowsDownload(
  transact: Transact,
  { id, name, outline }: ImportRecord,
): RawReply {
  const own = outline.columns.flatMap((column, at) =>
    REJECTION_COLUMNS.includes(column) ? [] : { column, at },
  );

  async function* pages(): AsyncGenerator<CsvCell[][]> {
    for (let after = 0; ;) {
      const rows = await transact((scope) =>
        scope.db
          .select()
          .from(importRejection)
          .where(
            and(isRejectionOf(scope, id), gt(importRejection.position, after)),
          )
          .orderBy(importRejection.position)
          .limit(PAGE_ROWS),
      );
      if (rows.length === 0) return;
      yield rows.map(({ row, reason, cells }) => [
        row,
        reason,
        ...own.map(({ at }) => cells[at]),
        ...cells.slice(outline.width),
      ]);
      after = rows.at(-1)!.position;
    }
  }

  return csvDownload(
    `${name.replace(/\.\w+$/, "")} rejected rows`,
    [...REJECTION_COLUMNS, ...own.map(({ column }) => column)],
    pages(),
  );
}
