import { toE164 } from "../../platform/to-e164";

const AREA_CODE = /^\(?\d{3}\)?$/;
const LOCAL_NUMBER = /^\d{3}[ .-]?\d{4}(?!\d)/;
const LONGEST_SINGLE = "+1 (850) 555-0101".length;
const BETWEEN_NUMBERS = /(?<=\d{4}) ?(?:[,;/|]| or ) ?(?=[(+]?\d{3}|\+?1)/i;

/** An area code, and an exchange too, may have a column of its own. */
function withEarlierParts(cells: string[], at: number, cell: string): string {
  const before = cells[at - 1] ?? "";
  if (!AREA_CODE.test(before)) return cell;
  if (LOCAL_NUMBER.test(cell)) return before + cell;
  return /^\d{1,4}$/.test(cell) &&
    AREA_CODE.test(cells[at - 2] ?? "") &&
    !AREA_CODE.test(cells[at - 3] ?? "")
    ? cells[at - 2] + before + cell.padStart(4, "0")
    : cell;
}

/** The usable numbers among some cells, in order and once each. */
export function readPhones(cells: string[]): string[] {
  const phones: string[] = [];
  cells.forEach((cell, at) => {
    const written = withEarlierParts(cells, at, cell).replace(/\.0$/, "");
    for (const text of written.length > LONGEST_SINGLE
      ? written.split(BETWEEN_NUMBERS)
      : [written]) {
      const phone = toE164(text);
      if (phone && !phones.includes(phone)) phones.push(phone);
    }
  });
  return phones;
}
