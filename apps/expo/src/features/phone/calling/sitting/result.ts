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

/** Whether there are words here that the caller would be sorry to lose. */
export function hasWriting({ notes, answers }: Result): boolean {
  return [notes.trim(), ...Object.values(answers)].some(
    (each) => each.length > 0,
  );
}
