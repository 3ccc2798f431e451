import type { ReactElement } from "react";
import { router } from "expo-router";

import { t } from "@field/rules/platform/translate";

import { EmptyState, Screen } from "~/components/ui";

export function NotFoundScreen(): ReactElement {
  return (
    <Screen title={t("Page not found")} emphasis="found" width="narrow">
      <EmptyState
        icon="compass"
        title={t("Nothing lives at this address")}
        message={t("The link may be old or cut short.")}
        action={{ label: t("Go to Home"), onPress: () => router.replace("/") }}
      />
    </Screen>
  );
}
