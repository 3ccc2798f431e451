// A drawer that follows the finger on the UI thread, however busy the map keeps JavaScript.
import type { ReactElement } from "react";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { SlidingDrawerProps } from "./sheet-motion";
import { draggedHeight, isSwipe } from "./sheet-motion";
import { slideTo } from "./slide-to";
import { verticalPan } from "./vertical-pan";

export function SlidingDrawer({
  grip,
  children,
  height,
  fullHeight,
  duration,
  onSwipe,
}: SlidingDrawerProps): ReactElement {
  const shown = useSharedValue(0);
  useEffect(
    () => shown.set(slideTo(height, duration)),
    [shown, height, duration],
  );
  const drag = verticalPan("drawer-drag")
    .onUpdate(({ translationY }) => {
      "worklet";
      shown.set(draggedHeight(height, fullHeight, translationY));
    })
    .onEnd(({ translationY }, wasReleased) => {
      "worklet";
      shown.set(slideTo(height, duration));
      if (wasReleased && isSwipe(translationY))
        scheduleOnRN(onSwipe, translationY < 0);
    });
  const size = useAnimatedStyle(() => ({ height: shown.get() }));
  return (
    <>
      <GestureDetector gesture={drag}>
        <View collapsable={false}>{grip}</View>
      </GestureDetector>
      <Animated.View style={[styles.drawer, size]}>{children}</Animated.View>
    </>
  );
}

const styles = StyleSheet.create({ drawer: { overflow: "hidden" } });
