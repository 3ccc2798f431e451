// Lists the keys for the whole loop, and turns them off.
import type { ReactElement } from "react";
import { useState } from "react";

import { Badge, Column, Row, Sheet, Text, Toggle } from "~/components/ui";
import { deviceStore } from "~/lib/device-store";
import { SHORTCUTS_OFF } from "./use-shortcuts";

const KEYS = {
  Call: "C",
  "No answer, Left message, Talked, Refused": "1 to 4",
  "More outcomes": "M",
  "Show the voicemail": "V",
  "Quality conversation": "Q",
  "Type a note; Esc leaves it": "T",
  "Save and go to the next voter": "N",
  "The same, while typing": "Ctrl or ⌘ + Enter",
  Skip: "S",
  "Undo the last result": "U",
  "Recent calls": "R",
};

export function ShortcutsSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const [isOn, setOn] = useState(() => !deviceStore.get(SHORTCUTS_OFF));
  const change = (on: boolean) => {
    deviceStore.set(SHORTCUTS_OFF, !on);
    setOn(on);
  };
  return (
    <Sheet title="Keyboard shortcuts" onClose={onClose}>
      <Column gap="sm">
        {Object.entries(KEYS).map(([action, key]) => (
          <Row key={key} spread wrap>
            <Text>{action}</Text>
            <Badge label={key} />
          </Row>
        ))}
      </Column>
      <Toggle
        label="Use shortcuts"
        hint="Tab and Space always work, also for the script's answers."
        value={isOn}
        onChange={change}
      />
    </Sheet>
  );
}
