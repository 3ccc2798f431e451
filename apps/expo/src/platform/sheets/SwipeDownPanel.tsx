// A sheet's panel, which rises into place and is closed by pulling its top down.
import type { ReactElement } from "react";
import { useEffect } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { SwipeDownPanelProps } from "./sheet-motion";
import { isSwipe, SLIDE_MS } from "./sheet-motion";
import { slideTo } from "./slide-to";
import { verticalPan } from "./vertical-pan";

const RISE = 64;

export function SwipeDownPanel({
  grip,
  children,
  style,
  isStill,
  onSwipeDown,
}: SwipeDownPanelProps): ReactElement {
  const drop = useSharedValue(isStill ? 0 : RISE);
  useEffect(() => drop.set(slideTo(0, SLIDE_MS)), [drop]);
  const drag = verticalPan("sheet-drag")
    .enabled(!isStill)
    .onUpdate(({ translationY }) => {
      "worklet";
      drop.set(Math.max(0, translationY));
    })
    .onEnd(({ translationY }, wasReleased) => {
      "worklet";
      // Always back into place: a sheet with typed text asks first, and may stay.
      drop.set(slideTo(0, SLIDE_MS));
      if (wasReleased && translationY > 0 && isSwipe(translationY))
        scheduleOnRN(onSwipeDown);
    });
  const position = useAnimatedStyle(() => ({
    transform: [{ translateY: drop.get() }],
  }));
  return (
    <Animated.View role="none" style={[style, position]}>
      <GestureDetector gesture={drag}>
        <View collapsable={false}>{grip}</View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}
