// Free of zod, so that the app can use these without loading it.

export interface Band<End = number> {
  min?: End;
  max?: End;
}

/** One range, or any of several, where null is "unknown". */
export type Bands<End = number> = Band<End> | (Band<End> | null)[];

/** A range with neither end limits nothing, and is left out. */
export function listBands<End>(bands: Bands<End> = []): (Band<End> | null)[] {
  return (Array.isArray(bands) ? bands : [bands]).filter(
    (band) => band === null || (band.min ?? band.max) !== undefined,
  );
}

/** Whether a kept column's filter names values, and not ranges. */
export function isValues<Values extends { values: unknown[] }>(
  filter: Values | Bands<unknown>,
): filter is Values {
  return !Array.isArray(filter) && "values" in filter;
}

/** The ranges offered as chip options and chart bars. A filter may still hold any range. */
export const AGE_BANDS: readonly Band[] = [
  { max: 24 },
  { min: 25, max: 34 },
  { min: 35, max: 49 },
  { min: 50, max: 64 },
  { min: 65 },
];

export const SCORE_BANDS: readonly Band[] = [
  { min: 0, max: 19 },
  { min: 20, max: 39 },
  { min: 40, max: 59 },
  { min: 60, max: 79 },
  { min: 80, max: 100 },
];

export const HISTORY_BANDS: readonly Band[] = [
  { min: 0, max: 0 },
  { min: 1, max: 1 },
  { min: 2, max: 2 },
  { min: 3, max: 3 },
  { min: 4 },
];

const COUNTS = [
  "voters",
  "matching",
  "goal",
  "supporters",
  "gap",
  "attempted",
  "contacted",
  "quality",
  "ballots",
] as const;

/** What is known of each area. All of them add up over areas. */
export const AREA_FIGURES = [...COUNTS, "pastVotes", "pastTotal"] as const;
export type AreaFigure = (typeof AREA_FIGURES)[number];

/** These need nothing but a layer. */
export const PLAIN_METRICS = [
  ...COUNTS,
  "progress",
  "share",
  "coverage",
  "voted",
  "support",
] as const;

export const SHADING_METRICS = [
  ...PLAIN_METRICS,
  "field",
  "pastShare",
  "turnout",
  "swing",
] as const;
export type ShadingMetric = (typeof SHADING_METRICS)[number];

export const VOTER_SORTS = ["name", "address", "age", "supportScore"] as const;
export type VoterSort = (typeof VOTER_SORTS)[number];

export const PLACEMENT_PROBLEMS = ["unplaced", "disagreeing"] as const;
export type PlacementProblem = (typeof PLACEMENT_PROBLEMS)[number];

export const MAP_LIMITS = {
  searchedOrdinals: 10_000,
  selectedAreas: 30_000,
  drawnShapes: 20,
  drawnVertices: 2_000,
  detailAreas: 400,
  households: 3_000,
  columnAreas: 10_000,
  resultsFileBytes: 100 * 2 ** 20,
  nameLength: 120,
  tagLength: 60,
} as const;
