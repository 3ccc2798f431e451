// What a column holds, judged by its cells.
import { parseAddress } from "@field/geo/address/parse-address";
import { DIRECTIONS, STREET_TYPES } from "@field/geo/address/street-words";
import { hasCensusArea } from "@field/geo/zip-point";
import { normalizeParty } from "@field/rules/voters/party-and-gender";

import { readPhones } from "../../phone-numbers/read-phones";
import { readDate } from "../cells/read-date";
import { mostlyLooks, shareOf } from "./file-columns";
import type { FileColumn } from "./file-columns";

/** Utah's "300 S" is a street alone. */
export function hasHouseNumber(address: string): boolean {
  const { number, street } = parseAddress(address);
  return !!number && !!street && !DIRECTIONS.has(street);
}

export const holdsAddresses = (column: FileColumn): boolean =>
  mostlyLooks(column, hasHouseNumber) &&
  shareOf(column.cells, (cell) =>
    parseAddress(cell)
      .street.split(" ")
      .some((word) => STREET_TYPES.has(word)),
  ) > 0.5;

export const holdsZips = (column: FileColumn): boolean =>
  mostlyLooks(
    column,
    (cell) => /^\d{5}(-?\d{4})?$/.test(cell) && hasCensusArea(cell.slice(0, 5)),
  );

export const holdsPhones = (column: FileColumn): boolean =>
  mostlyLooks(
    column,
    (cell) => /^[\d(+][\d ().-]{9}/.test(cell) && readPhones([cell])[0],
  );

/** A spreadsheet's day numbers are left out, since a ZIP looks the same. */
export const holdsDates = (column: FileColumn): boolean =>
  mostlyLooks(
    column,
    (cell) =>
      !/^\d{1,7}(\.\d+)?$/.test(cell) &&
      /^(19|20)/.test(
        readDate(cell, "month_first", 2050) ??
          readDate(cell, "day_first", 2050) ??
          "",
      ),
  );

export const holdsYears = (column: FileColumn): boolean =>
  mostlyLooks(column, (cell) => /^(19|20)\d\d$/.test(cell));

export const holdsFlags = (column: FileColumn): boolean =>
  mostlyLooks(column, (cell) => /^(y|n|yes|no|true|false|0|1)$/i.test(cell));

export const holdsGenders = (column: FileColumn): boolean =>
  mostlyLooks(column, (cell) => /^([mfux]|(fe)?male)$/i.test(cell)) &&
  [/^m/i, /^f/i].every((gender) =>
    column.cells.some((cell) => gender.test(cell)),
  );

export const holdsParties = ({ cells }: FileColumn): boolean =>
  shareOf(cells, (cell) =>
    /^(Democratic|Republican)$/.test(normalizeParty(cell) ?? ""),
  ) >= 0.4;

/** Long enough to number a county's voters, and nearly all different. */
export const holdsIds = (column: FileColumn): boolean =>
  mostlyLooks(column, (cell) => /^(?=.*\d)[\w-]{4,}$/.test(cell)) &&
  new Set(column.cells).size >= column.cells.length * 0.9;
