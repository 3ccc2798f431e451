// A short status or kind, in a tinted pill. The words carry the meaning, not the colour.
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Tone } from "~/styles";
import { corner, palette, space, tint, TONE_COLORS } from "~/styles";
import type { IconName } from "./Icon";
import { Icon } from "./Icon";
import { Text } from "./Text";

interface BadgeProps {
  label: string;
  tone?: Exclude<Tone, "onLight">;
  /** An accent colour in place of a tone. */
  color?: string;
  icon?: IconName;
}

export function Badge({
  label,
  tone = "muted",
  color = TONE_COLORS[tone],
  icon,
}: BadgeProps): ReactElement {
  return (
    <View style={styles.line}>
      <View
        style={[
          styles.badge,
          { backgroundColor: tint(color), borderColor: `${color}80` },
        ]}
      >
        {icon && <Icon name={icon} size={12} color={palette.text} />}
        <Text variant="caption" style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the pill as wide as its words, in a row or a column.
  line: { flexDirection: "row", maxWidth: "100%" },
  badge: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: corner.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
