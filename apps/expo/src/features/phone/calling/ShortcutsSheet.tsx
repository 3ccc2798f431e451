// Lists the keys for the whole loop, and turns them off.
import type { ReactElement } from "react";
import { useState } from "react";

import { t } from "@field/rules/platform/translate";

import { Badge, Column, Row, Sheet, Text, Toggle } from "~/components/ui";
import { deviceStore } from "~/lib/device-store";
import { SHORTCUTS_OFF } from "./use-shortcuts";

const keys = () => ({
  [t("Call")]: "C",
  [t("No answer, Left message, Talked, Refused")]: t("1 to 4"),
  [t("More outcomes")]: "M",
  [t("Show the voicemail")]: "V",
  [t("Quality conversation")]: "Q",
  [t("Type a note; Esc leaves it")]: "T",
  [t("Save and go to the next voter")]: "N",
  [t("The same, while typing")]: t("Ctrl or ⌘ + Enter"),
  [t("Skip")]: "S",
  [t("Undo the last result")]: "U",
  [t("Recent calls")]: "R",
});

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
    <Sheet title={t("Keyboard shortcuts")} onClose={onClose}>
      <Column gap="sm">
        {Object.entries(keys()).map(([action, key]) => (
          <Row key={key} spread wrap>
            <Text>{action}</Text>
            <Badge label={key} />
          </Row>
        ))}
      </Column>
      <Toggle
        label={t("Use shortcuts")}
        hint={t("Tab and Space always work, also for the script's answers.")}
        value={isOn}
        onChange={change}
      />
    </Sheet>
  );
}
