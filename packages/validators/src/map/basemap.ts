import { z } from "zod";

import { MAP_THEME_NAMES } from "../platform/enums";
import { latitudeSchema, longitudeSchema } from "../voters/voters";

export const streetsInViewSchema = z.object({
  /** West, south, east, north. */
  bounds: z.tuple([
    longitudeSchema,
    latitudeSchema,
    longitudeSchema,
    latitudeSchema,
  ]),
  majorOnly: z.boolean().optional(),
});

export const townSchema = z.object({
  name: z.string(),
  at: z.tuple([z.number(), z.number()]),
});
export type Town = z.infer<typeof townSchema>;

export const tilesSchema = z.object({ theme: z.enum(MAP_THEME_NAMES) });

export const tileCreditSchema = z.object({
  ...tilesSchema.shape,
  bounds: streetsInViewSchema.shape.bounds,
  zoom: z.int().min(0).max(22),
});
export type TileView = z.infer<typeof tileCreditSchema>;

export const tileSourceSchema = z.object({
  tileUrl: z.string().nullable(),
  logoUrl: z.string().nullable(),
});
