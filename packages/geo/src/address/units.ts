import { standardWord, STREET_TYPES } from "./street-words";

const DESIGNATOR =
  "apartment|apt|unit|suite|ste|lot|building|bldg|floor|fl|room|rm|space|spc|trailer|trlr";
const FLOOR =
  "(?:\\d{1,3}(?:st|nd|rd|th)|first|second|third|fourth|ground|top) (?:floor|flr|fl)";
const PART_OF_HOUSE =
  "rear|bsmt|basement|upper|uppr|lower|lowr|front|frnt|upstairs|downstairs|penthouse";
/** A designator must be followed by something like "4B" or "C", so "Old Lot Road" keeps its name. */
const UNIT_AT_END = new RegExp(
  `(?<![\\s,])(?:[\\s,]+(?:${DESIGNATOR}|flr)(?:[\\s.#]{1,9}(?=\\S{0,20}\\d|[a-z]{1,2}\\b)|(?=\\d))|[\\s,]*#|[\\s,]+(?=(?:${FLOOR})\\b|(?<!\\d [NSEW] )(?:${PART_OF_HOUSE})$))`,
  "gi",
);
/** A unit, and then a house number and its street. */
const UNIT_AT_START = new RegExp(
  `^\\s*((?:(?:${DESIGNATOR}|flr)[\\s.#]{0,9}|#\\s?)(?:[a-z]{0,2}-?\\d[\\w-]{0,9}|[a-z]{1,2})|${FLOOR}|${PART_OF_HOUSE})[\\s,-]{0,9}[\\s,](\\d\\S{0,20} \\S.*)`,
  "i",
);
const DESIGNATORS = new RegExp(`\\b(?:${DESIGNATOR}|no)(?![a-z])`, "gi");

/** "12 Oak St, Apt 4" and "Apt 4, 12 Oak St" are the line "12 Oak St" and the unit "Apt 4", both as written. */
export function splitUnit(address: string): {
  line: string;
  unit: string | null;
} {
  const [, first, rest] = UNIT_AT_START.exec(address) ?? [];
  if (first && rest) return { line: rest.trim(), unit: first };
  if (address.search(UNIT_AT_END) < 0)
    return { line: address.trim(), unit: null };
  for (const { index } of address.matchAll(UNIT_AT_END)) {
    const line = address.slice(0, index).trim();
    // "100 FL 87" is a highway, not a floor: a unit comes after a number and a street.
    if (!line.includes(" ")) continue;
    const unit = address.slice(index).replace(/^[\s,]+/, "");
    if (isEndOfStreet(line, unit)) continue;
    // North Carolina's file has strays such as "#RD" that are street types, not units.
    if (isStreetType(/^#\s*([a-z]{2,})$/i.exec(unit)?.[1]))
      return { line, unit: null };
    return { line, unit: unitNumber(unit) ? unit : null };
  }
  return { line: address.trim(), unit: null };
}

const isStreetType = (word?: string): boolean =>
  !!word && STREET_TYPES.has(standardWord(word.toUpperCase()));

/** "Lot Rd" ends the street in "12 Old Lot Rd", but is a unit in "12 Oak St Lot RD". So too "Front" in "12 Ocean Front". */
function isEndOfStreet(line: string, unit: string): boolean {
  return (
    (/^front$/i.test(unit) ||
      isStreetType(/^[a-z]+ ([a-z]{2})\b/i.exec(unit)?.[1])) &&
    !line.split(/\W+/).slice(2).some(isStreetType)
  );
}

/** Words that make another door of the same number. Apartment, unit, suite and # do not. */
const KINDS_OF_UNIT: [kind: string, spellings: RegExp][] = [
  ["BLDG", /\b(building|bldg)(?![a-z])/i],
  ["FL", /\b(floor|flr?)(?![a-z])/i],
  ["LOT", /\blot(?![a-z])/i],
  ["RM", /\b(room|rm)(?![a-z])/i],
  ["SPC", /\b(space|spc)(?![a-z])/i],
  ["TRLR", /\b(trailer|trlr)(?![a-z])/i],
];
const SHORT_FORMS = new Map(
  Object.entries({
    FLR: "FL",
    UPPER: "UPPR",
    LOWER: "LOWR",
    FRONT: "FRNT",
    BASEMENT: "BSMT",
    PENTHOUSE: "PH",
  }),
);

/** One spelling for a door: "Apt. 4-b" and "#4B" are "4B", and "2nd Floor" and "Fl 2" are "FL2". No unit is "". */
export function normalizeUnit(unit: string | null | undefined): string {
  if (!unit) return "";
  const number = unitNumber(
    unit
      .toUpperCase()
      .replace(/\w+/g, (word) => SHORT_FORMS.get(word) ?? standardWord(word)),
  );
  const kinds = KINDS_OF_UNIT.filter(([, spellings]) => spellings.test(unit));
  return number && kinds.map(([kind]) => kind).join("") + number;
}

/** A unit without its kind: "Lot 04 B" is "4B". Stored match keys are made from it, so it must not change. */
export function unitNumber(unit: string | null | undefined): string {
  if (!unit) return "";
  const parts =
    unit
      .replace(DESIGNATORS, " ")
      .toUpperCase()
      .match(/\d+|\p{L}+/gu) ?? [];
  return parts
    .map((part) => part.replace(/^0+(?=\d)/, ""))
    .join("-")
    .replace(/(?<!\d)-|-(?!\d)/g, "");
}
