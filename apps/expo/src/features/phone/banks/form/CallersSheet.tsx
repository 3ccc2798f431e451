// Changes who is assigned to a phone bank.
import type { ReactElement } from "react";
import { useState } from "react";

import type { PhoneAssignmentDetail } from "@field/validators/phone/banks";

import { useAssigneeEdit } from "~/features/team/assignments";
import { CallerPicker } from "./CallerPicker";
import { EditSheet } from "./EditSheet";

export function CallersSheet({
  bank,
  onClose,
}: {
  bank: PhoneAssignmentDetail;
  onClose: () => void;
}): ReactElement {
  const { picker, change } = useAssigneeEdit(bank.assigneeIds);
  const [onlyAssignees, setOnlyAssignees] = useState(bank.onlyAssignees);
  const isChanged = !!change || onlyAssignees !== bank.onlyAssignees;
  return (
    <EditSheet
      title="Assign callers"
      changes={isChanged ? { id: bank.id, onlyAssignees, ...change } : null}
      isChanged={isChanged}
      onClose={onClose}
    >
      <CallerPicker
        {...picker}
        onlyAssignees={onlyAssignees}
        onLimit={setOnlyAssignees}
      />
    </EditSheet>
  );
}
