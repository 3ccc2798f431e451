// Each of today's callers, with what they are doing and how fast.
import type { ReactElement } from "react";

import { plural, t } from "@field/rules/platform/translate";
import type { Floor, FloorCaller } from "@field/validators/phone/floor";
import { CALLER_STATES } from "@field/validators/phone/floor-options";

import {
  Avatar,
  Badge,
  Button,
  Card,
  Column,
  IconButton,
  Row,
  Text,
  toastError,
} from "~/components/ui";
import { api } from "~/lib/api";
import { formatCount } from "~/lib/format";

const stateBadges = () =>
  ({
    calling: { label: t("Calling"), icon: "phone-call", tone: "good" },
    wrapping_up: { label: t("Wrapping up"), icon: "edit-3", tone: "link" },
    idle: { label: t("Idle"), icon: "clock", tone: "default" },
    offline: { label: t("Offline"), icon: "wifi-off", tone: "muted" },
  }) as const;

interface CallerListProps {
  id: string;
  floor: Pick<Floor, "callers" | "states">;
  onMessage: (caller: FloorCaller) => void;
}

export function CallerList({
  id,
  floor: { callers, states },
  onMessage,
}: CallerListProps): ReactElement {
  const summary = CALLER_STATES.flatMap((state) =>
    states[state]
      ? `${formatCount(states[state])} ${stateBadges()[state].label.toLowerCase()}`
      : [],
  );
  const unlisted =
    Object.values(states).reduce((all, each) => all + each, 0) - callers.length;
  return (
    <Card aria-label={t("Callers")}>
      <Column gap="none">
        <Text variant="heading" level={2}>
          {t("Callers")}
        </Text>
        <Text variant="small" tone="muted">
          {summary.join(" · ") ||
            t("Callers appear here when they start calling.")}
        </Text>
      </Column>
      {callers.map((caller) => (
        <CallerRow
          key={caller.memberId}
          id={id}
          caller={caller}
          onMessage={() => onMessage(caller)}
        />
      ))}
      {unlisted > 0 && (
        <Text variant="small" tone="muted">
          {t(
            "And {unlisted} more. Anyone who raises a hand moves to the top.",
            { unlisted: formatCount(unlisted) },
          )}
        </Text>
      )}
    </Card>
  );
}

function CallerRow({
  id,
  caller,
  onMessage,
}: {
  id: string;
  caller: FloorCaller;
  onMessage: () => void;
}): ReactElement {
  const { memberId, displayName, state, isHandRaised, dialsPerHour } = caller;
  const work = [
    plural(caller.dials, "# dial", "# dials"),
    plural(caller.conversations, "# conversation", "# conversations"),
    ...(dialsPerHour
      ? [
          t("{dialsPerHour} dials an hour", {
            dialsPerHour: formatCount(dialsPerHour),
          }),
        ]
      : []),
  ];
  return (
    <Row role="group" aria-label={displayName}>
      <Avatar name={displayName} size={36} />
      <Column fill gap="xs">
        <Row wrap>
          <Text variant="strong" style={{ flexShrink: 1 }}>
            {displayName}
          </Text>
          <Badge {...stateBadges()[state]} />
          {isHandRaised && (
            <Badge label={t("Hand raised")} icon="help-circle" tone="caution" />
          )}
        </Row>
        <Text variant="small" tone="muted">
          {work.join(" · ")}
        </Text>
        {isHandRaised && (
          <Button
            compact
            variant="secondary"
            label={t("Lower hand")}
            aria-label={t("Lower hand: {displayName}", { displayName })}
            style={{ alignSelf: "flex-start" }}
            onPress={() =>
              api.floor.lowerHand.mutate({ id, memberId }).catch(toastError)
            }
          />
        )}
      </Column>
      <IconButton
        icon="message-square"
        label={t("Message {displayName}", { displayName })}
        onPress={onMessage}
      />
    </Row>
  );
}
