// The way into a call, and the two ways off it.
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { formatPhone } from "@field/rules/platform/format-phone";

import { Button } from "~/components/ui";
import type { CallView } from "../call-view";

export function SkipButton({
  view: { call, store, actions },
}: {
  view: CallView;
}): ReactElement {
  return (
    <Button
      variant="link"
      compact
      label={call.reopened ? "Cancel" : "Skip"}
      onPress={() => actions.skip(store)}
    />
  );
}

export function NextButton({
  view: { call, store, actions },
}: {
  view: CallView;
}): ReactElement {
  return (
    <Button
      variant={call.draft ? "primary" : "secondary"}
      label={call.reopened ? "Save" : "Next"}
      onPress={() => actions.next(store)}
      style={styles.next}
    />
  );
}

/** Its label carries the number, which is therefore always in view. */
export function CallButton({
  view: { call, state, store, actions },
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
        return actions.call(store);
      }}
    />
  );
}

const styles = StyleSheet.create({ next: { flexGrow: 1 } });
