// Who is calling at this moment.
import type { ReactElement } from "react";
import { useState } from "react";
import { router } from "expo-router";

import type { ActiveCaller } from "@field/validators/phone/banks";

import { Avatar, Button, Card, Column, Icon, Row, Text } from "~/components/ui";
import { formatAgo, formatCount } from "~/lib/format";
import { TONE_COLORS } from "~/styles";

const CALLERS_SHOWN = 4;

interface CallersCardProps {
  id: string;
  callers: ActiveCaller[];
  /** Left out once the phone bank is closed. */
  onAssign?: () => void;
}

export function CallersCard({
  id,
  callers,
  onAssign,
}: CallersCardProps): ReactElement {
  const [limit, setLimit] = useState(CALLERS_SHOWN);
  return (
    <Card aria-label="Calling now" style={{ flexGrow: 1 }}>
      <Row spread wrap>
        <Text variant="heading" level={2}>
          Calling now
        </Text>
        {onAssign && (
          <Button
            compact
            variant="secondary"
            icon="user-plus"
            label="Assign"
            aria-label="Assign callers"
            onPress={onAssign}
          />
        )}
      </Row>
      {callers.length === 0 && (
        <Text variant="small" tone="muted">
          Nobody is calling at the moment.
        </Text>
      )}
      {callers
        .slice(0, limit)
        .map(({ memberId, displayName, onCall, lastSeenAt }) => (
          <Row key={memberId}>
            <Avatar name={displayName} size={36} />
            <Column fill gap="none">
              <Text variant="smallStrong">{displayName}</Text>
              <Text variant="small" tone={onCall ? "good" : "muted"}>
                {onCall ? "On a call" : `Active ${formatAgo(lastSeenAt)}`}
              </Text>
            </Column>
            {onCall && (
              <Icon name="phone-call" size={16} color={TONE_COLORS.good} />
            )}
          </Row>
        ))}
      {callers.length > limit && (
        <Button
          compact
          variant="link"
          label={`${formatCount(callers.length - limit)} more`}
          onPress={() => setLimit(limit * 5)}
        />
      )}
      <Button
        compact
        variant="secondary"
        icon="radio"
        label="Open the floor"
        onPress={() => router.push(`/floor/${id}`)}
      />
    </Card>
  );
}
