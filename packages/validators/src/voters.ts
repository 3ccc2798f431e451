import { z } from "zod";

import type { Channel, Outcome, Placement } from "./enums";
import { filtersSchema, latitudeSchema, longitudeSchema } from "./filters";
import { layerIdSchema } from "./layers";
import type { Band } from "./map-options";
import {
  MAP_LIMITS,
  PLACEMENT_PROBLEMS,
  SHADING_METRICS,
  VOTER_SORTS,
} from "./map-options";
import { voterPageSchema } from "./pages";

const filtered = z.object({ filters: filtersSchema.default({}) });

export const countVotersSchema = filtered.extend({
  layerId: layerIdSchema.optional(),
});
export interface VoterCount {
  count: number;
  /** Every area of the layer, under the filters other than the selection. */
  byArea?: Record<string, number>;
}

export const summarizeVotersSchema = filtered.extend({
  /** Precincts run to thousands, so they are counted only while their chip is open. */
  withPrecincts: z.boolean().optional(),
});

export interface OptionCount<Value> {
  value: Value;
  count: number;
}
export interface YesNoCount {
  yes: number;
  no: number;
}

/** What each option would give if it alone were chosen in its chip, with the other filters kept. */
export interface FilterOptions {
  precincts?: OptionCount<string>[];
  districts: OptionCount<string>[];
  parties: OptionCount<string>[];
  genders: OptionCount<string>[];
  age: OptionCount<Band>[];
  voteHistoryCount: OptionCount<Band>[];
  supportScore: OptionCount<Band>[];
  hasPhone: YesNoCount;
  statedSupport: OptionCount<number>[];
  contact: YesNoCount;
  lastOutcomes: OptionCount<Outcome>[];
  answers: { key: string; text: string; options: OptionCount<string>[] }[];
  quality: YesNoCount;
  alreadyVoted: YesNoCount;
  lists: { id: string; name: string; in: number; notIn: number }[];
}

export interface VoterSummary {
  count: number;
  doors: number;
  callableNumbers: number;
  /** Each chart adds up to `count`; a null value is "unknown". */
  charts: {
    parties: OptionCount<string | null>[];
    age: OptionCount<Band | null>[];
    supportScore: OptionCount<Band | null>[];
    statedSupport: OptionCount<number | null>[];
  };
  options: FilterOptions;
}

export const shadeAreasSchema = filtered.extend({
  layerId: layerIdSchema,
  metric: z.enum(SHADING_METRICS).default("matching"),
});

/** By area id, under the filters other than the selection. */
export interface AreaShading {
  matching: Record<string, number>;
  total: Record<string, number>;
  /** `share` and `coverage` run from 0 to 1, `support` (mean score) from 0 to 100; null is "no data". */
  values: Record<string, number | null>;
}

export const searchVotersSchema = filtered.extend({
  /** Words of a name or address, or the last digits of a phone number. */
  text: z.string().trim().max(200).optional(),
  sort: z.enum(VOTER_SORTS).default("name"),
  descending: z.boolean().optional(),
  /** Only the people of one household dot. */
  ordinals: z.array(z.int().min(0)).max(10_000).optional(),
  problem: z
    .object({ layerId: layerIdSchema, kind: z.enum(PLACEMENT_PROBLEMS) })
    .optional(),
  ...voterPageSchema.shape,
});
export type VoterSearch = z.infer<typeof searchVotersSchema>;

export interface Voter {
  id: string;
  campaignId: string;
  externalId: string | null;
  firstName: string;
  lastName: string;
  dob: string | null;
  age: number | null;
  gender: string | null;
  party: string | null;
  address: string;
  unit: string | null;
  city: string | null;
  state: string | null;
  zip: string | null;
  lat: number;
  lng: number;
  placement: Placement;
  precinct: string | null;
  district: string | null;
  phone: string | null;
  voteHistoryCount: number | null;
  supportScore: number | null;
  active: boolean;
}

export interface VoterPage {
  voters: Voter[];
  total: number;
  nextCursor: string | null;
}

export const householdsSchema = filtered.extend({
  /** West, south, east, north. */
  bounds: z.tuple([z.number(), z.number(), z.number(), z.number()]),
  limit: z.int().min(1).max(MAP_LIMITS.households).default(1500),
});

export interface HouseholdDot {
  lat: number;
  lng: number;
  doors: number;
  /** The matching voters here, to pass to the search. */
  ordinals: number[];
}
export interface HouseholdDots {
  households: HouseholdDot[];
  /** More than the limit are in view, so none is given: zoom in. */
  tooMany: boolean;
}

export const voterIdSchema = z.object({ id: z.uuid() });

export interface VoterDetail {
  voter: Voter;
  /** Newest first. */
  history: {
    id: string;
    campaignId: string;
    voterId: string;
    memberId: string;
    channel: Channel;
    outcome: Outcome;
    support: number | null;
    quality: boolean;
    notes: string | null;
    answers: { question: string; answer: string }[];
    memberName: string;
    capturedAt: string;
    syncedAt: string;
  }[];
}

export const movePinSchema = voterIdSchema.extend({
  lat: latitudeSchema,
  lng: longitudeSchema,
});
