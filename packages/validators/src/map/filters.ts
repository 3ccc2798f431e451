import { z } from "zod";

import { OUTCOMES } from "../platform/outcomes";
import { BALLOT_STATUSES } from "../voters/ballot-options";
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

const anyOf = <Value extends z.ZodType>(value: Value, most: number) =>
  z.array(value.nullable()).max(most + 1);

const valuesSchema = anyOf(z.string().max(200), MAP_LIMITS.selectedAreas);
const bandsSchema = z.union([bandSchema, anyOf(bandSchema, 20)], {
  error: "A range is {min, max} in numbers, or a list of such ranges.",
});

const cellSchema = z.union([z.string().max(2_000), z.number()]);
/** In numbers, or in dates as YYYY-MM-DD. */
export const cellBandSchema = z.strictObject({
  min: cellSchema.optional(),
  max: cellSchema.optional(),
});
const fieldFilterSchema = z.union(
  [
    z.strictObject({ values: anyOf(cellSchema, MAP_LIMITS.selectedAreas) }),
    cellBandSchema,
    anyOf(cellBandSchema, 20),
  ],
  {
    error:
      "A column's filter is {values}, {min, max} or a list of such ranges.",
  },
);
export type FieldFilter = z.infer<typeof fieldFilterSchema>;

const listIdsSchema = z.array(z.uuid()).max(20);

/**
 * Values in one list are ORed and filters are ANDed; `areaIds` and `shapes` add up to one selection.
 * A null in a list stands for the voters who have no value.
 * Strict, because a misspelt filter that limited nothing would put the wrong people in a list.
 */
export const filtersSchema = z
  .strictObject({
    areaIds: z.array(z.string().max(200)).max(MAP_LIMITS.selectedAreas),
    shapes: z.array(drawnShapeSchema).max(MAP_LIMITS.drawnShapes),
    precincts: valuesSchema,
    districts: valuesSchema,
    parties: valuesSchema,
    genders: valuesSchema,
    age: bandsSchema,
    voteHistoryCount: bandsSchema,
    supportScore: bandsSchema,
    hasPhone: z.boolean(),
    /** The latest level, 1 to 5, that the voter told us. */
    statedSupport: anyOf(z.int().min(1).max(5), 5),
    /** Contacted or not, on or after `since` in the voter's time zone; without it, ever. */
    contact: z.strictObject({
      contacted: z.boolean(),
      since: z.iso.date().optional(),
    }),
    lastOutcomes: anyOf(z.enum(OUTCOMES), OUTCOMES.length),
    /** By question key: the voter's latest answer is one of these. */
    answers: z
      .record(z.string().max(200), anyOf(z.string().max(500), 100))
      .refine((keys) => Object.keys(keys).length <= 20, "Too many questions."),
    quality: z.boolean(),
    alreadyVoted: z.boolean(),
    /** As BCP 47 tags. */
    languages: valuesSchema,
    tags: valuesSchema,
    /** By the key of a kept column. */
    fields: z
      .record(z.string().max(200), fieldFilterSchema)
      .refine((keys) => Object.keys(keys).length <= 20, "Too many columns."),
    /** Every entry must hold. */
    ballots: z
      .array(
        z.strictObject({
          electionId: z.uuid(),
          statuses: z.array(z.enum(BALLOT_STATUSES)).max(20),
        }),
      )
      .max(20, "Too many elections."),
    /** In any of these saved lists. */
    inLists: listIdsSchema,
    /** In none of these saved lists. */
    notInLists: listIdsSchema,
  })
  .partial();
export type Filters = z.infer<typeof filtersSchema>;

/** Every filter but the map's selection. The tables in `rules` and `api` need an entry for each. */
export type FilterName = Exclude<keyof Filters, "areaIds" | "shapes">;
export type Chosen = Required<Filters>;

/** A filter, or its part for one question, kept column or election. */
export type ChipId = FilterName | `${FilterName}:${string}`;
