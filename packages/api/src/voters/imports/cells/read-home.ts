import { splitTown } from "@field/geo/address/split-town";
import { standardWord } from "@field/geo/address/street-words";
import { splitUnit, unitNumber } from "@field/geo/address/units";
import { addressCase, nameCase } from "@field/rules/platform/name-case";

import { isBlank, readCode, readZip } from "./read-values";

export interface Home {
  address: string;
  unit: string | null;
  city: string | null;
  state: string | null;
  zip: string | null;
}

interface HomeCells {
  address: string[];
  unit: string[];
  city: string;
  state: string;
  zip: string;
}

/** Michigan's house number G4120 has its letter in a column of its own. */
const NUMBER_PREFIX = /^([A-Z]) (?=\d+ \S+ \S)/i;

function filled(parts: string[]): string[] {
  const given: string[] = [];
  for (const part of parts) if (!isBlank(part)) given.push(readCode(part));
  return given;
}

/** Joins an address's columns, and parts it from a unit or town that is written inside it. */
export function readHome(cells: HomeCells): Home {
  const joined = joinParts(filled(cells.address)).replace(NUMBER_PREFIX, "$1");
  const givenZip = readZip(cells.zip);
  const {
    street,
    town = "",
    state = "",
    zip = "",
  } = splitTown(joined, { city: cells.city, zip: givenZip ?? "" });
  const { line, unit: inner } = splitUnit(street);
  const given = filled(cells.unit).join(" ");
  const unit = joinUnits(inner, given);
  return {
    address: addressCase(line),
    unit: unitNumber(unit) ? addressCase(unit) : null,
    city: nameCase(cells.city || town) || null,
    state: (cells.state || state).replaceAll(".", "").toUpperCase() || null,
    zip: cells.zip ? givenZip : readZip(zip),
  };
}

/** A file may give the unit both in the address and in columns, and either may say more: "Bldg 2 Apt 3" and "3". */
function joinUnits(inner: string | null, given: string): string {
  if (!inner) return given;
  if (unitNumber(inner) === unitNumber(given))
    return inner.length > given.length ? inner : given;
  const repeats =
    unitNumber(inner.slice(inner.lastIndexOf(" ") + 1)) === unitNumber(given);
  return repeats ? inner : `${inner} ${given}`.trim();
}

/** Georgia's street name may already hold the direction or type that also has a column of its own. */
function joinParts(parts: string[]): string {
  const nameAt =
    parts.length > 1 ? parts.findIndex((part) => part.includes(" ")) : -1;
  if (nameAt < 0) return parts.join(" ");
  const [firstWord, ...laterWords] = parts[nameAt]!.toUpperCase()
    .split(" ")
    .map(standardWord);
  const isRepeat = (part: string, at: number): boolean => {
    const word = standardWord(part.toUpperCase());
    return (
      !/\d/.test(part) &&
      (at < nameAt ? word === firstWord : laterWords.includes(word))
    );
  };
  return parts.filter((part, at) => !isRepeat(part, at)).join(" ");
}
