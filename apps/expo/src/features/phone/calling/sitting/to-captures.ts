import { answersToSave } from "@field/rules/contacts/script-branching";
import type { AttemptCapture } from "@field/validators/contacts/attempts";
import type { Question } from "@field/validators/contacts/scripts";
import { hasTrait } from "@field/validators/platform/outcomes";

import { newId } from "~/lib/new-id";
import { resultsToSave } from "./draft";
import type { Result } from "./result";
import { isQuality, keepsAnswers } from "./result";
import type { Draft } from "./sitting";

export interface CaptureContext {
  assignmentId: string;
  phone: string;
  capturedAt: string;
}

export function undoCapture(
  { id, voterId }: Result,
  context: CaptureContext,
): AttemptCapture {
  return {
    ...context,
    id: newId(),
    voterId,
    channel: "phone",
    outcome: null,
    supersedes: id,
  };
}

/** Only what fits the outcome is saved: the form keeps the rest in case the caller changes their mind. */
function fieldsOf(result: Result, questions: Question[]) {
  const { id, voterId, outcome } = result;
  return {
    id,
    voterId,
    outcome,
    notes: result.notes.trim(),
    ...(keepsAnswers(result) && {
      answers: answersToSave(questions, result.answers),
      support: result.support,
    }),
    ...(isQuality(result) && {
      quality: true,
      qualityReasons: result.qualityReasons,
    }),
    ...(hasTrait(outcome, "namesLanguage") && { language: result.language }),
    ...(hasTrait(outcome, "callsBack") && { callBackAt: result.callBackAt }),
  };
}

/** A call's captures. Each result that it `replaces` is superseded, or undone if that person is no longer logged. */
export function toCaptures(
  draft: Draft,
  questions: Question[],
  replaces: Result[],
  context: CaptureContext,
): AttemptCapture[] {
  const results = resultsToSave(draft);
  const sameVoter = (among: Result[], { voterId }: Result) =>
    among.find((other) => other.voterId === voterId);
  return [
    ...replaces
      .filter((old) => !sameVoter(results, old))
      .map((old) => undoCapture(old, context)),
    ...results.map((result) => ({
      ...context,
      ...fieldsOf(result, questions),
      channel: "phone" as const,
      scriptVersionId: draft.scriptVersionId,
      supersedes: sameVoter(replaces, result)?.id ?? result.supersedes,
    })),
  ];
}
