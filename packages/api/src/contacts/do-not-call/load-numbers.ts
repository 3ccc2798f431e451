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

const PHONE_HEADING = /phone|cell|mobile|tel/i;
const LISTED_ROWS = 100;
/** They are held in memory, and a zip can hold any number. */
const MAX_ENTRIES = 5e6;

/** Reads the columns that are headed as phones, or every column where none is. */
async function readNumbers(
  table: Table,
): Promise<{ phones: Set<string>; unreadableRows: number[] }> {
  const named = table.columns.map((name) => PHONE_HEADING.test(name));
  const readsAll = !named.includes(true);
  // A bare list has no header, whatever its first line was taken for.
  const phones = new Set(readPhones(table.columns));
  const unreadableRows: number[] = [];
  for await (const rows of table.batches) {
    for (const { number, cells } of rows) {
      const inRow = readPhones(
        cells.filter((_, column) => readsAll || named[column]),
      );
      if (!inRow.length) unreadableRows.push(number);
      for (const phone of inRow) phones.add(phone);
    }
    if (phones.size + unreadableRows.length > MAX_ENTRIES)
      throw unreadable(
        `This file has over ${MAX_ENTRIES / 1e6} million entries. Split it and try again.`,
      );
  }
  return { phones, unreadableRows };
}

/** Blocks every number in a file, whether or not a voter has it yet. */
export async function loadNumbers(
  transact: Transact,
  memberId: string,
  upload: { name: string; file: Buffer },
): Promise<DoNotCallLoad> {
  const { phones, unreadableRows } = await readTable(upload.file, readNumbers);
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
    alreadyListed: phones.size - added,
    unreadable: {
      count: unreadableRows.length,
      rows: unreadableRows.slice(0, LISTED_ROWS),
    },
  };
}
