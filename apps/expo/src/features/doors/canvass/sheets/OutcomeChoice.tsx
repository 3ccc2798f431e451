// The five door outcomes.
import type { ReactElement } from "react";

import { OUTCOME_WORDS } from "@field/rules/platform/wording";
import type { DoorOutcome } from "@field/validators/platform/enums";

import { Chip, ChipRow } from "~/components/ui";

const COMMONEST_FIRST: DoorOutcome[] = [
  "not_home",
  "talked",
  "refused",
  "moved",
  "inaccessible",
];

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
      {COMMONEST_FIRST.map((outcome) => (
        <Chip
          key={outcome}
          role="radio"
          label={OUTCOME_WORDS[outcome]}
          selected={outcome === value}
          onPress={() => onChange(outcome)}
        />
      ))}
    </ChipRow>
  );
}
