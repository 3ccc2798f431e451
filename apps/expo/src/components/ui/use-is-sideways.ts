import { useWindowDimensions } from "react-native";

import { useIsWide } from "./use-is-wide";

/** Whether this is a phone on its side. An upright one with its keyboard open is as short, but narrower. */
export function useIsSideways(): boolean {
  const { width, height } = useWindowDimensions();
  return !useIsWide() && width >= 540 && height < 500;
}
