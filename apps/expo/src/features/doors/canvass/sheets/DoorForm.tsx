// The outcome and, for a talk, the script with its answers and support.
import type { ReactElement } from "react";

import { asksSupport } from "@field/rules/contacts/answer-effects";
import { scriptIn } from "@field/rules/contacts/script-translation";
import type { MarkedDoor } from "@field/rules/doors/door-status";
import { stillThere } from "@field/rules/doors/door-status";
import { t } from "@field/rules/platform/translate";
import { ATTEMPT_LIMITS } from "@field/validators/contacts/contact-options";
import type { ScriptVersion } from "@field/validators/contacts/scripts";
import { hasTrait } from "@field/validators/platform/outcomes";

import { Field, FieldFrame, Row } from "~/components/ui";
import { SupportPicker } from "~/features/contacts/attempts";
import {
  ScriptAids,
  ScriptForm,
  ScriptLanguages,
  ScriptText,
  ShownColumns,
  useReading,
} from "~/features/contacts/scripts";
import type { DoorDraft } from "./door-draft";
import { OutcomeChoice } from "./OutcomeChoice";
import { WhoChoice } from "./WhoChoice";

interface DoorFormProps {
  door: MarkedDoor;
  script: ScriptVersion | null;
  draft: DoorDraft;
  missing: "outcome" | "voter" | undefined;
  onChange: (change: Partial<DoorDraft>) => void;
}

export function DoorForm({
  door,
  script: original,
  draft,
  missing,
  onChange,
}: DoorFormProps): ReactElement {
  const { outcome, voterId, answers, support, notes } = draft;
  const voter =
    door.voters.find(({ id }) => id === voterId) ?? stillThere(door)[0]!;
  const reading = useReading(original, voter, {
    id: door.id,
    language: voter.scriptLanguage,
  });
  const { language, values } = reading;
  const script = original && scriptIn(original, language);
  const isReading = !outcome || hasTrait(outcome, "conversation");
  return (
    <>
      <FieldFrame
        label={t("What happened?")}
        error={missing === "outcome" ? t("Choose an outcome.") : undefined}
      >
        <OutcomeChoice
          label={t("Outcome")}
          value={outcome}
          onChange={(chosen) => onChange({ outcome: chosen })}
        />
      </FieldFrame>
      <WhoChoice
        door={door}
        outcome={outcome}
        value={voterId}
        error={missing === "voter" ? t("Choose a name.") : undefined}
        onChange={(chosen) => onChange({ voterId: chosen })}
      />
      <ShownColumns voter={voter} />
      {isReading && reading.others.length > 0 && (
        <Row wrap>
          <ScriptLanguages {...reading} />
        </Row>
      )}
      {script && !outcome && <ScriptText text={script.body} values={values} />}
      {script && hasTrait(outcome, "conversation") && (
        <ScriptForm
          script={script}
          values={values}
          answers={answers}
          onChange={(given) => onChange({ answers: given })}
        />
      )}
      {script && isReading && <ScriptAids script={script} values={values} />}
      {hasTrait(outcome, "conversation") &&
        asksSupport(script?.questions ?? [], answers, support) && (
          <SupportPicker
            value={support}
            onChange={(level) => onChange({ support: level })}
          />
        )}
      <Field
        label={t("Notes")}
        multiline
        maxLength={ATTEMPT_LIMITS.notesLength}
        value={notes}
        onChangeText={(text) => onChange({ notes: text })}
      />
    </>
  );
}
