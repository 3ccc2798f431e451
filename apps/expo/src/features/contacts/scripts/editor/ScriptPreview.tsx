// The script as a volunteer will see it, read to an example voter. Its answers can be tried.
import type { ReactElement } from "react";
import { useState } from "react";

import {
  ORIGINAL_LANGUAGE,
  scriptIn,
} from "@field/rules/contacts/script-translation";
import type {
  Answers,
  ScriptContent,
} from "@field/validators/contacts/scripts";

import { Button, Card, Column, SectionLabel, Text } from "~/components/ui";
import { palette } from "~/styles";
import { EXAMPLE_VOTER, practiceScript } from "../practice";
import { ScriptAids } from "../ScriptAids";
import { ScriptForm } from "../ScriptForm";
import { ScriptText } from "../ScriptText";
import { useMergeValues } from "../use-merge-values";
import { VoicemailText } from "../VoicemailText";

export function ScriptPreview({
  script: written,
  translation,
}: {
  script: ScriptContent;
  translation?: string;
}): ReactElement {
  const [answers, setAnswers] = useState<Answers>({});
  const values = useMergeValues({ ...EXAMPLE_VOTER, translation });
  // A question or answer that is still blank has nothing to show yet.
  const questions = written.questions
    .filter(({ text }) => text)
    .map((question) => ({
      ...question,
      options: [...new Set(question.options)].filter(Boolean),
    }));
  const script = scriptIn(
    { ...written, questions },
    translation ?? ORIGINAL_LANGUAGE,
  );
  return (
    <Column role="group" aria-label="Preview">
      <Button
        variant="secondary"
        compact
        icon="phone"
        label="Try a practice call"
        onPress={() => practiceScript({ ...written, questions })}
      />
      <Card accent={palette.phone}>
        <SectionLabel>Preview</SectionLabel>
        <Text variant="small" tone="muted">
          As read to an example voter. Choose answers to try the branches.
        </Text>
        <ScriptForm
          script={script}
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
