// The four common outcomes, a tap each.
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { t } from "@field/rules/platform/translate";
import {
  OUTCOME_WORDS,
  PHONE_CHOICES,
} from "@field/validators/platform/outcomes";

import { Icon, Row, Text, Touchable, useIsWide } from "~/components/ui";
import { isComputer } from "~/platform/shortcuts";
import { corner, palette, space, TONE_COLORS } from "~/styles";
import type { CallView } from "../call-view";

/** Most dials reach nobody, so the misses come first. */
export const COMMON_OUTCOMES = PHONE_CHOICES.filter(
  (choice) => "icon" in choice,
);

export function OutcomeTiles({
  view: { result, edit },
}: {
  view: CallView;
}): ReactElement {
  const showsKeys = useIsWide() && isComputer();
  return (
    <Row role="radiogroup" aria-label={t("Outcome")} wrap style={styles.tiles}>
      {COMMON_OUTCOMES.map(({ outcome, icon }, position) => {
        const isChosen = outcome === result.outcome;
        const tone = isChosen ? "onLight" : "default";
        return (
          <Touchable
            key={outcome}
            role="radio"
            aria-checked={isChosen}
            onPress={() => edit({ outcome })}
            style={[styles.tile, isChosen && styles.chosen]}
          >
            <Icon name={icon} color={TONE_COLORS[tone]} />
            <Text variant="caption" tone={tone} center>
              {t(OUTCOME_WORDS[outcome])}
            </Text>
            {showsKeys && (
              <Text
                aria-hidden
                variant="caption"
                tone={isChosen ? tone : "muted"}
                style={styles.key}
              >
                {position + 1}
              </Text>
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: 6, alignItems: "stretch" },
  tile: {
    flexGrow: 1,
    minWidth: 68,
    minHeight: 60,
    maxWidth: "100%",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    padding: 6,
    borderRadius: corner.input,
    borderWidth: 1,
    borderColor: palette.lineStrong,
    backgroundColor: palette.lineFaint,
  },
  chosen: { backgroundColor: palette.text, borderColor: palette.text },
  key: { position: "absolute", top: space.xs, right: 7 },
});
