import { t } from "@field/rules/platform/translate";
import type { AttemptCapture } from "@field/validators/contacts/attempts";

import { confirm } from "~/components/ui";
import { keepCaptures } from "~/features/platform/outbox";
import { errorMessage } from "~/lib/api";
import { draftOf, draftProblem } from "../sitting/draft";
import { refusalOf } from "../sitting/holds";
import { hasWriting } from "../sitting/result";
import type { LoggedCall, Sitting } from "../sitting/sitting";
import { serverNow } from "../sitting/sitting";
import {
  dropCall,
  lastCall,
  logCall,
  reopenForRingBack,
  reopenToCorrect,
  skipCall,
  undoCall,
  undoCorrection,
  withNewIds,
} from "../sitting/steps";
import type { CaptureContext } from "../sitting/to-captures";
import { toCaptures, undoCapture } from "../sitting/to-captures";
import { keepScript, refreshCalls } from "./server-link";
import { changeSitting, editDraft } from "./sitting-store";
import type { SittingStore } from "./sitting-store";

/** Guards against a double tap. It is kept out of the store, where it would cost Next a render. */
const saving = new WeakSet<SittingStore>();

function contextFor(store: SittingStore, phone: string): CaptureContext {
  const { assignmentId, sitting } = store.getState();
  return {
    assignmentId,
    phone,
    capturedAt: new Date(serverNow(sitting)).toISOString(),
  };
}

/** Moves on once the captures are on the device. If it cannot keep them, the form stays as it is. */
async function advance(
  store: SittingStore,
  captures: AttemptCapture[],
  step: (sitting: Sitting) => Sitting,
): Promise<void> {
  if (saving.has(store)) return;
  saving.add(store);
  try {
    if (captures.length > 0) await keepCaptures("attempt", captures);
    store.setState(({ sitting }) => ({
      sitting: step(sitting),
      clearedPhone: null,
      wait: null,
      notice: null,
      problem: null,
    }));
    void refreshCalls(store);
  } catch (error) {
    store.setState({
      notice: {
        tone: "error",
        title: t("Not saved"),
        message: errorMessage(error),
      },
    });
  } finally {
    saving.delete(store);
  }
}

/** Says whether the call on screen can be saved, and otherwise shows what it lacks. */
export function checkDraft(store: SittingStore): boolean {
  const {
    calls: [call],
    scriptVersionId,
  } = store.getState().sitting;
  const problem = call && draftProblem(draftOf(call, scriptVersionId));
  if (!problem) return true;
  editDraft(store, (draft) => ({ ...draft, voterId: problem.voterId }));
  store.setState({ problem });
  return false;
}

export async function saveAndNext(store: SittingStore): Promise<void> {
  const { sitting } = store.getState();
  const [call] = sitting.calls;
  if (!call || !checkDraft(store)) return;
  const draft = draftOf(call, sitting.scriptVersionId);
  const context = contextFor(store, call.phone);
  const questions = sitting.scripts[draft.scriptVersionId]?.questions ?? [];
  const captures = toCaptures(
    draft,
    questions,
    call.reopened?.replaces ?? [],
    context,
  );
  await advance(store, captures, (now) =>
    logCall(now, call, draft, context.capturedAt),
  );
}

/** Records nothing. A call from the queue goes to someone else; a reopened or withdrawn one is only closed. */
export async function skip(store: SittingStore): Promise<void> {
  const [call] = store.getState().sitting.calls;
  if (!call) return;
  const wouldLoseWords =
    call.reopened?.as !== "correction" && call.draft?.results.some(hasWriting);
  if (
    wouldLoseWords &&
    !(await confirm({
      title: t("Discard what you entered?"),
      message: t("The answers and notes for this call will not be saved."),
      confirmLabel: t("Discard"),
      cancelLabel: t("Keep them"),
      danger: true,
    }))
  )
    return;
  await advance(store, [], (sitting) =>
    ((call.reopened ?? refusalOf(sitting, call, serverNow(sitting)))
      ? dropCall
      : skipCall)(sitting, call),
  );
}

/** A superseded result never stands again, so the earlier version is saved anew, as one more correction. */
function restore(
  store: SittingStore,
  correction: LoggedCall,
  earlier: LoggedCall,
): Promise<void> {
  const draft = withNewIds(earlier.draft);
  const captures = toCaptures(
    draft,
    store.getState().sitting.scripts[draft.scriptVersionId]?.questions ?? [],
    [...correction.draft.results, ...earlier.draft.results],
    contextFor(store, correction.phone),
  );
  return advance(store, captures, (sitting) =>
    undoCorrection(sitting, correction, { ...earlier, draft }),
  );
}

export async function undoLast(store: SittingStore): Promise<void> {
  const { sitting } = store.getState();
  const last = lastCall(sitting, serverNow(sitting));
  if (!last) return;
  if (last.corrected) return restore(store, last, last.corrected);
  const context = contextFor(store, last.phone);
  const captures = last.draft.results.map((result) =>
    undoCapture(result, context),
  );
  await advance(store, captures, (now) =>
    undoCall(
      now,
      last,
      captures.map(({ id }) => id),
    ),
  );
}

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
        title: t("Can't open that call"),
        message: errorMessage(error),
      },
    });
  }
}

export function logRingBack(store: SittingStore, logged: LoggedCall): void {
  changeSitting(store, (sitting) => reopenForRingBack(sitting, logged));
}
