import { PLAIN_FIELDS } from "@field/rules/voters/voter-fields";
import type { PlainField } from "@field/rules/voters/voter-fields";
import { ID_SOURCES } from "@field/validators/voters/import-fields";
import type { IdSource } from "@field/validators/voters/import-fields";

import type { Person, Voter } from "../rows/person";

export type Part =
  | PlainField
  | IdSource
  | "firstName"
  | "lastName"
  | "matchKey"
  | "birth"
  | "home"
  | "pin"
  | "active"
  | "votedIn";

/** What a row can state, with its columns. Stored listings have a bit for each in this order, so add only at the end. */
export const PARTS: Record<Part, (keyof Voter)[]> = {
  stateId: ["stateId"],
  otherId: ["otherId"],
  vanId: ["vanId", "idKind"],
  countyId: ["countyId"],
  vendorId: ["vendorId"],
  firstName: ["firstName"],
  lastName: ["lastName"],
  matchKey: ["matchKey"],
  birth: ["dob", "birthYear", "isYearFromAge"],
  home: ["address", "unit", "city", "state", "zip", "buildingKey"],
  pin: ["lat", "lng", "placement", "timeZone"],
  active: ["active", "missingFrom"],
  votedIn: ["votedIn"],
  voteHistoryCount: ["voteHistoryCount"],
  suffix: ["suffix"],
  gender: ["gender"],
  party: ["party"],
  language: ["language"],
  precinct: ["precinct", "isPrecinctFromMap"],
  district: ["district"],
  supportScore: ["supportScore"],
};

export const PART_BITS = Object.fromEntries(
  Object.keys(PARTS).map((part, at) => [part, 1 << at]),
) as Record<Part, number>;

const COLUMN_BITS = new Map<string, number>(
  Object.values(PARTS).flatMap((columns, at) =>
    columns.map((column) => [column, 1 << at] as const),
  ),
);

/** The parts that these columns belong to, as bits. */
export const partsOf = (columns: string[]): number =>
  columns.reduce((bits, column) => bits | (COLUMN_BITS.get(column) ?? 0), 0);

/** The parts of a voter that a row vouches for, once it has been saved to them. */
export function statedParts(person: Person, saved: Voter): number {
  const { ids, plain, birth, home } = person;
  let bits = 0;
  for (const field of PLAIN_FIELDS)
    if (plain[field] !== null) bits |= PART_BITS[field];
  for (const source of ID_SOURCES)
    if (ids[source] ?? (ids.otherId && saved[source] === ids.otherId))
      bits |= PART_BITS[source];
  if (person.firstName) bits |= PART_BITS.firstName;
  if (person.lastName) bits |= PART_BITS.lastName;
  if (person.matchKey) bits |= PART_BITS.matchKey;
  if (birth && (birth.dob ?? !saved.dob)) bits |= PART_BITS.birth;
  if (home.address) bits |= PART_BITS.home;
  if (person.point ?? (home.address && saved.placement !== "file"))
    bits |= PART_BITS.pin;
  if (person.isRegistered) bits |= PART_BITS.active;
  return bits;
}
