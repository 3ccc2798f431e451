// The next door on the route, or what is left once every door has been knocked.
import type { ReactElement } from "react";

import { isComplete } from "@field/rules/doors/turf-progress";
import { addressCase } from "@field/rules/platform/name-case";
import { counted } from "@field/rules/platform/wording";

import { Banner, Button, Column, Row, Text } from "~/components/ui";
import type { Walk } from "./use-walk";

export function NextStop({
  walk: { order, route, progress },
  onOpen,
}: {
  walk: Walk;
  onOpen: (stopId: string) => void;
}): ReactElement {
  const [next] = route;
  const { doors, doorsKnocked, doorsDone } = progress;
  if (isComplete(progress))
    return (
      <Banner
        tone="good"
        title="Turf complete"
        message="Every household has a result. Thank you."
      />
    );
  if (!next)
    return (
      <Banner
        title="Every door is knocked"
        message={`Try the ${counted(doors - doorsDone, "door")} marked Not home again later.${order === "nearest" ? " They lead the list." : ""}`}
      />
    );
  return (
    <Row gap="md">
      <Column fill gap="none">
        <Text variant="small" tone="muted">
          Next · {counted(doors - doorsKnocked, "door")} left
        </Text>
        <Text variant="strong" testID="next-stop">
          {addressCase(next.address)}
        </Text>
      </Column>
      <Button label="Log door" onPress={() => onOpen(next.id)} />
    </Row>
  );
}
