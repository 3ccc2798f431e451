// Free of zod, so that the app can use these without loading it.

export const REPORT_STEPS = ["hour", "day"] as const;
export type ReportStep = (typeof REPORT_STEPS)[number];

export const VAN_RESULT_NAME_LENGTH = 50;
