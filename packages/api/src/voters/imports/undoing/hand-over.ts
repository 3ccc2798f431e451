import { and, eq, inArray } from "drizzle-orm";
import { chunk, difference, groupBy, partition, pick, range } from "es-toolkit";
import { TypedFastBitSet } from "typedfastbitset";

import type { CampaignScope } from "@field/db";
import { importChange } from "@field/db/schema/voters/imports";
import { PLAIN_FIELDS } from "@field/rules/voters/voter-fields";
import { ID_SOURCES } from "@field/validators/voters/import-fields";

import type { JobRun } from "../../../platform/jobs/job";
import { listKeptFields } from "../../kept/kept-fields";
import { readKeptRows, splitCells } from "../../kept/kept-rows";
import type { Run } from "../import-record";
import { readingLookups } from "../matching/voter-lookups";
import { planRows } from "../rows/row-plan";
import { fieldsOfColumns } from "../saving/kept-cells";
import type { Listings } from "./listings";
import { isSlot, phonesAdded, phonesIn } from "./restore-voters";
import {
  readChanged,
  readListed,
  readListings,
  readOrdinals,
  recordBatch,
  recordChanges,
  takeChanges,
} from "./undo-record";
import type { Change } from "./undo-record";
import { PART_BITS, PARTS, partsOf } from "./voter-parts";

/** Whether a later file states the value under this key of a change. */
type Vouches = (change: Change, key: string) => boolean;

const VOTERS_AT_ONCE = 1_000;

/** What a voter can be without. */
const OPTIONAL_COLUMNS = [...PLAIN_FIELDS, ...ID_SOURCES]
  .flatMap((part) => PARTS[part])
  .filter((column) => column !== "isPrecinctFromMap");

/**
 * Gives each voter in `added` to the first later voter file that lists them, and takes them out of that set.
 * They outlast this undo and go with that file's; only the values that they came with are left to take back.
 */
export async function handOverVoters(
  job: JobRun<unknown>,
  id: string,
  added: TypedFastBitSet,
  later: Run[],
): Promise<void> {
  const sinceIds = [id, ...later.map((run) => run.id)];
  const updatedBetween = new TypedFastBitSet();
  for (const run of later) {
    if (added.isEmpty()) return;
    if (planRows(run, run.createdAt).kind !== "voters") {
      updatedBetween.union(await readListed(job.transact, run));
      continue;
    }
    await forListed(job, run, added, async (scope, ordinals, vouches) => {
      await recordBatch(scope, run.id, { added: ordinals });
      const [, open] = divide(
        await firstValues(scope, ordinals, sinceIds),
        (change, key) =>
          !updatedBetween.has(change.ordinal) && vouches(change, key),
      );
      await recordChanges(scope, id, open, "earlier");
      for (const ordinal of ordinals) added.remove(ordinal);
    });
  }
}

/** Gives each change to the first later file that states the same field, so that its value stands until that file is undone. */
export async function handOverChanges(
  job: JobRun<unknown>,
  id: string,
  later: Run[],
): Promise<void> {
  const { transact } = job;
  for (const run of later) {
    const changed = await readChanged(transact, [id]);
    if (changed.isEmpty()) return;
    await forListed(job, run, changed, (scope, ordinals, vouches) =>
      moveChanges(scope, id, run.id, ordinals, vouches),
    );
    const removed = await readOrdinals(transact, run.id, "removed");
    for (const ordinals of chunk(
      removed.intersection(changed).array(),
      VOTERS_AT_ONCE,
    ))
      await transact((scope) =>
        moveChanges(
          scope,
          id,
          run.id,
          ordinals,
          (_, key) => partsOf([key]) === PART_BITS.active,
        ),
      );
  }
}

/** Works through those of some voters that an import listed, a transaction at a time. */
async function forListed(
  { transact, signal }: JobRun<unknown>,
  run: Run,
  voters: TypedFastBitSet,
  work: (
    scope: CampaignScope,
    ordinals: number[],
    vouches: Vouches,
  ) => Promise<void>,
): Promise<void> {
  const slots = fieldsOfColumns(
    run.choices,
    await transact(listKeptFields),
  ).map(({ slot }) => slot);
  for await (const listings of readListings(transact, run)) {
    const places = groupBy(
      range(listings.count).filter((at) => voters.has(listings.ordinal(at))),
      (at) => listings.ordinal(at),
    );
    const vouches: Vouches = (change, key) =>
      places[change.ordinal]!.some((at) =>
        states(listings, at, slots, change, key),
      );
    for (const ordinals of chunk(
      Object.keys(places).map(Number),
      VOTERS_AT_ONCE,
    )) {
      signal.throwIfAborted();
      await transact((scope) => work(scope, ordinals, vouches));
    }
  }
}

function states(
  listings: Listings,
  at: number,
  slots: number[],
  change: Change,
  key: string,
): boolean {
  if (isSlot(key))
    return (
      slots.includes(Number(key)) &&
      listings.statesKept(at, slots.indexOf(Number(key)))
    );
  if (key === "phone" || key === "sparePhones")
    return phonesAdded(change).some((phone) => listings.statesPhone(at, phone));
  const part = partsOf([key]);
  // A pin that came with an address stays or goes with it.
  return !!(
    listings.parts(at) &
    (part === PART_BITS.pin && "address" in change.before
      ? PART_BITS.home
      : part)
  );
}

async function moveChanges(
  scope: CampaignScope,
  from: string,
  to: string,
  ordinals: number[],
  vouches: Vouches,
): Promise<void> {
  const [vouched, rest] = divide(
    await takeChanges(scope, from, ordinals),
    vouches,
  );
  await recordChanges(scope, to, vouched, "earlier");
  await recordChanges(scope, from, rest);
}

function divide(changes: Change[], vouches: Vouches): [Change[], Change[]] {
  const sides: [Change[], Change[]] = [[], []];
  for (const change of changes) {
    const { ordinal, before, after } = change;
    partition(Object.keys(before), (key) => vouches(change, key)).forEach(
      (keys, side) => {
        if (keys.length > 0)
          sides[side]!.push({
            ordinal,
            before: pick(before, keys),
            after: pick(after, keys),
          });
      },
    );
  }
  return sides;
}

/** The adding of these voters, told as a change from blanks. What an import before those in `sinceIds` gave them is no part of it. */
async function firstValues(
  scope: CampaignScope,
  ordinals: number[],
  sinceIds: string[],
): Promise<Change[]> {
  const keptRows = await readKeptRows(scope, ordinals);
  const changes = groupBy(
    await scope.db
      .select()
      .from(importChange)
      .where(
        and(
          eq(importChange.campaignId, scope.campaignId),
          inArray(importChange.ordinal, ordinals),
        ),
      ),
    ({ ordinal }) => ordinal,
  );
  return (await readingLookups(scope).by("ordinal", ordinals)).map((voter) => {
    const { ordinal } = voter;
    const { before, after }: Change = { ordinal, before: {}, after: {} };
    for (const column of OPTIONAL_COLUMNS)
      if (voter[column] !== null) before[column] = null;
    splitCells(keptRows.get(ordinal)).forEach((value, at) => {
      if (value) before[at + 1] = "";
    });
    const theirs = changes[ordinal] ?? [];
    for (const change of theirs)
      if (!sinceIds.includes(change.importId))
        for (const key in change.before) delete before[key];
    const phones = difference(phonesIn(voter), theirs.flatMap(phonesAdded));
    if (phones.length > 0)
      [before.sparePhones, after.sparePhones] = [[], phones];
    return { ordinal, before, after };
  });
}
