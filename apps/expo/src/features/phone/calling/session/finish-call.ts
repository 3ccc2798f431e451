import type { AttemptCapture } from "@field/validators/contacts/attempts";

import { confirm } from "~/components/ui";
import { saveCapture } from "~/features/platform/outbox";
import { errorMessage } from "~/lib/api";
import { draftOf, draftProblem } from "../shift/draft";
import { hasWriting } from "../shift/result";
import type { Shift } from "../shift/shift";
import { changeCall, serverNow } from "../shift/shift";
import {
  dropCall,
  lastCall,
  logCall,
  skipCall,
  undoCall,
} from "../shift/steps";
import type { CaptureContext } from "../shift/to-captures";
import { toCaptures, undoCapture } from "../shift/to-captures";
import { refreshCalls } from "./server-link";
import type { ShiftStore } from "./shift-store";

/** Guards against a double tap. It is kept out of the store, where it would cost Next a render. */
const saving = new WeakSet<ShiftStore>();

function contextFor(store: ShiftStore, phone: string): CaptureContext {
  const { assignmentId, shift } = store.getState();
  return {
    assignmentId,
    phone,
    capturedAt: new Date(serverNow(shift)).toISOString(),
  };
}

/** Moves on once the captures are on the device. If it cannot keep them, the form stays as it is. */
async function advance(
  store: ShiftStore,
  captures: AttemptCapture[],
  step: (shift: Shift) => Shift,
): Promise<void> {
  if (saving.has(store)) return;
  saving.add(store);
  try {
    for (const capture of captures) await saveCapture("attempt", capture);
    store.setState(({ shift }) => ({
      shift: step(shift),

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

export async function saveAndNext(store: ShiftStore): Promise<void> {
  const { shift } = store.getState();
  const [call] = shift.calls;
  if (!call) return;
  const draft = draftOf(call, shift.scriptVersionId);
  const problem = draftProblem(draft);
  if (problem)
    return store.setState({
      problem,
      shift: changeCall(shift, call.phone, {
        draft: { ...draft, voterId: problem.voterId },
      }),
    });
  const context = contextFor(store, call.phone);
  const questions = shift.scripts[draft.scriptVersionId]?.questions ?? [];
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
export async function skip(store: ShiftStore): Promise<void> {
  const [call] = store.getState().shift.calls;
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
  await advance(store, [], (shift) =>
    (call.reopened ? dropCall : skipCall)(shift, call),
  );
}

export async function undoLast(store: ShiftStore): Promise<void> {
  const { shift } = store.getState();
  const last = lastCall(shift, serverNow(shift));
  if (!last) return;
  const context = contextFor(store, last.phone);
  const captures = last.draft.results.map((result) =>
    undoCapture(result, context),
  );
  await advance(store, captures, (now) => undoCall(now, last));
}
