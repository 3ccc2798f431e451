import type {
  AnswerEffect,
  Answers,
  Question,
  ResultEffects,
} from "@field/validators/contacts/scripts";

import {
  answersToSave,
  chosenOptions,
  visibleQuestions,
} from "./script-branching";

/** In the script's order. An answer to a branch that was not reached does nothing. */
function chosenEffects(
  questions: Question[],
  answers: Answers,
): AnswerEffect[] {
  return visibleQuestions(questions, answers).flatMap(
    ({ key, options, effects }) =>
      options
        .filter((option) => chosenOptions(answers, key).includes(option))
        .flatMap((option) => effects?.[option] ?? []),
  );
}

/** Of several answers that set support, the last in the script holds. */
export function supportFromAnswers(
  questions: Question[],
  answers: Answers,
): number | undefined {
  return chosenEffects(questions, answers)
    .flatMap(({ support }) => support ?? [])
    .at(-1);
}

/** Null where the answers do nothing but, at most, set support. */
export function effectsOfAnswers(
  questions: Question[],
  answers: Answers,
): ResultEffects | null {
  const chosen = chosenEffects(questions, answers);
  const named = (kind: "tag" | "followUp") => [
    ...new Set(chosen.flatMap((effect) => effect[kind] ?? [])),
  ];
  const [tags, followUps] = [named("tag"), named("followUp")];
  const saysVoted = chosen.some((effect) => effect.saysVoted);
  return tags.length || followUps.length || saysVoted
    ? { tags, followUps, saysVoted }
    : null;
}

/** Whether the form should ask for support itself: not once an answer has set it, nor while one is yet to. A level already `picked` stays in view. */
export function asksSupport(
  questions: Question[],
  answers: Answers,
  picked?: number | null,
): boolean {
  if (supportFromAnswers(questions, answers)) return false;
  const given = answersToSave(questions, answers);
  const willSetSupport = ({ key, effects = {} }: Question) =>
    !(key in given) && Object.values(effects).some(({ support }) => support);
  return (
    Boolean(picked) ||
    !visibleQuestions(questions, answers).some(willSetSupport)
  );
}
