import { expect, test } from "vitest";

import { matchSigner } from "./match-signer";
import type { Candidate } from "./match-signer";

const DOB = "1980-03-14";

function voter(
  firstName: string,
  lastName: string,
  given: Partial<Candidate> = {},
): Candidate {
  return {
    firstName,
    lastName,
    dob: DOB,
    birthYear: 1980,
    isYearFromAge: false,
    isOnSameStreet: true,
    ...given,
  };
}
const match = (name: string, ...voters: Candidate[]) =>
  matchSigner({ name, dob: DOB }, voters);

test.each([
  ["ana muñoz", "MUNOZ"],
  ["Ana Munoz", "Muñoz"],
  ["Ana O’Neil", "ONEIL"],
  ["Ana O Neil", "O'Neil"],
  ["Ana M. de la Cruz", "Delacruz"],
  ["Ana Smith Jones", "Smith-Jones"],
  ["Ana Smith-Jones", "SMITH JONES"],
  ["Al King, Jr.", "King"],
  ["Al King", "KING III"],
  ["King Jr., Al", "King"],
  ["Ana St. John", "ST JOHN"],
  ["Ana Sørensen", "SORENSEN"],
  ["Ken Ii", "Ii"],
  ["Nguyễn", "Nguyen"],
])("%s has the last name %s", (name, lastName) => {
  expect(match(name, voter("Other", lastName))).not.toBeNull();
});

test.each([
  ["Ana Goldsmith", "Smith"],
  ["Ana Cruz", "De La Cruz"],
  ["Taylor Ana", "Taylor"],
  ["...", ""],
])("%s does not have the last name %s", (name, lastName) => {
  expect(match(name, voter("Ana", lastName))).toBeNull();
});

test("a full date must agree, and then the street's name does not matter", () => {
  expect(
    match("Ana Ruiz", voter("Ana", "Ruiz", { dob: "1980-03-15" })),
  ).toBeNull();
  expect(
    match("Ana Ruiz", voter("Ana", "Ruiz", { isOnSameStreet: false })),
  ).not.toBeNull();
});

test.each([1980, null])(
  "with the birth year %s and no date, first name and street must agree",
  (birthYear) => {
    const ana = voter("Ana", "Ruiz", { dob: null, birthYear });
    expect(match("Ana M Ruiz", ana)).toBe(ana);
    expect(match("Eva Ruiz", ana)).toBeNull();
    expect(match("Ana Ruiz", { ...ana, isOnSameStreet: false })).toBeNull();
  },
);

test("a stated year must be exact, while one from an age may be a year late", () => {
  const ana = voter("Ana", "Ruiz", { dob: null, birthYear: 1981 });
  expect(match("Ana Ruiz", ana)).toBeNull();
  expect(match("Ana Ruiz", { ...ana, isYearFromAge: true })).not.toBeNull();
  expect(
    match("Ana Ruiz", { ...ana, isYearFromAge: true, birthYear: 1979 }),
  ).toBeNull();
});

test("twins are settled by first name, and by nothing else", () => {
  const twins = ["Mary", "Mary Ann", "Mary Beth"].map((name) =>
    voter(name, "Ruiz"),
  );
  for (const twin of twins)
    expect(match(`${twin.firstName} Ruiz`, ...twins)).toBe(twin);
  expect(match("M. Ruiz", ...twins)).toBeNull();
});

test("someone who is registered twice always matches the same record", () => {
  const records = [voter("Ana", "Ruiz"), voter("ANA", "RUIZ")];
  expect(match("Ana Ruiz", ...records)).toBe(records[0]);
});
