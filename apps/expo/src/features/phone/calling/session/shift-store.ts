import type { StoreApi } from "zustand";
import { createStore } from "zustand";

import type { Wait } from "@field/validators/phone/calling";

import { deviceStore } from "~/lib/device-store";
import type { DraftProblem } from "../shift/draft";
import type { Shift } from "../shift/shift";
import { NEW_SHIFT } from "../shift/shift";

interface Notice {
  tone: "caution" | "error";
  title: string;
  message: string;
}

export interface ShiftState {
  assignmentId: string;
  shift: Shift;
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

export type ShiftStore = StoreApi<ShiftState>;

const keyOf = (assignmentId: string) => `shift ${assignmentId}`;

/** The stores whose last change the device had no room for. */
const unkept = new WeakSet<ShiftStore>();

/** One assignment's state. The shift goes to the device on every change, so that it survives a kill. */
export function createShiftStore(assignmentId: string): ShiftStore {
  const key = keyOf(assignmentId);
  const store = createStore<ShiftState>(() => ({
    assignmentId,
    shift: deviceStore.get<Shift>(key) ?? NEW_SHIFT,
    isOpen: false,
    wait: null,
    failure: null,
    notice: null,
    problem: null,
    isChecking: false,
  }));
  store.subscribe(({ shift, isOpen }, before) => {
    if (!isOpen || shift === before.shift) return;
    if (deviceStore.set(key, shift)) unkept.delete(store);
    else unkept.add(store);
  });
  return store;
}

/** Takes up what another browser tab has done, which this one's next change would otherwise erase. */
export function rereadShift(store: ShiftStore): void {
  const { assignmentId, shift } = store.getState();
  const kept =
    !unkept.has(store) && deviceStore.get<Shift>(keyOf(assignmentId));
  if (kept && JSON.stringify(kept) !== JSON.stringify(shift))
    store.setState({ shift: kept, problem: null });
}

export function changeShift(
  store: ShiftStore,
  change: (shift: Shift) => Shift,
): void {
  store.setState(({ shift }) => ({ shift: change(shift) }));
}
