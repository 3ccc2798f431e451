import { expect, test } from "vitest";

import { initials } from "./initials";

test.each([
  ["dana lee", "DL"],
  ["李明", "李"],
  ["Cher", "C"],
  ["  Mary Jo   van Tassel ", "MT"],
  ["élodie (she/her) 🌻 Ortiz", "ÉO"],
  ["", ""],
])("the initials of %j are %j", (name, expected) => {
  expect(initials(name)).toBe(expected);
});
