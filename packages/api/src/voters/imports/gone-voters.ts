import { isDeepStrictEqual } from "node:util";
import { chunk } from "es-toolkit";
import { TypedFastBitSet } from "typedfastbitset";

import type { CampaignScope } from "@field/db";
import { counted } from "@field/rules/platform/wording";
import type { MissingVoters } from "@field/validators/voters/import-results";

import { refuse } from "../../platform/errors";
import type { Transact } from "../../platform/services";
import { recordAction } from "../../team";
import { readVoters } from "../records/read-voters";
import { getImport, listRuns, stands, updateImport } from "./import-record";
import type { ImportRecord } from "./import-record";
import { lockingLookups } from "./matching/voter-lookups";
import { VoterEdits } from "./saving/voter-edits";
import {
  readListed,
  readOrdinals,
  recordBatch,
  recordChanges,
} from "./undoing/undo-record";

const VOTERS_AT_ONCE = 1_000;
const MISSING_SHOWN = 100;

/** Once a file has been read: makes its removed voters inactive, and notes who has gone missing from it. */
export async function settleGoneVoters(
  transact: Transact,
  record: ImportRecord,
  listed: TypedFastBitSet,
): Promise<void> {
  const removed = await readOrdinals(transact, record.id, "removed");
  await makeInactive(
    transact,
    record,
    removed.new_difference(listed).array(),
    null,
  );

  const lastListed = await listedByLastFile(transact, record, listed);
  if (!lastListed) return;
  await transact(async (scope) => {
    const missing = await activeAmong(
      scope,
      lastListed.difference(listed).difference(removed).array(),
    );
    const { tally } = await getImport(scope, record.id, { lock: true });
    await recordBatch(scope, record.id, { missing });
    await updateImport(scope, record.id, {
      tally: { ...tally, missing: missing.length },
    });
  });
}

/**
 * Whom the last edition of this file listed. A few mended rows are no edition of it, since they hold under half
 * of its known voters. Nor is another county's file, which shares only movers; whoever that lists is not gone.
 */
async function listedByLastFile(
  transact: Transact,
  record: ImportRecord,
  listed: TypedFastBitSet,
): Promise<TypedFastBitSet | undefined> {
  const earlier = (await transact(listRuns)).filter(
    ({ status, source }) =>
      status === "done" && source !== null && source === record.source,
  );
  if (earlier.length === 0) return;
  const known = listed.new_difference(
    await readOrdinals(transact, record.id, "added"),
  );
  const elsewhere = new TypedFastBitSet();
  for (const run of earlier.reverse()) {
    const theirs = await readListed(transact, run);
    const shared = theirs.intersection_size(known);
    const isSameArea =
      (shared > 0 && shared * 2 >= Math.min(theirs.size(), listed.size())) ||
      (!!record.choices.keepOnly &&
        isDeepStrictEqual(run.choices.keepOnly, record.choices.keepOnly));
    if (!isSameArea) elsewhere.union(theirs);
    else if (shared * 2 >= known.size()) return theirs.difference(elsewhere);
  }
}

export async function listMissing(
  transact: Transact,
  id: string,
): Promise<MissingVoters> {
  const ordinals = await stillMissing(
    transact,
    await transact((scope) => getImport(scope, id)),
  );
  return {
    count: ordinals.length,
    voters: await transact((scope) =>
      readVoters(scope, ordinals.slice(0, MISSING_SHOWN)),
    ),
  };
}

/** It counts as one of the import's changes, so its undo brings them back. */
export async function makeMissingInactive(
  transact: Transact,
  memberId: string,
  id: string,
): Promise<void> {
  const record = await transact((scope) => getImport(scope, id));
  if (record.status !== "done")
    throw refuse("CONFLICT", "Only a finished import has missing voters.");
  const ordinals = await stillMissing(transact, record);
  if (ordinals.length === 0) return;
  await makeInactive(transact, record, ordinals, record.source);
  await transact((scope) =>
    recordAction(
      scope,
      memberId,
      "deletion",
      `Made ${counted(ordinals.length, "voter")} inactive, as missing from ${record.name}`,
    ),
  );
}

/** Not those who are inactive by now, or whom the source has listed since. */
async function stillMissing(
  transact: Transact,
  record: ImportRecord,
): Promise<number[]> {
  const missing = await readOrdinals(transact, record.id, "missing");
  if (missing.isEmpty()) return [];
  for (const run of await transact(listRuns))
    if (
      run.sequence! >= record.sequence! &&
      stands(run) &&
      (run.source === record.source || run.fingerprint === record.fingerprint)
    )
      missing.difference(await readListed(transact, run));
  return transact((scope) => activeAmong(scope, missing.array()));
}

async function activeAmong(
  { sql, campaignId }: CampaignScope,
  ordinals: number[],
): Promise<number[]> {
  const rows = await sql<{ ordinal: number }>(
    "select ordinal from voter where campaign_id = $1 and ordinal = any ($2) and active order by ordinal",
    [campaignId, ordinals],
  );
  return rows.map(({ ordinal }) => ordinal);
}

async function makeInactive(
  transact: Transact,
  record: ImportRecord,
  ordinals: number[],
  missingFrom: string | null,
): Promise<void> {
  for (const page of chunk(ordinals, VOTERS_AT_ONCE))
    await transact(async (scope) => {
      const { status, tally } = await getImport(scope, record.id, {
        lock: true,
      });
      if (status !== record.status) return;
      const edits = new VoterEdits();
      for (const voter of await lockingLookups(scope).by("ordinal", page))
        if (voter.active) edits.set(voter, { active: false, missingFrom });
      await edits.write(scope);
      const { changes } = edits;
      await recordChanges(scope, record.id, changes);
      await updateImport(scope, record.id, {
        tally: { ...tally, madeInactive: tally.madeInactive + changes.length },
      });
    });
}
