import { uniq } from "es-toolkit";

import { isBlank } from "../cells/read-values";
import { headerKey, headerWords } from "./header-words";

/** A column as its header and the file's first rows show it. */
export interface FileColumn {
  name: string;
  at: number;
  key: string;
  words: string[];
  /** Those that are not blank. */
  cells: string[];
}

const CELLS_JUDGED = 300;

export function fileColumns(names: string[], sample: string[][]): FileColumn[] {
  return names.map((name, at) => ({
    name,
    at,
    key: headerKey(name),
    words: headerWords(name),
    cells: sample
      .map((row) => row[at] ?? "")
      .filter((cell) => !isBlank(cell))
      .slice(0, CELLS_JUDGED),
  }));
}

/** From 0 to 1, and 0 where there are no cells. */
export function shareOf(
  cells: string[],
  look: (cell: string) => unknown,
): number {
  return cells.filter((cell) => look(cell)).length / (cells.length || 1);
}

/** Every real file has some cells that were mistyped. */
export const mostlyLooks = (
  { cells }: FileColumn,
  look: (cell: string) => unknown,
): boolean => shareOf(cells, look) >= 0.8;

/**
 * The columns whose header is one of the phrases ("zip | zip 5"), in any order of words and with any of `optional`
 * besides. Best first: one with cells, then by phrase, then one that says that it is of the home, then the shortest.
 */
export function columnsNamed(
  columns: FileColumn[],
  phrases: string,
  optional = ["voter", "registration"],
): FileColumn[] {
  const saysHome = ({ words }: FileColumn) => Number(words.includes("home"));
  const hasCells = ({ cells }: FileColumn) => Number(cells.length > 0);
  const found = phrases
    .split("|")
    .map(headerWords)
    .flatMap((phrase) =>
      columns
        .filter(
          ({ words }) =>
            phrase.length > 0 &&
            phrase.every((word) => words.includes(word)) &&
            words.every(
              (word) => phrase.includes(word) || optional.includes(word),
            ),
        )
        .sort(
          (a, b) => saysHome(b) - saysHome(a) || a.key.length - b.key.length,
        ),
    );
  return uniq(found).sort((a, b) => hasCells(b) - hasCells(a));
}

/** A header that speaks of another address, time or person than the voter's own. */
export const isAboutOther = ({ key }: FileColumn): boolean =>
  /mail|^m(add|city|st|zip)|^eff|^old|^alt|prev|prior|former|maiden|spouse|mother|father|poll|site|location|center|ballot|absentee|temp|employ|work|business|office|school|emergency|fax|voted|donot|dnc|bad|wrong|canvass|volunteer|candidate/.test(
    key,
  );
