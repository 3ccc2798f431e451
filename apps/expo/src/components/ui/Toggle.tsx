// A labelled switch. The whole row is the target.
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { corner, palette, space, TOUCH_SIZE } from "~/styles";
import { Column } from "./Column";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Toggle({
  label,
  hint,
  value,
  onChange,
  disabled,
}: ToggleProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Column fill gap="none">
        <Text variant="strong">{label}</Text>
        {hint ? (
          <Text variant="small" tone="muted">
            {hint}
          </Text>
        ) : null}
      </Column>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
  },
  track: {
    width: 50,
    padding: 3,
    borderRadius: corner.pill,
    backgroundColor: "rgba(255,255,255,0.24)",
  },
  on: { alignItems: "flex-end", backgroundColor: palette.good },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: corner.pill,
    backgroundColor: palette.text,
  },
});
