// Today's quality conversations, newest first. Only an admin is sent the voter and the notes.
import type { ReactElement } from "react";

import { t } from "@field/rules/platform/translate";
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
    support && t(SUPPORT_WORDS[support]!),
    ...qualityReasons.map((reason) => t(QUALITY_REASON_WORDS[reason])),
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
    <Card aria-label={t("Quality conversations")}>
      <Text variant="heading" level={2}>
        {t("Quality conversations")}
      </Text>
      {conversations.length === 0 && (
        <Text variant="small" tone="muted">
          {t("They appear here as callers log them.")}
        </Text>
      )}
      {conversations.map((each) => (
        <Column key={each.id} gap="none">
          <Text variant="smallStrong">
            {each.voterName
              ? t("{callerName} with {voterName}", {
                  callerName: each.callerName,
                  voterName: each.voterName,
                })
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
