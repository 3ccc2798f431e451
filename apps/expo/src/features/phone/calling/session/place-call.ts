import { fullName } from "@field/rules/platform/name-case";
import type { DialAnswer } from "@field/validators/phone/calling";

import { syncNow } from "~/features/platform/outbox";
import { api, errorMessage } from "~/lib/api";
import { dial } from "~/platform/dialer";
import { isClearToDial, LAPSED } from "../sitting/holds";
import type { OpenCall } from "../sitting/sitting";
import { changeCall, serverNow } from "../sitting/sitting";
import { dropCall } from "../sitting/steps";
import { REFUSAL_WORDS } from "../sitting/wording";
import { editDraft } from "./edit-draft";
import { refreshCalls, withDeadline } from "./server-link";
import type { SittingStore } from "./sitting-store";
import { changeSitting } from "./sitting-store";

/** Asks the server to hold the number for the length of a call, and shows a refusal. */
async function askToDial(
  store: SittingStore,
  { phone, voters }: OpenCall,
): Promise<DialAnswer> {
  const answer = await api.phone.dial.mutate(
    { id: store.getState().assignmentId, phone },
    withDeadline(),
  );
  const hold = answer.allowed
    ? { heldUntil: answer.heldUntil, hoursEndAt: answer.hoursEndAt }
    : { heldUntil: LAPSED };
  changeSitting(store, (sitting) => changeCall(sitting, phone, hold));
  // A slow request can be overtaken by the result of its own call, and then its refusal means nothing.
  if (!answer.allowed && store.getState().sitting.calls[0]?.phone === phone)
    store.setState({
      notice: {
        tone: "caution",
        title: `Don't call ${fullName(voters[0]!)}`,
        message: REFUSAL_WORDS[answer.reason],
      },
    });
  return answer;
}

async function openDialer(store: SittingStore, phone: string): Promise<void> {
  // The form is up, and on disk, before the dialer takes the screen.
  editDraft(store);
  if (!(await dial(phone)))
    store.setState({
      notice: {
        tone: "caution",
        title: "The dialer did not open",
        message: "Dial the number by hand, then log the result here.",
      },
    });
}

async function checkThenDial(
  store: SittingStore,
  call: OpenCall,
): Promise<void> {
  store.setState({ isChecking: true });
  try {
    // An undo must reach the server before the number can be held again.
    await syncNow();
    const { allowed } = await askToDial(store, call);
    const { sitting, isOpen } = store.getState();
    if (!isOpen || sitting.calls[0]?.phone !== call.phone) return;
    if (allowed) return await openDialer(store, call.phone);
    if (!sitting.calls[0].draft)
      changeSitting(store, (now) => dropCall(now, call));
    void refreshCalls(store);
  } catch (error) {
    store.setState({
      notice: {
        tone: "error",
        title: "Can't check that this call is still yours",
        message: errorMessage(error),
      },
    });
  } finally {
    store.setState({ isChecking: false });
  }
}

/** Dials at once while the hold and the calling hours last, and after that only on the server's word. */
export async function placeCall(store: SittingStore): Promise<void> {
  const { sitting, isChecking } = store.getState();
  const [call] = sitting.calls;
  if (!call || isChecking) return;
  store.setState({ notice: null });
  if (!isClearToDial(call, serverNow(sitting)))
    return checkThenDial(store, call);
  askToDial(store, call).catch(() => {
    // Offline, the hold keeps the time that it had.
  });
  await openDialer(store, call.phone);
}
