// The way into a call, and the two ways off it.
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { formatPhone } from "@field/rules/platform/format-phone";
import { t } from "@field/rules/platform/translate";

import { Button } from "~/components/ui";
import { space } from "~/styles";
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
      label={call.reopened ? t("Cancel") : t("Skip")}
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
      label={call.reopened ? t("Save") : t("Next")}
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
      label={t("Call {phone}", { phone: formatPhone(call.phone) })}
      busy={state.isChecking}
      style={styles.call}
      onPress={() => {
        onCall?.();
        return actions.call(store);
      }}
    />
  );
}

const styles = StyleSheet.create({
  next: { flexGrow: 1 },
  call: { paddingHorizontal: space.sm },
});
