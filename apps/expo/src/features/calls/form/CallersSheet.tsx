// Changes who is assigned to a phone bank.
import type { ReactElement } from "react";
import { useState } from "react";

import type { PhoneAssignmentDetail } from "@field/validators/phone";

import { CallerPicker } from "./CallerPicker";
import { EditSheet } from "./EditSheet";

export function CallersSheet({
  bank,
  onClose,
}: {
  bank: PhoneAssignmentDetail;
  onClose: () => void;
}): ReactElement {
  const [assigneeIds, setAssigneeIds] = useState<string[]>();
  return (
    <EditSheet
      title="Assign callers"
      changes={assigneeIds ? { id: bank.id, assigneeIds } : null}
      isChanged={assigneeIds !== undefined}
      onClose={onClose}
    >
      <CallerPicker
        value={assigneeIds ?? bank.assigneeIds}
        onChange={setAssigneeIds}
      />
    </EditSheet>
  );
}
