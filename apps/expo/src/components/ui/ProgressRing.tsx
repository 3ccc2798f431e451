// Progress as a ring around its percentage.
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Circle, Svg } from "~/platform/svg";
import { palette } from "~/styles";
import type { ProgressProps } from "./progress";
import { percentOf, progressRole } from "./progress";
import { Text } from "./Text";

const STROKE = 6;

export function ProgressRing({
  size = 64,
  ...props
}: ProgressProps & { size?: number }): ReactElement {
  const { value, total, secondary = 0, color = palette.phone } = props;
  const radius = (size - STROKE) / 2;
  const length = 2 * Math.PI * radius;
  const ring = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    strokeWidth: STROKE,
    fill: "none",
  };
  const arc = (count: number, opacity: number) =>
    count > 0 && (
      <Circle
        {...ring}
        stroke={color}
        strokeOpacity={opacity}
        strokeLinecap="round"
        strokeDasharray={`${(length * percentOf(count, total)) / 100},${length}`}
      />
    );
  return (
    <View
      {...progressRole(props)}
      style={[styles.frame, { minWidth: size, height: size }]}
    >
      <View style={styles.fromTop}>
        <Svg width={size} height={size}>
          <Circle {...ring} stroke={palette.line} />
          {arc(secondary, 0.4)}
          {arc(value, 1)}
        </Svg>
      </View>
      <Text
        variant="smallStrong"
        allowFontScaling={false}
        style={{ fontSize: size * 0.22 }}
      >
        {Math.floor(percentOf(value, total))}%
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center" },
  fromTop: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
