import type { StoreApi } from "zustand";
import { createStore } from "zustand";

import type { Tally, Wait } from "@field/validators/phone/calling";

import { deviceStore } from "~/lib/device-store";
import { draftOf } from "../sitting/draft";
import type { DraftProblem } from "../sitting/draft";
import type { Draft, Sitting } from "../sitting/sitting";
import { changeCall, NEW_SITTING } from "../sitting/sitting";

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
  /** The number that Call last cleared. */
  clearedPhone: string | null;
  /** The server's last count, and the captures that were in it. */
  tally: (Tally & { countedIds: string[] }) | null;
}

export type SittingStore = StoreApi<SittingState>;

const keyOf = (assignmentId: string) => `shift ${assignmentId}`;

/** The stores whose last change the device had no room for. */
const unkept = new WeakSet<SittingStore>();

function readKept(assignmentId: string): Sitting | null {
  const kept = deviceStore.get<Partial<Sitting>>(keyOf(assignmentId));
  return kept && { ...NEW_SITTING, ...kept };
}

export function createSittingStore(
  assignmentId: string,
  sitting: Sitting,
): SittingStore {
  return createStore<SittingState>(() => ({
    assignmentId,
    sitting,
    isOpen: false,
    wait: null,
    failure: null,
    notice: null,
    problem: null,
    isChecking: false,
    clearedPhone: null,
    tally: null,
  }));
}

/** A store whose sitting goes to the device on every change, so that it survives a kill. */
export function openKeptSitting(assignmentId: string): SittingStore {
  const store = createSittingStore(
    assignmentId,
    readKept(assignmentId) ?? NEW_SITTING,
  );
  store.subscribe(({ sitting, isOpen }, before) => {
    if (!isOpen || sitting === before.sitting) return;
    if (deviceStore.set(keyOf(assignmentId), sitting)) unkept.delete(store);
    else unkept.add(store);
  });
  return store;
}

/** Takes up what another browser tab has done, which this one's next change would otherwise erase. */
export function rereadSitting(store: SittingStore): void {
  const { assignmentId, sitting } = store.getState();
  const kept = !unkept.has(store) && readKept(assignmentId);
  if (kept && JSON.stringify(kept) !== JSON.stringify(sitting))
    store.setState({ sitting: kept, problem: null });
}

export function changeSitting(
  store: SittingStore,
  change: (sitting: Sitting) => Sitting,
): void {
  store.setState(({ sitting }) => ({ sitting: change(sitting) }));
}

/** Changes the draft of the call on screen. With no change given, it only opens the result form. */
export function editDraft(
  store: SittingStore,
  change = (draft: Draft) => draft,
): void {
  const { sitting } = store.getState();
  const [call] = sitting.calls;
  if (!call) return;
  const draft = change(draftOf(call, sitting.scriptVersionId));
  // The briefing was on screen until now, and gives way to the script.
  const briefingRead = call.draft ? sitting.briefingRead : sitting.briefing;
  store.setState({
    sitting: changeCall({ ...sitting, briefingRead }, call.phone, { draft }),
    problem: null,
  });
}
