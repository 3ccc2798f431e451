// One of the caller's own calls, with the two ways to come back to it.
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { formatPhone } from "@field/rules/platform/format-phone";
import { t } from "@field/rules/platform/translate";

import { Button, Column, Row, Text } from "~/components/ui";
import { QualityBadge } from "~/features/contacts/attempts";
import { formatAgo } from "~/lib/format";
import { palette, space } from "~/styles";
import { madeAt } from "./sitting/recent-calls";
import { isQuality } from "./sitting/result";
import type { LoggedCall } from "./sitting/sitting";
import { callSummary } from "./sitting/wording";

interface RecentCallRowProps {
  call: LoggedCall;
  onRingBack: () => unknown;
  onCorrect: () => unknown;
}

export function RecentCallRow({
  call,
  onRingBack,
  onCorrect,
}: RecentCallRowProps): ReactElement {
  const summary = callSummary(call);
  return (
    <Row wrap role="group" aria-label={summary} style={styles.row}>
      <Column gap="xs" style={styles.words}>
        <Text variant="strong">{summary}</Text>
        <Text variant="small" tone="muted">
          {formatPhone(call.phone)} · {formatAgo(madeAt(call))}
        </Text>
        {call.draft.results.some(isQuality) && <QualityBadge />}
      </Column>
      <Row wrap style={styles.actions}>
        <Button
          variant="secondary"
          compact
          icon="phone-incoming"
          label={t("They called back")}
          onPress={onRingBack}
        />
        <Button
          variant="link"
          compact
          label={t("Correct")}
          onPress={onCorrect}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: space.md, borderTopWidth: 1, borderColor: palette.line },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 220 },
  actions: { maxWidth: "100%" },
});
