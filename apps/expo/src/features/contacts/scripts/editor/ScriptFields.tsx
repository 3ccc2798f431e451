// Every input of the editor, in the order that a volunteer reads them.
import type { ReactElement } from "react";

import { SCRIPT_LIMITS } from "@field/validators/contacts/script-content";
import type { ScriptProblem } from "@field/validators/contacts/script-problems";

import { Button, Field, Section } from "~/components/ui";
import { PassageField } from "./PassageField";
import { QuestionEditor } from "./QuestionEditor";
import type { ScriptDraft } from "./script-draft";
import { newQuestion } from "./script-draft";
import { TalkingPointsEditor } from "./TalkingPointsEditor";

interface ScriptFieldsProps {
  draft: ScriptDraft;
  problems: ScriptProblem[];
  onChange: (changes: Partial<ScriptDraft>) => void;
}

export function ScriptFields({
  draft,
  problems,
  onChange,
}: ScriptFieldsProps): ReactElement {
  const { questions } = draft;
  const errorAt = (...path: ScriptProblem["path"]) =>
    problems.find((problem) => problem.path.join() === path.join())?.message;
  const passage = (
    field: "body" | "closing" | "voicemail" | "textMessage",
  ) => ({
    value: draft[field] ?? "",
    error: errorAt(field),
    onChange: (text: string) => onChange({ [field]: text }),
  });
  return (
    <>
      <Field
        label="Title"
        error={errorAt("title")}
        value={draft.title}
        onChangeText={(title) => onChange({ title })}
      />
      <PassageField
        label="Opening"
        hint="Short sentences are easier to read aloud."
        lines={7}
        {...passage("body")}
      />
      <Section label="Questions">
        {questions.map((question, position) => (
          <QuestionEditor
            key={question.id}
            question={question}
            questions={questions}
            errorAt={(field) => errorAt("questions", position, field)}
            onChange={(changed) => onChange({ questions: changed })}
          />
        ))}
        <Button
          variant="secondary"
          icon="plus"
          label="Add a question"
          disabled={questions.length >= SCRIPT_LIMITS.questions}
          onPress={() => onChange({ questions: [...questions, newQuestion()] })}
        />
      </Section>
      <Section label="Ending">
        <PassageField
          label="Closing"
          hint="Read after the questions."
          lines={3}
          {...passage("closing")}
        />
        <PassageField
          label="Voicemail"
          hint="Leave it empty if callers should leave no message."
          lines={4}
          {...passage("voicemail")}
        />
        <Field
          label="“Paid for by” line"
          hint="Read at the end of every call and voicemail. Use the wording that your election law requires."
          error={errorAt("paidForBy")}
          value={draft.paidForBy}
          onChangeText={(paidForBy) => onChange({ paidForBy })}
        />
        <PassageField
          label="Text message"
          hint="Optional. It opens in the caller's own messages app, and is sent from their number."
          lines={4}
          {...passage("textMessage")}
        />
      </Section>
      <TalkingPointsEditor
        points={draft.talkingPoints ?? []}
        errorAt={(...path) => errorAt("talkingPoints", ...path)}
        onChange={(talkingPoints) => onChange({ talkingPoints })}
      />
    </>
  );
}
