// Two lines for someone who has never called. It blocks nothing, and goes once they have.
import type { ReactElement } from "react";
import { useState } from "react";

import { t } from "@field/rules/platform/translate";

import { Banner, useIsWide } from "~/components/ui";
import { deviceStore } from "~/lib/device-store";
import type { CallView } from "../call-view";

const DISMISSED = "first-call-hint-dismissed";

export function FirstCallHint({
  view,
}: {
  view: CallView;
}): ReactElement | null {
  const [isDismissed, setDismissed] = useState(() =>
    deviceStore.get<boolean>(DISMISSED),
  );
  const isWide = useIsWide();
  if (isDismissed || view.refusal || view.state.sitting.log.length > 0)
    return null;
  const how = isWide
    ? t("Dial from your phone, put it on speaker, and read the script here.")
    : t("Tap Call, turn on the speaker and come back here for the script.");
  const dismiss = () => {
    deviceStore.set(DISMISSED, true);
    setDismissed(true);
  };
  return (
    <Banner
      message={t("{how}\nVoters will see your number.", { how })}
      onDismiss={dismiss}
    />
  );
}
