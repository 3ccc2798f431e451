// A pill button. One white primary per screen; the rest are outlines.
import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { ActivityIndicator, StyleSheet } from "react-native";

import { corner, palette, space, TONE_COLORS, TOUCH_SIZE } from "~/styles";
import type { IconName } from "./Icon";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const LABEL_TONES = {
  primary: "onLight",
  secondary: "default",
  danger: "error",
  link: "link",
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof LABEL_TONES;
  icon?: IconName;
  /** Shorter, for headers, cards and rows. */
  compact?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  /** A fuller name for screen readers, where several buttons share a label. */
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  compact,
  busy,
  style,
  ...props
}: ButtonProps): ReactElement {
  const tone = LABEL_TONES[variant];
  return (
    <Touchable
      {...props}
      once
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[styles.button, compact && styles.compact, styles[variant], style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={TONE_COLORS[tone]} />
      ) : (
        icon && <Icon name={icon} size={18} color={TONE_COLORS[tone]} />
      )}
      <Text
        variant={compact ? "smallStrong" : "strong"}
        tone={tone}
        center
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: corner.pill,
  },
  compact: { minHeight: TOUCH_SIZE, paddingHorizontal: space.md },
  label: { flexShrink: 1 },
  primary: { backgroundColor: palette.text },
  secondary: { borderWidth: 1, borderColor: palette.lineStrong },
  danger: { borderWidth: 1, borderColor: `${palette.error}80` },
  link: { minHeight: TOUCH_SIZE, paddingHorizontal: space.sm },
});
