// Free of zod, so that the app can use these without loading it.

export const SIGNATURE_VERDICTS = ["valid", "duplicate", "invalid"] as const;
export type SignatureVerdict = (typeof SIGNATURE_VERDICTS)[number];

/** `outside` is the valid signatures of voters who live in another district, and `doubtful` those to review. */
export const SIGNATURE_GROUPS = [
  ...SIGNATURE_VERDICTS,
  "outside",
  "doubtful",
] as const;
export type SignatureGroup = (typeof SIGNATURE_GROUPS)[number];

export const PETITION_LIMITS = {
  titleLength: 150,
  jurisdictionLength: 200,
  threshold: 10_000_000,
  assignees: 2_000,
  nameLength: 200,
  addressLength: 300,
  earliestBirth: "1900-01-01",
  /** Of the data URL. */
  imageLength: 700_000,
} as const;

export const PETITION_MESSAGES = {
  title: "Give the petition a title.",
  threshold: `Enter a whole number from 1 to ${PETITION_LIMITS.threshold.toLocaleString("en-US")}.`,
  name: /* i18n */ "Enter the signer's name.",
  address: /* i18n */ "Enter the address where they are registered.",
} as const;

export const PNG_DATA_URL = "data:image/png;base64,";
