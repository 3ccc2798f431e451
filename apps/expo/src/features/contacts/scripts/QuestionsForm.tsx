// A script's questions, with each branch appearing under the answer that leads to it.
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { MergeValues } from "@field/rules/contacts/merge-fields";
import { mergeText } from "@field/rules/contacts/merge-fields";
import {
  chosenOptions,
  toggleOption,
  visibleQuestions,
} from "@field/rules/contacts/script-branching";
import type { SpokenQuestion } from "@field/rules/contacts/script-translation";
import { t } from "@field/rules/platform/translate";
import { SCRIPT_LIMITS } from "@field/validators/contacts/script-content";
import type { Answers } from "@field/validators/contacts/scripts";

import { Chip, ChipRow, Column, Field, Text } from "~/components/ui";
import { palette, space } from "~/styles";

interface AnswerProps {
  values: MergeValues;
  /** May hold answers to branches that are now hidden. Pass it through `answersToSave` before saving. */
  answers: Answers;
  onChange: (answers: Answers) => void;
  /** Shown beside each option, such as its letter on paper. */
  markOf?: (position: number) => string;
}

function QuestionInput({
  question,
  values,
  answers,
  onChange,
  markOf,
}: AnswerProps & { question: SpokenQuestion }): ReactElement {
  const label = mergeText(question.text, values);
  const chosen = chosenOptions(answers, question.key);
  if (question.kind === "text")
    return (
      <Field
        label={label}
        labelVariant="strong"
        value={chosen[0] ?? ""}
        onChangeText={(text) => onChange({ ...answers, [question.key]: text })}
        maxLength={SCRIPT_LIMITS.answer}
        placeholder={t("In their words")}
      />
    );
  const isMultiple = question.kind === "multiple";
  return (
    <Column gap="sm">
      <Text variant="strong">
        {label}
        {isMultiple && (
          <Text variant="small" tone="muted">
            {`  ${t("Choose\u00A0any")}`}
          </Text>
        )}
      </Text>
      <ChipRow label={label}>
        {question.options.map((option, position) => (
          <Chip
            key={option}
            detail={markOf?.(position)}
            label={question.labels?.[position] ?? option}
            role={isMultiple ? "checkbox" : "radio"}
            selected={chosen.includes(option)}
            onPress={() => onChange(toggleOption(question, answers, option))}
          />
        ))}
      </ChipRow>
    </Column>
  );
}

export function QuestionsForm({
  questions,
  ...props
}: AnswerProps & { questions: SpokenQuestion[] }): ReactElement {
  return (
    <>
      {visibleQuestions(questions, props.answers).map((question) => (
        <View key={question.key} style={question.showIf && styles.branch}>
          <QuestionInput question={question} {...props} />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  branch: {
    paddingLeft: space.md,
    borderLeftWidth: 2,
    borderColor: palette.lineStrong,
  },
});
