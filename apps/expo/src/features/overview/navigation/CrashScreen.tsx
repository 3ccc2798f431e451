// Shown in place of a screen that crashed, or whose code could not be fetched.
import type { ReactElement } from "react";
import { useEffect } from "react";
import type { ErrorBoundaryProps } from "expo-router";

import { t } from "@field/rules/platform/translate";

import { EmptyState, Screen } from "~/components/ui";
import { reportCrash } from "~/lib/crash-reports";
import { dropEarlyForm } from "~/platform/early-form/take-over";
import { recover } from "~/platform/recover";

export function CrashScreen({
  error,
  retry,
  back,
}: ErrorBoundaryProps & { back?: boolean }): ReactElement {
  useEffect(() => reportCrash(error), [error]);
  useEffect(dropEarlyForm, []);
  return (
    <Screen
      title={t("Something went wrong")}
      emphasis="wrong"
      width="narrow"
      back={back}
    >
      <EmptyState
        icon="refresh-cw"
        title={t("This screen didn't open")}
        message={t(
          "Everything you saved is safe on this device. Check your connection, then try again.",
        )}
        action={{ label: t("Try again"), onPress: () => recover(retry) }}
      />
    </Screen>
  );
}
