// The door outcomes, commonest first.
import type { ReactElement } from "react";

import { t } from "@field/rules/platform/translate";
import type { DoorOutcome } from "@field/validators/platform/outcomes";
import {
  DOOR_OUTCOMES,
  OUTCOME_WORDS,
} from "@field/validators/platform/outcomes";

import { Chip, ChipRow } from "~/components/ui";

interface OutcomeChoiceProps {
  label: string;
  value: DoorOutcome | undefined;
  onChange: (outcome: DoorOutcome) => void;
}

export function OutcomeChoice({
  label,
  value,
  onChange,
}: OutcomeChoiceProps): ReactElement {
  return (
    <ChipRow label={label}>
      {DOOR_OUTCOMES.map((outcome) => (
        <Chip
          key={outcome}
          role="radio"
          label={t(OUTCOME_WORDS[outcome])}
          selected={outcome === value}
          onPress={() => onChange(outcome)}
        />
      ))}
    </ChipRow>
  );
}
