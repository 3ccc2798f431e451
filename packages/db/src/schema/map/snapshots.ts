import { sql } from "drizzle-orm";
import {
  bigint,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

import {
  belongsTo,
  bytes,
  campaignRow,
  instant,
  keyedByCampaign,
} from "../../columns";

/** A stored copy of the voter index, which the change log catches up. Deleting it loses nothing. */
export const voterSnapshot = pgTable(
  "voter_snapshot",
  {
    ...campaignRow(),
    /** Names the code that wrote it. No other code reads it. */
    stamp: text().notNull(),
    /** It holds every change up to this one. */
    version: bigint({ mode: "number" }).notNull(),
    /** Each part's size in bytes, by name. Null while it is being written. */
    sizes: jsonb().$type<Record<string, number>>(),
    takenAt: instant().notNull(),
  },
  (table) => [
    ...keyedByCampaign(table, table.id),
    uniqueIndex("voter_snapshot_one_writer")
      .on(table.campaignId)
      .where(sql`sizes is null`),
  ],
);

export const voterSnapshotChunk = pgTable(
  "voter_snapshot_chunk",
  {
    campaignId: uuid().notNull(),
    snapshotId: uuid().notNull(),
    part: text().notNull(),
    /** Of its first byte in the part. */
    position: integer().notNull(),
    content: bytes().notNull(),
  },
  (table) => [
    ...keyedByCampaign(table, table.snapshotId, table.part, table.position),
    belongsTo(table, table.snapshotId, voterSnapshot),
  ],
);
