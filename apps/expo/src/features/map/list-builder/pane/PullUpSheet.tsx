import type { ReactElement, ReactNode } from "react";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Column, Icon, Touchable, useReducedMotion } from "~/components/ui";
import { SLIDE_MS } from "~/platform/sheets/sheet-motion";
import { SlidingDrawer } from "~/platform/sheets/SlidingDrawer";
import { palette, space, TOUCH_SIZE } from "~/styles";

export interface PullUpSheetProps {
  behind: ReactNode;
  /** Always in view. Dragging it raises and lowers the sheet. */
  header: ReactNode;
  /** Mounted only while the sheet is raised. */
  children: ReactNode;
  raised: boolean;
  onRaise: (raised: boolean) => void;
}

/** How much of what is behind stays in view above the raised sheet. */
const LEFT_UNCOVERED = 0.18;

/** A sheet that, unlike the kit's, leaves the map behind it usable. */
export function PullUpSheet({
  behind,
  header,
  children,
  raised,
  onRaise,
}: PullUpSheetProps): ReactElement {
  const [room, setRoom] = useState(0);
  const [headerHeight, setHeaderHeight] = useState(0);
  const duration = useReducedMotion() ? 0 : SLIDE_MS;
  const fullLift = Math.max(0, room * (1 - LEFT_UNCOVERED) - headerHeight);

  const grip = (
    <View
      style={styles.header}
      onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
    >
      {header}
      <Touchable
        aria-label={raised ? "Hide details" : "Show details"}
        aria-expanded={raised}
        onPress={() => onRaise(!raised)}
        style={styles.handle}
      >
        <Icon
          name={raised ? "chevron-down" : "chevron-up"}
          color={palette.muted}
        />
      </Touchable>
    </View>
  );
  return (
    <View
      style={styles.frame}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
    >
      <View style={[styles.frame, { marginBottom: headerHeight - space.md }]}>
        {behind}
      </View>
      <View style={styles.sheet}>
        <SlidingDrawer
          grip={grip}
          height={raised ? fullLift : 0}
          fullHeight={fullLift}
          duration={duration}
          onSwipe={onRaise}
        >
          {raised && (
            <Column style={[styles.details, { height: fullLift }]}>
              {children}
            </Column>
          )}
        </SlidingDrawer>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  sheet: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    borderTopLeftRadius: space.md,
    borderTopRightRadius: space.md,
    borderTopWidth: 1,
    borderColor: palette.lineStrong,
    backgroundColor: palette.page,
  },
  header: {
    // In a browser, selecting text would end the drag.
    userSelect: "none",
    paddingHorizontal: space.md,
    paddingTop: space.lg,
    paddingBottom: 12,
  },
  handle: {
    position: "absolute",
    top: 0,
    alignSelf: "center",
    width: 72,
    height: TOUCH_SIZE,
    alignItems: "center",
    paddingTop: 2,
  },
  details: { paddingHorizontal: space.md },
});
