import fc from "fast-check";
import { expect, test } from "vitest";

import { awkwardText, longRuns, runs } from "@field/rules/testing/fuzz";

import { readHouseNumber } from "../streets/house-number";
import { splitStreetName } from "../streets/street-name";
import { parseAddress } from "./parse-address";

test("any text gives a number, street and unit in their one spelling", () => {
  const address = awkwardText(
    "12 ",
    "N",
    "Oak",
    " St",
    " Apt ",
    "Hwy",
    "1/2",
    "5th",
  );
  fc.assert(
    fc.property(address, (text) => {
      const { number, street, unit } = parseAddress(text);
      expect(street).toMatch(/^([\p{L}\d/]+( |$))*$/u);
      expect(unit).toMatch(/^[\p{L}\d-]*$/u);
      expect(!!splitStreetName(street).root).toBe(!!street);
      if (number !== null)
        expect(readHouseNumber(number)[0].value).toBeGreaterThanOrEqual(0);
    }),
    runs(2_000),
  );
});

test("case, spacing and the word for a unit never change an address", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 99_999 }),
      fc.constantFrom(
        "Oak St",
        "N 5th Ave",
        "Old Lot Rd",
        "Hwy 87 N",
        "K St NW",
      ),
      fc.constantFrom(" Apt ", ", Apt. ", " #", ", # ", " Unit ", " ,Ste "),
      fc.stringMatching(/^[1-9]\d?[A-D]?$/),
      fc.constantFrom(" ", "  ", "\t", "\u00A0"),
      fc.constantFrom("toUpperCase", "toLowerCase", "toString"),
      (number, street, word, unit, space, recase) => {
        const written = ` ${number} ${street}${word}${unit} `.replaceAll(
          " ",
          space,
        );
        expect(parseAddress(written[recase]())).toEqual({
          ...parseAddress(`${number} ${street}`),
          unit,
        });
      },
    ),
    runs(500),
  );
});

test("no pattern backtracks over a long run", () => {
  for (const text of longRuns(" apt", ",apt.", " #"))
    expect(parseAddress(text).number).toMatch(/^1A?$/);
});
