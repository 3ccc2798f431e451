// Every way that a call leaves the screen or comes back to it.
import { supportFromAnswers } from "@field/rules/contacts/answer-effects";

import { newId } from "~/lib/new-id";
import { resultsToSave } from "./draft";
import { dropRefusedSpares, LAPSED } from "./holds";
import { blankResult } from "./result";
import type { Draft, LoggedCall, OpenCall, Sitting } from "./sitting";

const CALLS_REMEMBERED = 30;
const LAST_FOR_MS = 2 * 3_600_000;

/** The call that Undo takes back. An earlier sitting's is corrected from the recent calls instead. */
export function lastCall(
  { log: [last], calls: [shown] }: Sitting,
  now: number,
): LoggedCall | undefined {
  // While one is being redone, a second tap must not take back the one before it.
  if (shown?.reopened ?? shown?.draft?.wasUndone) return undefined;
  return last && now - Date.parse(last.loggedAt) < LAST_FOR_MS
    ? last
    : undefined;
}

/** Takes a call off the screen. */
export function dropCall(sitting: Sitting, { phone }: OpenCall): Sitting {
  const dropped = sitting.calls.find((call) => call.phone === phone);
  return {
    ...sitting,
    calls: dropRefusedSpares(sitting).calls.filter((call) => call !== dropped),
  };
}

function finish(sitting: Sitting, phone: string): Sitting {
  const ids = sitting.calls
    .filter((call) => call.phone === phone)
    .map(({ id }) => id);
  return {
    ...sitting,
    calls: dropRefusedSpares(sitting).calls.filter(
      (call) => call.phone !== phone,
    ),
    finishedIds: [...ids, ...sitting.finishedIds].slice(0, CALLS_REMEMBERED),
  };
}

export function logCall(
  sitting: Sitting,
  { reopened, refusal: _, ...call }: OpenCall,
  draft: Draft,
  loggedAt: string,
): Sitting {
  const results = resultsToSave(draft);
  const logged = {
    ...call,
    loggedAt,
    draft: { ...draft, results, voterId: results[0]!.voterId },
  };
  const others = sitting.log.filter(
    (old) => old.draft.results[0]?.id !== reopened?.replaces[0]?.id,
  );
  return {
    ...finish(sitting, call.phone),
    log: [logged, ...others].slice(0, CALLS_REMEMBERED),
  };
}

export function skipCall(sitting: Sitting, { phone }: OpenCall): Sitting {
  return {
    ...finish(sitting, phone),
    unsentSkips: [...sitting.unsentSkips, phone],
  };
}

/** A saved result never changes, so whatever is saved next needs ids of its own. */
export const withNewIds = (draft: Draft): Draft => ({
  ...draft,
  results: draft.results.map((result) => ({
    ...result,
    id: newId(),
    supersedes: undefined,
  })),
});

/** Saving gave up the hold, so Call must ask the server again. */
function bringBack(sitting: Sitting, call: OpenCall): Sitting {
  return {
    ...sitting,
    calls: [{ ...call, heldUntil: LAPSED }, ...sitting.calls],
  };
}

/** Puts the last call back on screen with its notes and answers, waiting for a new outcome. */
export function undoCall(
  sitting: Sitting,
  logged: LoggedCall,
  undoIds: string[],
): Sitting {
  const draft = withNewIds(logged.draft);
  const results = draft.results.map((result, position) => ({
    ...result,
    outcome: null,
    supersedes: undoIds[position],
  }));
  return bringBack(
    {
      ...sitting,
      calls: sitting.calls.filter(({ phone }) => phone !== logged.phone),
      log: sitting.log.filter((other) => other !== logged),
      finishedIds: sitting.finishedIds.filter((id) => id !== logged.id),
    },
    { ...logged, draft: { ...draft, results, wasUndone: true } },
  );
}

/** Puts the version before a correction back in the log. The call on screen stays. */
export function undoCorrection(
  sitting: Sitting,
  correction: LoggedCall,
  restored: LoggedCall,
): Sitting {
  return {
    ...sitting,
    log: sitting.log.map((call) => (call === correction ? restored : call)),
  };
}

export function reopenToCorrect(sitting: Sitting, logged: LoggedCall): Sitting {
  const draft = withNewIds(logged.draft);
  const questions = sitting.scripts[draft.scriptVersionId]?.questions ?? [];
  // Support that an answer set must follow that answer if it is changed.
  const results = draft.results.map((result) =>
    supportFromAnswers(questions, result.answers)
      ? { ...result, support: null }
      : result,
  );
  return bringBack(sitting, {
    ...logged,
    draft: { ...draft, results },
    corrected: logged,
    reopened: { as: "correction", replaces: logged.draft.results },
  });
}

/** The earlier miss stands, and the talk is logged after it. */
export function reopenForRingBack(
  sitting: Sitting,
  logged: LoggedCall,
): Sitting {
  const { voterId } = logged.draft;
  return bringBack(sitting, {
    ...logged,
    id: newId(),
    draft: {
      scriptVersionId: sitting.scriptVersionId,
      voterId,
      results: [blankResult(voterId)],
    },
    corrected: undefined,
    reopened: { as: "ring_back", replaces: [] },
  });
}
