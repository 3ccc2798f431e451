import { STARTER_SCRIPTS } from "@field/rules/contacts/starter-scripts";

import {
  changeQuestion,
  removeOption,
  removeQuestion,
  swapWithNext,
} from "./question-edits";
import type { QuestionDraft } from "./script-draft";
import { toContent, toDraft } from "./script-draft";

const draft = toDraft(STARTER_SCRIPTS[0].content);
const vote = draft.questions[0]!;
const saved = (questions: QuestionDraft[]) =>
  toContent({ ...draft, questions }).questions;

test("a script opened and saved unchanged is the same script", () => {
  for (const { content } of STARTER_SCRIPTS)
    expect(toContent(toDraft(content))).toEqual(content);
});

test("rewording a question files its answers apart, and its branches come along", () => {
  const [reworded, branch] = saved(
    changeQuestion(draft.questions, vote.id, {
      text: "Will you vote against us?",
    }),
  );
  expect(reworded?.key).not.toBe("vote");
  expect(branch?.showIf).toEqual({ key: reworded?.key, options: ["Yes"] });
});

test("changing only capitals or punctuation keeps a question's key", () => {
  const [tidied] = saved(
    changeQuestion(draft.questions, vote.id, {
      text: "Can we count on YOUR vote!",
    }),
  );
  expect(tidied?.key).toBe("vote");
});

test("a branch stays with its answer when that is reworded or an earlier one is removed", () => {
  const reworded = changeQuestion(draft.questions, vote.id, {
    options: ["Yes", "Maybe", "No"],
  });
  expect(saved(removeOption(reworded, vote.id, 0))[2]?.showIf).toEqual({
    key: "vote",
    options: ["Maybe"],
  });
});

test("removing a question keeps its branches", () => {
  expect(
    saved(removeQuestion(draft.questions, vote)).map(({ key, showIf }) => [
      key,
      showIf,
    ]),
  ).toEqual([
    ["help", undefined],
    ["decide", undefined],
    ["issues", undefined],
  ]);
});

test("a branch cannot be moved above its question", () => {
  expect(swapWithNext(draft.questions, 0)).toBeNull();
  expect(
    saved(swapWithNext(draft.questions, 2)!).map(({ key }) => key),
  ).toEqual(["vote", "help", "issues", "decide"]);
});

test("an effect stays with its answer when that is reworded or an earlier one is removed", () => {
  const reworded = changeQuestion(draft.questions, vote.id, {
    options: ["Yes", "Maybe", "No"],
  });
  expect(saved(removeOption(reworded, vote.id, 0))[0]?.effects).toEqual({
    Maybe: { support: 3 },
    No: { support: 1 },
  });
});
