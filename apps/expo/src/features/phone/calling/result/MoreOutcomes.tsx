// The less common outcomes, each with what it does to the queue.
import type { ReactElement } from "react";
import { useState } from "react";
import { View } from "react-native";

import { t } from "@field/rules/platform/translate";
import {
  OUTCOME_WORDS,
  PHONE_CHOICES,
} from "@field/validators/platform/outcomes";

import { Button, CheckRow, Sheet } from "~/components/ui";
import type { CallView } from "../call-view";
import { useShortcuts } from "../use-shortcuts";

const LESS_COMMON = PHONE_CHOICES.filter((choice) => "hint" in choice);

export function MoreOutcomes({
  view: { result, state, edit },
}: {
  view: CallView;
}): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const chosen = LESS_COMMON.find(({ outcome }) => outcome === result.outcome);
  const words = chosen && t(OUTCOME_WORDS[chosen.outcome]);
  useShortcuts(state.isOpen, { m: () => setOpen(true) });
  return (
    <>
      <Button
        variant={words ? "primary" : "secondary"}
        compact
        icon={words ? "check" : "more-horizontal"}
        label={words ?? t("More")}
        aria-label={
          words ? t("More outcomes: {words}", { words }) : t("More outcomes")
        }
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={isOpen}
        title={t("More outcomes")}
        onClose={() => setOpen(false)}
      >
        <View role="radiogroup" aria-label={t("More outcomes")}>
          {LESS_COMMON.map(({ outcome, hint }) => (
            <CheckRow
              key={outcome}
              role="radio"
              label={t(OUTCOME_WORDS[outcome])}
              hint={t(hint)}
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
