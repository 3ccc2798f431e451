import type { BallotStatus } from "@field/validators/voters/ballot-options";
import type {
  ImportChoices,
  ImportQuestion,
} from "@field/validators/voters/imports";

export function answerTo(
  question: ImportQuestion,
  choices: ImportChoices,
): string | undefined {
  return question.key === "ballotStatuses"
    ? choices.ballotStatuses?.[question.status]
    : choices[question.key];
}

/** The choice that answers a question with one of its options. */
export function answering(
  question: ImportQuestion,
  answer: string,
  { ballotStatuses }: ImportChoices,
): ImportChoices {
  return question.key === "ballotStatuses"
    ? {
        ballotStatuses: {
          ...ballotStatuses,
          [question.status]: answer as BallotStatus,
        },
      }
    : { [question.key]: answer };
}
