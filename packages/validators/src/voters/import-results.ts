import { z } from "zod";

import { importIdSchema, importSummarySchema } from "./imports";
import { voterSchema } from "./voters";

export const forecastSchema = z.object({
  /** How many of the file's first rows it was judged on. */
  rows: z.number(),
  isWholeFile: z.boolean(),
  /** The campaign has deleted voters, whom a row further down may name. */
  hasDeleted: z.boolean(),
  tally: importSummarySchema.shape.tally,
});
export type Forecast = z.infer<typeof forecastSchema>;

export const missingVotersSchema = z.object({
  count: z.number(),
  /** The first of them. */
  voters: z.array(voterSchema),
});
export type MissingVoters = z.infer<typeof missingVotersSchema>;

export const conflictSchema = z.object({
  position: z.number(),
  /** As a spreadsheet shows it. */
  row: z.number(),
  reason: z.string(),
  inFile: voterSchema
    .pick({
      firstName: true,
      lastName: true,
      suffix: true,
      address: true,
      unit: true,
    })
    .extend({ born: z.string().nullable() }),
  /** Who has the row's id; null if they have since been deleted. */
  voter: voterSchema.nullable(),
});
export type Conflict = z.infer<typeof conflictSchema>;

export const conflictAnswerSchema = importIdSchema.extend({
  position: z.int32().min(1),
  answer: z.enum(["same_person", "another_person"]),
});
export type ConflictAnswer = z.infer<typeof conflictAnswerSchema>;
