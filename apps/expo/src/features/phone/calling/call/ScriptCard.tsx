// The script with its questions in place, or the voicemail one tap away.
import type { ReactElement } from "react";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { scriptIn } from "@field/rules/contacts/script-translation";
import { t } from "@field/rules/platform/translate";
import { hasTrait } from "@field/validators/platform/outcomes";

import { Button, Card, Row, SectionLabel } from "~/components/ui";
import {
  ScriptAids,
  ScriptForm,
  ScriptLanguages,
  useReading,
  VoicemailText,
} from "~/features/contacts/scripts";
import { space } from "~/styles";
import type { CallView } from "../call-view";
import { useShortcuts } from "../use-shortcuts";

export function ScriptCard({
  view: { call, script, voter, result, edit, state, actions, refusal },
}: {
  view: CallView;
}): ReactElement {
  const reading = useReading(script, voter, {
    id: call.phone,
    language: call.language,
  });
  const spoken = {
    script: scriptIn(script, reading.language),
    values: reading.values,
  };
  const [choice, setChoice] = useState<{
    isVoicemail: boolean;
    under: string;
  }>();
  // The outcome picks the text, until the caller picks the other for this voter and outcome.
  const moment = `${voter.id} ${result.outcome}`;
  const isVoicemail =
    choice?.under === moment
      ? choice.isVoicemail
      : result.outcome === "left_message" && script.voicemail !== "";
  const flip = () => setChoice({ isVoicemail: !isVoicemail, under: moment });
  useShortcuts(state.isOpen, { v: flip });
  const mayText =
    actions.mayText && !refusal && !hasTrait(result.outcome, "blocks");
  return (
    <Card aria-label={t("Script")}>
      <Row
        spread
        wrap
        style={
          (script.voicemail !== "" || reading.others.length > 0) &&
          styles.header
        }
      >
        <SectionLabel>
          {isVoicemail ? t("Voicemail") : t("Script")}
        </SectionLabel>
        <Row wrap gap="xs" style={styles.switches}>
          <ScriptLanguages {...reading} />
          {(script.voicemail !== "" || isVoicemail) && (
            <Button
              variant="link"
              compact
              icon={isVoicemail ? "file-text" : "voicemail"}
              label={isVoicemail ? t("Script") : t("Voicemail")}
              onPress={flip}
            />
          )}
        </Row>
      </Row>
      <ScriptAids
        key={call.phone}
        {...spoken}
        phone={mayText ? call.phone : undefined}
      />
      {isVoicemail ? (
        <VoicemailText {...spoken} />
      ) : (
        <ScriptForm
          {...spoken}
          answers={result.answers}
          onChange={(answers) => edit({ answers })}
        />
      )}
    </Card>
  );
}

// The button's thumb-sized target overlaps the card's padding.
const styles = StyleSheet.create({
  switches: { flexShrink: 1 },
  header: { marginVertical: -12, marginRight: -space.sm },
});
