import { z } from "zod";

import { listNameSchema } from "../map/lists";
import { CHANNELS, QUALITY_REASONS } from "../platform/enums";
import { OUTCOMES } from "../platform/outcomes";
import { FOLLOW_UP_REASONS } from "./contact-options";

const instant = z.iso.datetime({ offset: true });

const feedFiltersSchema = z.object({
  status: z.enum(["open", "done"]).optional(),
  /** `quality` is every quality conversation, with or without a reason. */
  reason: z.enum(["quality", ...FOLLOW_UP_REASONS]).optional(),
  callerId: z.uuid().optional(),
  ownerId: z.uuid().optional(),
  assignmentId: z.uuid().optional(),
  precinct: z.string().max(200).optional(),
  from: instant.optional(),
  /** Exclusive. */
  until: instant.optional(),
});
export type FeedFilters = z.infer<typeof feedFiltersSchema>;

export const feedQuerySchema = z.object({
  filters: feedFiltersSchema.default({}),
});

export const feedPageSchema = feedQuerySchema.extend({
  /** The last conversation of the page before. */
  cursor: z.uuid().nullish(),
});

export const followUpSchema = z
  .object({
    id: z.uuid(),
    ownerId: z.uuid().nullable().optional(),
    done: z.boolean().optional(),
  })
  .refine(
    ({ ownerId, done }) => ownerId !== undefined || done !== undefined,
    "Give an owner or a done mark.",
  );
export type FollowUpChange = z.infer<typeof followUpSchema>;

export const feedListSchema = feedQuerySchema.extend({ name: listNameSchema });

export const conversationSchema = z.object({
  id: z.string(),
  capturedAt: z.date(),
  channel: z.enum(CHANNELS),
  outcome: z.enum(OUTCOMES),
  support: z.number().nullable(),
  reasons: z.array(z.enum(QUALITY_REASONS)),
  notes: z.string(),
  callerName: z.string(),
  voterId: z.string(),
  firstName: z.string(),
  lastName: z.string(),
  precinct: z.string().nullable(),
  phone: z.string().nullable(),
  ownerId: z.string().nullable(),
  ownerName: z.string().nullable(),
  done: z.boolean(),
});
export type Conversation = z.infer<typeof conversationSchema>;

export const feedCountsSchema = z.object({
  open: z.number(),
  done: z.number(),
});
export type FeedCounts = z.infer<typeof feedCountsSchema>;

export const feedPersonSchema = z.object({
  id: z.string(),
  name: z.string(),
});
export type FeedPerson = z.infer<typeof feedPersonSchema>;

export const feedChoicesSchema = z.object({
  callers: z.array(feedPersonSchema),
  owners: z.array(feedPersonSchema),
  precincts: z.array(z.string()),
});
export type FeedChoices = z.infer<typeof feedChoicesSchema>;

export const conversationPageSchema = z.object({
  conversations: z.array(conversationSchema),
  nextCursor: z.string().nullable(),
});
