import type { PanGesture } from "react-native-gesture-handler";
import { Gesture } from "react-native-gesture-handler";

import { DRAG_STARTS } from "./sheet-motion";

/** Leaves taps to the buttons under the finger, and sideways drags to a row of chips. */
export function verticalPan(testId: string): PanGesture {
  return Gesture.Pan()
    .withTestId(testId)
    .activeOffsetY([-DRAG_STARTS, DRAG_STARTS])
    .failOffsetX([-DRAG_STARTS, DRAG_STARTS]);
}
