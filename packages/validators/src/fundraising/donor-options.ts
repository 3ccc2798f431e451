// Free of zod, so that the app can use these without loading it.

export const CAPACITY_BANDS = [
  "under_250",
  "250_1k",
  "1k_5k",
  "over_5k",
] as const;
export type CapacityBand = (typeof CAPACITY_BANDS)[number];

export const CONTACT_PREFERENCES = ["phone", "email", "text", "none"] as const;
export type ContactPreference = (typeof CONTACT_PREFERENCES)[number];

export const GIFT_SOURCES = ["actblue", "plaid", "manual"] as const;
export type GiftSource = (typeof GIFT_SOURCES)[number];

export const CALL_TIME_OUTCOMES = [
  "no_answer",
  "pledged",
  "declined",
  "callback",
] as const;
export type CallTimeOutcome = (typeof CALL_TIME_OUTCOMES)[number];

/** To a row that resembles a gift on file. */
export const GIFT_ANSWERS = ["same", "another"] as const;

export const DONOR_LIMITS = {
  nameLength: 200,
  /** $100 million. */
  giftCents: 1e10,
  /** How many of the closest names a search ranks. */
  nameMatches: 300,
  fileBytes: 30 * 2 ** 20,
  fileRows: 200_000,
  questionsAtOnce: 100,
  prospects: 500,
  /** The largest saved list that a call block is drawn from. */
  listVoters: 25_000,
};
