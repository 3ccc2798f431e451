// One line of a walk sheet, to type in what was circled on it.
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { asksSupport } from "@field/rules/contacts/answer-effects";
import { fullName } from "@field/rules/platform/name-case";
import { ATTEMPT_LIMITS } from "@field/validators/contacts/contact-options";
import type { Question } from "@field/validators/contacts/scripts";
import type { DoorOutcome } from "@field/validators/platform/outcomes";
import { hasTrait, OUTCOME_WORDS } from "@field/validators/platform/outcomes";

import { Column, Field, Row, Text } from "~/components/ui";
import { SupportPicker } from "~/features/contacts/attempts";
import { QuestionsForm, useMergeValues } from "~/features/contacts/scripts";
import { formatDate } from "~/lib/format";
import { mayDiscard } from "~/lib/may-discard";
import { palette, space } from "~/styles";
import type { DoorDraft } from "../canvass";
import { BLANK_DRAFT, hasDetails, OutcomeChoice } from "../canvass";
import type { SheetLine } from "./sheet-lines";
import { answerLetter } from "./sheet-lines";

interface SheetLineFormProps {
  line: SheetLine;
  questions: Question[];
  draft: DoorDraft | undefined;
  /** Tapping the chosen outcome clears the line. */
  onChange: (draft: DoorDraft | undefined) => void;
}

export function SheetLineForm({
  line: { address, door, voter },
  questions,
  draft = BLANK_DRAFT,
  onChange,
}: SheetLineFormProps): ReactElement {
  const { outcome, answers, support, notes } = draft;
  const values = useMergeValues(voter);
  const logged = door.results.findLast(({ voterId }) => voterId === voter.id);
  const change = (part: Partial<DoorDraft>) => onChange({ ...draft, ...part });
  const choose = async (chosen: DoorOutcome) => {
    if (chosen !== outcome) change({ outcome: chosen });
    else if (await mayDiscard(hasDetails(draft))) onChange(undefined);
  };
  const hasTalked = hasTrait(outcome, "conversation");
  return (
    <Column role="group" aria-label={fullName(voter)} style={styles.line}>
      <Row spread wrap>
        <Text variant="strong" style={styles.name}>
          {address} · {fullName(voter)}
        </Text>
        {logged && (
          <Text variant="small" tone="muted">
            Logged: {OUTCOME_WORDS[logged.outcome]},{" "}
            {formatDate(logged.capturedAt)}
          </Text>
        )}
      </Row>
      <OutcomeChoice
        label="Outcome"
        value={outcome}
        onChange={(chosen) => void choose(chosen)}
      />
      {hasTalked && (
        <QuestionsForm
          markOf={answerLetter}
          questions={questions}
          values={values}
          answers={answers}
          onChange={(given) => change({ answers: given })}
        />
      )}
      {hasTalked && asksSupport(questions, answers, support) && (
        <SupportPicker
          value={support}
          onChange={(level) => change({ support: level })}
        />
      )}
      {outcome && (
        <Field
          label="Notes"
          maxLength={ATTEMPT_LIMITS.notesLength}
          value={notes}
          onChangeText={(text) => change({ notes: text })}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  line: {
    gap: space.sm,
    paddingHorizontal: space.xs,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderColor: palette.line,
  },
  name: { flexShrink: 1 },
});
