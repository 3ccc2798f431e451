import type { ReactElement } from "react";
import { router } from "expo-router";

import { EmptyState, Screen } from "~/components/ui";

export function NotFoundScreen(): ReactElement {
  return (
    <Screen title="Page not found" emphasis="found" width="narrow">
      <EmptyState
        icon="compass"
        title="Nothing lives at this address"
        message="The link may be old or cut short."
        action={{ label: "Go to Home", onPress: () => router.replace("/") }}
      />
    </Screen>
  );
}
