import { useState } from "react";

interface AssigneeChange {
  assigneeIds: string[];
  assigneesSeen: string[];
}

interface AssigneeEdit {
  picker: { value: string[]; onChange: (memberIds: string[]) => void };
  /** What to send. It names who was shown, so that anyone who joins by invite meanwhile is kept. */
  change: AssigneeChange | undefined;
}

export function useAssigneeEdit(saved: string[]): AssigneeEdit {
  const [change, setChange] = useState<AssigneeChange>();
  return {
    change,
    picker: {
      value: change?.assigneeIds ?? saved,
      onChange: (assigneeIds) =>
        setChange({ assigneesSeen: saved, ...change, assigneeIds }),
    },
  };
}
