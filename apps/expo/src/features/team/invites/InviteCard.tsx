// An invite's code, what it grants, and how well it has worked.
import type { ReactElement } from "react";

import { spacedCode } from "@field/rules/team/invite-code";
import { ROLE_WORDS } from "@field/rules/team/roles";

import { Badge, Card, Column, Icon, Row, Stat, Text } from "~/components/ui";
import { formatCount, formatDate } from "~/lib/format";
import { palette } from "~/styles";
import type { ListedInvite } from "../members/team-data";
import {
  describeWork,
  formatSeconds,
  STATUS_WORDS,
} from "../members/team-words";

export function InviteCard({
  invite,
  onPress,
}: {
  invite: ListedInvite;
  onPress?: () => void;
}): ReactElement {
  const { status, role, joined, maxUses, medianSeconds } = invite;
  const isOpen = status === "open";
  const lacksWork = isOpen && role === "volunteer" && invite.work.length === 0;
  return (
    <Card onPress={onPress} testID="invite">
      <Column gap="xs">
        <Row spread>
          <Row wrap style={{ flex: 1 }}>
            <Text variant="heading">{spacedCode(invite.code)}</Text>
            <Badge
              label={ROLE_WORDS[role]}
              tone={role === "volunteer" ? "muted" : "caution"}
            />
            {!isOpen && <Badge label={STATUS_WORDS[status]} />}
          </Row>
          {isOpen && <Icon name="chevron-right" color={palette.muted} />}
        </Row>
        <Text variant="small" tone="muted">
          {invite.shiftName && `${invite.shiftName} · `}
          {role === "volunteer" ? describeWork(invite) : "For one person"}
          {isOpen && ` · Until ${formatDate(invite.expiresAt)}`}
        </Text>
        {lacksWork && (
          <Text variant="small" tone="caution">
            Newcomers would have no work yet.
          </Text>
        )}
      </Column>
      {role === "volunteer" && (
        <Row wrap gap="md">
          <Stat value={joined} label={`of ${formatCount(maxUses)} joined`} />
          <Stat value={invite.started} label="started work" />
          <Stat value={invite.cameBack} label="came back" />
        </Row>
      )}
      {role === "volunteer" && medianSeconds !== null && (
        <Text variant="small" tone="muted">
          Median time to join: {formatSeconds(medianSeconds)}
        </Text>
      )}
    </Card>
  );
}
