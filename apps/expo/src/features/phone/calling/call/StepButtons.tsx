// The two ways off a call.
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "~/components/ui";
import type { CallView } from "../call-view";
import { saveAndNext, skip } from "../session/finish-call";

export function SkipButton({
  view: { call, store },
}: {
  view: CallView;
}): ReactElement {
  return (
    <Button
      variant="link"
      compact
      label={call.reopened ? "Cancel" : "Skip"}
      onPress={() => skip(store)}
    />
  );
}

export function NextButton({
  view: { call, store },
}: {
  view: CallView;
}): ReactElement {
  return (
    <Button
      variant={call.draft ? "primary" : "secondary"}
      label={call.reopened ? "Save" : "Next"}
      onPress={() => saveAndNext(store)}
      style={styles.next}
    />
  );
}

const styles = StyleSheet.create({ next: { flexGrow: 1 } });
