import { expect, test } from "vitest";

import { readRequest, SUGGESTIONS } from "./assistant-request";

test.each(Object.entries(SUGGESTIONS))(
  "the suggestion for %s is read as that",
  (request, words) => {
    expect(readRequest(words)).toBe(request);
  },
);

test.each([
  "Delete my list",
  "can you please remove Ward 3?",
  "I'd like you to change the script",
  "I want the old list deleted",
  "Get rid of that turf",
  "Make Sam an admin",
  "Create a list of young voters",
  "Summarize feedback, then close the phone bank",
  "Write a script, then delete the old one",
  "Mark everyone as contacted",
])("“%s” asks for a change", (question) => {
  expect(readRequest(question)).toBe("change");
});

test.each([
  ["How many Democrats are there?", "district"],
  ["Update me on our progress", "performance"],
  ["How many calls did I make?", "performance"],
  ["What are voters saying about climate change?", "feedback"],
  ["Create a persuasion script about removing tolls", "script"],
  ["Write a script about the voter purge", "script"],
  ["Draft a message on our plan to erase medical debt", "message"],
  ["Write a text to donors", "message"],
  ["How much have we raised?", "fundraising"],
  ["Analyze turf Money Hill", "turf"],
  ["How many signatures have volunteers collected?", undefined],
  ["Make it shorter", undefined],
  ["What is the capital of Peru?", undefined],
])("“%s” is read as %s", (question, request) => {
  expect(readRequest(question)).toBe(request);
});
