import type { PhoneOutcome } from "@field/validators/platform/outcomes";

import type { AskedQuestion } from "../asked-questions";
import { answersTo } from "../exported-calls";
import type { CallColumn } from "../exported-calls";
import { SUPPORT_COLUMN } from "../plain-columns";
import { wallClock } from "../wall-clock";

/** The order that VAN's bulk upload expects. Notes stay out. */
export function vanColumns(
  resultNames: Record<PhoneOutcome, string>,
  questions: AskedQuestion[],
): CallColumn[] {
  return [
    { title: "VANID", cell: (call) => call.vanId },
    {
      title: "Date Canvassed",
      cell: (call) =>
        wallClock(call.capturedAt, call.timeZone).replace(
          /(\d+)-(\d+)-(\d+).*/,
          "$2/$3/$1",
        ),
    },
    { title: "Phone", cell: (call) => call.phone?.replace(/^\+1?/, "") },
    { title: "Result", cell: (call) => resultNames[call.outcome] },
    { title: "Contact Type", cell: () => "Phone" },
    SUPPORT_COLUMN,
    ...questions.flatMap(questionColumns),
  ];
}

/** A VAN survey question takes one of its responses: free text has no place, and several choices need a column each. */
function questionColumns(question: AskedQuestion): CallColumn[] {
  if (question.kind === "text") return [];
  if (question.kind === "single")
    return [
      { title: question.text, cell: (call) => answersTo(question, call)[0] },
    ];
  return question.options.map((option) => ({
    title: `${question.text}: ${option}`,
    cell: (call) => (answersTo(question, call).includes(option) ? "Yes" : null),
  }));
}
