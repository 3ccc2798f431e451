// One earlier call or knock in a voter's history. A quality conversation stands out.
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { t } from "@field/rules/platform/translate";
import {
  QUALITY_REASON_WORDS,
  SUPPORT_WORDS,
} from "@field/rules/platform/wording";
import type { Channel, QualityReason } from "@field/validators/platform/enums";
import type { Outcome } from "@field/validators/platform/outcomes";
import { OUTCOME_WORDS } from "@field/validators/platform/outcomes";

import { Icon, Row, Text } from "~/components/ui";
import { formatAgo } from "~/lib/format";
import { corner, palette, space } from "~/styles";
import { QualityBadge } from "./QualityBadge";

export interface Contact {
  channel: Channel;
  outcome: Outcome;
  capturedAt: string;
  memberName?: string | null;
  support?: number | null;
  quality?: boolean;
  qualityReasons?: QualityReason[];
  notes?: string | null;
  answers?: { question: string; answer: string }[];
}

const joined = (...parts: (string | null | undefined)[]) =>
  parts.filter(Boolean).join(" · ");

export function ContactRow({ contact }: { contact: Contact }): ReactElement {
  const { channel, outcome, support, quality, notes } = contact;
  const reasons = contact.qualityReasons?.map((reason) =>
    t(QUALITY_REASON_WORDS[reason]),
  );
  return (
    <View style={[styles.row, quality && styles.quality]}>
      {quality && <QualityBadge />}
      <Row wrap gap="xs">
        <Icon
          name={channel === "phone" ? "phone" : "home"}
          size={14}
          color={palette.muted}
        />
        <Text variant="smallStrong" style={styles.summary}>
          {joined(
            t(OUTCOME_WORDS[outcome]),
            support ? t(SUPPORT_WORDS[support]!) : null,
          )}
        </Text>
        <Text variant="small" tone="muted">
          {joined(
            channel === "phone" ? t("By phone") : t("At the door"),
            formatAgo(contact.capturedAt),
            contact.memberName,
          )}
        </Text>
      </Row>
      {notes ? <Text variant="small">“{notes}”</Text> : null}
      {reasons?.length ? (
        <Text variant="small" tone="good">
          {joined(...reasons)}
        </Text>
      ) : null}
      {contact.answers?.map(({ question, answer }) => (
        <Text key={question} variant="small" tone="muted">
          {question} <Text variant="smallStrong">{answer}</Text>
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs },
  summary: { marginHorizontal: space.xs },
  quality: {
    padding: 12,
    borderRadius: corner.input,
    borderWidth: 1,
    borderColor: palette.good,
  },
});
