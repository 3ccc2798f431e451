// The script as a volunteer will see it, read to an example voter. Its answers can be tried.
import type { ReactElement } from "react";
import { useState } from "react";

import type {
  Answers,
  ScriptContent,
} from "@field/validators/contacts/scripts";

import { Card, Column, SectionLabel, Text } from "~/components/ui";
import { palette } from "~/styles";
import { ScriptAids } from "../ScriptAids";
import { ScriptForm } from "../ScriptForm";
import { ScriptText } from "../ScriptText";
import { useMergeValues } from "../use-merge-values";
import { VoicemailText } from "../VoicemailText";

const EXAMPLE_VOTER = {
  firstName: "Alex",
  lastName: "Example",
  city: "Springfield",
  precinct: "12",
};

export function ScriptPreview({
  script,
}: {
  script: ScriptContent;
}): ReactElement {
  const [answers, setAnswers] = useState<Answers>({});
  const values = useMergeValues(EXAMPLE_VOTER);
  // A question or answer that is still blank has nothing to show yet.
  const questions = script.questions
    .filter(({ text }) => text)
    .map((question) => ({
      ...question,
      options: [...new Set(question.options)].filter(Boolean),
    }));
  return (
    <Column role="group" aria-label="Preview">
      <Card accent={palette.phone}>
        <SectionLabel>Preview</SectionLabel>
        <Text variant="small" tone="muted">
          As read to an example voter. Choose answers to try the branches.
        </Text>
        <ScriptForm
          script={{ ...script, questions }}
          values={values}
          answers={answers}
          onChange={setAnswers}
        />
        <ScriptAids script={script} values={values} />
      </Card>
      <Card>
        <SectionLabel>Voicemail</SectionLabel>
        <VoicemailText script={script} values={values} />
      </Card>
      {script.textMessage ? (
        <Card>
          <SectionLabel>Text message</SectionLabel>
          <ScriptText text={script.textMessage} values={values} />
        </Card>
      ) : null}
    </Column>
  );
}
