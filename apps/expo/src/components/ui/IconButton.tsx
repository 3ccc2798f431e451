// A round button that shows only an icon. Its label is what screen readers say.
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { corner, palette, TOUCH_SIZE } from "~/styles";
import type { IconName } from "./Icon";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  /** `plain` has no fill; `active` is white, for a tool that is switched on. */
  variant?: "filled" | "plain" | "active";
  disabled?: boolean;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  variant = "filled",
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      {...props}
      aria-label={label}
      style={[styles.button, styles[variant]]}
    >
      <Icon
        name={icon}
        color={variant === "active" ? palette.onLight : palette.text}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.pill,
  },
  filled: {
    backgroundColor: palette.card,
    borderWidth: 1,
    borderColor: palette.line,
  },
  plain: {},
  active: { backgroundColor: palette.text },
});
