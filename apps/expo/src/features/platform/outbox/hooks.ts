import { useEffect, useEffectEvent, useMemo } from "react";
import { useShallow } from "zustand/react/shallow";

import { deviceStore } from "~/lib/device-store";
import type { Capture, CaptureKind } from "./captures";
import { HAS_CAPTURED, useOutboxState } from "./outbox-state";

/**
 * This member's captures of one kind, oldest first. Synced ones stay until the app closes, so that
 * a screen which lays them over server data does not flicker between the upload and its refetch.
 */
export function useCaptures<Kind extends CaptureKind>(
  kind: Kind,
): Capture<Kind>[] {
  const captures = useOutboxState((state) => state.captures);
  return useMemo(
    () =>
      captures.filter(
        (capture): capture is Capture<Kind> => capture.kind === kind,
      ),
    [captures, kind],
  );
}

interface SyncStatus {
  pending: number;
  refused: number;
  isSyncing: boolean;
  /** The last upload failed, and a retry is scheduled. */
  isStalled: boolean;
}

export function useSyncStatus(): SyncStatus {
  return useOutboxState(
    useShallow(({ captures, isSyncing, failures }) => ({
      pending: captures.filter(({ state }) => state === "pending").length,
      refused: captures.filter(({ state }) => state === "refused").length,
      isSyncing,
      isStalled: failures > 0,
    })),
  );
}

/** Calls back each time the server acknowledges captures. */
export function useOnSynced(listener: () => unknown): void {
  const notify = useEffectEvent(listener);
  useEffect(
    () =>
      useOutboxState.subscribe(
        (state, before) => state.syncedAt !== before.syncedAt && notify(),
      ),
    [],
  );
}

/** Whether this member has logged any work on this device. */
export function useHasCaptured(): boolean {
  const hasToday = useOutboxState(({ captures }) => captures.length > 0);
  return hasToday || deviceStore.get(HAS_CAPTURED) === true;
}
