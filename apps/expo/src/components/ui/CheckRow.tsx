// A checkbox or radio button with its label. The whole row is the target.
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { corner, palette, space, TOUCH_SIZE } from "~/styles";
import { Column } from "./Column";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface CheckRowProps {
  label: string;
  hint?: string;
  /** A count shown at the end of the row. */
  detail?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  role?: "checkbox" | "radio";
  disabled?: boolean;
}

export function CheckRow({
  label,
  hint,
  detail,
  checked,
  onChange,
  role = "checkbox",
  disabled,
}: CheckRowProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={styles.row}
    >
      <View
        style={[
          styles.box,
          role === "radio" && styles.round,
          checked && styles.checked,
        ]}
      >
        {checked && <Icon name="check" size={16} color={palette.onLight} />}
      </View>
      <Column fill gap="none">
        <Text>{label}</Text>
        {hint ? (
          <Text variant="small" tone="muted">
            {hint}
          </Text>
        ) : null}
      </Column>
      {detail ? (
        <Text variant="smallStrong" tone="muted">
          {detail}
        </Text>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingVertical: space.xs,
  },
  box: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: palette.muted,
  },
  round: { borderRadius: corner.pill },
  checked: { backgroundColor: palette.text, borderColor: palette.text },
});
