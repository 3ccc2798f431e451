import { z } from "zod";

import { idPageSchema } from "../platform/pages";
import { unchecked } from "../platform/replies";
import { voterSchema } from "../voters/voters";
import { filtersSchema } from "./filters";
import { MAP_LIMITS } from "./map-options";

export const listNameSchema = z
  .string()
  .trim()
  .min(1, "Enter a name for the list.")
  .max(MAP_LIMITS.nameLength);

export const listIdSchema = z.object({ id: z.uuid() });

export const readListSchema = listIdSchema.extend(idPageSchema.shape);

export const createListSchema = z.object({
  name: listNameSchema,
  filters: filtersSchema.default({}),
});

export const renameListSchema = listIdSchema.extend({ name: listNameSchema });

export const savedListSchema = z.object({
  id: z.string(),
  name: z.string(),
  count: z.number(),
  /** A member's id. */
  createdBy: z.string(),
  createdAt: z.string(),
  refreshedAt: z.string().nullable(),
});
export type SavedList = z.infer<typeof savedListSchema>;

export const savedListDetailSchema = savedListSchema.extend({
  campaignId: z.string(),
  /** Null for a list made from chosen voters, which cannot be refreshed. */
  filters: unchecked(filtersSchema).nullable(),
});
export type SavedListDetail = z.infer<typeof savedListDetailSchema>;

export const listVoterIdsSchema = z.object({
  /** One page of them. */
  voterIds: z.array(z.string()),
  nextCursor: z.string().nullable(),
});
export type ListVoterIds = z.infer<typeof listVoterIdsSchema>;

export const shownChangeSchema = z.object({
  count: z.number(),
  /** `voters` holds the first 100. */
  came: z.object({ count: z.number(), voters: z.array(voterSchema) }),
  went: z.object({ count: z.number(), voters: z.array(voterSchema) }),
});
export type ShownChange = z.infer<typeof shownChangeSchema>;

export const listRefreshSchema = shownChangeSchema.extend({
  /** Those who came and were put in one of the list's turfs, because it has their building. */
  joinedTurfs: z.number(),
});
export type ListRefresh = z.infer<typeof listRefreshSchema>;

export const pastRefreshSchema = z.object({
  id: z.string(),
  refreshedAt: z.string(),
  came: z.number(),
  went: z.number(),
  isUndone: z.boolean(),
  canUndo: z.boolean(),
});
export type PastRefresh = z.infer<typeof pastRefreshSchema>;

export const listAreaSchema = z.object({ id: z.string(), name: z.string() });
export type ListArea = z.infer<typeof listAreaSchema>;

export const createdListSchema = savedListSchema.pick({
  id: true,
  count: true,
});
