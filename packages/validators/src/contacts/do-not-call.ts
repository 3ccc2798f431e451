import { z } from "zod";

import { DO_NOT_CALL_LIMITS, DO_NOT_CALL_SOURCES } from "./contact-options";

export const listDoNotCallSchema = z
  .object({
    /** Any run of a number's digits. */
    search: z.string().max(40).optional(),
    cursor: z.int().min(0).nullish(),
  })
  .optional();

/** The number as people type it. */
export const doNotCallNumberSchema = z.object({ phone: z.string().max(40) });

export const addDoNotCallSchema = doNotCallNumberSchema.extend({
  note: z.string().trim().max(DO_NOT_CALL_LIMITS.noteLength).optional(),
});

export const doNotCallEntrySchema = z.object({
  phone: z.string(),
  source: z.enum(DO_NOT_CALL_SOURCES),
  /** The admin's note, or the name of the file. */
  note: z.string(),
  memberName: z.string(),
  createdAt: z.string(),
});
export type DoNotCallEntry = z.infer<typeof doNotCallEntrySchema>;

export const doNotCallPageSchema = z.object({
  entries: z.array(doNotCallEntrySchema),
  total: z.number(),
  nextCursor: z.number().nullable(),
});
export type DoNotCallPage = z.infer<typeof doNotCallPageSchema>;

export const doNotCallLoadSchema = z.object({
  added: z.number(),
  alreadyListed: z.number(),
  /** The headings under which numbers were found. */
  columns: z.array(z.string()),
  /** Rows with no usable number; `rows` holds the first 100, numbered as a spreadsheet shows them. */
  unreadable: z.object({ count: z.number(), rows: z.array(z.number()) }),
});
export type DoNotCallLoad = z.infer<typeof doNotCallLoadSchema>;
