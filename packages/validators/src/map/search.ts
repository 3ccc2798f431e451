import { z } from "zod";

import { OUTCOMES } from "../platform/outcomes";
import { pageRequestSchema } from "../platform/pages";
import { unchecked } from "../platform/replies";
import { BALLOT_STATUSES } from "../voters/ballot-options";
import { keptFieldSchema } from "../voters/kept-fields";
import { voterSchema } from "../voters/voters";
import { candidacySchema } from "./contests";
import { bandSchema, cellBandSchema, filtersSchema } from "./filters";
import { layerIdSchema } from "./layers";
import {
  MAP_LIMITS,
  PLACEMENT_PROBLEMS,
  SHADING_METRICS,
  VOTER_SORTS,
} from "./map-options";

const filtered = z.object({ filters: filtersSchema.default({}) });

export const countVotersSchema = filtered.extend({
  layerId: layerIdSchema.optional(),
});

const countByAreaSchema = unchecked(z.record(z.string(), z.number()));

export const voterCountSchema = z.object({
  count: z.number(),
  /** Every area of the layer, under the filters other than the selection. */
  byArea: countByAreaSchema.optional(),
});
export type VoterCount = z.infer<typeof voterCountSchema>;

const loadingSchema = z.object({
  step: z.enum(["voters", "changes", "areas"]),
  percent: z.number(),
});
export type Loading = z.infer<typeof loadingSchema>;

/** Null while counts have nothing to wait for. */
export const loadingReplySchema = z.object({
  loading: loadingSchema.nullable(),
});

export const summarizeVotersSchema = filtered.extend({
  /** These chips are counted only while open: `precincts`, `languages`, `tags`, `fields:KEY` and `ballots:ELECTION_ID`. */
  openChip: z.string().max(220).optional(),
  /** Narrows an open kept column's values. */
  optionSearch: z.string().trim().max(200).optional(),
  /** The same as opening `precincts`. */
  withPrecincts: z.boolean().optional(),
});

/** A null value is "unknown". */
const optionCounts = <Value>(value: z.ZodType<Value, Value>) =>
  z.array(z.object({ value: value.nullable(), count: z.number() }));
export interface OptionCount<Value> {
  value: Value | null;
  count: number;
}

export const yesNoCountSchema = z.object({
  yes: z.number(),
  no: z.number(),
});
export type YesNoCount = z.infer<typeof yesNoCountSchema>;

/** What each option would give if it alone were chosen in its chip, with the other filters kept. */
export const filterOptionsSchema = z.object({
  precincts: optionCounts(z.string()).optional(),
  districts: optionCounts(z.string()),
  parties: optionCounts(z.string()),
  genders: optionCounts(z.string()),
  age: optionCounts(bandSchema),
  voteHistoryCount: optionCounts(bandSchema),
  supportScore: optionCounts(bandSchema),
  hasPhone: yesNoCountSchema,
  statedSupport: optionCounts(z.number()),
  contact: yesNoCountSchema,
  lastOutcomes: optionCounts(z.enum(OUTCOMES)),
  answers: z.array(
    z.object({
      key: z.string(),
      text: z.string(),
      options: optionCounts(z.string()),
    }),
  ),
  quality: yesNoCountSchema,
  alreadyVoted: yesNoCountSchema,
  languages: optionCounts(z.string()).optional(),
  tags: optionCounts(z.string()).optional(),
  fields: z.array(
    keptFieldSchema.omit({ isShown: true }).extend({
      /** For numbers and dates. */
      bands: optionCounts(cellBandSchema).optional(),
      /** For the other kinds: the commonest, and how many `more` there are. */
      values: optionCounts(z.string()).optional(),
      more: z.number().optional(),
    }),
  ),
  /** The current election, and then the others from the latest. */
  ballots: z.array(
    z.object({
      electionId: z.string(),
      name: z.string(),
      current: z.boolean(),
      statuses: optionCounts(z.enum(BALLOT_STATUSES)).optional(),
    }),
  ),
  lists: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      in: z.number(),
      notIn: z.number(),
    }),
  ),
});
export type FilterOptions = z.infer<typeof filterOptionsSchema>;

export const voterSummarySchema = z.object({
  count: z.number(),
  doors: z.number(),
  callableNumbers: z.number(),
  /** Each chart adds up to `count`. */
  charts: z.object({
    parties: optionCounts(z.string()),
    age: optionCounts(bandSchema),
    supportScore: optionCounts(bandSchema),
    statedSupport: optionCounts(z.number()),
  }),
  options: filterOptionsSchema,
});
export type VoterSummary = z.infer<typeof voterSummarySchema>;

export const shadeAreasSchema = filtered.extend({
  layerId: layerIdSchema,
  metric: z.enum(SHADING_METRICS).default("matching"),
  /** For `field`: the key of the kept column whose mean is wanted. */
  field: z.string().max(200).optional(),
  /** For `pastShare`, `turnout` and `swing`. */
  result: candidacySchema.optional(),
  /** For `swing`, which is the share of `result` less the share of this. */
  earlier: candidacySchema.optional(),
});
export type ShadingRequest = z.infer<typeof shadeAreasSchema>;

/** By area id, under the filters other than the selection. */
export const areaShadingSchema = z.object({
  matching: countByAreaSchema,
  total: countByAreaSchema,
  /** Shares run from 0 to 1, `support` (mean score) from 0 to 100; null is "no data". */
  values: unchecked(z.record(z.string(), z.number().nullable())),
});
export type AreaShading = z.infer<typeof areaShadingSchema>;

export const searchVotersSchema = filtered.extend({
  /** Words of a name or address, or the last digits of a phone number. */
  text: z.string().trim().max(200).optional(),
  sort: z.enum(VOTER_SORTS).default("name"),
  descending: z.boolean().optional(),
  /** Only these people, such as a household dot's. */
  ordinals: z.array(z.int().min(0)).max(MAP_LIMITS.searchedOrdinals).optional(),
  problem: z
    .object({ layerId: layerIdSchema, kind: z.enum(PLACEMENT_PROBLEMS) })
    .optional(),
  ...pageRequestSchema.shape,
});
export type VoterSearch = z.infer<typeof searchVotersSchema>;

export const voterPageSchema = z.object({
  voters: z.array(voterSchema),
  total: z.number(),
  nextCursor: z.string().nullable(),
});
export type VoterPage = z.infer<typeof voterPageSchema>;

export const householdsSchema = filtered.extend({
  /** West, south, east, north. */
  bounds: z.tuple([z.number(), z.number(), z.number(), z.number()]),
  limit: z.int().min(1).max(MAP_LIMITS.households).default(1500),
  /** Past the limit, give an even sample instead of none. */
  sample: z.boolean().default(false),
});

export const householdDotSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  doors: z.number(),
  /** The matching voters here, to pass to the search. */
  ordinals: z.array(z.number()),
});
export type HouseholdDot = z.infer<typeof householdDotSchema>;

export const householdDotsSchema = z.object({
  households: z.array(householdDotSchema),
  /** More than the limit are in view, so none or a sample is given: zoom in. */
  tooMany: z.boolean(),
});
export type HouseholdDots = z.infer<typeof householdDotsSchema>;
