import { z } from "zod";

import { PHONE_OUTCOMES } from "./enums";
import { REPORT_STEPS, VAN_RESULT_NAME_LENGTH } from "./report-options";

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat("en-US", { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const reportIdSchema = z.object({ id: z.uuid() });

export const reportDetailSchema = reportIdSchema.extend({
  timeZone: z
    .string()
    .refine(isTimeZone, "Name a time zone, such as America/Chicago."),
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

export interface CallCounts {
  /** Results logged. */
  dials: number;
  /** Talked, refused or call back. */
  contacts: number;
  /** Talked. */
  conversations: number;
  quality: number;
}

export interface CallPeriod extends CallCounts {
  /** On the viewer's clock: "2026-10-03" for a day, "2026-10-03T18:00" for an hour. */
  start: string;
}

export interface QuestionAnswers {
  key: string;
  text: string;
  /** False where the newest version that was used no longer asks it in these words. */
  current: boolean;
  answered: number;
  /** Empty for a free-text question. */
  choices: { label: string; count: number }[];
}
