import { z } from "zod";

import { listNameSchema } from "./lists";
import { FOLLOW_UP_REASONS } from "./report-options";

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
