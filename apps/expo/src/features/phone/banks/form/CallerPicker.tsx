// Chooses a phone bank's callers. Those invited to every phone bank are always among them.
import type { ReactElement } from "react";

import { MemberPicker } from "~/features/team/assignments";

export function CallerPicker(props: {
  value: string[];
  onChange: (memberIds: string[]) => void;
}): ReactElement {
  return (
    <MemberPicker
      {...props}
      label="Callers"
      alwaysIncluded={(member) =>
        member.joinsEveryPhoneBank ? "Invited to every phone bank" : undefined
      }
    />
  );
}
