// Children one under another, a spacing step apart.
import type { ReactElement } from "react";
import type { ViewProps } from "react-native";
import { StyleSheet, View } from "react-native";

import { space } from "~/styles";

interface ColumnProps extends ViewProps {
  gap?: keyof typeof space | "none";
  /** Takes the room left in its row or column. */
  fill?: boolean;
}

export function Column({
  gap = "md",
  fill,
  style,
  ...props
}: ColumnProps): ReactElement {
  return (
    <View
      {...props}
      style={[
        gap !== "none" && { gap: space[gap] },
        fill && styles.fill,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, minWidth: 0 } });
