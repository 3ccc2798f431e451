// The script with its questions in place, or the voicemail one tap away.
import type { ReactElement } from "react";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { hasTrait } from "@field/validators/platform/outcomes";

import { Button, Card, Row, SectionLabel } from "~/components/ui";
import {
  ScriptAids,
  ScriptForm,
  useMergeValues,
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
  const values = useMergeValues(voter);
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
    <Card aria-label="Script">
      <Row spread wrap style={script.voicemail !== "" && styles.header}>
        <SectionLabel>{isVoicemail ? "Voicemail" : "Script"}</SectionLabel>
        {(script.voicemail !== "" || isVoicemail) && (
          <Button
            variant="link"
            compact
            icon={isVoicemail ? "file-text" : "voicemail"}
            label={isVoicemail ? "Script" : "Voicemail"}
            onPress={flip}
          />
        )}
      </Row>
      <ScriptAids
        key={call.phone}
        script={script}
        values={values}
        phone={mayText ? call.phone : undefined}
      />
      {isVoicemail ? (
        <VoicemailText script={script} values={values} />
      ) : (
        <ScriptForm
          script={script}
          values={values}
          answers={result.answers}
          onChange={(answers) => edit({ answers })}
        />
      )}
    </Card>
  );
}

// The button's thumb-sized target overlaps the card's padding.
const styles = StyleSheet.create({
  header: { marginVertical: -12, marginRight: -space.sm },
});
