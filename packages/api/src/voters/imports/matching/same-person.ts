import { deburr } from "es-toolkit";

import { remember } from "@field/rules/platform/remember";
import { ID_SOURCES } from "@field/validators/voters/import-fields";
import type { IdSource } from "@field/validators/voters/import-fields";

import { withoutZeros } from "../../records/former-voters";
import type { Person, Voter } from "../rows/person";

export const IDENTITY_COLUMNS = [
  ...ID_SOURCES,
  ...([
    "ordinal",
    "matchKey",
    "firstName",
    "lastName",
    "suffix",
    "dob",
    "birthYear",
    "zip",
    "correctedFields",
  ] as const),
];

/** What tells one voter from another. */
export type Identity = Pick<Voter, (typeof IDENTITY_COLUMNS)[number]>;

/** Sources that give a person one id for good. Each county and each vendor numbers people its own way. */
export const LASTING_SOURCES: readonly IdSource[] = [
  "stateId",
  "vanId",
  "otherId",
];

const GENERATION_YEARS = 12;

const letters = remember((name) =>
  deburr(name)
    .toUpperCase()
    .replace(/[^\p{L}\d]/gu, ""),
);

const isCorrected = (known: Identity, field: string): boolean =>
  known.correctedFields.includes(field);

/** A short form, an initial, half of a double name or a blank is no difference. */
function namesDiffer(
  known: Identity,
  person: Person,
  field: "firstName" | "lastName",
): boolean {
  if (known[field] === person[field] || isCorrected(known, field)) return false;
  const [ours, theirs] = [letters(known[field]), letters(person[field])];
  return field === "firstName"
    ? !ours.startsWith(theirs) && !theirs.startsWith(ours)
    : !ours.includes(theirs) && !theirs.includes(ours);
}

/** Undefined where either is unknown. A year that came from an age may be one off. */
function birthsAgree(known: Identity, { birth }: Person): boolean | undefined {
  if (!birth || known.birthYear === null || isCorrected(known, "dob")) return;
  if (birth.dob && known.dob) return birth.dob === known.dob;
  return Math.abs(birth.birthYear - known.birthYear) <= 1;
}

const suffixesDiffer = (
  known: Identity,
  { plain: { suffix } }: Person,
): boolean =>
  !!suffix &&
  !!known.suffix &&
  letters(suffix) !== letters(known.suffix) &&
  !isCorrected(known, "suffix");

export function idsDiffer(
  known: Identity,
  { ids }: Person,
  source: IdSource,
): boolean {
  const [ours, theirs] = [known[source], ids[source]];
  return !!ours && !!theirs && withoutZeros(ours) !== withoutZeros(theirs);
}

/**
 * Whether a row that has a voter's id is someone else. A new surname, a nickname or a mended birth date
 * is not enough alone; but within one file, two first names are two people, such as twins.
 */
export function isPlainlyAnother(
  known: Identity,
  person: Person,
  isInThisFile: boolean,
): boolean {
  const sameBirth = birthsAgree(known, person);
  const otherLast = namesDiffer(known, person, "lastName");
  if (suffixesDiffer(known, person) && !sameBirth) return true;
  if (namesDiffer(known, person, "firstName")) {
    const startsAlike =
      letters(known.firstName).slice(0, 3) ===
      letters(person.firstName).slice(0, 3);
    return otherLast || isInThisFile || !(sameBirth ?? startsAlike);
  }
  if (sameBirth !== false) return false;
  const { birthYear, dob } = person.birth!;
  const isYearMistyped = !!dob && dob.slice(4) === known.dob?.slice(4);
  return (
    otherLast ||
    isInThisFile ||
    (Math.abs(birthYear - known.birthYear!) > GENERATION_YEARS &&
      !isYearMistyped)
  );
}

/** Whether a namesake may be the row's person. Two ids of one source are two people, and so are a parent and child. */
export function couldBe(known: Identity, person: Person): boolean {
  return (
    !LASTING_SOURCES.some((source) => idsDiffer(known, person, source)) &&
    !suffixesDiffer(known, person) &&
    birthsAgree(known, person) !== false
  );
}

export const isInSameZip = (known: Identity, { home }: Person): boolean =>
  !home.zip ||
  !known.zip ||
  home.zip === known.zip ||
  isCorrected(known, "zip");
