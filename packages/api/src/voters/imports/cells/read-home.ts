import { standardWord } from "@field/geo/address/street-words";
import { normalizeUnit, splitUnit } from "@field/geo/address/units";
import { addressCase, nameCase } from "@field/rules/platform/name-case";

import { isBlank, readZip } from "./read-values";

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

const WITH_TOWN = /^(.+), ?([^,\d]+?),? ([A-Z]{2}),?(?: (\d{5})(?:-\d{4})?)?$/i;

/** Joins an address's columns, and parts it from a unit or town that is written inside it. */
export function readHome(cells: HomeCells): Home {
  const joined = joinParts(cells.address.filter((part) => !isBlank(part)));
  const [, street = joined, town = "", state = "", zip = ""] =
    (joined.includes(",") ? WITH_TOWN.exec(joined) : null) ?? [];
  const { line, unit: inner } = splitUnit(street);
  const given = cells.unit.filter((part) => !isBlank(part)).join(" ");
  const unit =
    inner && normalizeUnit(inner) !== normalizeUnit(given)
      ? `${inner} ${given}`.trim()
      : given;
  return {
    address: addressCase(line),
    unit: normalizeUnit(unit) ? addressCase(unit) : null,
    city: nameCase(cells.city || town) || null,
    state: (cells.state || state).replaceAll(".", "").toUpperCase() || null,
    zip: readZip(cells.zip || zip),
  };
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
