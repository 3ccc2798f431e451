// The first step of a new script: a starter, or a blank page.
import type { ReactElement } from "react";

import { STARTER_SCRIPTS } from "@field/rules/contacts/starter-scripts";
import { counted } from "@field/rules/platform/wording";
import type { ScriptContent } from "@field/validators/contacts/scripts";

import { Button, Card, Screen, Text } from "~/components/ui";
import { palette } from "~/styles";

const BLANK: ScriptContent = {
  title: "",
  body: "",
  questions: [],
  closing: "",
  voicemail: "",
  paidForBy: "",
};

export function StarterPicker({
  onPick,
}: {
  onPick: (content: ScriptContent) => void;
}): ReactElement {
  return (
    <Screen
      back="/scripts"
      title="New script"
      emphasis="script"
      subtitle="Pick a starting point. You can change every word."
    >
      {STARTER_SCRIPTS.map(({ id, purpose, content }) => (
        <Card key={id} accent={palette.phone} onPress={() => onPick(content)}>
          <Text variant="heading">{content.title}</Text>
          <Text>{purpose}</Text>
          <Text variant="small" tone="muted">
            {counted(content.questions.length, "question")}, with talking points
            and a voicemail
          </Text>
        </Card>
      ))}
      <Button
        variant="secondary"
        icon="edit-3"
        label="Start from blank"
        onPress={() => onPick(BLANK)}
      />
    </Screen>
  );
}
