import type { Answers, Question } from "@field/validators/contacts/scripts";

/** An answer as a list, whichever kind of question it belongs to. */
export function chosenOptions(answers: Answers, key: string): string[] {
  return [answers[key] ?? []].flat();
}

/** The questions to ask, given the answers so far. A branch from a hidden question is hidden too. */
export function visibleQuestions(
  questions: Question[],
  answers: Answers,
): Question[] {
  const shown = new Set<string>();
  return questions.filter(({ key, showIf }) => {
    const isShown =
      !showIf ||
      (shown.has(showIf.key) &&
        chosenOptions(answers, showIf.key).some((option) =>
          showIf.options.includes(option),
        ));
    if (isShown) shown.add(key);
    return isShown;
  });
}

/** What to save: no blanks, and nothing for a branch that a changed answer has hidden. */
export function answersToSave(
  questions: Question[],
  answers: Answers,
): Answers {
  return Object.fromEntries(
    visibleQuestions(questions, answers).flatMap(({ key }) => {
      const given = answers[key] ?? "";
      const answer = typeof given === "string" ? given.trim() : given;
      return answer.length > 0 ? [[key, answer]] : [];
    }),
  );
}

/** The answers after tapping an option. Tapping a chosen one clears it. */
export function toggleOption(
  { key, kind, options }: Question,
  answers: Answers,
  option: string,
): Answers {
  const chosen = chosenOptions(answers, key);
  if (kind !== "multiple")
    return { ...answers, [key]: chosen.includes(option) ? "" : option };
  return {
    ...answers,
    [key]: options.filter(
      (each) => chosen.includes(each) !== (each === option),
    ),
  };
}
