import { integer, pgTable, uuid } from "drizzle-orm/pg-core";

import { bytes, instant, keyedByCampaign } from "../../columns";

/** Uploads live in the database, in chunks, so that any server process can read them. */
export const fileChunk = pgTable(
  "file_chunk",
  {
    campaignId: uuid().notNull(),
    fileId: uuid().notNull(),
    position: integer().notNull(),
    content: bytes().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => keyedByCampaign(table, table.fileId, table.position),
);
