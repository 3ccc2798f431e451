// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- the package has no types, and ours must travel with this file
/// <reference path="./street-types.d.ts" />
import streetTypes from "street-types";

const DIRECTION_SPELLINGS = {
  NORTH: "N",
  SOUTH: "S",
  EAST: "E",
  WEST: "W",
  NORTHEAST: "NE",
  NORTHWEST: "NW",
  SOUTHEAST: "SE",
  SOUTHWEST: "SW",
};

const ORDINALS =
  "FIRST SECOND THIRD FOURTH FIFTH SIXTH SEVENTH EIGHTH NINTH TENTH ELEVENTH TWELFTH THIRTEENTH FOURTEENTH FIFTEENTH SIXTEENTH SEVENTEENTH EIGHTEENTH NINETEENTH TWENTIETH";

const typeSpellings = streetTypes.flatMap(({ abbrs, standardAbbr }) =>
  abbrs.map((spelling) => [spelling.trim(), standardAbbr.trim()] as const),
);

const STANDARD_WORDS = new Map<string, string>([
  ...typeSpellings,
  ...Object.entries(DIRECTION_SPELLINGS),
  ...ORDINALS.split(" ").map((word, at) => [word, `${at + 1}`] as const),
  ["PLACE", "PL"],
  ["SAINT", "ST"],
  ["RT", "RTE"],
]);

export const DIRECTIONS: ReadonlySet<string> = new Set(
  Object.values(DIRECTION_SPELLINGS),
);

export const STREET_TYPES: ReadonlySet<string> = new Set([
  ...typeSpellings.map(([, standard]) => standard),
  "PL",
]);

/** The postal abbreviation of an upper-case word. "FIFTH", "5TH" and "5" are all "5". */
export function standardWord(word: string): string {
  return STANDARD_WORDS.get(word) ?? word.replace(/^(\d+)(ST|ND|RD|TH)$/, "$1");
}
