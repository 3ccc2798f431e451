// The frame of one of Join's three steps.
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { t } from "@field/rules/platform/translate";

import { LanguageSwitch } from "~/components/LanguageSwitch";
import {
  BackButton,
  Column,
  Row,
  Screen,
  ScreenTitle,
  Text,
} from "~/components/ui";
import { corner, palette, space, TOUCH_SIZE } from "~/styles";

const STEPS = [1, 2, 3];

interface JoinStepProps {
  step: 1 | 2 | 3;
  title: string;
  emphasis: string;
  message: string;
  /** Left out, Back leaves Join. The last step has no way back. */
  onBack?: () => void;
  children: ReactNode;
}

export function JoinStep({
  step,
  title,
  emphasis,
  message,
  onBack,
  children,
}: JoinStepProps): ReactElement {
  return (
    <Screen gradient width="narrow">
      <Row wrap gap="md" style={styles.top}>
        {step < 3 && <BackButton onPress={onBack} />}
        <Row gap="xs" style={styles.fill}>
          {STEPS.map((each) => (
            <View
              key={each}
              style={[styles.mark, each <= step && styles.reached]}
            />
          ))}
        </Row>
        <Text variant="small" tone="muted">
          {t("Step {step} of 3", { step })}
        </Text>
        <LanguageSwitch />
      </Row>
      <Column gap="sm" style={styles.heading}>
        <ScreenTitle title={title} emphasis={emphasis} />
        <Text variant="large" tone="muted">
          {message}
        </Text>
      </Column>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { minHeight: TOUCH_SIZE },
  fill: { flex: 1, minWidth: TOUCH_SIZE },
  mark: {
    flex: 1,
    height: 3,
    borderRadius: corner.pill,
    backgroundColor: palette.lineStrong,
  },
  reached: { backgroundColor: palette.text },
  heading: { marginTop: space.md, marginBottom: space.sm },
});
