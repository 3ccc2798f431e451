import { isEqual } from "es-toolkit/predicate/isEqual";

import { supportFromAnswers } from "@field/rules/contacts/answer-effects";
import { answersToSave } from "@field/rules/contacts/script-branching";
import type { MarkedDoor } from "@field/rules/doors/door-status";
import { stillThere } from "@field/rules/doors/door-status";
import type {
  Answers,
  ScriptVersion,
} from "@field/validators/contacts/scripts";
import type { DoorResult } from "@field/validators/doors/turfs";
import type { DoorOutcome } from "@field/validators/platform/outcomes";
import { hasTrait } from "@field/validators/platform/outcomes";

import type { DoorEntry } from "../log-doors";

export interface DoorDraft {
  outcome?: DoorOutcome;
  voterId?: string;
  answers: Answers;
  support: number | null;
  notes: string;
  /** The result that is being corrected. */
  supersedes?: string;
}

export const BLANK_DRAFT: DoorDraft = { answers: {}, support: null, notes: "" };

export function hasDetails({ notes, support, answers }: DoorDraft): boolean {
  return notes !== "" || support !== null || Object.keys(answers).length > 0;
}

/** The outcomes that are about one person. The others are about the door, and are logged once, on the first voter who is still there. */
export const WHO_QUESTIONS: Partial<Record<DoorOutcome, string>> = {
  talked: /* i18n */ "Who answered?",
  refused: /* i18n */ "Who answered?",
  moved: /* i18n */ "Who moved?",
};

export function correctionOf(
  { id, voterId, outcome, answers, support, notes }: DoorResult,
  script: ScriptVersion | null,
): DoorDraft {
  // Support that an answer set goes when the answer does.
  const picked = supportFromAnswers(script?.questions ?? [], answers)
    ? null
    : support;
  return { supersedes: id, voterId, outcome, answers, support: picked, notes };
}

/** Undoing a corrected result returns to it as first logged. Undoing that withdraws it. */
export function undoOf(result: DoorResult): DoorEntry {
  const { id, voterId, firstLogged } = result;
  return firstLogged && !isEqual({ ...result, ...firstLogged }, result)
    ? { ...firstLogged, supersedes: id }
    : { voterId, outcome: null, supersedes: id };
}

/** What to save, or what the draft still lacks. */
export function readDraft(
  draft: DoorDraft,
  door: MarkedDoor,
  script: ScriptVersion | null,
): DoorEntry | "outcome" | "voter" {
  const { outcome, voterId } = draft;
  if (!outcome) return "outcome";
  const about =
    WHO_QUESTIONS[outcome] && door.voters.length > 1
      ? voterId
      : stillThere(door)[0]!.id;
  return about ? entryFor(about, { ...draft, outcome }, script) : "voter";
}

/** Only a talk keeps its answers and support. */
export function entryFor(
  voterId: string,
  {
    outcome,
    answers,
    support,
    notes,
    supersedes,
  }: DoorDraft & { outcome: DoorOutcome },
  script: ScriptVersion | null,
): DoorEntry {
  const entry = { voterId, outcome, notes, supersedes };
  if (!hasTrait(outcome, "conversation")) return entry;
  const questions = script?.questions ?? [];
  return {
    ...entry,
    support: supportFromAnswers(questions, answers) ?? support,
    answers: answersToSave(questions, answers),
  };
}
