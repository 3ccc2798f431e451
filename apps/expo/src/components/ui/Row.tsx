// Children side by side, a spacing step apart.
import type { ReactElement } from "react";
import type { ViewProps } from "react-native";
import { StyleSheet, View } from "react-native";

import { space } from "~/styles";

interface RowProps extends ViewProps {
  gap?: keyof typeof space;
  wrap?: boolean;
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
}

export function Row({
  gap = "sm",
  wrap,
  spread,
  style,
  ...props
}: RowProps): ReactElement {
  return (
    <View
      {...props}
      style={[
        styles.row,
        { gap: space[gap] },
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" },
  spread: { justifyContent: "space-between" },
});
