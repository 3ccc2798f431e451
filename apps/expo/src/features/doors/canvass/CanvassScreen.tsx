import type { ReactElement } from "react";
import { router, useLocalSearchParams } from "expo-router";

import { t } from "@field/rules/platform/translate";

import { EmptyState, QueryView, Screen } from "~/components/ui";
import { Canvass } from "./Canvass";
import { isTakenAway } from "./offline/kept-turfs";
import { useTurf } from "./offline/use-turf";

export function CanvassScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTurf(id);
  const isGone = isTakenAway(query.error);
  if (query.data && !isGone)
    return (
      <Canvass
        key={id}
        turf={query.data}
        offline={query.isError || query.failureCount > 0}
      />
    );
  return (
    <Screen back compact title={t("Canvass")}>
      {isGone ? (
        <EmptyState
          icon="map"
          title={t("This turf is not assigned to you")}
          message={t(
            "Any doors that you logged in it still count. Ask your organizer if you expected to see it.",
          )}
          action={{
            label: t("See your assignments"),
            onPress: () => router.dismissTo("/"),
          }}
        />
      ) : (
        <QueryView query={query}>{() => null}</QueryView>
      )}
    </Screen>
  );
}
