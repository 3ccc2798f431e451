import { useId } from "react";
import type { GestureResponderEvent, NativeTouchEvent } from "react-native";

import { isQuickTap } from "~/platform/quick-tap";

const SAME_SPOT = 24;

let last: { controlId: string; tap: NativeTouchEvent } | undefined;

function isDoubleTap(tap: NativeTouchEvent, before: NativeTouchEvent): boolean {
  const moved = Math.hypot(tap.pageX - before.pageX, tap.pageY - before.pageY);
  return moved < SAME_SPOT && isQuickTap(tap, before);
}

/**
 * The second half of a double tap is not meant for whatever the first has put under the finger,
 * so it is dropped. `once` drops it on the same control too.
 */
export function usePress(
  onPress?: () => unknown,
  once = false,
): (event?: GestureResponderEvent) => void {
  const controlId = useId();
  return (event) => {
    const tap = event?.nativeEvent;
    const isSecondHalf = tap && last && isDoubleTap(tap, last.tap);
    if (isSecondHalf && (once || last?.controlId !== controlId)) return;
    last = tap && { controlId, tap };
    onPress?.();
  };
}
