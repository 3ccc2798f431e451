import { z } from "zod";

import { unchecked } from "../platform/replies";

export const countyIdSchema = z.object({
  fips: z.string().regex(/^\d{5}$/, "A county's FIPS code has five digits."),
});

export const countySchema = z.object({
  /** Two digits for the state, three for the county. */
  fips: z.string(),
  name: z.string(),
  state: z.string(),
});
export type County = z.infer<typeof countySchema>;

export const countyStreetsSchema = countySchema.extend({
  loaded: z.boolean(),
  /** Voters who are placed only by ZIP area. */
  zipOnly: z.number(),
});
export type CountyStreets = z.infer<typeof countyStreetsSchema>;

export const loadedStreetsSchema = z.object({
  county: countySchema,
  edges: z.number(),
  /** Voters who had only their ZIP area, and are now on a street. */
  placed: z.number(),
});
export type LoadedStreets = z.infer<typeof loadedStreetsSchema>;

export const drawnStreetSchema = z.object({
  name: z.string(),
  major: z.boolean(),
  /** Longitude, latitude pairs. */
  line: unchecked(z.array(z.tuple([z.number(), z.number()]))),
});
export type DrawnStreet = z.infer<typeof drawnStreetSchema>;
