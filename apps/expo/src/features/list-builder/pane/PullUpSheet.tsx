import type { ReactElement, ReactNode } from "react";
import { useEffect, useMemo, useState } from "react";
import { Animated, Easing, PanResponder, StyleSheet, View } from "react-native";

import { Column, Icon, Touchable, useReducedMotion } from "~/components/ui";
import { palette, space, TOUCH_SIZE } from "~/styles";

interface PullUpSheetProps {
  behind: ReactNode;
  /** Always in view. Dragging it raises and lowers the sheet. */
  header: ReactNode;
  /** Mounted only while the sheet is raised. */
  children: ReactNode;
  raised: boolean;
  onRaise: (raised: boolean) => void;
}

const SLIDE_MS = 240;
const DRAG_STARTS = 12;
const DRAG_COUNTS = 40;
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
  const [lift] = useState(() => new Animated.Value(0));
  const duration = useReducedMotion() ? 0 : SLIDE_MS;
  const fullLift = Math.max(0, room * (1 - LEFT_UNCOVERED) - headerHeight);
  const resting = raised ? fullLift : 0;

  const { settle, panHandlers } = useMemo(() => {
    const settle = () =>
      Animated.timing(lift, {
        toValue: resting,
        duration,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: false,
      }).start();
    const { panHandlers } = PanResponder.create({
      onMoveShouldSetPanResponder: (_, { dx, dy }) =>
        Math.abs(dy) > Math.max(DRAG_STARTS, Math.abs(dx)),
      onPanResponderMove: (_, { dy }) =>
        lift.setValue(Math.min(fullLift, Math.max(0, resting - dy))),
      onPanResponderRelease: (_, { dy }) => {
        settle();
        if (Math.abs(dy) > DRAG_COUNTS) onRaise(dy < 0);
      },
      onPanResponderTerminate: settle,
    });
    return { settle, panHandlers };
  }, [lift, resting, fullLift, duration, onRaise]);
  useEffect(settle, [settle]);

  return (
    <View
      style={styles.frame}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
    >
      <View style={[styles.frame, { marginBottom: headerHeight - space.md }]}>
        {behind}
      </View>
      <View style={styles.sheet}>
        <View
          {...panHandlers}
          style={styles.header}
          onLayout={({ nativeEvent }) =>
            setHeaderHeight(nativeEvent.layout.height)
          }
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
        <Animated.View style={[styles.drawer, { height: lift }]}>
          {raised && (
            <Column style={[styles.details, { height: fullLift }]}>
              {children}
            </Column>
          )}
        </Animated.View>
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
  drawer: { overflow: "hidden" },
  details: { paddingHorizontal: space.md },
});
