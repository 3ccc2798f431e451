// A group of chips that wraps, or scrolls sideways.
import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Row } from "./Row";

interface ChipRowProps {
  children: ReactNode;
  /** The group's name for screen readers. */
  label?: string;
  scroll?: boolean;
}

export function ChipRow({
  children,
  label,
  scroll,
}: ChipRowProps): ReactElement {
  const row = (
    <Row role="group" aria-label={label} wrap={!scroll}>
      {children}
    </Row>
  );
  if (!scroll) return row;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {row}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ scroller: { flexGrow: 0, flexShrink: 0 } });
