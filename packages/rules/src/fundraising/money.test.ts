import fc from "fast-check";
import { expect, test } from "vitest";

import { formatMoney, readCents, toDollars } from "./money";

test("amounts are read as people and spreadsheets write them", () => {
  expect(
    ["25", "25.0", " $1,250.5", ".99", "19.9900", "5 USD"].map(readCents),
  ).toEqual([2500, 2500, 125050, 99, 1999, 500]);
});

test("what is not a plain positive amount is refused, not guessed", () => {
  expect(
    [
      "",
      "0",
      "-5",
      "(5.00)",
      "12,50",
      "1.250",
      "1e3",
      "€5",
      "999999999999",
    ].filter(readCents),
  ).toEqual([]);
});

test("every amount survives being written and read back", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 1e10 }),
      (cents) => readCents(formatMoney(toDollars(cents))) === cents,
    ),
    { seed: 1 },
  );
});
