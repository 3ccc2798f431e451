import { z } from "zod";

import type { DoNotCallSource } from "./phone-options";
import { PHONE_LIMITS } from "./phone-options";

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
  note: z.string().trim().max(PHONE_LIMITS.doNotCallNoteLength).optional(),
});

export interface DoNotCallEntry {
  phone: string;
  source: DoNotCallSource;
  /** The admin's note, or the name of the file. */
  note: string;
  memberName: string;
  createdAt: string;
}

export interface DoNotCallPage {
  entries: DoNotCallEntry[];
  total: number;
  nextCursor: number | null;
}

export interface DoNotCallLoad {
  added: number;
  alreadyListed: number;
  /** Rows with no usable number; `rows` holds the first 100, numbered as a spreadsheet shows them. */
  unreadable: { count: number; rows: number[] };
}
