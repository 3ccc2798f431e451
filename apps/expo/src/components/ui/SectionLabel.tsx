// Small spaced capitals that head a group.
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Text } from "./Text";

export function SectionLabel({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <Text variant="caption" tone="muted" level={2} style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { letterSpacing: 1.2, textTransform: "uppercase" },
});
