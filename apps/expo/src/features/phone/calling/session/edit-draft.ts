import { draftOf } from "../sitting/draft";
import type { Draft } from "../sitting/sitting";
import { changeCall } from "../sitting/sitting";
import type { SittingStore } from "./sitting-store";

/** Changes the draft of the call on screen. With no change given, it only opens the result form. */
export function editDraft(
  store: SittingStore,
  change = (draft: Draft) => draft,
): void {
  const { sitting } = store.getState();
  const [call] = sitting.calls;
  if (!call) return;
  const draft = change(draftOf(call, sitting.scriptVersionId));
  store.setState({
    sitting: changeCall(sitting, call.phone, { draft }),
    problem: null,
  });
}
