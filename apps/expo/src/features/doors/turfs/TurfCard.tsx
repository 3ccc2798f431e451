import type { ReactElement } from "react";
import { router } from "expo-router";

import { counted } from "@field/rules/platform/wording";
import type { TurfSummary } from "@field/validators/doors/turfs";

import { Card, Column, Row, Text } from "~/components/ui";
import { ContactProgress } from "~/features/contacts/attempts";
import { palette } from "~/styles";
import { TurfStatusBadge } from "./TurfStatusBadge";

const names = (people: TurfSummary["assignees"]) =>
  people.map(({ displayName }) => displayName).join(", ");

export function TurfCard({ turf }: { turf: TurfSummary }): ReactElement {
  const { id, name, status, progress, assignees } = turf;
  const unopened =
    status === "dispatched"
      ? assignees.filter(({ hasOpened }) => !hasOpened)
      : [];
  return (
    <Card
      accent={status === "dispatched" ? palette.doors : undefined}
      style={{ flexGrow: 1, justifyContent: "space-between" }}
      onPress={() => router.push(`/turfs/${id}`)}
    >
      <Column gap="xs">
        <Row spread wrap>
          <Text variant="heading" style={{ flexShrink: 1 }}>
            {name}
          </Text>
          <TurfStatusBadge status={status} />
        </Row>
        <Text variant="small" tone="muted">
          {counted(progress.doors, "door")} ·{" "}
          {names(assignees) || "Nobody assigned"}
        </Text>
        {unopened.length > 0 && (
          <Text variant="small" tone="caution">
            Not opened by {names(unopened)}
          </Text>
        )}
      </Column>
      {status !== "draft" && (
        <ContactProgress
          {...progress}
          total={progress.voters}
          color={palette.doors}
        />
      )}
    </Card>
  );
}
