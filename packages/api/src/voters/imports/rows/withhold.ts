// Social Security and license numbers are taken out of rows as they are read, so nothing after that can store one.
import { lowerCase } from "es-toolkit";

import type { FileOutline } from "@field/db/schema/voters/imports";

import { fileColumns, shareOf } from "../layouts/file-columns";

const HEADER =
  /(?<![ae])ssn|\bss ?(no|num|number|4)\b|\bsoc(ial)? ?sec|^social$|licen[cs]e|\b(dr[a-z]* ?)?lic(no|num)?\b|\bdl ?(n|no|num|number|id)?\b|\b(dmv|dps|mva) ?(id|no|num)|\bdriver ?s? ?(id|no|num)|\bid card|(4|four) ?(ss|social)$|\boln\b|passport|\btax ?id|\bi?tin\b|^last ?(4|four)$/;
export const SOCIAL_SECURITY = /(?<!\w)[\dX*]{3}([- ])[\dX*]{2}\1\d{4}(?!\w)/gi;
/** A letter and 11 to 14 digits, as in Florida, Illinois, Michigan and others. Shorter ones look like any id. */
const LICENSE = /^[A-Z](?:[- ]?\d){11,14}$/i;

/** The columns that hold such numbers, by their header or their cells. */
export function withheldColumns(names: string[], sample: string[][]): string[] {
  return fileColumns(names, sample)
    .filter(
      ({ name, words, cells }) =>
        HEADER.test(lowerCase(name.replace("#", " number"))) ||
        shareOf(cells, (cell) => !cell.replace(SOCIAL_SECURITY, "")) > 0.5 ||
        (!words.includes("voter") &&
          shareOf(cells, (cell) => LICENSE.test(cell)) > 0.5),
    )
    .map(({ name }) => name);
}

/** Whether the upload itself may hold such numbers. A column of mere flags, as North Carolina has, does not. */
export function mayHoldSecrets(
  { columns, withheld = [], sampleIsWhole }: FileOutline,
  sample: string[][],
): boolean {
  const hasNumbers = (name: string): boolean => {
    const at = columns.indexOf(name);
    const cells = sample.map((row) => row[at]).join("");
    return cells ? /\d/.test(cells) : !sampleIsWhole;
  };
  return (
    withheld.some(hasNumbers) ||
    sample.some((row) => row.join().search(SOCIAL_SECURITY) >= 0)
  );
}

/** Blanks, in place, a row's withheld columns, and a Social Security number in any other. */
export function withholder({
  columns,
  width,
  withheld = [],
}: FileOutline): (cells: string[]) => void {
  const places = withheld.map((name) => columns.indexOf(name));
  return (cells) => {
    // A stray separator pushes the number into a later cell.
    const shift = Math.max(0, cells.length - width);
    for (const at of places) cells.fill("", at, at + shift + 1);
    for (let at = 0; at < cells.length; at++) {
      const cell = cells[at]!;
      if (cell.length > 10) cells[at] = cell.replace(SOCIAL_SECURITY, "");
    }
  };
}
