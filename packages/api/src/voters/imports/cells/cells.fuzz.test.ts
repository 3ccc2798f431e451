import { format } from "date-fns";
import fc from "fast-check";
import { expect, test } from "vitest";

import { awkwardText, longRuns, runs } from "@field/rules/testing/fuzz";

import { readPhones } from "../../phone-numbers/read-phones";
import { electionKey } from "../history/election-key";
import { birthFromAge, readBirth } from "./read-birth";
import { readDate } from "./read-date";
import { readHome } from "./read-home";
import { readName } from "./read-name";
import { readNumber, readScore, readZip } from "./read-values";

const forAll = (...parts) => fc.assert(fc.property(...parts), runs(1_000));
const homeAt = (...address) =>
  readHome({ address, unit: [], city: "", state: "", zip: "" });

test("a date reads back from every common spelling", () => {
  const spelling = fc.constantFrom(
    ..."yyyy-MM-dd|yyyyMMdd|MMddyyyy|M/d/yyyy|M/d/yy|MM.dd.yyyy|d-MMM-yy|MMMM d, yyyy|EEEE, MMMM do yyyy|M/d/yyyy h:mm a|yyyy-MM-dd'T'HH:mm:ss".split(
      "|",
    ),
  );
  forAll(fc.nat(36_000), spelling, (days, pattern) => {
    const day = new Date(1927, 0, 1 + days, 12);
    expect(readDate(format(day, pattern), "month_first", 2026)).toBe(
      format(day, "yyyy-MM-dd"),
    );
  });
});

test("any text is a real date, birth and election, or none", () => {
  const dateLike = fc.oneof(
    awkwardText("02", "29", "/", "2024", "mar", "general"),
    fc.stringMatching(/^\d{1,4}[/-]?\d{1,2}[/-]?\d{1,4}$/),
  );
  forAll(dateLike, (text) => {
    const date = readDate(text, "day_first", 2026);
    if (date) expect(new Date(date).toISOString().slice(0, 10)).toBe(date);
    for (const birth of [
      readBirth(text, "month_first", 2026),
      birthFromAge(text, 2026),
    ])
      if (birth) expect(`${birth.birthYear}`).toMatch(/^(19|20)\d\d$/);
    const election = electionKey(text, 2026);
    if (election) expect(election).toMatch(/^\d{4}(-\d\d){0,2} [a-z ]+$/);
  });
});

test("a number, score or ZIP comes only from decimal digits", () => {
  forAll(awkwardText("°", "5", "325"), (text) => {
    if (readNumber(text) !== null)
      expect(text).toMatch(/^[^a-df-z]*\d[^a-df-z]*$/i);
    expect(`${readScore(text, "percent")}`).toMatch(/^(null|100|\d\d?)$/);
    expect(`${readZip(text)}`).toMatch(/^(null|\d{5})$/);
  });
});

test("a phone number is found however it is punctuated, and other text gives only whole numbers", () => {
  const gap = fc.constantFrom("", " ", "-", ".");
  forAll(
    fc.constantFrom("", "1", "+1 "),
    fc.constantFrom("850", "(850)"),
    gap,
    gap,
    (country, area, a, b) => {
      const written = `${country}${area}${a}555${b}0142`;
      expect(readPhones([`${written} / 850-555-0143`, written])).toEqual([
        "+18505550142",
        "+18505550143",
      ]);
    },
  );
  forAll(fc.array(awkwardText("850", "555", "0142", "x")), (cells) => {
    for (const phone of readPhones(cells)) expect(phone).toMatch(/^\+\d{6,}$/);
  });
});

test("a name or an address with a letter in it is never read as blank", () => {
  forAll(awkwardText("de ", "Jr", " Apt ", ", Milton FL"), (text) => {
    const written = `Oak${text}`;
    expect(Object.values(readName("", "", written)).join()).toMatch(/oak/i);
    expect(homeAt("12", written).address).toMatch(/^12 oak/i);
  });
});

test("no pattern backtracks over a long run", () => {
  for (const text of longRuns("de ", "jan")) {
    expect(readDate(text, "month_first", 2026)).toBeNull();
    expect(electionKey(text, 2026)).toBeNull();
    expect(readPhones([text])).toEqual([]);
    expect(readNumber(text)).toBeNull();
    expect(readName("", "", text).lastName).not.toBe("");
    expect(homeAt(text).zip).toBeNull();
  }
});
