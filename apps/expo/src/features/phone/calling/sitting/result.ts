import type { Answers } from "@field/validators/contacts/scripts";
import type { QualityReason } from "@field/validators/platform/enums";
import type { PhoneOutcome } from "@field/validators/platform/outcomes";
import { hasTrait } from "@field/validators/platform/outcomes";

import { newId } from "~/lib/new-id";

export interface Result {
  /** Becomes the attempt's id, so that saving again after a crash counts once. */
  id: string;
  voterId: string;
  outcome: PhoneOutcome | null;
  answers: Answers;
  support: number | null;
  quality: boolean;
  qualityReasons: QualityReason[];
  notes: string;
  callBackAt: string | null;
  language?: string | null;
  /** The undo that it follows, through which it keeps the first result's follow-ups. */
  supersedes?: string;
}

export function blankResult(voterId: string): Result {
  return {
    id: newId(),
    voterId,
    outcome: null,
    answers: {},
    support: null,
    quality: false,
    qualityReasons: [],
    notes: "",
    callBackAt: null,
  };
}

export function isMiss({ outcome }: Result): boolean {
  return hasTrait(outcome, "usesTry");
}

export function isQuality({ outcome, quality }: Result): boolean {
  return quality && hasTrait(outcome, "conversation");
}

/** Answers and support are kept with any outcome that the voter could have been on the line for. */
export function keepsAnswers(result: Result): boolean {
  return !(
    isMiss(result) ||
    hasTrait(result.outcome, "dropsNumberForVoter") ||
    hasTrait(result.outcome, "dropsNumberForAll")
  );
}

export function hasAnswers({ answers, support }: Result): boolean {
  return (
    support !== null || Object.values(answers).some(({ length }) => length > 0)
  );
}

/** Whether there is anything here that the caller would be sorry to lose. */
export function hasWriting(result: Result): boolean {
  return hasAnswers(result) || result.notes.trim() !== "";
}
