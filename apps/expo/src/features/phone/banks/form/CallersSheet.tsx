// Changes who is assigned to a phone bank.
import type { ReactElement } from "react";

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
  return (
    <EditSheet
      title="Assign callers"
      changes={change ? { id: bank.id, ...change } : null}
      isChanged={change !== undefined}
      onClose={onClose}
    >
      <CallerPicker {...picker} />
    </EditSheet>
  );
}
