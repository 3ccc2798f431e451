import { AppState } from "react-native";
import { addNetworkStateListener } from "expo-network";

/** Calls back when the connection returns or the app comes to the front. Gives the unsubscribe. */
export function onWake(listener: () => void): () => void {
  const subscriptions = [
    addNetworkStateListener(({ isConnected }) => isConnected && listener()),
    AppState.addEventListener(
      "change",
      (state) => state === "active" && listener(),
    ),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
