import { z } from "zod";

import { DATE_ORDERS, IMPORT_FIELDS, SUPPORT_SCALES } from "./import-fields";
import type { ImportChoices } from "./import-fields";

const column = z.string().max(500);

const mappingSchema = z.partialRecord(
  z.enum(IMPORT_FIELDS),
  z.union([z.array(column).max(12), column.transform((one) => [one])]),
);

const choicesSchema = z.strictObject({
  dateOrder: z.enum(DATE_ORDERS).optional(),
  supportScale: z.enum(SUPPORT_SCALES).optional(),
  elections: z.array(z.string().max(100)).max(200).optional(),
  everyoneVoted: z.boolean().optional(),
  keepOnly: z
    .object({
      column,
      values: z.array(z.string().trim().min(1).max(200)).max(200),
    })
    .optional(),
}) satisfies z.ZodType<ImportChoices>;

export const importIdSchema = z.object({ id: z.uuid() });

export const importSettingsSchema = importIdSchema.extend({
  mapping: mappingSchema.optional(),
  choices: choicesSchema.optional(),
});

export const importReportSchema = importIdSchema.extend({
  rejectedLimit: z.int().min(0).max(10_000).default(10_000),
});

export const countySchema = z.object({
  fips: z.string().regex(/^\d{5}$/, "A county's FIPS code has five digits."),
});
