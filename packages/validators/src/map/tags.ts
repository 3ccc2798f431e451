import { z } from "zod";

import { MAP_LIMITS } from "./map-options";

export const taggingSchema = z
  .object({
    tag: z
      .string()
      .trim()
      .min(1, "Give the tag a name.")
      .max(
        MAP_LIMITS.tagLength,
        `A tag may have at most ${MAP_LIMITS.tagLength} characters.`,
      ),
    voterId: z.uuid().optional(),
    listId: z.uuid().optional(),
  })
  .refine(
    ({ voterId, listId }) => !voterId !== !listId,
    "Give either a voterId or a listId.",
  );
export type Tagging = z.infer<typeof taggingSchema>;

export const taggedSchema = z.object({
  /** As the campaign already spells it. */
  tag: z.string(),
  /** How many voters gained or lost it. */
  changed: z.number(),
});
export type Tagged = z.infer<typeof taggedSchema>;

export const tagCountSchema = z.object({ tag: z.string(), count: z.number() });
export type TagCount = z.infer<typeof tagCountSchema>;
