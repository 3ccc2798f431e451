// One choice among a few, all in view.
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { palette, space, TOUCH_SIZE } from "~/styles";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
}

interface PillSwitchProps<Value> {
  /** The group's name for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function PillSwitch<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: PillSwitchProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <Text
              variant="smallStrong"
              tone={chosen ? "onLight" : "default"}
              center
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: 2,
    borderRadius: 25,
    borderWidth: 1,
    borderColor: palette.lineStrong,
  },
  segment: {
    flexGrow: 1,
    minHeight: TOUCH_SIZE,
    justifyContent: "center",
    paddingHorizontal: space.sm + space.xs,
    borderRadius: TOUCH_SIZE / 2,
  },
  chosen: { backgroundColor: palette.text },
});
