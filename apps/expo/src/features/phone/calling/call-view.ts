import type { ScriptVersion } from "@field/validators/contacts/scripts";
import type { CallVoter } from "@field/validators/phone/calling";

import { editDraft } from "./session/edit-draft";
import type { SittingState, SittingStore } from "./session/sitting-store";
import { draftOf, editResult, shownResult } from "./sitting/draft";
import type { Result } from "./sitting/result";
import type { Draft, OpenCall } from "./sitting/sitting";

/** The call on screen, as its parts need it. */
export interface CallView {
  store: SittingStore;
  state: SittingState;
  now: number;
  call: OpenCall;
  draft: Draft;
  script: ScriptVersion;
  voter: CallVoter;
  result: Result;
  edit: (changes: Partial<Result>) => void;
}

export function callView(
  store: SittingStore,
  state: SittingState,
  now: number,
): CallView | null {
  const { calls, scripts, scriptVersionId } = state.sitting;
  const [call] = calls;
  if (!call) return null;
  const draft = draftOf(call, scriptVersionId);
  return {
    store,
    state,
    now,
    call,
    draft,
    script: scripts[draft.scriptVersionId]!,
    voter: call.voters.find(({ id }) => id === draft.voterId)!,
    result: shownResult(draft),
    edit: (changes) =>
      editDraft(store, (latest) => editResult(latest, changes)),
  };
}
