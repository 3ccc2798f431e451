// One piece of work, its progress, and the tap that starts it.
import type { ReactElement } from "react";
import { router } from "expo-router";

import {
  Badge,
  Banner,
  Button,
  Card,
  Column,
  ProgressRing,
  Row,
  Text,
} from "~/components/ui";
import { formatCount } from "~/lib/format";
import { WORK_COLORS } from "~/styles";
import type { Assignment } from "./use-assignments";

const KINDS = {
  phone: {
    name: "Phone bank",
    icon: "phone",
    start: "Start calling",
    route: "/call",
    counted: "voters contacted",
  },
  canvass: {
    name: "Canvass",
    icon: "map",
    start: "Start knocking",
    route: "/canvass",
    counted: "voters contacted",
  },
  petition: {
    name: "Petition",
    icon: "edit-3",
    start: "Collect signatures",
    route: "/collect",
    counted: "valid signatures",
  },
} as const;

export function AssignmentCard({
  assignment,
  isFirst,
}: {
  assignment: Assignment;
  isFirst: boolean;
}): ReactElement {
  const { id, name, done, attempted, total, isPaused, isComplete } = assignment;
  const kind = KINDS[assignment.kind];
  const color = WORK_COLORS[assignment.kind];
  const open = () => router.navigate(`${kind.route}/${id}`);
  return (
    <Card accent={color} aria-label={name}>
      <Row gap="md">
        <Column fill gap="xs">
          <Badge label={kind.name} icon={kind.icon} color={color} />
          <Text variant="heading" level={3}>
            {name}
          </Text>
          <Text variant="small" tone="muted">
            {formatCount(done)} of {formatCount(total)} {kind.counted}
            {attempted ? `\n${formatCount(attempted)} attempted` : ""}
          </Text>
        </Column>
        <ProgressRing
          label={`${name}: ${kind.counted}`}
          value={done}
          secondary={attempted}
          total={total}
          color={color}
        />
      </Row>
      {isPaused ? (
        <Banner
          tone="caution"
          title="Calling is paused"
          message="You can start as soon as your organizer resumes it."
        />
      ) : isComplete ? (
        <Banner
          tone="good"
          title="Done"
          message="No door needs another knock."
          action={{ label: "Review", onPress: open }}
        />
      ) : (
        <Button
          label={kind.start}
          aria-label={`${kind.start}: ${name}`}
          variant={isFirst ? "primary" : "secondary"}
          onPress={open}
        />
      )}
      {assignment.kind === "phone" && (
        <Button
          variant="link"
          compact
          label="Try a practice call"
          aria-label={`Try a practice call: ${name}`}
          onPress={() => router.navigate(`${kind.route}/${id}?step=practice`)}
        />
      )}
    </Card>
  );
}
