// Each of today's callers, with what they are doing and how fast.
import type { ReactElement } from "react";

import { counted } from "@field/rules/platform/wording";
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

const STATE_BADGES = {
  calling: { label: "Calling", icon: "phone-call", tone: "good" },
  wrapping_up: { label: "Wrapping up", icon: "edit-3", tone: "link" },
  idle: { label: "Idle", icon: "clock", tone: "default" },
  offline: { label: "Offline", icon: "wifi-off", tone: "muted" },
} as const;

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
      ? `${formatCount(states[state])} ${STATE_BADGES[state].label.toLowerCase()}`
      : [],
  );
  const unlisted =
    Object.values(states).reduce((all, each) => all + each, 0) - callers.length;
  return (
    <Card aria-label="Callers">
      <Column gap="none">
        <Text variant="heading" level={2}>
          Callers
        </Text>
        <Text variant="small" tone="muted">
          {summary.join(" · ") ||
            "Callers appear here when they start calling."}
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
          {`And ${formatCount(unlisted)} more. Anyone who raises a hand moves to the top.`}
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
    counted(caller.dials, "dial"),
    counted(caller.conversations, "conversation"),
    ...(dialsPerHour ? [`${formatCount(dialsPerHour)} dials an hour`] : []),
  ];
  return (
    <Row role="group" aria-label={displayName}>
      <Avatar name={displayName} size={36} />
      <Column fill gap="xs">
        <Row wrap>
          <Text variant="strong" style={{ flexShrink: 1 }}>
            {displayName}
          </Text>
          <Badge {...STATE_BADGES[state]} />
          {isHandRaised && (
            <Badge label="Hand raised" icon="help-circle" tone="caution" />
          )}
        </Row>
        <Text variant="small" tone="muted">
          {work.join(" · ")}
        </Text>
        {isHandRaised && (
          <Button
            compact
            variant="secondary"
            label="Lower hand"
            aria-label={`Lower hand: ${displayName}`}
            style={{ alignSelf: "flex-start" }}
            onPress={() =>
              api.floor.lowerHand.mutate({ id, memberId }).catch(toastError)
            }
          />
        )}
      </Column>
      <IconButton
        icon="message-square"
        label={`Message ${displayName}`}
        onPress={onMessage}
      />
    </Row>
  );
}
