// The base of everything that can be tapped: shows the press, and answers Space on a keyboard.
import type { KeyboardEvent, ReactElement } from "react";
import type { PressableProps, StyleProp, ViewStyle } from "react-native";
import { Pressable, StyleSheet } from "react-native";

import { usePress } from "./use-press";

interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  onPress?: () => unknown;
  /** A double tap presses it once. */
  once?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({
  role = "button",
  disabled,
  onPress,
  once,
  style,
  ...props
}: TouchableProps): ReactElement {
  const press = usePress(onPress, once);
  // react-native-web handles Space for buttons only.
  const keyboard = role !== "button" && {
    onKeyDown: (event: KeyboardEvent) => {
      if (event.key !== " " || disabled) return;
      event.preventDefault();
      onPress?.();
    },
  };
  return (
    <Pressable
      {...props}
      {...keyboard}
      role={role}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
