// Opens the dialer. Its label carries the number, which is therefore always in view.
import type { ReactElement } from "react";

import { formatPhone } from "@field/rules/platform/format-phone";

import { Button } from "~/components/ui";
import type { CallView } from "../call-view";
import { placeCall } from "../session/place-call";

export function CallButton({
  view: { call, state, store },
  onCall,
}: {
  view: CallView;
  onCall?: () => void;
}): ReactElement {
  return (
    <Button
      icon="phone"
      variant={call.draft ? "secondary" : "primary"}
      label={`Call ${formatPhone(call.phone)}`}
      busy={state.isChecking}
      onPress={() => {
        onCall?.();
        return placeCall(store);
      }}
    />
  );
}
