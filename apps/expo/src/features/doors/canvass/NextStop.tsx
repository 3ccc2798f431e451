// The next door on the route, or what is left once every door has been knocked.
import type { ReactElement } from "react";

import { isComplete } from "@field/rules/doors/turf-progress";
import { addressCase } from "@field/rules/platform/name-case";
import { plural, t } from "@field/rules/platform/translate";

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
        title={t("Turf complete")}
        message={t("Every household has a result. Thank you.")}
      />
    );
  if (!next)
    return (
      <Banner
        title={t("Every door is knocked")}
        message={[
          plural(
            doors - doorsDone,
            "Try the # door marked Not home again later.",
            "Try the # doors marked Not home again later.",
          ),
          ...(order === "nearest" ? [t("They lead the list.")] : []),
        ].join(" ")}
      />
    );
  return (
    <Row gap="md">
      <Column fill gap="none">
        <Text variant="small" tone="muted">
          {plural(
            doors - doorsKnocked,
            "Next · # door left",
            "Next · # doors left",
          )}
        </Text>
        <Text variant="strong" testID="next-stop">
          {addressCase(next.address)}
        </Text>
      </Column>
      <Button label={t("Log door")} onPress={() => onOpen(next.id)} />
    </Row>
  );
}
