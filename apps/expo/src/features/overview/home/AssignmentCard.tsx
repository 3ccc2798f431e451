// One piece of work, its progress, and the tap that starts it.
import type { ReactElement } from "react";
import { router } from "expo-router";

import { t } from "@field/rules/platform/translate";
import { workPath } from "@field/rules/team/work-path";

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

const kinds = () =>
  ({
    phone: {
      name: t("Phone bank"),
      icon: "phone",
      start: t("Start calling"),
      counted: t("voters contacted"),
    },
    canvass: {
      name: t("Canvass"),
      icon: "map",
      start: t("Start knocking"),
      counted: t("voters contacted"),
    },
    petition: {
      name: t("Petition"),
      icon: "edit-3",
      start: t("Collect signatures"),
      counted: t("valid signatures"),
    },
  }) as const;

export function AssignmentCard({
  assignment,
  isFirst,
}: {
  assignment: Assignment;
  isFirst: boolean;
}): ReactElement {
  const { name, done, attempted, total, isPaused, isComplete } = assignment;
  const kind = kinds()[assignment.kind];
  const color = WORK_COLORS[assignment.kind];
  const open = () => router.navigate(workPath(assignment));
  return (
    <Card accent={color} aria-label={name}>
      <Row gap="md">
        <Column fill gap="xs">
          <Badge label={kind.name} icon={kind.icon} color={color} />
          <Text variant="heading" level={3}>
            {name}
          </Text>
          <Text variant="small" tone="muted">
            {t("{done} of {total} {counted}", {
              done: formatCount(done),
              total: formatCount(total),
              counted: kind.counted,
            })}
            {attempted
              ? `\n${t("{attempted} attempted", { attempted: formatCount(attempted) })}`
              : ""}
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
          title={t("Calling is paused")}
          message={t("You can start as soon as your organizer resumes it.")}
        />
      ) : isComplete ? (
        <Banner
          tone="good"
          title={t("Done")}
          message={t("No door needs another knock.")}
          action={{ label: t("Review"), onPress: open }}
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
          label={t("Try a practice call")}
          aria-label={t("Try a practice call: {name}", { name })}
          onPress={() =>
            router.navigate(`${workPath(assignment)}?step=practice`)
          }
        />
      )}
    </Card>
  );
}
