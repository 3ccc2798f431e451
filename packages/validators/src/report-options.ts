// Free of zod, so that the app can use these without loading it.
import { QUALITY_REASONS } from "./enums";

export const REPORT_STEPS = ["hour", "day"] as const;
export type ReportStep = (typeof REPORT_STEPS)[number];

export const FOLLOW_UP_REASONS = [
  ...QUALITY_REASONS,
  "other_language",
] as const;

export const VAN_RESULT_NAME_LENGTH = 50;
