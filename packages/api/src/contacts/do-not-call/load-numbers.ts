import { lowerCase } from "es-toolkit";

import { counted, cutText } from "@field/rules/platform/wording";
import { DO_NOT_CALL_LIMITS } from "@field/validators/contacts/contact-options";
import type { DoNotCallLoad } from "@field/validators/contacts/do-not-call";

import { refuse } from "../../platform/errors";
import { inSlices } from "../../platform/in-slices";
import { unreadable } from "../../platform/parsing/table-limits";
import type { Transact } from "../../platform/services";
import { readTable } from "../../platform/tables/read-table";
import type { Table } from "../../platform/tables/read-table";
import { whileCampaignLasts } from "../../platform/while-campaign-lasts";
import { recordAction } from "../../team";
import { readPhones } from "../../voters";
import { blockNumbers } from "./edit-numbers";

/** A ten-digit id can pass for a phone, and a note can name the number to call instead. */
const OTHER_HEADING =
  /\b((van|voter)?id|registration|account|notes?|comments?)\b/;
const PART_OF_NUMBER = /(\d\W{0,3}){7}|^\(?\d{3}\)?$/;
const LISTED_ROWS = 100;
/** They are held in memory, and a zip can hold any number. */
const MAX_ENTRIES = 5e6;

/** Reads every column that holds phone numbers, whatever it is called, unless its heading says that they are something else. */
async function readNumbers(table: Table): Promise<{
  phones: Set<string>;
  columns: string[];
  unreadableRows: number[];
}> {
  const isSkipped = table.columns.map(
    (name) => OTHER_HEADING.test(lowerCase(name)) && !/phone/i.test(name),
  );
  // A bare list has no header, whatever its first line was taken for.
  const phones = new Set(readPhones(table.columns));
  const headings = phones.size ? [] : table.columns;
  const hadPhone: boolean[] = [];
  const unreadableRows: number[] = [];
  for await (const rows of table.batches) {
    for (const { number, cells } of rows) {
      const likely = cells.map((cell, column) =>
        !isSkipped[column] && PART_OF_NUMBER.test(cell) ? cell : "",
      );
      const inRow = readPhones(likely);
      if (!inRow.length) unreadableRows.push(number);
      for (const phone of inRow) phones.add(phone);
      for (const [column, cell] of likely.entries())
        hadPhone[column] ||= readPhones([cell]).length > 0;
    }
    if (phones.size + unreadableRows.length > MAX_ENTRIES)
      throw unreadable(
        `This file has over ${MAX_ENTRIES / 1e6} million entries. Split it and try again.`,
      );
  }
  return {
    phones,
    columns: headings.filter((_, column) => hadPhone[column]),
    unreadableRows,
  };
}

/** Blocks every number in a file, whether or not a voter has it yet. */
export async function loadNumbers(
  transact: Transact,
  memberId: string,
  upload: { name: string; file: Buffer },
): Promise<DoNotCallLoad> {
  const { phones, columns, unreadableRows } = await readTable(
    upload.file,
    readNumbers,
  );
  if (!phones.size)
    throw refuse(
      "BAD_REQUEST",
      "No phone numbers were found in this file. Put one on each row, with its area code.",
    );
  const note = cutText(upload.name, DO_NOT_CALL_LIMITS.noteLength);
  const write = whileCampaignLasts(transact);
  let added = 0;
  await inSlices(write, [...phones], async (scope, slice) => {
    const fresh = await blockNumbers(scope, slice, {
      source: "file",
      note,
      memberId,
    });
    scope.afterCommit(() => (added += fresh));
  });
  await write((scope) =>
    recordAction(
      scope,
      memberId,
      "import",
      `Added ${counted(added, "number")} to the do-not-call list from ${note}`,
    ),
  );
  return {
    added,
    columns,
    alreadyListed: phones.size - added,
    unreadable: {
      count: unreadableRows.length,
      rows: unreadableRows.slice(0, LISTED_ROWS),
    },
  };
}
