import type { QuestionDraft } from "./script-draft";

export function changeQuestion(
  questions: QuestionDraft[],
  id: string,
  changes: Partial<QuestionDraft>,
): QuestionDraft[] {
  return questions.map((question) =>
    question.id === id ? { ...question, ...changes } : question,
  );
}

/** Its branches stay, and are then asked whenever it would have been. */
export function removeQuestion(
  questions: QuestionDraft[],
  removed: QuestionDraft,
): QuestionDraft[] {
  return questions
    .filter(({ id }) => id !== removed.id)
    .map((question) =>
      question.followUp?.id === removed.id
        ? { ...question, followUp: removed.followUp }
        : question,
    );
}

/** Swaps a question with the next one. Null at either end, or if a branch would come before its question. */
export function swapWithNext(
  questions: QuestionDraft[],
  position: number,
): QuestionDraft[] | null {
  const [first, second] = [questions[position], questions[position + 1]];
  if (!first || !second || second.followUp?.id === first.id) return null;
  return [
    ...questions.slice(0, position),
    second,
    first,
    ...questions.slice(position + 2),
  ];
}

export function removeOption(
  questions: QuestionDraft[],
  id: string,
  removed: number,
): QuestionDraft[] {
  return questions.map((question) => {
    if (question.id === id)
      return {
        ...question,
        options: question.options.filter((_, position) => position !== removed),
        effects: question.effects?.filter(
          (_, position) => position !== removed,
        ),
      };
    if (question.followUp?.id !== id) return question;
    const positions = question.followUp.positions
      .filter((position) => position !== removed)
      .map((position) => (position > removed ? position - 1 : position));
    return { ...question, followUp: { id, positions } };
  });
}
