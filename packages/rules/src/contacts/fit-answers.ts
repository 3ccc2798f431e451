import type { Answers, Question } from "@field/validators/contacts/scripts";

import { chosenOptions } from "./script-branching";

function takes({ kind, options }: Question, given: string[]): boolean {
  const most = kind === "multiple" ? new Set(given).size : 1;
  return (
    given.length <= most &&
    (kind === "text" ||
      given.every((option) => option === "" || options.includes(option)))
  );
}

/** The key of the first answer that none of these questions could have been given. */
export function misfitAnswer(
  questions: Question[],
  answers: Answers,
): string | undefined {
  return Object.keys(answers).find(
    (key) =>
      !questions.some(
        (question) =>
          question.key === key && takes(question, chosenOptions(answers, key)),
      ),
  );
}
