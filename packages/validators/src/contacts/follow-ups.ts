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
  /** As an answer named it. Given with `reason`, either may hold. */
  title: z.string().min(1).max(200).optional(),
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
  /** The last follow-up of the page before. */
  cursor: z.guid().nullish(),
});

export const followUpIdSchema = z.object({ id: z.guid() });

export const followUpChangeSchema = followUpIdSchema
  .extend({
    ownerId: z.uuid().nullable().optional(),
    dueOn: z.iso
      .date()
      .refine((date) => date >= "2000", "Choose a later date.")
      .optional(),
    done: z.boolean().optional(),
  })
  .refine(
    ({ ownerId, dueOn, done }) =>
      [ownerId, dueOn, done].some((given) => given !== undefined),
    "Give an owner, a due date or a done mark.",
  );
export type FollowUpChange = z.infer<typeof followUpChangeSchema>;

export const feedListSchema = feedQuerySchema.extend({ name: listNameSchema });

export const followUpSchema = z.object({
  id: z.string(),
  title: z.string(),
  source: z.enum(["answer", "quality", "outcome"]),
  capturedAt: z.date(),
  channel: z.enum(CHANNELS),
  outcome: z.enum(OUTCOMES),
  support: z.number().nullable(),
  reasons: z.array(z.enum(QUALITY_REASONS)),
  notes: z.string(),
  /** The one that the voter needs, as a BCP 47 tag. */
  language: z.string().nullable(),
  callerName: z.string(),
  voterId: z.string(),
  firstName: z.string(),
  lastName: z.string(),
  precinct: z.string().nullable(),
  phone: z.string().nullable(),
  /** The number is on the do-not-call list, or the voter asked for no calls. */
  isBlocked: z.boolean(),
  address: z.string(),
  dueOn: z.string(),
  ownerId: z.string().nullable(),
  ownerName: z.string().nullable(),
  done: z.boolean(),
});
export type FollowUp = z.infer<typeof followUpSchema>;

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
  titles: z.array(z.string()),
});
export type FeedChoices = z.infer<typeof feedChoicesSchema>;

export const feedReplySchema = z.object({
  conversations: z.array(followUpSchema),
  nextCursor: z.string().nullable(),
});

export const followUpListSchema = z.object({
  followUps: z.array(followUpSchema),
  /** The `offset` of the next page. */
  nextOffset: z.number().nullable(),
});
export type FollowUpList = z.infer<typeof followUpListSchema>;

export const followUpListQuerySchema = z
  .object({
    /** Only one's own open ones, which is all that members other than admins get. */
    mine: z.boolean().optional(),
    offset: z.int().min(0).max(10_000_000).default(0),
  })
  .prefault({});
