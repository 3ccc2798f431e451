// Today's quality conversations, newest first. Only an admin is sent the voter and the notes.
import type { ReactElement } from "react";

import {
  QUALITY_REASON_WORDS,
  SUPPORT_WORDS,
} from "@field/rules/platform/wording";

import { Card, Column, Text } from "~/components/ui";
import type { RouterOutputs } from "~/lib/api";
import { formatTime } from "~/lib/format";

type Conversation =
  RouterOutputs["floor"]["get"]["qualityConversations"][number] & {
    voterName?: string;
    notes?: string;
  };

function factsOf({
  capturedAt,
  support,
  qualityReasons,
}: Conversation): string {
  return [
    formatTime(capturedAt),
    support && SUPPORT_WORDS[support],
    ...qualityReasons.map((reason) => QUALITY_REASON_WORDS[reason]),
  ]
    .filter(Boolean)
    .join(" · ");
}

export function QualityFeed({
  conversations,
}: {
  conversations: Conversation[];
}): ReactElement {
  return (
    <Card aria-label="Quality conversations">
      <Text variant="heading" level={2}>
        Quality conversations
      </Text>
      {conversations.length === 0 && (
        <Text variant="small" tone="muted">
          They appear here as callers log them.
        </Text>
      )}
      {conversations.map((each) => (
        <Column key={each.id} gap="none">
          <Text variant="smallStrong">
            {each.voterName
              ? `${each.callerName} with ${each.voterName}`
              : each.callerName}
          </Text>
          <Text variant="small" tone="muted">
            {factsOf(each)}
          </Text>
          {each.notes ? (
            <Text variant="small" numberOfLines={4}>
              {each.notes}
            </Text>
          ) : null}
        </Column>
      ))}
    </Card>
  );
}
