import { z } from "zod";

import type { Filters } from "./filters";
import { filtersSchema } from "./filters";
import { MAP_LIMITS } from "./map-options";
import { idPageSchema } from "./pages";
import type { Voter } from "./voters";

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

export interface SavedList {
  id: string;
  name: string;
  count: number;
  /** A member's id. */
  createdBy: string;
  createdAt: string;
  refreshedAt: string | null;
}

export interface SavedListDetail extends SavedList {
  campaignId: string;
  /** Null for a list made from chosen voters, which cannot be refreshed. */
  filters: Filters | null;
}

export interface ListVoterIds {
  /** One page of them. */
  voterIds: string[];
  nextCursor: string | null;
}

export interface ListRefresh {
  count: number;
  /** `voters` holds the first 100. */
  came: { count: number; voters: Voter[] };
  went: { count: number; voters: Voter[] };
  /** Those who came and were put in one of the list's turfs, because it has their building. */
  joinedTurfs: number;
}
