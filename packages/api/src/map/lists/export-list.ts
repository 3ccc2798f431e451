import { chunk } from "es-toolkit";
import { pMapIterable } from "p-map";

import {
  VOTER_FIELD_NAMES,
  voterField,
} from "@field/rules/voters/voter-fields";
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

const cellsOf = (voter: Voter): CsvCell[] =>
  VOTER_FIELD_NAMES.map((name) => {
    const { exported } = voterField(name);
    return exported ? exported(voter) : voter[name];
  });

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
  // Under the API's field names, the file maps itself when it is imported again.
  return csvDownload(name, VOTER_FIELD_NAMES, pages);
}
