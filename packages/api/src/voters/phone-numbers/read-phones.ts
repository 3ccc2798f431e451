import { toE164 } from "./to-e164";

const AREA_CODE = /^\(?\d{3}\)?$/;
const LOCAL_NUMBER = /^\d{3}[ .-]?\d{4}(?!\d)/;
const LONGEST_SINGLE = "+1 (850) 555-0101".length;
const BETWEEN_NUMBERS = /(?<=\d{4}) ?(?:[,;/|]| or ) ?(?=[(+]?\d{3}|\+?1)/i;

/** The usable numbers among some cells, in order and once each. An area code in a column of its own joins the next. */
export function readPhones(cells: string[]): string[] {
  const phones: string[] = [];
  cells.forEach((cell, at) => {
    const before = cells[at - 1] ?? "";
    const written = (
      AREA_CODE.test(before) && LOCAL_NUMBER.test(cell) ? before + cell : cell
    ).replace(/\.0$/, "");
    for (const text of written.length > LONGEST_SINGLE
      ? written.split(BETWEEN_NUMBERS)
      : [written]) {
      const phone = toE164(text);
      if (phone && !phones.includes(phone)) phones.push(phone);
    }
  });
  return phones;
}
