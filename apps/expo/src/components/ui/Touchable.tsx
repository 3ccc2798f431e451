// The base of everything that can be tapped: shows the press, and answers Space on a keyboard.
import type { KeyboardEvent, ReactElement } from "react";
import type { PressableProps, StyleProp, ViewStyle } from "react-native";
import { Pressable, StyleSheet } from "react-native";

interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({
  role = "button",
  disabled,
  onPress,
  style,
  ...props
}: TouchableProps): ReactElement {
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
      onPress={() => onPress?.()}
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
