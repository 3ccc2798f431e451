import { expect, test } from "vitest";

import { redact } from "./redact";

const words = (text: string) => new Set(text.split(" "));
const vocabulary = {
  english: words(
    "wants better school road roads lives spoke baker rose green neighbor hope times son worried will",
  ),
  names: words("rose green an do call will"),
  streets: words("school rd district"),
};

test.each([
  [
    "everyday words",
    "She wants better roads for the school.",
    "She wants better roads for the school.",
  ],
  ["a small count", "Spoke 3 times", "Spoke 3 times"],
  [
    "a name that a question cannot do without",
    "who do we call?",
    "who do we call?",
  ],
  [
    "a name that is also a word",
    "spoke with rose green",
    "spoke with [removed]",
  ],
  ["a name on no file", "Zebulon's son is worried", "[removed] son is worried"],
  ["a capitalized word", "her neighbor Baker", "her neighbor [removed]"],
  ["a word after a title", "mrs. baker is worried", "[removed] is worried"],
  ["accents and capitals", "RÓSE is worried", "[removed] is worried"],
  [
    "a name made of essential words",
    "An Do wants roads",
    "[removed] wants roads",
  ],
  [
    "an essential word beside a name",
    "will call wants roads",
    "[removed] wants roads",
  ],
  [
    "a phone number",
    "her son is at (850) 555-0142.",
    "her son is at ([removed].",
  ],
  ["a number in pairs", "at 85 05 55 01 42", "at [removed]"],
  ["a number in words", "at five five five oh one four two", "at [removed]"],
  ["an address", "lives at 12 school road", "lives at [removed]"],
  [
    "a street named by an essential word",
    "lives at 12 District Rd",
    "lives at [removed]",
  ],
  ["an email address", "email hope.baker@example.org", "email [removed]"],
  ["another alphabet", "spoke with 王小明", "spoke with [removed]"],
])("redaction handles %s", (_, text, expected) => {
  expect(redact(text, vocabulary)).toBe(expected);
});
