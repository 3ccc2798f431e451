import {
  boolean,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import { KEPT_KINDS } from "@field/validators/voters/import-fields";

import { keyedByCampaign } from "../../columns";

/** A file's column that maps to no built-in field. */
export const keptField = pgTable(
  "kept_field",
  {
    campaignId: uuid().notNull(),
    /** Made from the header, so that the same header in a later file is the same field. */
    key: text().notNull(),
    /** Its place in `kept_row.cells`, from 1. Never reused. */
    slot: integer().notNull(),
    label: text().notNull(),
    kind: text({ enum: KEPT_KINDS }).notNull(),
    /** Volunteers see it. */
    isShown: boolean().notNull().default(false),
    /** The map draws its values as approximate outlines. */
    isLayer: boolean().notNull().default(false),
  },
  (table) => keyedByCampaign(table, table.key),
);

/** Apart from `voter`, so that kept columns never slow a scan of it. */
export const keptRow = pgTable(
  "kept_row",
  {
    campaignId: uuid().notNull(),
    ordinal: integer().notNull(),
    /** The voter's values by slot, joined by U+007F: far quicker to write and to scan than JSON. */
    cells: text().notNull(),
  },
  (table) => keyedByCampaign(table, table.ordinal),
);

export const voterTag = pgTable(
  "voter_tag",
  {
    campaignId: uuid().notNull(),
    tag: text().notNull(),
    ordinal: integer().notNull(),
    /** Only an answer gave it, so it goes when no such answer stands. */
    fromAnswer: boolean().notNull().default(false),
  },
  (table) => [
    ...keyedByCampaign(table, table.tag, table.ordinal),
    index("voter_tag_voter").on(table.campaignId, table.ordinal),
  ],
);
