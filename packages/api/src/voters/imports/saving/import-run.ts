import { TypedFastBitSet } from "typedfastbitset";

import type { CampaignScope } from "@field/db";
import type { IdSource } from "@field/validators/voters/import-fields";
import { idField } from "@field/validators/voters/import-fields";

import type { Transact } from "../../../platform/services";
import { listKeptFields } from "../../kept/kept-fields";
import { openStreetBook } from "../../streets/street-book";
import type { ImportRecord } from "../import-record";
import { LASTING_SOURCES } from "../matching/same-person";
import { anyoneLacks } from "../matching/voter-lookups";
import { batchPreparer } from "../rows/prepare-batch";
import type { FileRow, PreparedBatch } from "../rows/prepare-batch";
import { planRows } from "../rows/row-plan";
import type { RowPlan } from "../rows/row-plan";
import { readListed } from "../undoing/undo-record";
import { keptReader } from "./kept-cells";
import type { KeptReader } from "./kept-cells";

/** What an import's batches share. After a failed transaction, open it again. */
export interface ImportRun extends Pick<ImportRecord, "id" | "source"> {
  plan: RowPlan;
  kept: KeptReader;
  prepare: (rows: FileRow[]) => Promise<PreparedBatch>;
  /** The voters that its rows have found or added so far. */
  listed: TypedFastBitSet;
  /** The file's source of ids, while all the campaign's voters have one from it. That spares looking for names. */
  sourceOfEveryone: (
    scope: CampaignScope,
    nextOrdinal: number,
  ) => Promise<IdSource | undefined>;
}

export async function openRun(
  transact: Transact,
  record: ImportRecord,
  { keepByZip = false } = {},
): Promise<ImportRun> {
  const plan = planRows(record, record.startedAt ?? record.createdAt);
  const kept = keptReader(plan, await transact(listKeptFields));
  let idSource = LASTING_SOURCES.find(
    (source) => plan.mapping[idField(source)],
  );
  let checkedUpTo = 0;
  return {
    id: record.id,
    source: record.source,
    plan,
    kept,
    prepare: batchPreparer(plan, kept, await openStreetBook(transact), {
      keepByZip,
    }),
    listed:
      record.position > 0
        ? await readListed(transact, record)
        : new TypedFastBitSet(),
    async sourceOfEveryone(scope, nextOrdinal) {
      if (
        idSource &&
        nextOrdinal > checkedUpTo &&
        (await anyoneLacks(scope, idSource, checkedUpTo))
      )
        idSource = undefined;
      checkedUpTo = nextOrdinal;
      return idSource;
    },
  };
}
