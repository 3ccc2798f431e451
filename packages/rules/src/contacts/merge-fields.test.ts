import { expect, test } from "vitest";

import { mergeParts, mergeText, unknownFields } from "./merge-fields";

test("both names are kept whole and properly cased, and a field with no value leaves no braces", () => {
  expect(
    mergeText("Hi {firstName} {lastName}, I'm {callerName} from {city}.", {
      firstName: "JO ELLEN",
      callerName: "Mary Jo",
      city: null,
    }),
  ).toBe("Hi Jo Ellen, I'm Mary Jo from your area.");
});

test("a missing name takes its comma with it", () => {
  expect(mergeText("Thank you, {firstName}.", {})).toBe("Thank you.");
});

test("other tools' spellings of a field are understood", () => {
  expect(
    mergeText("{{voter.first_name}} {First Name} {caller} {{ campaign }}", {
      firstName: "ana",
      callerName: "Lee",
      campaignName: "YES ON 4",
    }),
  ).toBe("Ana Ana Lee YES ON 4");
});

test("an unknown field becomes a prompt, and the editor is told of it", () => {
  const text = "Vote at {polling place}, {firstName}.";
  expect(mergeText(text, {})).toBe("Vote at [polling place].");
  expect(unknownFields(text)).toEqual(["polling place"]);
});

test("a value is never read as another merge field", () => {
  expect(
    mergeParts("Hi {callerName}", { callerName: "A {city}", city: "Milton" }),
  ).toEqual([
    { text: "Hi ", merged: false },
    { text: "A {city}", merged: true },
  ]);
});

test("a kept column is filled in by its key or header, and prompts where the voter has none", () => {
  const kept = [
    { key: "polling_place", kind: "text", value: "Town Hall" },
    { key: "precinct_2", kind: "choice", value: "B" },
    { key: "city", kind: "date", value: "2020-05-01" },
  ];
  expect(
    mergeText("{Polling Place}, {precinct_2}, {column.city}, {ward}", {
      kept,
      precinct: "1",
    }),
  ).toBe("Town Hall, B, May 1, 2020, [ward]");
  expect(unknownFields("{polling_place} {ward}", kept)).toEqual(["ward"]);
});
