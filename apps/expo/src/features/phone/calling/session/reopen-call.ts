import { errorMessage } from "~/lib/api";
import type { LoggedCall } from "../sitting/sitting";
import { reopenForRingBack, reopenToCorrect } from "../sitting/steps";
import { keepScript } from "./server-link";
import type { SittingStore } from "./sitting-store";
import { changeSitting } from "./sitting-store";

/** Brings a logged call back with the version of the script that its answers belong to. */
export async function correct(
  store: SittingStore,
  logged: LoggedCall,
): Promise<void> {
  try {
    await keepScript(store, logged.draft.scriptVersionId);
    changeSitting(store, (sitting) => reopenToCorrect(sitting, logged));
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

export function logRingBack(store: SittingStore, logged: LoggedCall): void {
  changeSitting(store, (sitting) => reopenForRingBack(sitting, logged));
}
