import { expect, test } from "vitest";

import { givenName } from "./given-name";
import { initials } from "./initials";

test.each([
  ["Dr. Ana Ruiz", "Ana"],
  ["dra.Ana Ruiz", "Ana"],
  ["Rev. Dr. Ben Fable, Jr.", "Ben"],
  ["Dr. Ruiz", "Dr. Ruiz"],
  ["Dr.", "Dr."],
  ["Drew Mock", "Drew"],
  ["Missy Mock", "Missy"],
  ["Ana", "Ana"],
])("%s is greeted as %s", (name, greeted) => {
  expect(givenName(name)).toBe(greeted);
});

test("a title is no initial", () => {
  expect(initials("Dr. Ana Ruiz")).toBe("AR");
});
