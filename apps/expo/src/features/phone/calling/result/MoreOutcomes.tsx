// The less common outcomes, each with what it does to the queue.
import type { ReactElement } from "react";
import { useState } from "react";
import { View } from "react-native";

import { OUTCOME_WORDS } from "@field/rules/platform/wording";
import type { PhoneOutcome } from "@field/validators/platform/enums";

import { Button, CheckRow, Sheet } from "~/components/ui";
import type { CallView } from "../call-view";
import { useShortcuts } from "../use-shortcuts";

const OUTCOMES: { outcome: PhoneOutcome; effect: string }[] = [
  { outcome: "call_back", effect: "Choose a time that suits them." },
  { outcome: "busy", effect: "The line was busy. They will be tried again." },
  {
    outcome: "wrong_number",
    effect: "This number is not offered for them again.",
  },
  {
    outcome: "disconnected",
    effect: "This number is not offered for anyone again.",
  },
  {
    outcome: "do_not_call",
    effect: "They asked us to stop. The number is blocked.",
  },
  {
    outcome: "other_language",
    effect: "An organizer follows up. Note the language.",
  },
  { outcome: "moved", effect: "They leave every call list and turf." },
  { outcome: "deceased", effect: "They leave every call list and turf." },
];

export function MoreOutcomes({
  view: { result, state, edit },
}: {
  view: CallView;
}): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const chosen = OUTCOMES.find(({ outcome }) => outcome === result.outcome);
  const words = chosen && OUTCOME_WORDS[chosen.outcome];
  useShortcuts(state.isOpen, { m: () => setOpen(true) });
  return (
    <>
      <Button
        variant={words ? "primary" : "secondary"}
        compact
        icon={words ? "check" : "more-horizontal"}
        label={words ?? "More"}
        aria-label={words ? `More outcomes: ${words}` : "More outcomes"}
        onPress={() => setOpen(true)}
      />
      <Sheet open={isOpen} title="More outcomes" onClose={() => setOpen(false)}>
        <View role="radiogroup" aria-label="More outcomes">
          {OUTCOMES.map(({ outcome, effect }) => (
            <CheckRow
              key={outcome}
              role="radio"
              label={OUTCOME_WORDS[outcome]}
              hint={effect}
              checked={outcome === result.outcome}
              onChange={() => {
                edit({ outcome });
                setOpen(false);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
