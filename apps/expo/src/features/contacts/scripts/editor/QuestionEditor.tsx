// One question of a script: its words, its kind, its answers and when it is asked.
import type { ReactElement } from "react";

import type { QuestionKind } from "@field/validators/contacts/script-content";

import type { Option } from "~/components/ui";
import {
  Card,
  Column,
  Field,
  IconButton,
  PillSwitch,
  Row,
  Text,
} from "~/components/ui";
import { palette } from "~/styles";
import { BranchEditor } from "./BranchEditor";
import { OptionsEditor } from "./OptionsEditor";
import {
  changeQuestion,
  removeOption,
  removeQuestion,
  swapWithNext,
} from "./question-edits";
import type { QuestionDraft } from "./script-draft";

const KINDS: Option<QuestionKind>[] = [
  { value: "single", label: "Pick one" },
  { value: "multiple", label: "Pick any" },
  { value: "text", label: "Free text" },
];

interface QuestionEditorProps {
  question: QuestionDraft;
  questions: QuestionDraft[];
  errorAt: (field: string) => string | undefined;
  onChange: (questions: QuestionDraft[]) => void;
}

export function QuestionEditor({
  question,
  questions,
  errorAt,
  onChange,
}: QuestionEditorProps): ReactElement {
  const position = questions.indexOf(question);
  const name = `Question ${position + 1}`;
  const change = (changes: Partial<QuestionDraft>) =>
    onChange(changeQuestion(questions, question.id, changes));
  const moveButton = (way: "up" | "down", moved: QuestionDraft[] | null) => (
    <IconButton
      icon={`arrow-${way}`}
      variant="plain"
      label={`Move ${way}`}
      disabled={!moved}
      onPress={() => moved && onChange(moved)}
    />
  );
  return (
    <Card aria-label={name} accent={question.followUp && palette.phone}>
      <Row gap="xs">
        <Column fill>
          <Text variant="strong">
            {question.followUp ? `${name} · branch` : name}
          </Text>
        </Column>
        {moveButton("up", swapWithNext(questions, position - 1))}
        {moveButton("down", swapWithNext(questions, position))}
        <IconButton
          icon="trash-2"
          variant="plain"
          label="Remove question"
          onPress={() => onChange(removeQuestion(questions, question))}
        />
      </Row>
      <Field
        label="What to ask"
        multiline
        style={{ minHeight: 72 }}
        error={errorAt("text")}
        value={question.text}
        onChangeText={(text) => change({ text })}
      />
      <PillSwitch
        label="Kind of answer"
        options={KINDS}
        value={question.kind}
        onChange={(kind) => change({ kind })}
      />
      {question.kind !== "text" && (
        <OptionsEditor
          question={question}
          error={errorAt("options") ?? errorAt("effects")}
          onChange={change}
          onRemove={(option) =>
            onChange(removeOption(questions, question.id, option))
          }
        />
      )}
      <BranchEditor
        earlier={questions.slice(0, position)}
        followUp={question.followUp}
        error={errorAt("showIf")}
        onChange={(followUp) => change({ followUp })}
      />
    </Card>
  );
}
