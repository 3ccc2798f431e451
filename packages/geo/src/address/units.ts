import { standardWord, STREET_TYPES } from "./street-words";

const DESIGNATOR =
  "apartment|apt|unit|suite|ste|lot|building|bldg|floor|fl|room|rm|space|spc|trailer|trlr";
/** A designator must be followed by something like "4B" or "C", so "Old Lot Road" keeps its name. */
const UNIT_AT_END = new RegExp(
  `(?<![\\s,])(?:[\\s,]+(?:${DESIGNATOR})(?:[\\s.#]{1,9}(?=\\S{0,20}\\d|[a-z]{1,2}\\b)|(?=\\d))|[\\s,]*#|[\\s,]+(?=(?:rear|bsmt|basement|uppr|lowr|frnt)$))`,
  "gi",
);
const DESIGNATORS = new RegExp(`\\b(?:${DESIGNATOR}|no)(?![a-z])`, "gi");

/** "12 Oak St, Apt 4" is the line "12 Oak St" and the unit "Apt 4", both as written. */
export function splitUnit(address: string): {
  line: string;
  unit: string | null;
} {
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
    return { line, unit: normalizeUnit(unit) ? unit : null };
  }
  return { line: address.trim(), unit: null };
}

const isStreetType = (word?: string): boolean =>
  !!word && STREET_TYPES.has(standardWord(word.toUpperCase()));

/** "Lot Rd" ends the street in "12 Old Lot Rd", but is a unit in "12 Oak St Lot RD". */
function isEndOfStreet(line: string, unit: string): boolean {
  return (
    isStreetType(/^[a-z]+ ([a-z]{2})\b/i.exec(unit)?.[1]) &&
    !line.split(/\W+/).slice(2).some(isStreetType)
  );
}

/** One spelling for a unit: "Apt. 4-b", "#4B" and "Unit 04 B" are all "4B". No unit is "". */
export function normalizeUnit(unit: string | null | undefined): string {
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
