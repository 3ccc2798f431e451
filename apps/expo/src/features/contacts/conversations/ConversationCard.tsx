// One conversation with its note in place, and who follows it up.
import type { ReactElement } from "react";
import { useState } from "react";
import { router } from "expo-router";

import { formatPhone } from "@field/rules/platform/format-phone";
import { fullName } from "@field/rules/platform/name-case";
import {
  QUALITY_REASON_WORDS,
  SUPPORT_WORDS,
} from "@field/rules/platform/wording";
import { OUTCOME_WORDS } from "@field/validators/platform/outcomes";

import {
  Badge,
  Button,
  Card,
  Column,
  IconButton,
  Row,
  Sheet,
  Text,
} from "~/components/ui";
import { MemberPicker } from "~/features/team/assignments";
import { formatDateTime } from "~/lib/format";
import { palette } from "~/styles";
import { QualityBadge } from "../attempts";
import type { Conversation } from "./feed-types";
import { useFollowUp } from "./use-follow-up";

export function ConversationCard({
  conversation,
}: {
  conversation: Conversation;
}): ReactElement {
  const { id, notes, done, ownerId, ownerName, phone, precinct, support } =
    conversation;
  const { save, isSaving } = useFollowUp();
  const [isAssigning, setAssigning] = useState(false);
  const name = fullName(conversation);
  const needsLanguage = conversation.outcome === "other_language";
  const facts = [
    phone && formatPhone(phone),
    precinct && `Precinct ${precinct}`,
    support && SUPPORT_WORDS[support],
  ];
  return (
    <Card
      aria-label={name}
      accent={needsLanguage ? palette.caution : palette.good}
    >
      <Row>
        <Column fill gap="none">
          <Text variant="heading" level={2}>
            {name}
          </Text>
          <Text variant="small" tone="muted" selectable>
            {facts.filter(Boolean).join(" · ")}
          </Text>
        </Column>
        <IconButton
          icon="chevron-right"
          variant="plain"
          label={`Open ${name}`}
          onPress={() => router.push(`/voters/${conversation.voterId}`)}
        />
      </Row>
      {notes ? (
        <Text variant="large" selectable>
          “{notes}”
        </Text>
      ) : (
        <Text tone="muted">No note was left.</Text>
      )}
      <Row wrap>
        {needsLanguage ? (
          <Badge
            label={OUTCOME_WORDS.other_language}
            tone="caution"
            icon="globe"
          />
        ) : (
          <QualityBadge />
        )}
        {conversation.reasons.map((reason) => (
          <Badge key={reason} label={QUALITY_REASON_WORDS[reason]} />
        ))}
      </Row>
      <Row spread wrap>
        <Text variant="small" tone="muted">
          {conversation.channel === "phone" ? "Called by" : "Visited by"}{" "}
          {conversation.callerName} · {formatDateTime(conversation.capturedAt)}
        </Text>
        <Row wrap style={{ flexShrink: 1 }}>
          <Button
            compact
            variant="secondary"
            icon={ownerName ? "user" : "user-plus"}
            label={ownerName ?? "Assign"}
            aria-label={ownerName ? `Owner: ${ownerName}` : undefined}
            onPress={() => setAssigning(true)}
          />
          <Button
            compact
            variant="secondary"
            icon={done ? "rotate-ccw" : "check"}
            label={done ? "Reopen" : "Mark done"}
            busy={isSaving}
            onPress={() => save({ id, done: !done })}
          />
        </Row>
      </Row>
      <Sheet
        open={isAssigning}
        title="Who follows up?"
        subtitle={name}
        onClose={() => setAssigning(false)}
      >
        <MemberPicker
          single
          label="Owner"
          value={ownerId ? [ownerId] : []}
          onChange={(chosen) => {
            save({ id, ownerId: chosen[0] ?? null });
            setAssigning(false);
          }}
        />
      </Sheet>
    </Card>
  );
}
