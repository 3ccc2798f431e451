import { normalizeStreet } from "./normalize-street";
import { standardWord, STREET_TYPES } from "./street-words";
import { normalizeUnit, splitUnit } from "./units";

export interface ParsedAddress {
  /** "12", "12B", "412 1/2", "89-01" or "N64W23760"; null where the line starts with none. */
  number: string | null;
  /** As `normalizeStreet` spells it. */
  street: string;
  /** As `normalizeUnit` spells it. */
  unit: string;
  /** In "12 B Lowery Rd" the letter may end the number or start the street; this is the street in that case. */
  streetWithInitial?: string;
}

const HOUSE_NUMBER =
  /^((?:[NSEW]\d+ ?)?[A-Z]{0,2}\d+(?:-\d+)?)(?:-?([A-Z])\b| ([A-DF-MO-RT-VX-Z])(?= \S+ \S))?(?:[ -](\d\/\d))?(?:[ ,]+|$)/;

const ODD_SPACING = /\s{2,}|[^\S ]/g;

const beforeComma = (text: string): string =>
  text.includes(",") ? text.slice(0, text.indexOf(",")) : text;

/** Splits the street line of an address. Anything after a comma that is not a unit is dropped. */
export function parseAddress(address: string): ParsedAddress {
  const { line, unit } = splitUnit(address.replace(ODD_SPACING, " "));
  const text = line.toUpperCase().replace(/ ?½/, " 1/2");
  const [matched = "", digits, joined, spaced, fraction] =
    HOUSE_NUMBER.exec(text) ?? [];
  let street = beforeComma(text.slice(matched.length));
  let letter = joined ?? spaced ?? "";
  // In "12 K St NW" the letter is the street's name.
  if (spaced && STREET_TYPES.has(standardWord(street.split(/\W/)[0]!))) {
    street = `${spaced} ${street}`;
    letter = "";
  }
  const number =
    digits &&
    digits.replace(/^0+(?=\d)| /g, "") +
      letter +
      (fraction ? ` ${fraction}` : "");
  return {
    number: number ?? null,
    street: normalizeStreet(street),
    streetWithInitial:
      spaced && letter ? normalizeStreet(`${letter} ${street}`) : undefined,
    unit: normalizeUnit(unit && beforeComma(unit)),
  };
}

/** Equal for every spelling of one building. 412 and 412 1/2 differ, and so do two ZIPs. */
export function buildingKey(
  address: string | ParsedAddress,
  zip?: string | null,
): string {
  const { number, street } =
    typeof address === "string" ? parseAddress(address) : address;
  return `${number ?? ""}|${street}|${zip ?? ""}`;
}
