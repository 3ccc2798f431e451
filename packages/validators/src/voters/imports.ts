import { z } from "zod";

import { unchecked } from "../platform/replies";
import { BALLOT_STATUSES } from "./ballot-options";
import {
  DATE_ORDERS,
  FILE_KINDS,
  IMPORT_FIELDS,
  IMPORT_STATUSES,
  KEPT_KINDS,
  LEFT_OUT_REASONS,
  MAX_FIELD_COLUMNS,
  SUPPORT_SCALES,
  TALLY_KEYS,
} from "./import-fields";
import { voterSchema } from "./voters";

const column = z.string().max(500);

const mappingSchema = z.partialRecord(
  z.enum(IMPORT_FIELDS),
  z.union([
    z.array(column).max(MAX_FIELD_COLUMNS),
    column.transform((one) => [one]),
  ]),
);

const keptColumnSchema = z.object({ column, kind: z.enum(KEPT_KINDS) });
export type KeptColumn = z.infer<typeof keptColumnSchema>;

const importChoicesSchema = z.strictObject({
  dateOrder: z.enum(DATE_ORDERS).optional(),
  supportScale: z.enum(SUPPORT_SCALES).optional(),
  /** Confirms that most addresses really have no house number. */
  houseNumbers: z.literal("none").optional(),
  /** The elections that count towards vote history. Left out, the last four generals. */
  elections: z.array(z.string().max(100)).max(200).optional(),
  /** For a list of people who have voted, which has no column that says so. */
  everyoneVoted: z.boolean().optional(),
  /** The columns to keep besides those that are mapped. */
  kept: z.array(keptColumnSchema).max(2_000).optional(),
  /** Adds voters again whom an admin had deleted. */
  addDeleted: z.boolean().optional(),
  /** For a ballot file. Left out, the election that it names, or the current one. */
  electionId: z.uuid().optional(),
  /** What each of a ballot file's unknown statuses means. */
  ballotStatuses: z
    .record(z.string().max(2_000), z.enum(BALLOT_STATUSES))
    .optional(),
  keepOnly: z
    .object({
      column,
      values: z.array(z.string().trim().min(1).max(200)).max(200),
    })
    .optional(),
});
export type ImportChoices = z.infer<typeof importChoicesSchema>;

export const importIdSchema = z.object({ id: z.uuid() });

export const importSettingsSchema = importIdSchema.extend({
  mapping: mappingSchema.optional(),
  choices: importChoicesSchema.optional(),
  /** Short for `choices.electionId`. */
  electionId: z.uuid().optional(),
});

export const readImportReportSchema = importIdSchema.extend({
  rejectedLimit: z.int().min(0).max(10_000).default(10_000),
});

export const previewRowSchema = voterSchema.partial().extend({
  /** A date, or only a year. */
  born: z.string().nullable(),
  phones: z.array(z.string()),
  /** For a history file: the counted election that this row is a vote in. */
  vote: z.string().nullable(),
  alreadyVoted: z.boolean(),
  ballot: z.enum([...BALLOT_STATUSES, "unknown"]).nullable(),
  leftOut: z.enum(LEFT_OUT_REASONS).nullable(),
});
export type PreviewRow = z.infer<typeof previewRowSchema>;

const asking = <Key extends keyof ImportChoices, Value extends string>(
  key: Key,
  values: readonly Value[],
) =>
  z.object({
    key: z.literal(key),
    text: z.string(),
    options: z.array(z.object({ value: z.enum(values), label: z.string() })),
  });

/** Something that the file leaves open, and that would be wrong for everyone if guessed. */
const importQuestionSchema = z.discriminatedUnion("key", [
  asking("dateOrder", DATE_ORDERS),
  asking("supportScale", SUPPORT_SCALES),
  asking("houseNumbers", ["none"]),
  asking("ballotStatuses", BALLOT_STATUSES).extend({ status: z.string() }),
]);
export type ImportQuestion = z.infer<typeof importQuestionSchema>;

export const reviewSchema = z.object({
  id: z.string(),
  name: z.string(),
  layout: z.string().nullable(),
  kind: z.enum(FILE_KINDS),
  columns: z.array(z.string()),
  /** Some values of each column, in the order of `columns`. */
  examples: z.array(z.array(z.string())),
  mapping: z.partialRecord(z.enum(IMPORT_FIELDS), z.array(z.string())),
  /** The admin's choices, with whatever the file itself settles filled in. */
  choices: unchecked(importChoicesSchema),
  questions: z.array(importQuestionSchema),
  elections: z.array(z.string()),
  /** Where a ballot file's ballots will go. One with no id will be added. */
  election: z
    .object({
      id: z.string().optional(),
      name: z.string(),
      date: z.string(),
      isDateExact: z.boolean(),
    })
    .optional(),
  /** The columns that `choices.kept` may name, each with its proposed kind. */
  keepable: z.array(keptColumnSchema),
  /** Columns that are never stored. */
  withheld: z.array(z.string()),
  preview: z.array(previewRowSchema),
  warnings: z.array(z.string()),
  /** What stops the import from starting, other than an unanswered question. */
  problem: z.string().nullable(),
});
export type Review = z.infer<typeof reviewSchema>;

export const importSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  status: z.enum(IMPORT_STATUSES),
  /** Why a failed import stopped. */
  message: z.string().nullable(),
  /** From 0 to 1. */
  progress: z.number(),
  rowsRead: z.number(),
  tally: z.record(z.enum(TALLY_KEYS), z.number()),
});
export type ImportSummary = z.infer<typeof importSummarySchema>;

export const importReportSchema = importSummarySchema.extend({
  created: z.number(),
  updated: z.number(),
  unchanged: z.number(),
  canUndo: z.boolean(),
  /** The first rejected rows. `tally.rejected` counts them all, and the download holds them. */
  rejected: z.array(z.object({ row: z.number(), reason: z.string() })),
});
export type ImportReport = z.infer<typeof importReportSchema>;
