import { useWindowDimensions } from "react-native";

const WIDE_FROM = 1000;

/** Whether there is room for the side rail and two panes. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_FROM;
}
