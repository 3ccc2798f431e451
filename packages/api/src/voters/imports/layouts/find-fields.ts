// Reads any file's columns by the words of their headers, and failing that by their cells.
import { sortBy } from "es-toolkit";

import type { OfficeLevel } from "@field/validators/platform/enums";
import { MAX_FIELD_COLUMNS } from "@field/validators/voters/import-fields";
import type {
  ImportField,
  Mapping,
} from "@field/validators/voters/import-fields";

import {
  holdsDates,
  holdsFlags,
  holdsGenders,
  holdsIds,
  holdsParties,
  holdsPhones,
  holdsYears,
} from "./cell-looks";
import { columnsNamed, isAboutOther, mostlyLooks } from "./file-columns";
import type { FileColumn } from "./file-columns";

interface Clues {
  /** Whole headers, best first, in the words of header-words.ts. */
  headers: string;
  /** What a column under such a header must hold, where the header has two meanings. */
  holds?: (column: FileColumn) => boolean;
  /** Picks a column where none has such a header. */
  otherwise?: (column: FileColumn) => boolean;
}

const isUnnamed = ({ key }: FileColumn): boolean => /^column\d+$/.test(key);

/** "County ID" is the county's own number in some files, and its number for the voter in others. */
const numbersVoters = (column: FileColumn): boolean =>
  holdsIds(column) ||
  (column.key === "countyid" &&
    column.at === 0 &&
    new Set(column.cells).size === column.cells.length);

const CLUES: Partial<Record<ImportField, Clues>> = {
  externalId: {
    headers:
      "external id | voter id | voter number | id number | unique id | id",
    holds: ({ words }) => !words.includes("registration"),
  },
  stateId: {
    headers:
      "state id | state file id | state id number | state voter number | ncid | vuid | vuid number | suid | ascension number | vrn | registration number | registration id | display id",
  },
  countyId: {
    headers:
      "county voter id | county file id | county voter number | county registration number | county id",
    holds: (column) => column.words.length > 2 || numbersVoters(column),
  },
  vanId: { headers: "file van id | van id" },
  vendorId: {
    headers: "vendor id | person id | lal id | dwid | nationbuilder id",
  },
  firstName: {
    headers: "first name | first",
    otherwise: ({ key }) => /firstn|namefirst|givenn|forename/.test(key),
  },
  lastName: {
    headers: "last name | last | surname",
    otherwise: ({ key }) => /(lastname|namelast|(?<!ic|ish)surname)$/.test(key),
  },
  suffix: { headers: "name suffix | suffix | generation" },
  fullName: { headers: "full name | name" },
  dob: {
    headers: "dob | birth date | birth | birth year | yob | dob year",
    // Beside a month and a year, "Birth Day" is only the day.
    holds: (column) => !mostlyLooks(column, (cell) => /^[0-3]?\d$/.test(cell)),
    otherwise: (column) =>
      /birth|dob/.test(column.key) &&
      (holdsDates(column) || holdsYears(column)),
  },
  age: { headers: "age" },
  gender: {
    headers: "gender",
    otherwise: (column) =>
      (isUnnamed(column) || /sex|gend/.test(column.key)) &&
      holdsGenders(column),
  },
  party: {
    headers:
      "party | party affiliation | political party | party name | preferred party | political affiliation | affiliation | enrollment",
    otherwise: (column) =>
      (isUnnamed(column) ||
        /^(?!.*(last|primary|elect|hist))\D*(party|aff)\D*$/.test(
          column.key,
        )) &&
      holdsParties(column),
  },
  language: {
    headers:
      "language | language name | preferred language | spoken language | home language | ballot language",
  },
  precinct: {
    headers:
      "precinct | precinct number | precinct id | precinct name | county precinct | home precinct | ward precinct | election district | precinct part",
  },
  county: {
    headers: "county name | county | home county | county number | county id",
    holds: (column) => !numbersVoters(column),
  },
  supportScore: { headers: "support score | support | score | support level" },
  voteHistoryCount: {
    headers: "vote history count | votes cast | times voted",
  },
  alreadyVoted: {
    headers: "already voted | voted | ballot returned | voted early",
  },
  status: {
    headers:
      "voter status | registration status | status | status type | county status",
  },
  deceased: { headers: "deceased" },
  protected: { headers: "protected" },
  electionList: {
    headers: "voter history | voting history | vote history",
    holds: ({ cells }) => !cells.some((cell) => /^\d{1,3}$/.test(cell)),
  },
  electionDate: { headers: "election date" },
  electionType: { headers: "election type" },
};

const DISTRICTS: Record<OfficeLevel, string> = {
  federal: "district | congressional | us congressional | cd",
  state:
    "district | state house | house district | st house | lower house | assembly | state assembly | representative | state representative | delegate | legislative | hd | sd",
  local:
    "district | council | city council | county council | county commission | commission | ward",
};

/** All but the home. The district is the one that suits the office. */
export function findFields(columns: FileColumn[], level: OfficeLevel): Mapping {
  const own = columns.filter((column) => !isAboutOther(column));
  const [district] = columnsNamed(columns, DISTRICTS[level], [
    "district",
    "number",
  ]);
  const mapping: Mapping = {
    phone: findPhones(columns),
    district: district && [district.name],
  };
  for (const [
    field,
    { headers, holds = () => true, otherwise },
  ] of Object.entries(CLUES)) {
    const found =
      columnsNamed(columns, headers).find(holds) ??
      (otherwise && own.find(otherwise));
    if (found) mapping[field as ImportField] = [found.name];
  }
  return mapping;
}

/** In the order in which they are dialed. */
const PHONE_KINDS = [
  "preferred",
  "phone",
  "cell",
  "home",
  "landline",
  "2",
  "3",
  "work",
];
const PHONE_WORDS = [
  ...PHONE_KINDS,
  ..."voter number full daytime 1 4 area exchange prefix last part".split(" "),
];

/** A number's parts, such as its area code, stay in the file's order. */
function findPhones(columns: FileColumn[]): string[] {
  const phones = columns.filter((column) =>
    column.words.length > 0
      ? column.words.every((word) => PHONE_WORDS.includes(word)) &&
        (/phone|cell|landline/.test(column.words.join()) ||
          column.key.endsWith("areacode")) &&
        !holdsFlags(column)
      : /phone|cell|mobile/.test(column.key) &&
        !isAboutOther(column) &&
        holdsPhones(column),
  );
  const rankOf = ({ words, key }: FileColumn): number => {
    const kind = key.includes("primary")
      ? "preferred"
      : PHONE_KINDS.find((word) => word !== "phone" && words.includes(word));
    return PHONE_KINDS.indexOf(
      kind ?? (key.includes("phone4") ? "work" : "phone"),
    );
  };
  return sortBy(phones, [rankOf])
    .slice(0, MAX_FIELD_COLUMNS)
    .map(({ name }) => name);
}
