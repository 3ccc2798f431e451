import { omit } from "es-toolkit";

import { inLanguage, t } from "@field/rules/platform/translate";
import type { ReportName } from "@field/validators/assistant/assistant-options";

import type { LimitKind } from "../read-limits";
import { districtProfile } from "./district-profile";
import { fieldFeedback } from "./field-feedback";
import { fundraising } from "./fundraising";
import { performanceReport } from "./performance-report";
import { followUpsReport, goalReport } from "./race-report";
import type { Report, ReportRequest } from "./report";
import { turfAnalysis } from "./turf-analysis";

export type { ReportRequest } from "./report";

/** All that the assistant can read. */
export const REPORTS: Record<
  ReportName,
  {
    about: string;
    /** What it can be limited to. */
    honors: LimitKind[];
    build: (request: ReportRequest) => Promise<Report>;
  }
> = {
  district: {
    about: "How many voters and doors there are, by party, age and support.",
    honors: [],
    build: districtProfile,
  },
  turf: {
    about:
      "Progress and results at the doors of the turf that the user named, or else of the latest turfs.",
    honors: ["turfs"],
    build: turfAnalysis,
  },
  performance: {
    about: "Calls, door knocks, contact rates and quality conversations.",
    honors: ["members", "turfs", "banks", "period"],
    build: performanceReport,
  },
  feedback: {
    about:
      "What voters have said lately: support, survey answers and volunteers' notes.",
    honors: ["members", "turfs", "banks", "period"],
    build: fieldFeedback,
  },
  follow_ups: {
    about: "How many follow-ups are open and done.",
    honors: ["members"],
    build: followUpsReport,
  },
  goal: {
    about:
      "The vote goal, supporters identified, the pace needed, and ballots in.",
    honors: [],
    build: goalReport,
  },
  fundraising: {
    about: "Money raised, donors and call-time pledges.",
    honors: ["period"],
    build: fundraising,
  },
};

/** A report, which first names the parts of the question that it leaves out. */
export async function buildReport(
  name: ReportName,
  request: ReportRequest,
  unread: string[] = [],
): Promise<Report> {
  const { honors, build } = REPORTS[name];
  const report = await build(request);
  const unused = [
    ...Object.values(
      omit(request.limits.words, honors) as Record<string, string[]>,
    ).flat(),
    ...unread,
  ];
  if (unused.length === 0) return report;
  const words = unused.map((each) => `“${request.name(each)}”`).join(", ");
  const caveat = await inLanguage(request.language, () =>
    t("I could not use {words}, so this answers a broader question.", {
      words,
    }),
  );
  return { ...report, facts: [caveat, ...report.facts] };
}
