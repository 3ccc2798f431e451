import { expect, test } from "vitest";

import type { Question } from "@field/validators/contacts/scripts";

import {
  answersToSave,
  toggleOption,
  visibleQuestions,
} from "./script-branching";

const vote: Question = {
  key: "vote",
  text: "Vote?",
  kind: "single",
  options: ["Yes", "No"],
};
const help: Question = {
  key: "help",
  text: "Help?",
  kind: "multiple",
  options: ["Calls", "Doors"],
  showIf: { key: "vote", options: ["Yes"] },
};
const when: Question = {
  key: "when",
  text: "When?",
  kind: "text",
  options: [],
  showIf: { key: "help", options: ["Doors"] },
};
const questions = [vote, help, when];
const filled = { vote: "Yes", help: ["Calls", "Doors"], when: " Sunday " };

test("a follow-up appears only after the answer that leads to it", () => {
  expect(visibleQuestions(questions, {})).toEqual([vote]);
  expect(visibleQuestions(questions, { vote: "Yes" })).toEqual([vote, help]);
  expect(visibleQuestions(questions, filled)).toEqual(questions);
});

test("changing Yes to No saves only No, however deep the follow-ups went", () => {
  expect(answersToSave(questions, toggleOption(vote, filled, "No"))).toEqual({
    vote: "No",
  });
});

test("typed answers are trimmed, and blank ones are left out", () => {
  expect(answersToSave(questions, filled).when).toBe("Sunday");
  expect(answersToSave(questions, { vote: "Yes", help: [] })).toEqual({
    vote: "Yes",
  });
});

test("tapping a chosen option clears it, and several stay in the script's order", () => {
  expect(answersToSave(questions, toggleOption(vote, filled, "Yes"))).toEqual(
    {},
  );
  expect(toggleOption(help, { help: ["Doors"] }, "Calls").help).toEqual([
    "Calls",
    "Doors",
  ]);
  expect(toggleOption(help, filled, "Calls").help).toEqual(["Doors"]);
});
