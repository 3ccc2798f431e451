// Free of zod, so that the app can use these without loading it.
import { QUALITY_REASONS } from "../platform/enums";
import { outcomesWith } from "../platform/outcomes";

export const ATTEMPT_LIMITS = {
  batch: 500,
  notesLength: 5_000,
  answers: 100,
  answerLength: 2_000,
  /** All of one result's answers, as JSON. */
  answersBytes: 30_000,
  /** Results and corrections about one voter, from one member, since a claim or a dispatch handed the voter over. */
  perHandOut: 20,
} as const;

export const FOLLOW_UP_REASONS = [
  ...QUALITY_REASONS,
  ...outcomesWith("opensFollowUp"),
] as const;

export const DO_NOT_CALL_LIMITS = {
  noteLength: 200,
  fileBytes: 20 * 2 ** 20,
} as const;

export const DO_NOT_CALL_SOURCES = ["call", "admin", "file"] as const;
