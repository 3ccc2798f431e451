// One follow-up: what was asked, the volunteer's note, and the ways to finish it.
import type { ReactElement } from "react";
import { router } from "expo-router";

import { formatPhone } from "@field/rules/platform/format-phone";
import { addressCase, fullName } from "@field/rules/platform/name-case";
import { fromServer, t } from "@field/rules/platform/translate";
import {
  QUALITY_REASON_WORDS,
  SUPPORT_WORDS,
} from "@field/rules/platform/wording";

import {
  Badge,
  Button,
  Card,
  Column,
  IconButton,
  Row,
  Text,
} from "~/components/ui";
import { formatDateTime } from "~/lib/format";
import { useMember } from "~/lib/session";
import { palette } from "~/styles";
import { QualityBadge } from "../attempts";
import { dueWords } from "./due-dates";
import { FollowUpActions } from "./FollowUpActions";
import { OwnerAndDate } from "./OwnerAndDate";
import type { FollowUp } from "./use-follow-up";
import { useFollowUp } from "./use-follow-up";

const ACCENTS = {
  answer: palette.phone,
  quality: palette.good,
  outcome: palette.caution,
};

export function FollowUpCard({
  followUp,
}: {
  followUp: FollowUp;
}): ReactElement {
  const { id, title, source, notes, done, phone, precinct, support } = followUp;
  const { save, isSaving } = useFollowUp();
  const isAdmin = useMember().role === "admin";
  const name = fullName(followUp);
  const facts = [
    phone && formatPhone(phone),
    addressCase(followUp.address),
    precinct && t("Precinct {precinct}", { precinct }),
    support && t(SUPPORT_WORDS[support]!),
  ];
  return (
    <Card aria-label={name} accent={ACCENTS[source]}>
      <Row>
        <Column fill gap="none">
          <Text variant="heading" level={2}>
            {name}
          </Text>
          <Text variant="small" tone="muted" selectable>
            {facts.filter(Boolean).join(" · ")}
          </Text>
        </Column>
        {isAdmin && (
          <IconButton
            icon="chevron-right"
            variant="plain"
            label={t("Open {name}", { name })}
            onPress={() => router.push(`/voters/${followUp.voterId}`)}
          />
        )}
      </Row>
      <Row wrap>
        {source === "quality" ? (
          <>
            <QualityBadge />
            {followUp.reasons.map((reason) => (
              <Badge key={reason} label={t(QUALITY_REASON_WORDS[reason])} />
            ))}
          </>
        ) : (
          <Badge
            label={fromServer(title)}
            tone={source === "answer" ? "default" : "caution"}
            icon="flag"
          />
        )}
        {followUp.isBlocked && (
          <Badge label={t("Do not call")} tone="error" icon="slash" />
        )}
      </Row>
      {notes !== "" && (
        <Text variant="large" selectable>
          “{notes}”
        </Text>
      )}
      <Text variant="small" tone="muted">
        {followUp.channel === "phone"
          ? t("Called by {callerName}", { callerName: followUp.callerName })
          : t("Visited by {callerName}", {
              callerName: followUp.callerName,
            })}{" "}
        · {formatDateTime(followUp.capturedAt)}
      </Text>
      {!isAdmin && <Text variant="smallStrong">{dueWords(followUp)}</Text>}
      <Row wrap>
        {isAdmin && <OwnerAndDate followUp={followUp} />}
        {!done && <FollowUpActions followUp={followUp} />}
        <Button
          compact
          variant="secondary"
          icon={done ? "rotate-ccw" : "check"}
          label={done ? t("Reopen") : t("Mark done")}
          busy={isSaving}
          onPress={() => save({ id, done: !done })}
        />
      </Row>
    </Card>
  );
}
