import { draftOf } from "../shift/draft";
import type { Draft } from "../shift/shift";
import { changeCall } from "../shift/shift";
import type { ShiftStore } from "./shift-store";

/** Changes the draft of the call on screen. With no change given, it only opens the result form. */
export function editDraft(
  store: ShiftStore,
  change = (draft: Draft) => draft,
): void {
  const { shift } = store.getState();
  const [call] = shift.calls;
  if (!call) return;
  const draft = change(draftOf(call, shift.scriptVersionId));
  store.setState({
    shift: changeCall(shift, call.phone, { draft }),
    problem: null,
  });
}
