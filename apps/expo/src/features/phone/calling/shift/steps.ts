// Every way that a call leaves the screen or comes back to it.
import { newId } from "~/lib/new-id";
import { resultsToSave } from "./draft";
import { LAPSED } from "./holds";
import { blankResult } from "./result";
import type { Draft, LoggedCall, OpenCall, Shift } from "./shift";

const CALLS_REMEMBERED = 30;
const LAST_FOR_MS = 2 * 3_600_000;

/** The call that Undo takes back. An earlier shift's is corrected from the recent calls instead. */
export function lastCall(
  { log: [last], calls: [shown] }: Shift,
  now: number,
): LoggedCall | undefined {
  // While one is being redone, a second tap must not take back the one before it.
  if (shown?.reopened ?? shown?.draft?.wasUndone) return undefined;
  return last && now - Date.parse(last.loggedAt) < LAST_FOR_MS
    ? last
    : undefined;
}

/** Takes a call off the screen. */
export function dropCall(shift: Shift, { phone }: OpenCall): Shift {
  const dropped = shift.calls.find((call) => call.phone === phone);
  return { ...shift, calls: shift.calls.filter((call) => call !== dropped) };
}

function finish(shift: Shift, phone: string): Shift {
  const ids = shift.calls
    .filter((call) => call.phone === phone)
    .map(({ id }) => id);
  return {
    ...shift,
    calls: shift.calls.filter((call) => call.phone !== phone),
    finishedIds: [...ids, ...shift.finishedIds].slice(0, CALLS_REMEMBERED),
  };
}

export function logCall(
  shift: Shift,
  { reopened, ...call }: OpenCall,
  draft: Draft,
  loggedAt: string,
): Shift {
  const results = resultsToSave(draft);
  const logged = {
    ...call,
    loggedAt,
    draft: { ...draft, results, voterId: results[0]!.voterId },
  };
  const others = shift.log.filter(
    (old) => old.draft.results[0]?.id !== reopened?.replaces[0]?.id,
  );
  return {
    ...finish(shift, call.phone),
    log: [logged, ...others].slice(0, CALLS_REMEMBERED),
  };
}

export function skipCall(shift: Shift, { phone }: OpenCall): Shift {
  return {
    ...finish(shift, phone),
    unsentSkips: [...shift.unsentSkips, phone],
  };
}

/** A saved result never changes, so whatever is saved next needs ids of its own. */
const withNewIds = (draft: Draft): Draft => ({
  ...draft,
  results: draft.results.map((result) => ({ ...result, id: newId() })),
});

/** Saving gave up the hold, so Call must ask the server again. */
function bringBack(shift: Shift, call: OpenCall): Shift {
  return { ...shift, calls: [{ ...call, heldUntil: LAPSED }, ...shift.calls] };
}

/** Puts the last call back on screen with its notes and answers, waiting for a new outcome. */
export function undoCall(shift: Shift, logged: LoggedCall): Shift {
  const draft = withNewIds(logged.draft);
  const results = draft.results.map((result) => ({ ...result, outcome: null }));
  return bringBack(
    {
      ...shift,
      calls: shift.calls.filter(({ phone }) => phone !== logged.phone),
      log: shift.log.filter((other) => other !== logged),
      finishedIds: shift.finishedIds.filter((id) => id !== logged.id),
    },
    { ...logged, draft: { ...draft, results, wasUndone: true } },
  );
}

export function reopenToCorrect(shift: Shift, logged: LoggedCall): Shift {
  return bringBack(shift, {
    ...logged,
    draft: withNewIds(logged.draft),
    reopened: { as: "correction", replaces: logged.draft.results },
  });
}

/** The earlier miss stands, and the talk is logged after it. */
export function reopenForRingBack(shift: Shift, logged: LoggedCall): Shift {
  const { voterId } = logged.draft;
  return bringBack(shift, {
    ...logged,
    id: newId(),
    draft: {
      scriptVersionId: shift.scriptVersionId,
      voterId,
      results: [blankResult(voterId)],
    },
    reopened: { as: "ring_back", replaces: [] },
  });
}
