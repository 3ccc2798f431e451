import { formatPhone } from "@field/rules/platform/format-phone";
import {
  QUALITY_REASON_WORDS,
  SUPPORT_WORDS,
} from "@field/rules/platform/wording";
import { OUTCOME_WORDS } from "@field/validators/platform/outcomes";

import type { AskedQuestion } from "./asked-questions";
import { answersTo } from "./exported-calls";
import type { CallColumn } from "./exported-calls";
import { wallClock } from "./wall-clock";

export const SUPPORT_COLUMN: CallColumn = {
  title: "Support",
  cell: ({ support }) => support && SUPPORT_WORDS[support],
};

/** Who was called, when and with what result. */
export const CALL_COLUMNS: CallColumn[] = [
  { title: "Voter ID", cell: (call) => call.externalId },
  { title: "First name", cell: (call) => call.firstName },
  { title: "Last name", cell: (call) => call.lastName },
  { title: "Precinct", cell: (call) => call.precinct },
  { title: "Phone dialed", cell: ({ phone }) => phone && formatPhone(phone) },
  {
    title: "Voter's local time",
    cell: (call) => wallClock(call.capturedAt, call.timeZone),
  },
  { title: "Caller", cell: (call) => call.caller },
  { title: "Outcome", cell: (call) => OUTCOME_WORDS[call.outcome] },
  SUPPORT_COLUMN,
];

export function plainColumns(questions: AskedQuestion[]): CallColumn[] {
  return [
    ...CALL_COLUMNS,
    {
      title: "Quality conversation",
      cell: (call) => (call.quality ? "Yes" : "No"),
    },
    {
      title: "Quality reasons",
      cell: (call) =>
        call.qualityReasons
          .map((reason) => QUALITY_REASON_WORDS[reason])
          .join("; "),
    },
    { title: "Notes", cell: (call) => call.notes },
    ...questions.map((question): CallColumn => ({
      title: question.text,
      cell: (call) => answersTo(question, call).join("; "),
    })),
    {
      title: "Call back at (voter's time)",
      cell: ({ callBackAt, timeZone }) =>
        callBackAt && wallClock(callBackAt, timeZone),
    },
    { title: "Time (UTC)", cell: (call) => call.capturedAt.toISOString() },
    { title: "Attempt ID", cell: (call) => call.id },
  ];
}
