// What was just saved, with the ways to take it back.
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { t } from "@field/rules/platform/translate";

import { Button, Icon, Row, Text } from "~/components/ui";
import { corner, palette, space, TONE_COLORS } from "~/styles";
import { correct, undoLast } from "./session/finish-call";
import type { SittingStore } from "./session/sitting-store";
import { isQuality } from "./sitting/result";
import type { Sitting } from "./sitting/sitting";
import { lastCall } from "./sitting/steps";
import { callSummary } from "./sitting/wording";

interface LastResultProps {
  store: SittingStore;
  sitting: Sitting;
  now: number;
}

export function LastResult({
  store,
  sitting,
  now,
}: LastResultProps): ReactElement | null {
  const last = lastCall(sitting, now);
  if (!last) return null;
  return (
    <Row wrap style={styles.strip}>
      <Row role="status" aria-label={t("Last result")} style={styles.words}>
        <Icon
          name={last.draft.results.some(isQuality) ? "star" : "check"}
          size={16}
          color={TONE_COLORS.good}
        />
        <Text variant="small" style={styles.summary}>
          {callSummary(last)}
        </Text>
      </Row>
      <Row gap="xs" wrap>
        <Button
          variant="link"
          compact
          label={t("Undo")}
          onPress={() => undoLast(store)}
        />
        <Button
          variant="link"
          compact
          label={t("Correct")}
          onPress={() => correct(store, last)}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: {
    gap: 0,
    paddingLeft: 12,
    paddingRight: space.xs,
    borderRadius: corner.input,
    backgroundColor: palette.lineFaint,
  },
  words: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 160,
    paddingVertical: space.xs,
  },
  summary: { flexShrink: 1 },
});
