// Chooses a phone bank's callers. Those invited to every phone bank are among them, unless it is limited.
import type { ReactElement } from "react";

import { Column, Toggle } from "~/components/ui";
import { MemberPicker } from "~/features/team/assignments";

export function CallerPicker({
  onlyAssignees,
  onLimit,
  ...picker
}: {
  value: string[];
  onChange: (memberIds: string[]) => void;
  onlyAssignees: boolean;
  onLimit: (onlyAssignees: boolean) => void;
}): ReactElement {
  return (
    <Column>
      <Toggle
        label="Only chosen callers"
        hint="An invite to every phone bank does not open this one. Admins can always call."
        value={onlyAssignees}
        onChange={onLimit}
      />
      <MemberPicker
        {...picker}
        label="Callers"
        alwaysIncluded={(member) =>
          member.joinsEveryPhoneBank && !onlyAssignees
            ? "Invited to every phone bank"
            : undefined
        }
      />
    </Column>
  );
}
