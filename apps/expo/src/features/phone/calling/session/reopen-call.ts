import { errorMessage } from "~/lib/api";
import type { LoggedCall } from "../shift/shift";
import { reopenForRingBack, reopenToCorrect } from "../shift/steps";
import { keepScript } from "./server-link";
import type { ShiftStore } from "./shift-store";
import { changeShift } from "./shift-store";

/** Brings a logged call back with the version of the script that its answers belong to. */
export async function correct(
  store: ShiftStore,
  logged: LoggedCall,
): Promise<void> {
  try {
    await keepScript(store, logged.draft.scriptVersionId);
    changeShift(store, (shift) => reopenToCorrect(shift, logged));
  } catch (error) {
    store.setState({
      notice: {
        tone: "error",
        title: "Can't open that call",
        message: errorMessage(error),
      },
    });
  }
}

export function logRingBack(store: ShiftStore, logged: LoggedCall): void {
  changeShift(store, (shift) => reopenForRingBack(shift, logged));
}
