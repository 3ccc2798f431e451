import type { ReactElement } from "react";
import { useEffect } from "react";
import { Redirect, router } from "expo-router";

import { t } from "@field/rules/platform/translate";

import { Button, Card, Column, ListRow } from "~/components/ui";
import { fetchAssignments } from "~/lib/kept-assignments";
import { askForLocation, canAskForLocation } from "~/platform/location";
import { JoinStep } from "./JoinStep";

const goHome = () => router.dismissTo("/");
const fetchCallingScreen = async () => import("~/app/(member)/call/[id]");

/** Home's work and the calling screen download while this step is read. */
function fetchAhead(): () => void {
  const leaving = new AbortController();
  void Promise.allSettled([
    fetchAssignments(leaving.signal),
    fetchCallingScreen(),
  ]);
  return () => leaving.abort();
}

export function LocationStep(): ReactElement {
  useEffect(fetchAhead, []);
  if (!canAskForLocation) return <Redirect href="/" />;
  return (
    <JoinStep
      step={3}
      title={t("Share your location?")}
      emphasis="location?"
      message={t("You're in. This last step is optional.")}
    >
      <Card>
        <ListRow
          icon="navigation"
          title={t("For knocking on doors")}
          subtitle={t(
            "It puts you on the map and starts your route from where you stand.",
          )}
        />
        <ListRow
          icon="eye-off"
          title={t("Nobody tracks you")}
          subtitle={t(
            "Your campaign never receives it, and calls don't need it.",
          )}
        />
      </Card>
      <Column gap="sm">
        <Button
          label={t("Allow location")}
          onPress={() => {
            // Home opens behind the system's prompt, which may be left unanswered.
            void askForLocation();
            goHome();
          }}
        />
        <Button label={t("Not now")} variant="secondary" onPress={goHome} />
      </Column>
    </JoinStep>
  );
}
