// What a caller sends and sees.
import { z } from "zod";

import { attemptBatchSchema, batchReceiptSchema } from "../contacts/attempts";
import { answersSchema, scriptVersionSchema } from "../contacts/scripts";
import { CHANNELS, QUALITY_REASONS } from "../platform/enums";
import { OUTCOMES, PHONE_OUTCOMES } from "../platform/outcomes";
import {
  cardBallotSchema,
  voterCardSchema,
  voterSchema,
} from "../voters/voters";
import {
  callingHoursSchema,
  phoneAssignmentIdSchema,
  phoneProgressSchema,
} from "./banks";
import { DIAL_REFUSALS, QUEUE_ORDERS, WAIT_REASONS } from "./phone-options";

const e164 = z.string().regex(/^\+\d{6,15}$/, "Give the number in E.164.");

export const claimRequestSchema = phoneAssignmentIdSchema.extend({
  /** Calls whose results are still in the device's outbox. They stay held, but are not returned or counted among the three. */
  finished: z.array(z.uuid()).max(100).optional(),
  /** Asks for the script too, so that the first screen needs one round trip. */
  withScript: z.boolean().optional(),
});

export const nextRequestSchema = claimRequestSchema.extend({
  /** Results to save first. */
  attempts: attemptBatchSchema.shape.attempts.optional(),
  /** The number of the call on the caller's screen, which they may have begun. */
  onScreen: e164.optional(),
});
export type NextRequest = z.infer<typeof nextRequestSchema>;

export const heldNumberSchema = phoneAssignmentIdSchema.extend({ phone: e164 });

export const leaveRequestSchema = phoneAssignmentIdSchema.extend({
  /** The numbers of calls that have begun and have no result yet. */
  keep: z.array(e164).max(100).optional(),
});

export const recentCallsSchema = phoneAssignmentIdSchema.extend({
  /** Part of a name, or a number's last digits. */
  search: z.string().trim().max(100).optional(),
});

export const earlierContactSchema = z.object({
  id: z.string(),
  channel: z.enum(CHANNELS),
  outcome: z.enum(OUTCOMES),
  support: z.number().nullable(),
  quality: z.boolean(),
  qualityReasons: z.array(z.enum(QUALITY_REASONS)),
  notes: z.string(),
  memberName: z.string(),
  capturedAt: z.string(),
});
export type EarlierContact = z.infer<typeof earlierContactSchema>;

export const callVoterSchema = voterCardSchema.extend({
  ballot: cardBallotSchema,
  /** The latest five, newest first, and any earlier quality conversation. */
  history: z.array(earlierContactSchema),
});
export type CallVoter = z.infer<typeof callVoterSchema>;

export const callSchema = z.object({
  /** Stays the same while the hold does. A number drawn again gets a new one. */
  id: z.string(),
  phone: z.string(),
  /** Everyone still to be reached on this number, the one it was drawn for first. */
  voters: z.array(callVoterSchema),
  timeZone: z.string(),
  /** The first voter's, without a region: "es". */
  language: z.string(),
  /** Why this voter is next, ready to show. */
  why: z.string(),
  callBackAt: z.string().nullable(),
  heldUntil: z.string(),
  /** Null where the assignment allows any time. */
  hoursEndAt: z.string().nullable(),
});
export type Call = z.infer<typeof callSchema>;

export const waitSchema = z.object({
  reason: z.enum(WAIT_REASONS),
  resumesAt: z.string().nullable(),
});
export type Wait = z.infer<typeof waitSchema>;

export const claimSchema = z.object({
  calls: z.array(callSchema),
  /** Set exactly when `calls` is empty. */
  wait: waitSchema.nullable(),
  assignment: z.object({
    id: z.string(),
    name: z.string(),
    briefing: z.string(),
    order: z.enum(QUEUE_ORDERS),
    callingHours: callingHoursSchema.nullable(),
    scriptId: z.string(),
    scriptVersionId: z.string(),
  }),
  /** Only where it was asked for. */
  script: scriptVersionSchema.optional(),
  serverTime: z.string(),
});
export type Claim = z.infer<typeof claimSchema>;

const adminCallSchema = callSchema.extend({
  voters: z.array(callVoterSchema.extend(voterSchema.shape)),
});
export type AdminCall = z.infer<typeof adminCallSchema>;

export const adminClaimSchema = claimSchema.extend({
  calls: z.array(adminCallSchema),
});

export const dialAnswerSchema = z.discriminatedUnion("allowed", [
  z.object({
    allowed: z.literal(true),
    heldUntil: z.string(),
    hoursEndAt: z.string().nullable(),
  }),
  z.object({ allowed: z.literal(false), reason: z.enum(DIAL_REFUSALS) }),
]);
export type DialAnswer = z.infer<typeof dialAnswerSchema>;

export const recentCallSchema = earlierContactSchema
  .pick({
    id: true,
    support: true,
    quality: true,
    qualityReasons: true,
    notes: true,
    capturedAt: true,
  })
  .extend({
    voter: voterCardSchema,
    phone: z.string(),
    timeZone: z.string(),
    outcome: z.enum(PHONE_OUTCOMES),
    answers: answersSchema,
    scriptVersionId: z.string().nullable(),
    callBackAt: z.string().nullable(),
    language: z.string().nullable(),
  });
export type RecentCall = z.infer<typeof recentCallSchema>;

export const tallySchema = z.object({
  /** The caller's own results in this assignment. A conversation is a Talked. */
  mine: z.object({
    dials: z.number(),
    conversations: z.number(),
    qualityConversations: z.number(),
  }),
  team: phoneProgressSchema,
});
export type Tally = z.infer<typeof tallySchema>;

const nextAdds = { receipt: batchReceiptSchema, tally: tallySchema };
export const nextSchema = claimSchema.extend(nextAdds);
export const adminNextSchema = adminClaimSchema.extend(nextAdds);
export type Next = z.infer<typeof nextSchema>;
