// All text in the app: a variant sets the type, a tone the colour.
import type { ReactElement } from "react";
import type { TextProps as NativeTextProps } from "react-native";
import { Text as NativeText, StyleSheet } from "react-native";

import type { Tone } from "~/styles";
import { textSize, TONE_COLORS, typeface } from "~/styles";

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  tone?: Tone;
  center?: boolean;
  /** Marks the text as a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
}

export function Text({
  variant = "body",
  tone = "default",
  center,
  level,
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      {...(level && { role: "heading", "aria-level": level })}
      {...props}
      style={[
        variants[variant],
        { color: TONE_COLORS[tone] },
        center && styles.center,
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create({
  title: { ...typeface.display, ...textSize(32, 38) },
  heading: { ...typeface.heading, ...textSize(22, 28) },
  large: { ...typeface.body, ...textSize(18, 27) },
  body: { ...typeface.body, ...textSize(16, 23) },
  strong: { ...typeface.strong, ...textSize(16, 23) },
  small: { ...typeface.body, ...textSize(14, 20) },
  smallStrong: { ...typeface.strong, ...textSize(14, 20) },
  caption: { ...typeface.strong, ...textSize(12, 16) },
});

const styles = StyleSheet.create({ center: { textAlign: "center" } });
