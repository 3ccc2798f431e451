import type { CallerActivity } from "@field/validators/phone/floor-options";
import { hasTrait } from "@field/validators/platform/outcomes";

import type { Result } from "./result";
import { blankResult, hasWriting, isMiss } from "./result";
import type { Draft, OpenCall } from "./sitting";

/** The call's draft, or a blank one for the person that it was drawn for. */
export function draftOf(call: OpenCall, scriptVersionId: string): Draft {
  const voterId = call.voters[0]!.id;
  return (
    call.draft ?? { scriptVersionId, voterId, results: [blankResult(voterId)] }
  );
}

export function shownResult({ results, voterId }: Draft): Result {
  return results.find((result) => result.voterId === voterId)!;
}

/** The app cannot hear a call end, so this goes by the form. Answers imply Talked while the voter is still on the line. */
export function callerActivity(call?: OpenCall): CallerActivity {
  if (!call?.draft) return "idle";
  if (call.reopened?.as === "correction" || call.draft.wasUndone)
    return "wrapping_up";
  const { outcome, quality, notes } = shownResult(call.draft);
  const isOver = hasTrait(outcome, "conversation")
    ? quality || notes !== ""
    : outcome !== null;
  return isOver ? "wrapping_up" : "calling";
}

/** Answering a question means that they talked, unless the caller has said otherwise. */
export function editResult(draft: Draft, changes: Partial<Result>): Draft {
  const shown = shownResult(draft);
  const outcome = shown.outcome ?? (changes.answers ? "talked" : null);
  const edited = { ...shown, outcome, ...changes };
  return {
    ...draft,
    voterId: edited.voterId,
    results: draft.results.map((result) =>
      result === shown ? edited : result,
    ),
  };
}

/** Shows this person's result. If they have none, it was they who answered, and what is entered goes to them. */
export function chooseVoter(draft: Draft, voterId: string): Draft {
  return draft.results.some((result) => result.voterId === voterId)
    ? { ...draft, voterId }
    : editResult(draft, { voterId, supersedes: undefined });
}

/** Whether choosing this person would give them what was entered about another. */
export function wouldMoveEntries(draft: Draft, voterId: string): boolean {
  const shown = shownResult(draft);
  return (
    draft.results.every((result) => result.voterId !== voterId) &&
    (hasWriting(shown) || (shown.outcome !== null && !isMiss(shown)))
  );
}

/** Starts a result for another person on the same number. */
export function addVoter(draft: Draft, voterId: string): Draft {
  return {
    ...draft,
    voterId,
    results: [...draft.results, blankResult(voterId)],
  };
}

/** One dial is one try, so a miss is logged once however many people share the number. */
export function resultsToSave({ results }: Draft): Result[] {
  const miss = results.find(isMiss);
  return results.filter(
    (result) => result.outcome && (!isMiss(result) || result === miss),
  );
}

export interface DraftProblem {
  voterId: string;
  field: "outcome" | "callBackAt" | "language";
}

/** What must be filled in before the call can be saved. */
export function draftProblem(draft: Draft): DraftProblem | null {
  if (resultsToSave(draft).length === 0)
    return { voterId: draft.voterId, field: "outcome" };
  for (const result of draft.results) {
    const { voterId, outcome, callBackAt, language } = result;
    if (!outcome && hasWriting(result)) return { voterId, field: "outcome" };
    if (hasTrait(outcome, "callsBack") && !callBackAt)
      return { voterId, field: "callBackAt" };
    if (hasTrait(outcome, "namesLanguage") && language === undefined)
      return { voterId, field: "language" };
  }
  return null;
}
