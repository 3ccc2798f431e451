// Free of zod, so that the app can use these without loading it.

export const TURF_LIMITS = {
  nameLength: 100,
  /** A turf is stored whole on a phone. */
  voters: 10_000,
  listVoters: 250_000,
  turfsPerSplit: 2_000,
  doorsPerTurf: 1_000,
  assignees: 200,
  streets: 2_000,
} as const;

export const DEFAULT_DOORS_PER_TURF = 50;

export const DOORS_PER_TURF_MESSAGE = `Enter a whole number of doors from 1 to ${TURF_LIMITS.doorsPerTurf.toLocaleString("en-US")}.`;

export const TURF_STATUSES = ["draft", "dispatched", "complete"] as const;
export type TurfStatus = (typeof TURF_STATUSES)[number];
