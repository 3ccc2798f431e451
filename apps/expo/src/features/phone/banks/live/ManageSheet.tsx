// What an organizer can do to a phone bank that is under way.
import type { ReactElement } from "react";

import type { PhoneAssignmentDetail } from "@field/validators/phone/banks";

import { Column, ListRow, Sheet } from "~/components/ui";
import type { IconName } from "~/components/ui";
import { closeBank, matchList, setStatus, startPass } from "./bank-actions";

interface ManageSheetProps {
  bank: PhoneAssignmentDetail;
  onEdit: () => void;
  onClose: () => void;
}

export function ManageSheet({
  bank: { id, name, status, listName },
  onEdit,
  onClose,
}: ManageSheetProps): ReactElement {
  const row = (
    icon: IconName,
    title: string,
    subtitle: string,
    act: () => unknown,
  ) => (
    <ListRow
      {...{ icon, title, subtitle }}
      onPress={() => {
        onClose();
        act();
      }}
    />
  );
  return (
    <Sheet title="Manage" subtitle={name} onClose={onClose}>
      <Column gap="none">
        {status === "paused"
          ? row("play", "Resume", "Callers get voters again", () =>
              setStatus(id, "open"),
            )
          : row(
              "pause",
              "Pause",
              "Callers get no voters until you resume",
              () => setStatus(id, "paused"),
            )}
        {row(
          "sliders",
          "Settings",
          "Script, order, hours, rest and tries",
          onEdit,
        )}
        {row(
          "repeat",
          "Start another pass",
          "Bring resting voters back now",
          () => startPass(id),
        )}
        {listName !== null &&
          row(
            "refresh-cw",
            "Match the list",
            `Take in changes to “${listName}”`,
            () => matchList(id),
          )}
        {row(
          "archive",
          "Close phone bank",
          "Stop for good and keep the results",
          () => closeBank(id),
        )}
      </Column>
    </Sheet>
  );
}
