import type { ReactElement } from "react";
import type { ViewProps } from "react-native";
import { StyleSheet, View } from "react-native";

import { corner, palette, space } from "~/styles";

/** A dark surface for controls and notes over a map, so that they read on the day style too. */
export function MapPanel({
  pill,
  style,
  ...props
}: ViewProps & { pill?: boolean }): ReactElement {
  return <View {...props} style={[styles.panel, pill && styles.pill, style]} />;
}

const styles = StyleSheet.create({
  panel: {
    maxWidth: "100%",
    paddingHorizontal: 12,
    paddingVertical: space.sm,
    borderRadius: corner.input,
    borderWidth: 1,
    borderColor: palette.lineStrong,
    backgroundColor: palette.page,
  },
  pill: { paddingHorizontal: 2, paddingVertical: 2, borderRadius: corner.pill },
});
