import { z } from "zod";

import { CALL_TIME_OUTCOMES, DONOR_LIMITS } from "./donor-options";
import { amountSchema, donorFiltersSchema } from "./donors";

const SIZE_RULE = `Enter a number from 1 to ${DONOR_LIMITS.prospects}.`;

export const createBlockSchema = z.object({
  start: z.iso.datetime({
    offset: true,
    error: "Enter a time such as 2:00 PM.",
  }),
  end: z.iso.datetime({ offset: true, error: "Enter a time such as 4:00 PM." }),
  /** The most prospects to take. */
  size: z
    .int(SIZE_RULE)
    .min(1, SIZE_RULE)
    .max(DONOR_LIMITS.prospects, SIZE_RULE)
    .default(50),
  from: z.union([
    z.object({ listId: z.uuid() }),
    z.object({ search: donorFiltersSchema }),
  ]),
});
export type BlockInput = z.infer<typeof createBlockSchema>;

export const logCallSchema = z.object({
  id: z.uuid(),
  donorId: z.uuid(),
  /** Names the call. Sending it again corrects that call. */
  callId: z.uuid().optional(),
  outcome: z.enum(CALL_TIME_OUTCOMES),
  /** When a `callback` is due. Left out, in a day. */
  callbackAt: z.iso
    .datetime({ offset: true, error: "Enter a date such as 3/14/2026." })
    .optional(),
  /** Needed with `pledged`, and otherwise ignored. */
  pledge: amountSchema.optional(),
  /** The sender saw no pledge from this prospect, so a colleague's pledge is not replaced. */
  isFirst: z.boolean().optional(),
});
export type CallInput = z.infer<typeof logCallSchema>;

export const prospectSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** The latest call in this block. */
  callId: z.string().nullable(),
  outcome: z.enum(CALL_TIME_OUTCOMES).nullable(),
  /** The latest pledge in this block, whatever came after it. */
  pledge: z.string().nullable(),
  /** Set where their latest call in any block asked for another. */
  callbackAt: z.string().nullable(),
  isDue: z.boolean(),
});
export type Prospect = z.infer<typeof prospectSchema>;

export const dueCallbackSchema = z.object({
  donorId: z.string(),
  name: z.string(),
  blockId: z.string(),
  callbackAt: z.string(),
});
export type DueCallback = z.infer<typeof dueCallbackSchema>;

export const callBlockSchema = z.object({
  id: z.string(),
  /** Where its prospects came from. */
  title: z.string(),
  ownerId: z.string(),
  ownerName: z.string(),
  start: z.string(),
  end: z.string(),
  totals: z.object({
    prospects: z.number(),
    called: z.number(),
    pledged: z.string(),
    outcomes: z.record(z.enum(CALL_TIME_OUTCOMES), z.number()),
  }),
});
export type CallBlock = z.infer<typeof callBlockSchema>;

export const callBlockDetailSchema = callBlockSchema.extend({
  campaignId: z.string(),
  /** In calling order. */
  prospectIds: z.array(z.string()),
  prospects: z.array(prospectSchema),
});
export type CallBlockDetail = z.infer<typeof callBlockDetailSchema>;
