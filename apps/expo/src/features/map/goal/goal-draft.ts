import { votesFor } from "@field/rules/map/vote-goal";
import type { Goal, NewGoal } from "@field/validators/map/plan";

export interface GoalDraft {
  way: "worked" | "typed";
  votes: string;
  turnout: string;
  percent: string;
  /** Empty for none. */
  pastId: string;
}

type Errors = Partial<Record<"votes" | "turnout" | "percent", string>>;

/** A majority, with a margin for error. */
const USUAL_PERCENT = 52;

export function toDraft({ votes, turnout, percent, past }: Goal): GoalDraft {
  return {
    way: votes && !turnout ? "typed" : "worked",
    votes: String(votes ?? ""),
    turnout: String(turnout ?? ""),
    percent: String(percent ?? USUAL_PERCENT),
    pastId: past?.id ?? "",
  };
}

/** Zero where it is not one. */
function wholeNumber(typed: string): number {
  const digits = typed.replace(/[,\s]/g, "");
  return /^\d+$/.test(digits) ? Number(digits) : 0;
}

export function readDraft(draft: GoalDraft): {
  goal?: NewGoal;
  errors: Errors;
} {
  const pastId = draft.pastId || null;
  if (draft.way === "typed") {
    const votes = wholeNumber(draft.votes);
    return votes
      ? { goal: { votes, pastId }, errors: {} }
      : { errors: { votes: "Enter a whole number of votes." } };
  }
  const turnout = wholeNumber(draft.turnout);
  const percent = Number(draft.percent.replace("%", ""));
  const errors: Errors = {};
  if (!turnout) errors.turnout = "Choose a past election, or enter a number.";
  if (!(percent >= 1 && percent <= 100))
    errors.percent = "Enter a share from 1 to 100.";
  if (Object.keys(errors).length > 0) return { errors };
  const votes = votesFor(turnout, percent);
  return { goal: { votes, turnout, percent, pastId }, errors };
}
