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
    : editResult(draft, { voterId });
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
  field: "outcome" | "callBackAt";
}

/** What must be filled in before the call can be saved. */
export function draftProblem(draft: Draft): DraftProblem | null {
  if (resultsToSave(draft).length === 0)
    return { voterId: draft.voterId, field: "outcome" };
  for (const result of draft.results) {
    const { voterId, outcome, callBackAt } = result;
    if (!outcome && hasWriting(result)) return { voterId, field: "outcome" };
    if (hasTrait(outcome, "callsBack") && !callBackAt)
      return { voterId, field: "callBackAt" };
  }
  return null;
}
