import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import { belongsTo, bytes, campaignRow, keyedByCampaign } from "../../columns";

export const election = pgTable(
  "election",
  {
    ...campaignRow(),
    name: text().notNull(),
    date: date().notNull(),
    /** False where only the year or month is known. */
    isDateExact: boolean().notNull().default(true),
    /** Who first named it: an admin, a ballot file or vote history. */
    origin: text({ enum: ["admin", "ballots", "history"] })
      .notNull()
      .default("admin"),
    /** An admin made it current, whatever the date. */
    isChosen: boolean().notNull().default(false),
    /** Every voter's `alreadyVoted` agrees with this election. */
    isMarked: boolean().notNull().default(false),
  },
  (table) => keyedByCampaign(table, table.id),
);

/** Few enough that a row is stored inline and uncompressed. */
export const BALLOTS_PER_BLOCK = 1024;

/** An election's ballots, a byte for each voter, so that a state's are read and written in moments. A missing block holds none. */
export const ballotBlock = pgTable(
  "ballot_block",
  {
    campaignId: uuid().notNull(),
    electionId: uuid().notNull(),
    /** Starts at the voter whose ordinal is this times `BALLOTS_PER_BLOCK`. */
    block: integer().notNull(),
    /** Each byte is a place in `BALLOT_STATUSES`. */
    statuses: bytes().notNull(),
  },
  (table) => [
    ...keyedByCampaign(table, table.electionId, table.block),
    belongsTo(table, table.electionId, election),
  ],
);

/** What one import said of one block, kept for Undo. */
export const ballotChange = pgTable(
  "ballot_change",
  {
    campaignId: uuid().notNull(),
    electionId: uuid().notNull(),
    block: integer().notNull(),
    importId: uuid().notNull(),
    /** Orders the imports that spoke of this block. */
    turn: integer().notNull(),
    /** For each voter: 0 if it said nothing, or else 1 + the byte that it replaced. */
    replaced: bytes().notNull(),
  },
  (table) => [
    ...keyedByCampaign(table, table.electionId, table.block, table.importId),
    belongsTo(table, table.electionId, election),
    index("ballot_change_import").on(
      table.campaignId,
      table.importId,
      table.block,
    ),
  ],
);
