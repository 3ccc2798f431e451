import {
  bigint,
  index,
  integer,
  jsonb,
  pgTable,
  real,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import { IMPORT_STATUSES } from "@field/validators/voters/import-fields";
import type {
  ImportTally,
  Mapping,
} from "@field/validators/voters/import-fields";
import type { ImportChoices } from "@field/validators/voters/imports";

import {
  belongsTo,
  bytes,
  campaignRow,
  instant,
  keyedByCampaign,
} from "../../columns";

/** What an upload showed of a file, and all that is needed to read its rows. */
export interface FileOutline {
  columns: string[];
  /** How many cells a row may have. One more than the header, in some deliveries. */
  width: number;
  layoutId: string | null;
  /** The election that each column of vote marks stands for. */
  electionColumns: Record<string, string>;
  /** Members of a zip that were not read, having other columns. */
  otherParts: string[];
  /** Columns that are never stored, such as Social Security numbers. */
  withheld?: string[];
  /** The sample holds every row. */
  sampleIsWhole: boolean;
}

export const voterImport = pgTable(
  "voter_import",
  {
    ...campaignRow(),
    name: text().notNull(),
    /** The stored upload, until it has been read. */
    fileId: uuid(),
    fileBytes: bigint({ mode: "number" }).notNull(),
    outline: jsonb().$type<FileOutline>().notNull(),
    /** A hash of the column names. The last mapping that was run for it is proposed again. */
    fingerprint: text().notNull(),
    /** The first rows, until the import starts. */
    sample: jsonb().$type<string[][]>().notNull(),
    mapping: jsonb().$type<Mapping>().notNull(),
    choices: jsonb().$type<ImportChoices>().notNull(),
    status: text({ enum: IMPORT_STATUSES }).notNull(),
    /** Why a failed import stopped. */
    message: text(),
    /** The position of the last row dealt with. It moves in the transaction that saves the row. */
    position: integer().notNull().default(0),
    progress: real().notNull().default(0),
    tally: jsonb().$type<ImportTally>().notNull(),
    createdAt: instant().notNull(),
    startedAt: instant(),
    /** Orders the campaign's runs. Null for one that has no undo record. */
    sequence: integer(),
    /** Equal for files that come from one place, such as a state's weekly file. */
    source: text(),
  },
  (table) => keyedByCampaign(table, table.id),
);

export const importRejection = pgTable(
  "import_rejection",
  {
    campaignId: uuid().notNull(),
    importId: uuid().notNull(),
    /** Counts data rows from 1, through all the parts of a zip. */
    position: integer().notNull(),
    /** As a spreadsheet shows it. */
    row: integer().notNull(),
    kind: text({ enum: ["unknown_street", "conflict", "other"] }).notNull(),
    /** In a conflict, the voter who has the row's id. */
    ordinal: integer(),
    reason: text().notNull(),
    cells: jsonb().$type<string[]>().notNull(),
  },
  (table) => [
    ...keyedByCampaign(table, table.importId, table.position),
    belongsTo(table, table.importId, voterImport).onDelete("cascade"),
  ],
);

/** Whom a batch of rows named, by ordinal. */
export const importBatch = pgTable(
  "import_batch",
  {
    ...campaignRow(),
    importId: uuid().notNull(),
    /** For each row that found or added a voter: who, the row's hash, and which fields it stated. */
    listings: bytes().notNull(),
    added: integer().array().notNull(),
    /** Named as no longer registered. They become inactive at the end, unless another row lists them. */
    removed: integer().array().notNull(),
    missing: integer().array().notNull(),
  },
  (table) => [
    ...keyedByCampaign(table, table.importId, table.id),
    belongsTo(table, table.importId, voterImport).onDelete("cascade"),
  ],
);

/** Some of a voter's values: a column's under its name, and a kept field's under its slot. */
export type VoterValues = Record<string, unknown>;

/** What an import changed about a voter, for its undo. */
export const importChange = pgTable(
  "import_change",
  {
    campaignId: uuid().notNull(),
    importId: uuid().notNull(),
    ordinal: integer().notNull(),
    before: jsonb().$type<VoterValues>().notNull(),
    after: jsonb().$type<VoterValues>().notNull(),
  },
  (table) => [
    ...keyedByCampaign(table, table.importId, table.ordinal),
    index("import_change_voter").on(table.campaignId, table.ordinal),
  ],
);
