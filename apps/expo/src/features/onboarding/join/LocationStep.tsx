import type { ReactElement } from "react";
import { Redirect, router } from "expo-router";

import { Button, Card, Column, ListRow } from "~/components/ui";
import { askForLocation, canAskForLocation } from "~/platform/location";
import { JoinStep } from "./JoinStep";

const goHome = () => router.dismissTo("/");

export function LocationStep(): ReactElement {
  if (!canAskForLocation) return <Redirect href="/" />;
  return (
    <JoinStep
      step={3}
      title="Share your location?"
      emphasis="location?"
      message="You're in. This last step is optional."
    >
      <Card>
        <ListRow
          icon="navigation"
          title="For knocking on doors"
          subtitle="It puts you on the map and starts your route from where you stand."
        />
        <ListRow
          icon="eye-off"
          title="Nobody tracks you"
          subtitle="Your campaign never receives it, and calls don't need it."
        />
      </Card>
      <Column gap="sm">
        <Button
          label="Allow location"
          onPress={() => {
            // Home opens behind the system's prompt, which may be left unanswered.
            void askForLocation();
            goHome();
          }}
        />
        <Button label="Not now" variant="secondary" onPress={goHome} />
      </Column>
    </JoinStep>
  );
}
