import type { ReactElement } from "react";
import { useEffect, useMemo, useState } from "react";
import { Animated, Easing, PanResponder, StyleSheet, View } from "react-native";

import type { SlidingDrawerProps } from "./sheet-motion";
import { DRAG_STARTS, draggedHeight, isSwipe } from "./sheet-motion";

export function SlidingDrawer({
  grip,
  children,
  height,
  fullHeight,
  duration,
  onSwipe,
}: SlidingDrawerProps): ReactElement {
  const [shown] = useState(() => new Animated.Value(0));
  const { settle, panHandlers } = useMemo(() => {
    const settle = () =>
      Animated.timing(shown, {
        toValue: height,
        duration,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: false,
      }).start();
    const { panHandlers } = PanResponder.create({
      onMoveShouldSetPanResponder: (_, { dx, dy }) =>
        Math.abs(dy) > Math.max(DRAG_STARTS, Math.abs(dx)),
      onPanResponderMove: (_, { dy }) =>
        shown.setValue(draggedHeight(height, fullHeight, dy)),
      onPanResponderRelease: (_, { dy }) => {
        settle();
        if (isSwipe(dy)) onSwipe(dy < 0);
      },
      onPanResponderTerminate: settle,
    });
    return { settle, panHandlers };
  }, [shown, height, fullHeight, duration, onSwipe]);
  useEffect(settle, [settle]);
  return (
    <>
      <View {...panHandlers}>{grip}</View>
      <Animated.View style={[styles.drawer, { height: shown }]}>
        {children}
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({ drawer: { overflow: "hidden" } });
