import { randomUUID } from "node:crypto";
import { and, eq, inArray } from "drizzle-orm";
import { TypedFastBitSet } from "typedfastbitset";

import type { CampaignScope } from "@field/db";
import { importChange } from "@field/db/schema/voters/imports";
import type { importBatch, VoterValues } from "@field/db/schema/voters/imports";

import type { Transact } from "../../../platform/services";
import type { ImportRecord } from "../import-record";
import { Listings } from "./listings";

type Batch = Omit<
  typeof importBatch.$inferSelect,
  "campaignId" | "id" | "importId"
>;

export interface Change {
  ordinal: number;
  before: VoterValues;
  after: VoterValues;
}

const BATCHES_AT_ONCE = 100;
const FIRST_UUID = "00000000-0000-0000-0000-000000000000";

export async function recordBatch(
  { prepared, campaignId }: CampaignScope,
  importId: string,
  {
    listings = Buffer.alloc(0),
    added = [],
    removed = [],
    missing = [],
  }: Partial<Batch>,
): Promise<void> {
  await prepared(
    "insert into import_batch (campaign_id, import_id, id, listings, added, removed, missing) values ($1, $2, $3, $4, $5, $6, $7)",
    [
      campaignId,
      importId,
      randomUUID(),
      listings,
      ...[added, removed, missing].map((ordinals) => `{${ordinals.join()}}`),
    ],
  );
}

async function* readBatches<Column extends keyof Batch>(
  transact: Transact,
  importId: string,
  column: Column,
): AsyncGenerator<Batch[Column]> {
  for (let after: string | undefined = FIRST_UUID; after;) {
    const page: { id: string; value: Batch[Column] }[] = await transact(
      ({ sql, campaignId }) =>
        sql(
          `select id, ${column} as value from import_batch
         where campaign_id = $1 and import_id = $2 and id > $3 order by id limit ${BATCHES_AT_ONCE}`,
          [campaignId, importId, after],
        ),
    );
    for (const { value } of page) yield value;
    after = page[BATCHES_AT_ONCE - 1]?.id;
  }
}

export async function* readListings(
  transact: Transact,
  { id, choices }: Pick<ImportRecord, "id" | "choices">,
): AsyncGenerator<Listings> {
  for await (const bytes of readBatches(transact, id, "listings"))
    yield new Listings(choices, bytes);
}

/** The voters that an import's rows found or added. */
export async function readListed(
  transact: Transact,
  record: Pick<ImportRecord, "id" | "choices">,
): Promise<TypedFastBitSet> {
  const listed = new TypedFastBitSet();
  for await (const listings of readListings(transact, record))
    for (let at = 0; at < listings.count; at++)
      listed.add(listings.ordinal(at));
  return listed;
}

export async function readOrdinals(
  transact: Transact,
  importId: string,
  column: "added" | "removed" | "missing",
): Promise<TypedFastBitSet> {
  const all = new TypedFastBitSet();
  for await (const ordinals of readBatches(transact, importId, column))
    for (const ordinal of ordinals) all.add(ordinal);
  return all;
}

/** The voters that these imports changed. */
export async function readChanged(
  transact: Transact,
  importIds: string[],
): Promise<TypedFastBitSet> {
  const pages = await transact(({ sql, campaignId }) =>
    sql<{ ordinals: number[] }>(
      "select json_agg(distinct ordinal) as ordinals from import_change where campaign_id = $1 and import_id = any ($2) group by ordinal / 10000",
      [campaignId, importIds],
    ),
  );
  return new TypedFastBitSet(pages.flatMap(({ ordinals }) => ordinals));
}

/** Adds to what an import changed. `when` says whether these came before or after what it has on record for the voter. */
export async function recordChanges(
  { sql, campaignId }: CampaignScope,
  importId: string,
  changes: Change[],
  when: "earlier" | "later" = "later",
): Promise<void> {
  if (changes.length === 0) return;
  const [first, last] =
    when === "later"
      ? ["import_change", "excluded"]
      : ["excluded", "import_change"];
  await sql(
    `insert into import_change (campaign_id, import_id, ordinal, before, after)
     select $1, $2, given.* from jsonb_to_recordset($3) as given (ordinal int, before jsonb, after jsonb)
     on conflict (campaign_id, import_id, ordinal)
     do update set before = ${last}.before || ${first}.before, after = ${first}.after || ${last}.after`,
    [campaignId, importId, JSON.stringify(changes)],
  );
}

/** Removes an import's changes to these voters from its record, and returns them. */
export function takeChanges(
  { db, campaignId }: CampaignScope,
  importId: string,
  ordinals: number[],
): Promise<Change[]> {
  const { ordinal, before, after } = importChange;
  return db
    .delete(importChange)
    .where(
      and(
        eq(importChange.campaignId, campaignId),
        eq(importChange.importId, importId),
        inArray(ordinal, ordinals),
      ),
    )
    .returning({ ordinal, before, after });
}
