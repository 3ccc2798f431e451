import { compact, maxBy, uniq } from "es-toolkit";

import {
  DIRECTIONS,
  standardWord,
  STREET_TYPES,
} from "@field/geo/address/street-words";
import type { Mapping } from "@field/validators/voters/import-fields";

import { hasHouseNumber, holdsAddresses, holdsZips } from "./cell-looks";
import {
  columnsNamed,
  isAboutOther,
  mostlyLooks,
  shareOf,
} from "./file-columns";
import type { FileColumn } from "./file-columns";

const OPTIONAL = ["home", "voter", "registration", "address", "1"];
/** Fewer cells than this prove nothing about a column whose header is unknown. */
const FEWEST_CELLS = 3;
const ROWS_JUDGED = 200;

/** "St" is a street before another word, and otherwise a state. */
const named = (
  columns: FileColumn[],
  phrases: string,
): FileColumn | undefined =>
  columnsNamed(
    columns,
    `${phrases} | ${phrases.replace(/street (?=\w)/g, "st ")}`,
    OPTIONAL,
  )[0];

const namesOf = (...columns: (FileColumn | undefined)[]): string[] =>
  compact(columns).map(({ name }) => name);

const isTownLine = (cell: string): boolean =>
  /[a-z],? \d{5}(-\d{4})?$/i.test(cell);

/** The columns that say where a voter lives. A mailing address is never among them. */
export function findHome(columns: FileColumn[], sample: string[][]): Mapping {
  const own = columns.filter((column) => !isAboutOther(column));
  const telling = own.filter(({ cells }) => cells.length >= FEWEST_CELLS);
  const numbered = (parts: FileColumn[]): number =>
    shareOf(
      sample
        .slice(0, ROWS_JUDGED)
        .map((row) => parts.map(({ at }) => row[at]).join(" ")),
      hasHouseNumber,
    );
  const wholes = columnsNamed(
    columns,
    "home address | address | street address | full address | full street address | home",
    OPTIONAL,
  ).filter(
    (column) => column.words.includes("address") || holdsAddresses(column),
  );
  const byHeader = [
    ...wholes.map((whole) => [whole]),
    streetParts(columns),
  ].filter((parts) => parts.length > 0);
  // A few rows more with a number are no reason to pass over the better header.
  const address =
    byHeader.find((parts) => numbered(parts) > 0.9) ??
    maxBy(byHeader, numbered) ??
    compact([telling.find(holdsAddresses)]);

  const secondLine = named(
    columns,
    "address 2 | secondary address | street 2 | street name 2",
  );
  const townLine = compact([
    secondLine,
    named(columns, "city state zip | city st zip"),
  ]).find((column) => mostlyLooks(column, isTownLine));
  const units = compact([
    named(columns, "unit number | street unit number | unit | home extension"),
    townLine === secondLine ? undefined : secondLine,
  ]);
  const afterAddress = telling.filter(
    ({ at }) => at > (address[0]?.at ?? Infinity),
  );
  return {
    address: namesOf(...address, townLine),
    unit: namesOf(
      named(columns, "building number | building"),
      named(columns, "unit type"),
      units.find(({ cells }) => cells.length > 0) ?? units[0],
    ),
    ...(!townLine && {
      city: namesOf(
        named(
          columns,
          "city | city name | zip city | town | town name | city town | city town name | municipality",
        ) ?? afterAddress.find(({ key }) => /(?<!ethni|birth)city$/.test(key)),
      ),
      state: namesOf(named(columns, "state | st")),
    }),
    zip: namesOf(
      named(columns, "zip | zip 5 | post code") ?? afterAddress.find(holdsZips),
    ),
    lat: namesOf(named(columns, "lat")),
    lng: namesOf(named(columns, "lng")),
  };
}

/** In reading order, whatever the file's. */
function streetParts(columns: FileColumn[]): FileColumn[] {
  const part = (phrases: string) => named(columns, phrases);
  const street = part("street name | street | full street name");
  if (!street) return [];
  const number =
    part("house number | street number | address number | home house") ??
    columnsNamed(columns, "house | number", []).find(
      ({ at }) => at < street.at && at >= street.at - 3,
    );
  const holding = (words: ReadonlySet<string>, at: number) =>
    columns.find(
      (column) =>
        column.at === at &&
        mostlyLooks(column, (cell) =>
          words.has(standardWord(cell.toUpperCase())),
        ),
    );
  const before = part(
    "prefix direction | street prefix direction | street prefix",
  );
  const either = part("street direction | direction");
  // The type in some files, the direction after it in others, and in Massachusetts the house number's letter.
  const suffix = part("street suffix");
  const followsNumber =
    number && suffix?.at === number.at + 1 && suffix.at < street.at;
  return uniq(
    compact([
      part(
        "house number prefix | street number prefix | house prefix | house number character",
      ),
      number,
      followsNumber && suffix,
      part(
        "house suffix | house number suffix | street number suffix | address number suffix | street number a | number suffix a | suffix a",
      ),
      part(
        "fraction | street fraction | house fraction | house number fraction | street number fraction | street number b | number suffix b | suffix b",
      ),
      before ?? either ?? holding(DIRECTIONS, street.at - 1),
      street,
      part("street type | street type name") ??
        columnsNamed(columns, "type", OPTIONAL).find(
          ({ at }) => at === street.at + 1,
        ) ??
        holding(STREET_TYPES, street.at + 1),
      suffix,
      part(
        "post direction | suffix direction | street post direction | street suffix direction | street post",
      ) ??
        (before && either),
      part("non standard"),
    ]),
  );
}
