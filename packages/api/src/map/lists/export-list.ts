import { chunk } from "es-toolkit";
import { pMapIterable } from "p-map";

import { formatPhone } from "@field/rules/platform/format-phone";
import type { Voter } from "@field/validators/voters/voters";

import type { RawReply } from "../../platform/context";
import type { CsvCell } from "../../platform/files/downloads";
import { csvDownload } from "../../platform/files/downloads";
import type { Transact } from "../../platform/services";
import { recordAction } from "../../team";
import { readVoters } from "../../voters";
import { readListOrdinals } from "../voter-index/read-list-ordinals";
import { readList } from "./read-lists";

const VOTERS_PER_PAGE = 500;

/** The API's field names, so that the file maps itself when it is imported again. */
const COLUMNS = [
  "externalId",
  "firstName",
  "lastName",
  "dob",
  "age",
  "gender",
  "party",
  "address",
  "unit",
  "city",
  "state",
  "zip",
  "lat",
  "lng",
  "precinct",
  "district",
  "phone",
  "voteHistoryCount",
  "supportScore",
] as const satisfies (keyof Voter)[];

function cellsOf(voter: Voter): CsvCell[] {
  const shown = {
    ...voter,
    // A spreadsheet would read a leading plus sign as a formula.
    phone: voter.phone && formatPhone(voter.phone),
    // A ZIP area's point is not where the voter lives.
    ...(voter.placement === "zip" && { lat: null, lng: null }),
  };
  return COLUMNS.map((column) => shown[column]);
}

export async function exportList(
  transact: Transact,
  memberId: string,
  id: string,
): Promise<RawReply> {
  const { name, ordinals } = await transact(async (scope) => {
    const { name } = await readList(scope, id);
    await recordAction(
      scope,
      memberId,
      "export",
      `Exported the list "${name}"`,
    );
    return { name, ordinals: (await readListOrdinals(scope, id)) ?? [] };
  });
  const pages = pMapIterable(
    chunk(ordinals, VOTERS_PER_PAGE),
    async (page) => {
      const voters = await transact((scope) => readVoters(scope, page));
      return voters.filter(({ active }) => active).map(cellsOf);
    },
    { concurrency: 2 },
  );
  return csvDownload(name, [...COLUMNS], pages);
}
