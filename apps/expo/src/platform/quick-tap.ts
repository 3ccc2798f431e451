import type { NativeTouchEvent } from "react-native";

const DOUBLE_TAP_MS = 400;

/** Whether a tap came soon enough after another to be its second half. */
export function isQuickTap(
  tap: NativeTouchEvent,
  before: NativeTouchEvent,
): boolean {
  return tap.timestamp - before.timestamp < DOUBLE_TAP_MS;
}
