import { useIsFocused } from "expo-router";

/** Query options that keep a screen current, and rest while another screen covers it. */
export function useLive(everyMs = 4_000): {
  refetchInterval: number;
  subscribed: boolean;
} {
  return { refetchInterval: everyMs, subscribed: useIsFocused() };
}
