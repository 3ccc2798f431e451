// A raised surface. `accent` adds a left stripe, and `onPress` makes the whole card a button.
import type { ReactElement, ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { StyleSheet, View } from "react-native";

import { corner, palette, space } from "~/styles";
import { Touchable } from "./Touchable";

interface CardProps {
  children: ReactNode;
  accent?: string;
  /** A pressable card must hold no other control. */
  onPress?: () => unknown;
  selected?: boolean;
  /** Holds `ListRow`s, which bring their own spacing. */
  rows?: boolean;
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({
  children,
  accent,
  onPress,
  selected,
  rows,
  style,
  ...props
}: CardProps): ReactElement {
  const look = [
    styles.card,
    accent ? styles.striped : null,
    selected && styles.selected,
    rows && styles.rows,
    style,
  ];
  const content = (
    <>
      {accent ? (
        <View style={[styles.stripe, { backgroundColor: accent }]} />
      ) : null}
      {children}
    </>
  );
  return onPress ? (
    <Touchable {...props} onPress={onPress} style={look}>
      {content}
    </Touchable>
  ) : (
    <View
      {...props}
      role={props["aria-label"] ? "group" : undefined}
      style={look}
    >
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 12,
    padding: space.md,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: palette.lineFaint,
    backgroundColor: palette.card,
  },
  rows: { gap: 0, paddingVertical: space.xs },
  striped: { paddingLeft: space.md + space.xs },
  selected: { borderColor: palette.text },
  stripe: {
    position: "absolute",
    left: 0,
    top: space.md,
    bottom: space.md,
    width: 3,
    borderTopRightRadius: 3,
    borderBottomRightRadius: 3,
  },
});
