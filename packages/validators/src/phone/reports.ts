import { z } from "zod";

import { PHONE_OUTCOMES } from "../platform/outcomes";
import { timeZoneSchema } from "../platform/time-zone";
import { REPORT_STEPS, VAN_RESULT_NAME_LENGTH } from "./report-options";

export const reportIdSchema = z.object({ id: z.uuid() });

export const readReportDetailSchema = reportIdSchema.extend({
  timeZone: timeZoneSchema,
  /** Left out: hours while every call is from one day, then days. */
  step: z.enum(REPORT_STEPS).optional(),
});

export const vanExportSchema = reportIdSchema.extend({
  /** Those left out keep the names of the campaign's last file. */
  resultNames: z
    .partialRecord(
      z.enum(PHONE_OUTCOMES),
      z
        .string()
        .trim()
        .min(1, "Enter the result's name in VAN.")
        .max(VAN_RESULT_NAME_LENGTH),
    )
    .default({}),
});

export const callCountsSchema = z.object({
  /** Results logged. */
  dials: z.number(),
  /** Talked, refused or call back. */
  contacts: z.number(),
  /** Talked. */
  conversations: z.number(),
  quality: z.number(),
});
export type CallCounts = z.infer<typeof callCountsSchema>;

export const callPeriodSchema = callCountsSchema.extend({
  /** On the viewer's clock: "2026-10-03" for a day, "2026-10-03T18:00" for an hour. */
  start: z.string(),
});
export type CallPeriod = z.infer<typeof callPeriodSchema>;

export const questionAnswersSchema = z.object({
  key: z.string(),
  text: z.string(),
  /** False where the newest version that was used no longer asks it in these words. */
  current: z.boolean(),
  answered: z.number(),
  /** Empty for a free-text question. */
  choices: z.array(z.object({ label: z.string(), count: z.number() })),
});
export type QuestionAnswers = z.infer<typeof questionAnswersSchema>;

export const namedCountsSchema = callCountsSchema.extend({
  name: z.string(),
});
export type NamedCounts = z.infer<typeof namedCountsSchema>;

export const reportDetailSchema = z.object({
  totals: callCountsSchema,
  step: z.enum(REPORT_STEPS),
  periods: z.array(callPeriodSchema),
  outcomes: z.array(
    z.object({ outcome: z.enum(PHONE_OUTCOMES), count: z.number() }),
  ),
  support: z.array(z.object({ level: z.number(), count: z.number() })),
  questions: z.array(questionAnswersSchema),
  /** By name: the quality flag is self-reported, so nobody is ranked. */
  callers: z.array(namedCountsSchema),
  precincts: z.array(namedCountsSchema),
});
export type ReportDetail = z.infer<typeof reportDetailSchema>;

export const resultNamesSchema = z.record(z.enum(PHONE_OUTCOMES), z.string());
export type ResultNames = z.infer<typeof resultNamesSchema>;

export const vanStatusSchema = z.object({
  /** Calls that no file has held yet. */
  ready: z.number(),
  withoutVanId: z.number(),
  /** Calls undone or corrected after they went into a file. */
  changed: z.number(),
  resultNames: resultNamesSchema,
  files: z.array(
    z.object({ id: z.string(), count: z.number(), createdAt: z.date() }),
  ),
});
export type VanStatus = z.infer<typeof vanStatusSchema>;

export const reportTotalsSchema = z.object({
  attempts: z.number(),
  conversations: z.number(),
  qualityConversations: z.number(),
});
