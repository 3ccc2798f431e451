import { setImmediate as otherRequests } from "node:timers/promises";

import { counted } from "@field/rules/platform/wording";
import { DONOR_LIMITS } from "@field/validators/fundraising/donor-options";

import { unreadable } from "../../../platform/parsing/table-limits";
import { readTable } from "../../../platform/tables/read-table";
import { readDate } from "../../../voters";
import type { Person } from "../ledger/person";
import type { IncomingGift } from "../ledger/record-gifts";
import { donorColumns } from "./donor-columns";
import { fileReferences } from "./file-references";
import { readRow } from "./read-row";

const GIFTS_AT_ONCE = 2_000;

export interface DonorFile {
  gifts: IncomingGift[];
  /** Everyone whose details should be applied, even if their gift is a repeat. */
  people: Person[];
  rejected: { row: number; reason: string }[];
  ignoredColumns: string[];
}

/** One date that can only be day first means that the file's other dates cannot be trusted. */
function refuseDayFirst(row: number, cell: string, year: number): void {
  if (
    /^\d\d?\.\d\d?\.\d/.test(cell) ||
    (!readDate(cell, "month_first", year) && readDate(cell, "day_first", year))
  )
    throw unreadable(
      `The date in row ${row}, ${cell}, seems to put the day first. Write dates as 3/14/2026 or 2026-03-14.`,
    );
}

/** Reads a table of donors and gifts, an upload or ActBlue's own, without saving anything. */
export function readDonorFile(
  bytes: Uint8Array,
  now: Date,
): Promise<DonorFile> {
  return readTable(bytes, async (table) => {
    const { cellsOf, ignored } = donorColumns(table.columns);
    const file: DonorFile = {
      gifts: [],
      people: [],
      rejected: [],
      ignoredColumns: ignored,
    };
    const references = fileReferences();
    let count = 0;
    for await (const rows of table.batches) {
      if ((count += rows.length) > DONOR_LIMITS.fileRows)
        throw unreadable(
          `This file has over ${counted(DONOR_LIMITS.fileRows, "row")}. Split it and try again.`,
        );
      for (const { number, cells: written } of rows) {
        const cells = cellsOf(written);
        refuseDayFirst(number, cells.date, now.getUTCFullYear());
        const row = written.slice(table.columns.length).some(Boolean)
          ? "It has more cells than the header. Put quotation marks around a value that holds a comma."
          : readRow(cells, now);
        if (typeof row === "string") {
          file.rejected.push({ row: number, reason: row });
          continue;
        }
        const { person, gift } = row;
        if (gift)
          file.gifts.push({
            ...gift,
            person,
            sourceRef: gift.sourceRef ?? references.own({ ...gift, person }),
          });
        if (!gift || person.contactPreference || person.bandByHand)
          file.people.push(person);
      }
    }
    for (const [at, gift] of file.gifts.entries()) {
      if (gift.source === "manual") gift.earlierRefs = references.earlier(gift);
      if (at % GIFTS_AT_ONCE === 0) await otherRequests();
    }
    return file;
  });
}
