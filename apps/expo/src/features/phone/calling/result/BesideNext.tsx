// What stays in reach beside Next, however long the script: the quality flag, and what saving would refuse or leave out.
import type { ReactElement } from "react";

import { fullName } from "@field/rules/platform/name-case";
import { t } from "@field/rules/platform/translate";
import { hasTrait } from "@field/validators/platform/outcomes";

import { Text, Toggle } from "~/components/ui";
import type { CallView } from "../call-view";
import { hasAnswers, keepsAnswers } from "../sitting/result";

export function BesideNext({
  view: { state, voter, result, edit },
  isCramped,
}: {
  view: CallView;
  isCramped?: boolean;
}): ReactElement | null {
  if (state.problem?.field === "outcome")
    return (
      <Text variant="small" tone="error" role="alert" center>
        {t("Choose an outcome for {voter} first.", { voter: fullName(voter) })}
      </Text>
    );
  if (hasAnswers(result) && !keepsAnswers(result))
    return (
      <Text variant="small" tone="caution" role="status" center>
        {t("Answers are not saved with this outcome.")}
      </Text>
    );
  if (!hasTrait(result.outcome, "conversation")) return null;
  return (
    <Toggle
      label={t("Quality conversation")}
      hint={isCramped ? undefined : t("Two-way, with something to act on")}
      value={result.quality}
      onChange={(quality) => edit({ quality })}
    />
  );
}
