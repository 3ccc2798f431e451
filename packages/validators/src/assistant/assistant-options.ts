// Free of zod, so that the app can use these without loading it.
import type { Role } from "../platform/enums";

export const ASSISTANT_LIMITS = {
  messageLength: 2_000,
  messagesKept: 200,
  modelQuestionsPerHour: 60,
} as const;

export const ASSISTANT_UNAVAILABLE =
  /* i18n */ "Assistant unavailable, try later";

const REPORT_NAMES = [
  "district",
  "turf",
  "performance",
  "feedback",
  "follow_ups",
  "goal",
  "fundraising",
] as const;
export type ReportName = (typeof REPORT_NAMES)[number];

const ONLY_FOR: Partial<Record<ReportName, Role[]>> = {
  goal: ["admin"],
  fundraising: ["admin", "finance"],
};

export function reportsFor(role: Role): ReportName[] {
  return REPORT_NAMES.filter((name) => ONLY_FOR[name]?.includes(role) ?? true);
}
