import type { NativeTouchEvent } from "react-native";

/** A browser counts quick clicks itself, at the speed that its user has chosen. */
export function isQuickTap(
  { detail = 0 }: NativeTouchEvent & { detail?: number },
  _before: NativeTouchEvent,
): boolean {
  return detail > 1;
}
