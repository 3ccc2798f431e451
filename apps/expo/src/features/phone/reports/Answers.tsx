// What voters said, question by question, beside how the dials ended.
import type { ReactElement } from "react";
import { sumBy } from "es-toolkit/math/sumBy";

import { counted, SUPPORT_WORDS } from "@field/rules/platform/wording";
import type { QuestionAnswers } from "@field/validators/phone/reports";
import { OUTCOME_WORDS } from "@field/validators/platform/outcomes";

import { Section, Text, TwoPane } from "~/components/ui";
import type { Report } from "./report-types";
import { ShareCard } from "./ShareCard";

function describe({ answered, choices, current }: QuestionAnswers): string {
  const facts = [
    counted(answered, "answer"),
    choices.length === 0 && "written answers are in the export",
    !current && "from an earlier version of the script",
  ];
  return facts.filter(Boolean).join(" · ");
}

export function Answers({
  report: { questions, support, outcomes, totals },
}: {
  report: Report;
}): ReactElement {
  const stated = sumBy(support, ({ count }) => count);
  return (
    <TwoPane
      left={
        <Section label="Answers">
          {questions.length === 0 && (
            <Text tone="muted">No script question has been answered yet.</Text>
          )}
          {questions.map((question, place) => (
            <ShareCard
              key={place}
              title={question.text}
              detail={describe(question)}
              total={question.answered}
              shares={question.choices}
            />
          ))}
        </Section>
      }
      right={
        <Section label="Results">
          <ShareCard
            title="Where voters stand"
            detail={counted(stated, "answer")}
            total={stated}
            shares={support.map(({ level, count }) => ({
              label: SUPPORT_WORDS[level]!,
              count,
            }))}
          />
          <ShareCard
            title="How dials ended"
            detail={counted(totals.dials, "dial")}
            total={totals.dials}
            shares={outcomes.map(({ outcome, count }) => ({
              label: OUTCOME_WORDS[outcome],
              count,
            }))}
          />
        </Section>
      }
    />
  );
}
