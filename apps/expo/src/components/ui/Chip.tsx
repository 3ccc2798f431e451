// A pill that can be chosen: white when it is, an outline when it is not.
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { corner, palette, space, TONE_COLORS, TOUCH_SIZE } from "~/styles";
import type { IconName } from "./Icon";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  onPress: () => unknown;
  /** Left out, the chip is a plain button. */
  selected?: boolean;
  /** `radio` where only one of a group can be chosen. */
  role?: "checkbox" | "radio";
  /** Makes the chip a button that opens options; `selected` then only sets its look. */
  expanded?: boolean;
  /** A count or key shown after the label. */
  detail?: string;
  icon?: IconName;
  disabled?: boolean;
  "aria-label"?: string;
  testID?: string;
}

export function Chip({
  label,
  selected,
  expanded,
  role = "checkbox",
  detail,
  icon,
  ...props
}: ChipProps): ReactElement {
  const tone = selected ? "onLight" : "default";
  const isChoice = selected !== undefined && expanded === undefined;
  return (
    <Touchable
      {...props}
      role={isChoice ? role : "button"}
      aria-checked={isChoice ? selected : undefined}
      aria-expanded={expanded}
      style={[
        styles.chip,
        expanded && styles.expanded,
        selected && styles.selected,
      ]}
    >
      {icon && <Icon name={icon} size={16} color={TONE_COLORS[tone]} />}
      <Text variant="smallStrong" tone={tone} style={styles.label}>
        {label}
      </Text>
      {detail ? (
        <Text variant="small" tone={selected ? "onLight" : "muted"}>
          {detail}
        </Text>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: palette.lineStrong,
  },
  expanded: { backgroundColor: palette.raised, borderColor: palette.text },
  selected: { backgroundColor: palette.text, borderColor: palette.text },
  label: { flexShrink: 1 },
});
