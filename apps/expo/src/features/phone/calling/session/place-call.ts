import { t } from "@field/rules/platform/translate";

import { syncNow } from "~/features/platform/outbox";
import { errorMessage, errorStatus } from "~/lib/api";
import { isLive } from "~/lib/use-live";
import { dial } from "~/platform/dialer";
import { isHeld, refusalOf } from "../sitting/holds";
import { serverNow } from "../sitting/sitting";
import { askToDial, claimsUnderWay } from "./server-link";
import type { SittingStore } from "./sitting-store";
import { editDraft } from "./sitting-store";

/** How long a held call waits for the server before it is dialled as an offline one. */
const HELD_PATIENCE_MS = 3_000;

/** Whether this number is still on screen, held and not withdrawn. */
function isClear(store: SittingStore, phone: string): boolean {
  const { sitting, isOpen } = store.getState();
  const [[call], now] = [sitting.calls, serverNow(sitting)];
  return (
    isOpen &&
    call?.phone === phone &&
    isHeld(call, now) &&
    !refusalOf(sitting, call, now)
  );
}

async function catchUp(store: SittingStore, phone: string): Promise<void> {
  // Until a claim has said that a spare is on screen, another caller may be given it.
  const claiming = isLive() && claimsUnderWay();
  if (claiming)
    await Promise.race([
      claiming,
      new Promise((resolve) => setTimeout(resolve, HELD_PATIENCE_MS)),
    ]);
  if (!isClear(store, phone)) {
    // An undo must reach the server before the number can be held again.
    await syncNow();
    await askToDial(store, phone);
  } else if (!isLive()) {
    await askToDial(store, phone, HELD_PATIENCE_MS).catch((error: unknown) => {
      if ([401, 403, 404].includes(errorStatus(error) ?? 0)) throw error;
    });
  }
}

async function openDialer(store: SittingStore, phone: string): Promise<void> {
  // The form is up, and on disk, before the dialer takes the screen.
  editDraft(store);
  store.setState({ clearedPhone: phone });
  if (!(await dial(phone)))
    store.setState({
      notice: {
        tone: "caution",
        title: t("The dialer did not open"),
        message: t("Dial the number by hand, then log the result here."),
      },
    });
}

/** Dials a held call at once while the connection is live, and otherwise asks the server first. */
export async function placeCall(store: SittingStore): Promise<void> {
  const { sitting, isChecking } = store.getState();
  const [call] = sitting.calls;
  if (!call || isChecking || refusalOf(sitting, call, serverNow(sitting)))
    return;
  store.setState({ notice: null, isChecking: true });
  try {
    await catchUp(store, call.phone);
  } catch (error) {
    return store.setState({
      notice: {
        tone: "error",
        title: t("Can't check that this call is still yours"),
        message: errorMessage(error),
      },
    });
  } finally {
    store.setState({ isChecking: false });
  }
  if (isClear(store, call.phone)) await openDialer(store, call.phone);
}
