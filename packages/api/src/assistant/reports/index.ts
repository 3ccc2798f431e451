import type { ReportName } from "@field/validators/assistant/assistant-options";

import { districtProfile } from "./district-profile";
import { fieldFeedback } from "./field-feedback";
import { fundraising } from "./fundraising";
import { performanceReport } from "./performance-report";
import type { Report, ReportRequest } from "./report";
import { turfAnalysis } from "./turf-analysis";

export type { ReportRequest } from "./report";

/** All that the assistant can read. */
export const REPORTS: Record<
  ReportName,
  { about: string; build: (request: ReportRequest) => Promise<Report> }
> = {
  district: {
    about: "How many voters and doors there are, by party, age and support.",
    build: districtProfile,
  },
  turf: {
    about:
      "Progress and results at the doors of the turf that the user named, or else of the latest turfs.",
    build: turfAnalysis,
  },
  performance: {
    about: "Calls, door knocks, contact rates and quality conversations.",
    build: performanceReport,
  },
  feedback: {
    about:
      "What voters have said lately: support, survey answers and volunteers' notes.",
    build: fieldFeedback,
  },
  fundraising: {
    about: "Money raised, donors and call-time pledges.",
    build: fundraising,
  },
};
