// What to say to an answering machine.
import type { ReactElement } from "react";

import type { MergeValues } from "@field/rules/contacts/merge-fields";
import { t } from "@field/rules/platform/translate";
import type { ScriptContent } from "@field/validators/contacts/scripts";

import { Column, Text } from "~/components/ui";
import { ScriptText } from "./ScriptText";

export function VoicemailText({
  script,
  values,
}: {
  script: ScriptContent;
  values: MergeValues;
}): ReactElement {
  if (!script.voicemail.trim())
    return (
      <Text tone="muted">{t("This script has no voicemail message.")}</Text>
    );
  return (
    <Column>
      <ScriptText text={script.voicemail} values={values} />
      <ScriptText
        text={script.paidForBy}
        values={values}
        variant="small"
        tone="muted"
      />
    </Column>
  );
}
