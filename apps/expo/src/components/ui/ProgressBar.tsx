// Progress as a bar, with an optional lighter second segment.
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { corner, palette } from "~/styles";
import type { ProgressProps } from "./progress";
import { percentOf, progressRole } from "./progress";

export function ProgressBar(
  props: ProgressProps & { height?: number },
): ReactElement {
  const {
    value,
    total,
    secondary = 0,
    color = palette.phone,
    height = 8,
  } = props;
  return (
    <View {...progressRole(props)} style={[styles.track, { height }]}>
      <View
        style={[
          styles.fill,
          styles.lighter,
          { width: `${percentOf(secondary, total)}%`, backgroundColor: color },
        ]}
      />
      <View
        style={[
          styles.fill,
          { width: `${percentOf(value, total)}%`, backgroundColor: color },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    overflow: "hidden",
    borderRadius: corner.pill,
    backgroundColor: palette.line,
  },
  fill: { position: "absolute", height: "100%", borderRadius: corner.pill },
  lighter: { opacity: 0.4 },
});
