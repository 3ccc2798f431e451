import { expect, test } from "vitest";

import { questionLabel } from "./question-label";

test.each([
  ["Can we count on you, {firstName}?", "Can we count on you?"],
  ["{firstName}, will you vote?", "Will you vote?"],
  ["So, Ms. {lastName}, how is {city}?", "So, how is your area?"],
  ["Hi {{voter.first_name}}, got a plan?", "Hi, got a plan?"],
  ["Is this {firstName} {lastName}?", "Is this the voter?"],
  ["{firstName}'s top issue", "The voter's top issue"],
  ["iPhone or landline?", "iPhone or landline?"],
])("%s is reported as %s", (text, label) => {
  expect(questionLabel(text)).toBe(label);
});
