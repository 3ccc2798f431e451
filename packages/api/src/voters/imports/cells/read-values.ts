import type { SupportScale } from "@field/validators/voters/import-fields";

const PLACEHOLDER = /^(n\/a|#n\/a|null|none|nan|unknown|-+|\?+|\*+)$/i;
const DECIMAL = /^[\d.e+-]+ ?$/i;
const WITH_EXPONENT = /^(\d)\.(\d+)E\+(\d+)$/i;
const NO = /^(n|no|f|false|0|0\.0+)$/i;

/** Blank, or a word that stands in for a blank. */
export const isBlank = (cell: string): boolean =>
  !cell || PLACEHOLDER.test(cell);

/** A mark, a yes or a date is true. A blank says nothing. */
export const readFlag = (cell: string): boolean | null =>
  isBlank(cell) ? null : !NO.test(cell);

/** For numbers too small to have thousands, so that a comma can only be a decimal point. */
export function readNumber(cell: string): number | null {
  if (!cell) return null;
  return (
    decimal(cell) ??
    decimal(
      cell
        .replace(",", ".")
        .replace(/^\((.+)\)$|^(.+)-$/, "-$1$2")
        .replace(/ ?[%°]$/, ""),
    )
  );
}

/** `Number` alone takes "" for 0 and "0x10" for 16. */
function decimal(text: string): number | null {
  const value = DECIMAL.test(text) ? Number(text) : NaN;
  return Number.isFinite(value) ? value : null;
}

export const TOP_OF_SHORT_SCALES = 5;

const TO_PERCENT: Record<SupportScale, (value: number) => number> = {
  percent: (value) => value,
  fraction: (value) => value * 100,
  five_is_strong: (value) => (value - 1) * 25,
  one_is_strong: (value) => (5 - value) * 25,
};

/** 0 to 100, where high is supportive. Reads "1 - Strong support" too. */
export function readScore(cell: string, scale: SupportScale): number | null {
  const value = cell ? scoreValue(cell) : null;
  const score = value === null ? -1 : Math.round(TO_PERCENT[scale](value));
  return score >= 0 && score <= 100 ? score : null;
}

export const scoreValue = (cell: string): number | null =>
  readNumber(cell.replace(/^(\d)[\s.:-]+\p{L}.*/u, "$1"));

/** Five digits, with the leading zeros that a spreadsheet dropped and without the +4. */
export function readZip(cell: string): string | null {
  const digits = /^\d+/.exec(cell)?.[0] ?? "";
  if (digits.length < 3 || digits.length > 9) return null;
  return digits.padStart(digits.length > 5 ? 9 : 5, "0").slice(0, 5);
}

/** An id, precinct or district as written, but for the "12.0" or "1.2E+01" that some tools make of a whole number. */
export function readCode(cell: string): string {
  if (!cell.includes(".")) return cell;
  const [, first, rest = "", power] = WITH_EXPONENT.exec(cell) ?? [];
  // With fewer digits than that, some were rounded away.
  return first && rest.length === Number(power)
    ? first + rest
    : cell.replace(/^(\d+)\.0$/, "$1");
}

/** Equal for "07" and "7", and for "WAKE" and "Wake". */
export const codeKey = (cell: string): string =>
  cell.toUpperCase().replace(/\b0+(?=\d)|\.0+$/g, "");
