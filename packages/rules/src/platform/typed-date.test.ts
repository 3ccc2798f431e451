import { expect, test } from "vitest";

import { readTypedDate, withDateSlashes } from "./typed-date";

test.each([
  ["03141980", "03/14/1980"],
  ["031", "03/1"],
  ["03", "03"],
  ["/15/1980", "/15/1980"],
  ["1/15/1980", "1/15/1980"],
  ["03//1980", "03//1980"],
  ["103/15/1980", "103/15/1980"],
  ["/15", "/15"],
  ["3.4.1980", "3/4/1980"],
  ["03/14/19805", "03/14/1980"],
  ["1980-03-14", "03/14/1980"],
])("typing %s shows %s", (typed, shown) => {
  expect(withDateSlashes(typed)).toBe(shown);
});

test.each([
  ["3/4/1980", "1980-03-04"],
  ["02/29/1980", "1980-02-29"],
  ["02/29/1981", null],
  ["14/03/1980", null],
  ["03/14/80", null],
])("%s reads as %s", (typed, date) => {
  expect(readTypedDate(typed)).toBe(date);
});
