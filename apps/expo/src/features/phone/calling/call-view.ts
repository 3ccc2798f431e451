import type { ReactNode } from "react";

import type { ScriptVersion } from "@field/validators/contacts/scripts";
import type { CallVoter } from "@field/validators/phone/calling";
import type { DialRefusal } from "@field/validators/phone/phone-options";

import type { ScreenHeaderProps } from "~/components/ui/ScreenHeader";
import { editDraft } from "./session/sitting-store";
import type { SittingState, SittingStore } from "./session/sitting-store";
import { draftOf, editResult, shownResult } from "./sitting/draft";
import { refusalOf } from "./sitting/holds";
import type { Result } from "./sitting/result";
import type { Draft, OpenCall } from "./sitting/sitting";

/** What the buttons do, which is all that differs in a practice call. */
export interface CallActions extends Record<
  "call" | "next" | "skip",
  (store: SittingStore) => unknown
> {
  mayText: boolean;
}

/** The call on screen, as its parts need it. */
export interface CallView {
  store: SittingStore;
  state: SittingState;
  now: number;
  call: OpenCall;
  /** Why it must not be dialled. */
  refusal: DialRefusal | undefined;
  actions: CallActions;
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
  actions: CallActions,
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
    refusal: call.reopened ? undefined : refusalOf(state.sitting, call, now),
    actions,
    draft,
    script: scripts[draft.scriptVersionId]!,
    voter: call.voters.find(({ id }) => id === draft.voterId)!,
    result: shownResult(draft),
    edit: (changes) =>
      editDraft(store, (latest) => editResult(latest, changes)),
  };
}

export interface LayoutProps {
  view: CallView;
  header: ScreenHeaderProps;
  /** The tally and the last result. */
  top: ReactNode;
  /** Shown beside the buttons, where it cannot be scrolled out of sight. */
  alert: ReactNode;
  /** Between the voter and the script. */
  hint?: ReactNode;
  /** The ways to dial from a computer. */
  dialCard: ReactNode;
}
