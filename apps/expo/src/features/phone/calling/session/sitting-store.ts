import type { StoreApi } from "zustand";
import { createStore } from "zustand";

import type { Wait } from "@field/validators/phone/calling";

import { deviceStore } from "~/lib/device-store";
import type { DraftProblem } from "../sitting/draft";
import type { Sitting } from "../sitting/sitting";
import { NEW_SITTING } from "../sitting/sitting";

interface Notice {
  tone: "caution" | "error";
  title: string;
  message: string;
}

export interface SittingState {
  assignmentId: string;
  sitting: Sitting;
  /** False once the caller has left, when late replies must change nothing. */
  isOpen: boolean;
  /** Why the last claim gave nothing. */
  wait: Wait | null;
  /** Why the last claim failed. `isFinal` where trying again cannot help. */
  failure: { message: string; isFinal: boolean } | null;
  notice: Notice | null;
  problem: DraftProblem | null;
  /** Call is waiting for the server's word. */
  isChecking: boolean;
}

export type SittingStore = StoreApi<SittingState>;

const keyOf = (assignmentId: string) => `shift ${assignmentId}`;

/** The stores whose last change the device had no room for. */
const unkept = new WeakSet<SittingStore>();

/** One assignment's state. The sitting goes to the device on every change, so that it survives a kill. */
export function createSittingStore(assignmentId: string): SittingStore {
  const key = keyOf(assignmentId);
  const store = createStore<SittingState>(() => ({
    assignmentId,
    sitting: deviceStore.get<Sitting>(key) ?? NEW_SITTING,
    isOpen: false,
    wait: null,
    failure: null,
    notice: null,
    problem: null,
    isChecking: false,
  }));
  store.subscribe(({ sitting, isOpen }, before) => {
    if (!isOpen || sitting === before.sitting) return;
    if (deviceStore.set(key, sitting)) unkept.delete(store);
    else unkept.add(store);
  });
  return store;
}

/** Takes up what another browser tab has done, which this one's next change would otherwise erase. */
export function rereadSitting(store: SittingStore): void {
  const { assignmentId, sitting } = store.getState();
  const kept =
    !unkept.has(store) && deviceStore.get<Sitting>(keyOf(assignmentId));
  if (kept && JSON.stringify(kept) !== JSON.stringify(sitting))
    store.setState({ sitting: kept, problem: null });
}

export function changeSitting(
  store: SittingStore,
  change: (sitting: Sitting) => Sitting,
): void {
  store.setState(({ sitting }) => ({ sitting: change(sitting) }));
}
