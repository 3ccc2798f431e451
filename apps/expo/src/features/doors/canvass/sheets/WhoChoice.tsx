// Which of a household's voters a result is about. It is absent where there is nothing to ask.
import type { ReactElement } from "react";

import { fullName } from "@field/rules/platform/name-case";
import { t } from "@field/rules/platform/translate";
import type { Door } from "@field/validators/doors/turfs";
import type { DoorOutcome } from "@field/validators/platform/outcomes";
import { OUTCOME_WORDS } from "@field/validators/platform/outcomes";

import { Chip, ChipRow, FieldFrame } from "~/components/ui";
import { WHO_QUESTIONS } from "./door-draft";

interface WhoChoiceProps {
  door: Door;
  outcome: DoorOutcome | undefined;
  value: string | undefined;
  error?: string;
  /** What is already saved for a voter, to show beside their name. */
  loggedFor?: (voterId: string) => DoorOutcome | undefined;
  onChange: (voterId: string) => void;
}

export function WhoChoice({
  door,
  outcome,
  value,
  error,
  loggedFor,
  onChange,
}: WhoChoiceProps): ReactElement | null {
  const question = outcome && WHO_QUESTIONS[outcome];
  if (!question || door.voters.length === 1) return null;
  const loggedWords = (voterId: string) => {
    const logged = loggedFor?.(voterId);
    return logged && t(OUTCOME_WORDS[logged]);
  };
  return (
    <FieldFrame label={t(question)} error={error}>
      <ChipRow label={t(question)}>
        {door.voters.map((voter) => (
          <Chip
            key={voter.id}
            role="radio"
            label={fullName(voter)}
            detail={loggedWords(voter.id)}
            selected={voter.id === value}
            onPress={() => onChange(voter.id)}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}
