// Two panes side by side on a wide screen, and one under the other on a phone.
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "~/styles";
import { useIsWide } from "./use-is-wide";

interface TwoPaneProps {
  left: ReactNode;
  right: ReactNode;
  /** A fixed width for one pane; the other takes the rest. Equal by default. */
  leftWidth?: number;
  rightWidth?: number;
  /** Takes the remaining height, inside a screen that does not scroll. */
  fill?: boolean;
}

export function TwoPane({
  left,
  right,
  leftWidth,
  rightWidth,
  fill,
}: TwoPaneProps): ReactElement {
  const isWide = useIsWide();
  const sized = (width?: number) =>
    isWide && (width ? { width } : styles.share);
  return (
    <View style={[isWide ? styles.beside : styles.pane, fill && styles.share]}>
      <View style={[styles.pane, sized(leftWidth)]}>{left}</View>
      <View style={[styles.pane, sized(rightWidth)]}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: "row", gap: space.lg },
  pane: { gap: space.md },
  share: { flex: 1, minWidth: 0 },
});
