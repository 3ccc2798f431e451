import { useCallback, useEffect, useState } from "react";
import { AppState } from "react-native";
import { useFocusEffect } from "expo-router";
import { useStore } from "zustand";

import type { Tally } from "@field/validators/phone/calling";
import { PHONE_LIMITS } from "@field/validators/phone/phone-options";

import { useCaptures, useOnSynced } from "~/features/platform/outbox";
import { isLive, useLiveAssignment, useLiveEvent } from "~/lib/use-live";
import { onWake } from "~/platform/wake";
import {
  receiveBankChange,
  releaseHolds,
  withdrawCall,
} from "../sitting/holds";
import { ownTally } from "../sitting/own-tally";
import { noteCallUnderWay } from "./interrupted-call";
import { applyLiveChange, leave, refreshCalls } from "./server-link";
import type { SittingState, SittingStore } from "./sitting-store";
import { changeSitting, openKeptSitting, rereadSitting } from "./sitting-store";

const RENEW_MS = 4 * 60_000;
const LOOK_AGAIN_MS = 10_000;
const TICK_MS = 15_000;
/** A voter who was left on screen for this long is not on the line. */
const ABANDONED_MS = PHONE_LIMITS.dialledHoldMinutes * 60_000;

/** Acts on the device at once, and leaves any request for a moment that the whole team does not share. */
function useLiveChanges(store: SittingStore, assignmentId: string): void {
  const refreshWithin = (ms: number) =>
    setTimeout(() => void refreshCalls(store), Math.random() * ms);
  useLiveAssignment(assignmentId, "caller");
  useLiveEvent("bank", (bank) => {
    if (bank.assignmentId !== assignmentId) return;
    const { status, callingHours } = store.getState().sitting;
    const isNews =
      bank.status !== status ||
      bank.callingHours?.from !== callingHours?.from ||
      bank.callingHours?.until !== callingHours?.until;
    applyLiveChange(store, (sitting) => receiveBankChange(sitting, bank));
    if (isNews && bank.status === "open") refreshWithin(bank.spreadMs);
  });
  useLiveEvent("withdrawn", (event) => {
    if (event.assignmentId !== assignmentId) return;
    applyLiveChange(store, (sitting) =>
      withdrawCall(sitting, event.phone, event.reason),
    );
    refreshWithin(event.spreadMs);
  });
  useLiveEvent("ready", ({ admitted, spreadMs }) => {
    if (!admitted || store.getState().failure) refreshWithin(spreadMs);
  });
}

/** Runs a sitting while its screen is in front. Going to the dialer hides the app but not the screen, so it frees nothing. */
export function useSitting(assignmentId: string): [SittingState, SittingStore] {
  const [store] = useState(() => openKeptSitting(assignmentId));
  const state = useStore(store);
  useLiveChanges(store, assignmentId);

  useFocusEffect(
    useCallback(() => {
      store.setState({ isOpen: true });
      if (Date.now() - store.getState().sitting.claimedAt > ABANDONED_MS)
        changeSitting(store, releaseHolds);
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
      () => {
        const willHearOfResuming =
          store.getState().sitting.status !== "open" && isLive();
        if (AppState.currentState !== "background" && !willHearOfResuming)
          void refreshCalls(store);
      },
      isWaiting ? LOOK_AGAIN_MS : RENEW_MS,
    );
    return () => clearInterval(timer);
  }, [store, isWaiting]);

  // An upload that gets through means that the server is back.
  useOnSynced(() => state.failure && refreshCalls(store));

  return [state, store];
}

/** The server's time, fresh enough for a clock that shows minutes. */
export function useNow(clockOffsetMs: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const tick = () => setNow(Date.now());
    const timer = setInterval(tick, TICK_MS);
    const stopWaking = onWake(tick);
    return () => {
      clearInterval(timer);
      stopWaking();
    };
  }, []);
  return now + clockOffsetMs;
}

/** The caller's figures, which move with each save, and the team's. Null until the server has answered once. */
export function useTally({ assignmentId, tally }: SittingState): Tally | null {
  const captures = useCaptures("attempt")
    .filter(
      ({ payload, state }) =>
        payload.assignmentId === assignmentId && state !== "refused",
    )
    .map(({ payload }) => payload);
  return (
    tally && {
      team: tally.team,
      mine: ownTally(tally.mine, captures, tally.countedIds),
    }
  );
}
