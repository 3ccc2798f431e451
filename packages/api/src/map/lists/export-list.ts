import { chunk } from "es-toolkit";
import { pMapIterable } from "p-map";

import { ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import { voterTag } from "@field/db/schema/voters/kept";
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
import type { KeptFieldRow } from "../../voters";
import {
  listKeptFields,
  readKeptValues,
  readTags,
  readVotersByOrdinal,
} from "../../voters";
import { readListOrdinals } from "../voter-index/read-list-ordinals";
import { readList } from "./read-lists";

const VOTERS_PER_PAGE = 500;

const cellsOf = (voter: Voter): CsvCell[] =>
  VOTER_FIELD_NAMES.map((name) => {
    const { exported } = voterField(name);
    return exported ? exported(voter) : voter[name];
  });

/** A negative number written as text would be escaped as a formula. */
function keptCell(
  { key, kind }: KeptFieldRow,
  values: Record<string, string> = {},
): CsvCell {
  const value = Object.hasOwn(values, key) ? values[key] : null;
  return kind === "number" && Number(value) < 0 ? Number(value) : value;
}

async function readRows(
  scope: CampaignScope,
  ordinals: number[],
  fields: KeptFieldRow[],
  withTags: boolean,
): Promise<CsvCell[][]> {
  const voters = await readVotersByOrdinal(scope, ordinals);
  const kept = await readKeptValues(scope, ordinals, fields);
  const tags = withTags && (await readTags(scope, ordinals));
  return ordinals
    .filter((ordinal) => voters.get(ordinal)?.active)
    .map((ordinal) => [
      ...cellsOf(voters.get(ordinal)!),
      ...fields.map((field) => keptCell(field, kept.get(ordinal))),
      ...(tags ? [tags.get(ordinal)?.join("; ")] : []),
    ]);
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
  const fields = await transact(listKeptFields);
  const [anyTag] = await transact((scope) =>
    scope.db
      .select()
      .from(voterTag)
      .where(ofCampaign(scope, voterTag))
      .limit(1),
  );
  const pages = pMapIterable(
    chunk(ordinals, VOTERS_PER_PAGE),
    (page) => transact((scope) => readRows(scope, page, fields, !!anyTag)),
    { concurrency: 2 },
  );
  // Under the API's field names, the file maps itself when it is imported again.
  const header = [
    ...VOTER_FIELD_NAMES,
    ...fields.map(({ label }) => label),
    ...(anyTag ? ["Campaign tags"] : []),
  ];
  return csvDownload(name, header, pages);
}
