import { useCallback, useEffect, useState } from "react";
import { AppState } from "react-native";
import { useFocusEffect } from "expo-router";
import { useStore } from "zustand";

import { useOnSynced } from "~/features/platform/outbox";
import { onWake } from "~/platform/wake";
import { noteCallUnderWay } from "./interrupted-call";
import { leave, refreshCalls } from "./server-link";
import type { SittingState, SittingStore } from "./sitting-store";
import { createSittingStore, rereadSitting } from "./sitting-store";

const RENEW_MS = 4 * 60_000;
const LOOK_AGAIN_MS = 20_000;

/** Runs a sitting while its screen is in front. Going to the dialer hides the app but not the screen, so it frees nothing. */
export function useSitting(assignmentId: string): [SittingState, SittingStore] {
  const [store] = useState(() => createSittingStore(assignmentId));
  const state = useStore(store);

  useFocusEffect(
    useCallback(() => {
      store.setState({ isOpen: true });
      void refreshCalls(store);
      const stopWaking = onWake(() => {
        rereadSitting(store);
        void refreshCalls(store);
      });
      return () => {
        stopWaking();
        leave(store);
      };
    }, [store]),
  );

  const isUnderWay = state.sitting.calls[0]?.draft !== undefined;
  useFocusEffect(
    useCallback(() => {
      noteCallUnderWay(isUnderWay ? assignmentId : null);
      return () => noteCallUnderWay(null);
    }, [assignmentId, isUnderWay]),
  );

  const isWaiting = state.sitting.calls.length === 0 || state.failure !== null;
  useEffect(() => {
    const timer = setInterval(
      () => AppState.currentState !== "background" && void refreshCalls(store),
      isWaiting ? LOOK_AGAIN_MS : RENEW_MS,
    );
    return () => clearInterval(timer);
  }, [store, isWaiting]);

  // An upload that gets through means that the server is back.
  useOnSynced(() => state.failure && refreshCalls(store));

  return [state, store];
}
