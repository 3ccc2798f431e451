import { z } from "zod";

import { OUTCOMES } from "../platform/outcomes";
import { latitudeSchema, longitudeSchema } from "../voters/voters";
import { MAP_LIMITS } from "./map-options";

const ringSchema = z
  .array(z.tuple([longitudeSchema, latitudeSchema]))
  .min(3, "A shape needs at least three corners.")
  .max(
    MAP_LIMITS.drawnVertices,
    `A shape may have at most ${MAP_LIMITS.drawnVertices.toLocaleString("en-US")} corners.`,
  );

/** A GeoJSON Polygon. A ring need not repeat its first corner. */
export const drawnShapeSchema = z.object({
  type: z.literal("Polygon"),
  coordinates: z
    .array(ringSchema)
    .min(1)
    .max(10, "A shape may have at most nine holes."),
});
export type DrawnShape = z.infer<typeof drawnShapeSchema>;

export const bandSchema = z.strictObject({
  min: z.number().optional(),
  max: z.number().optional(),
});

const valuesSchema = z.array(z.string().max(200)).max(MAP_LIMITS.selectedAreas);
const listIdsSchema = z.array(z.uuid()).max(20);

/**
 * Values in one list are ORed and filters are ANDed; `areaIds` and `shapes` add up to one selection.
 * Strict, because a misspelt filter that limited nothing would put the wrong people in a list.
 */
export const filtersSchema = z
  .strictObject({
    areaIds: valuesSchema,
    shapes: z.array(drawnShapeSchema).max(MAP_LIMITS.drawnShapes),
    precincts: valuesSchema,
    districts: valuesSchema,
    parties: valuesSchema,
    genders: valuesSchema,
    age: bandSchema,
    voteHistoryCount: bandSchema,
    supportScore: bandSchema,
    hasPhone: z.boolean(),
    /** The latest level, 1 to 5, that the voter told us. */
    statedSupport: z.array(z.int().min(1).max(5)).max(5),
    /** Contacted or not, on or after `since` in the voter's time zone; without it, ever. */
    contact: z.strictObject({
      contacted: z.boolean(),
      since: z.iso.date().optional(),
    }),
    lastOutcomes: z.array(z.enum(OUTCOMES)).max(OUTCOMES.length),
    /** By question key: the voter's latest answer is one of these. */
    answers: z
      .record(z.string().max(200), z.array(z.string().max(500)).max(100))
      .refine((keys) => Object.keys(keys).length <= 20, "Too many questions."),
    quality: z.boolean(),
    alreadyVoted: z.boolean(),
    /** In any of these saved lists. */
    inLists: listIdsSchema,
    /** In none of these saved lists. */
    notInLists: listIdsSchema,
  })
  .partial();
export type Filters = z.infer<typeof filtersSchema>;
