import {
  bigint,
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
    kind: text({ enum: ["unknown_street", "other"] }).notNull(),
    reason: text().notNull(),
    cells: jsonb().$type<string[]>().notNull(),
  },
  (table) => [
    ...keyedByCampaign(table, table.importId, table.position),
    belongsTo(table, table.importId, voterImport).onDelete("cascade"),
  ],
);
