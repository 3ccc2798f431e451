import { Easing, withTiming } from "react-native-reanimated";

export function slideTo(target: number, duration: number): number {
  "worklet";
  return withTiming(target, { duration, easing: Easing.out(Easing.cubic) });
}
