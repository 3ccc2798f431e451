import { expect, test } from "vitest";

import {
  asksSupport,
  effectsOfAnswers,
  supportFromAnswers,
} from "./answer-effects";

const ask = (key, effects, showIf?) => ({
  key,
  text: key,
  kind: "single" as const,
  options: ["Yes", "No", "Won't say"],
  effects,
  showIf,
});
const questions = [
  ask("vote", { Yes: { support: 5 }, No: { support: 1 } }),
  ask(
    "now",
    { Yes: { support: 4, tag: "Persuaded" } },
    { key: "vote", options: ["No"] },
  ),
];

test("the last answer that sets support holds, unless its branch is hidden", () => {
  expect(supportFromAnswers(questions, { now: "Yes", vote: "No" })).toBe(4);
  expect(supportFromAnswers(questions, { now: "Yes", vote: "Yes" })).toBe(5);
  expect(effectsOfAnswers(questions, { now: "Yes", vote: "Yes" })).toBeNull();
});

test("the form asks for support only where the script does not settle it", () => {
  expect(asksSupport([], {})).toBe(true);
  expect(asksSupport(questions, {})).toBe(false);
  expect(asksSupport(questions, {}, 3)).toBe(true);
  expect(asksSupport(questions, { vote: "Yes" }, 3)).toBe(false);
  expect(asksSupport(questions, { vote: "Won't say" })).toBe(true);
});
