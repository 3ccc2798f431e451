import type { AttemptCapture } from "@field/validators/contacts/attempts";

import { confirm } from "~/components/ui";
import { saveCapture } from "~/features/platform/outbox";
import { errorMessage } from "~/lib/api";
import { draftOf, draftProblem } from "../sitting/draft";
import { hasWriting } from "../sitting/result";
import type { Sitting } from "../sitting/sitting";
import { changeCall, serverNow } from "../sitting/sitting";
import {
  dropCall,
  lastCall,
  logCall,
  skipCall,
  undoCall,
} from "../sitting/steps";
import type { CaptureContext } from "../sitting/to-captures";
import { toCaptures, undoCapture } from "../sitting/to-captures";
import { refreshCalls } from "./server-link";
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
    for (const capture of captures) await saveCapture("attempt", capture);
    store.setState(({ sitting }) => ({
      sitting: step(sitting),

      wait: null,
      notice: null,
      problem: null,
    }));
    void refreshCalls(store);
  } catch (error) {
    store.setState({
      notice: {
        tone: "error",
        title: "Not saved",
        message: errorMessage(error),
      },
    });
  } finally {
    saving.delete(store);
  }
}

export async function saveAndNext(store: SittingStore): Promise<void> {
  const { sitting } = store.getState();
  const [call] = sitting.calls;
  if (!call) return;
  const draft = draftOf(call, sitting.scriptVersionId);
  const problem = draftProblem(draft);
  if (problem)
    return store.setState({
      problem,
      sitting: changeCall(sitting, call.phone, {
        draft: { ...draft, voterId: problem.voterId },
      }),
    });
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

/** Records nothing. A call from the queue goes to someone else; a reopened one is only closed. */
export async function skip(store: SittingStore): Promise<void> {
  const [call] = store.getState().sitting.calls;
  if (!call) return;
  const wouldLoseWords =
    call.reopened?.as !== "correction" && call.draft?.results.some(hasWriting);
  if (
    wouldLoseWords &&
    !(await confirm({
      title: "Discard what you entered?",
      message: "The answers and notes for this call will not be saved.",
      confirmLabel: "Discard",
      cancelLabel: "Keep them",
      danger: true,
    }))
  )
    return;
  await advance(store, [], (sitting) =>
    (call.reopened ? dropCall : skipCall)(sitting, call),
  );
}

export async function undoLast(store: SittingStore): Promise<void> {
  const { sitting } = store.getState();
  const last = lastCall(sitting, serverNow(sitting));
  if (!last) return;
  const context = contextFor(store, last.phone);
  const captures = last.draft.results.map((result) =>
    undoCapture(result, context),
  );
  await advance(store, captures, (now) => undoCall(now, last));
}
