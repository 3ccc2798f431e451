// A whole script in speaking order: opening, questions, closing and the "Paid for by" line.
import type { ReactElement } from "react";

import type { MergeValues } from "@field/rules/contacts/merge-fields";
import type {
  Answers,
  ScriptContent,
} from "@field/validators/contacts/scripts";

import { Column } from "~/components/ui";
import { QuestionsForm } from "./QuestionsForm";
import { ScriptText } from "./ScriptText";

interface ScriptFormProps {
  script: ScriptContent;
  values: MergeValues;
  answers: Answers;
  onChange: (answers: Answers) => void;
}

export function ScriptForm({
  script,
  ...props
}: ScriptFormProps): ReactElement {
  const { values } = props;
  return (
    <Column gap="lg">
      <ScriptText text={script.body} values={values} />
      <QuestionsForm questions={script.questions} {...props} />
      <ScriptText text={script.closing} values={values} />
      <ScriptText
        text={script.paidForBy}
        values={values}
        variant="small"
        tone="muted"
      />
    </Column>
  );
}
