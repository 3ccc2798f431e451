import { isExists } from "date-fns/isExists";

import { DAY_MS } from "@field/rules/platform/durations";
import type { DateOrder } from "@field/validators/voters/import-fields";

const MONTHS = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");
const TIME_OF_DAY = /[T ]+\d{1,2}:\d\d.*$/i;
const EXPONENT = /\dE[+-]?\d+$/i;
/** With a weekday, a time and the name of its zone. */
const LONGEST_DATE = 80;
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);

/**
 * A date in any common spelling as YYYY-MM-DD, or null. `order` settles 03/04/1980, and a
 * two-digit year is the latest one that is not after `latestYear`.
 */
export function readDate(
  cell: string,
  order: DateOrder,
  latestYear: number,
): string | null {
  if (cell.length > LONGEST_DATE || EXPONENT.test(cell)) return null;
  const text = cell.replace(TIME_OF_DAY, "").toLowerCase();
  if (/^\d{5}(\.\d+)?$/.test(text)) {
    return new Date(SPREADSHEET_EPOCH + parseInt(text) * DAY_MS)
      .toISOString()
      .slice(0, 10);
  }
  const parts = yearMonthDay(text, order);
  if (!parts || ![2, 4].includes(parts[0].length)) return null;
  const [written, month, day] = parts.map(Number) as [number, number, number];
  const year =
    parts[0].length === 4
      ? written
      : latestYear - ((latestYear - written) % 100);
  if (year < 1000 || !isExists(year, month - 1, day)) return null;
  return `${year}-${twoDigits(month)}-${twoDigits(day)}`;
}

function yearMonthDay(
  text: string,
  order: DateOrder,
): [string, string, string] | null {
  const packed =
    /^((?:19|20)\d\d)([01]\d)(\d\d)$/.exec(text) ??
    /^(\d\d?)(\d\d)(\d{4})$/.exec(text);
  const [first, second, third, extra] =
    packed?.slice(1) ?? text.match(/\d+/g) ?? [];
  if (!first || !second || extra) return null;
  if (!third) {
    const month = `${MONTHS.findIndex((name) => text.includes(name)) + 1}`;
    return first.length === 4 ? [first, month, second] : [second, month, first];
  }
  if (first.length === 4) return [first, second, third];
  return order === "month_first"
    ? [third, first, second]
    : [third, second, first];
}

const twoDigits = (value: number): string =>
  value < 10 ? `0${value}` : `${value}`;
