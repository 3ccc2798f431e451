import { electionKey, MONTH } from "./election-key";

const TYPE =
  "(general|gen|primary|pri|(g[en]?|p[rp]?)(?=[-_ ]?(19|20)\\d\\d)|special|municipal|runoff|presidential.?primary|vb\\.vf_(g|p|pp|m))";
const ELECTION_HEADER = new RegExp(
  `^(${TYPE}[-_ ]?\\d[-\\d/_ ]+|\\d[-\\d/_ ]+${TYPE}|\\d{6}-[pgs]|\\d\\d?/\\d\\d?/\\d{4}|\\d{4}-\\d\\d-\\d\\d|${MONTH}[-_ ]?\\d{4})([-_ ]?election)?$`,
  "i",
);
const NAMED_IN_CELLS =
  /^(vot(ing|er?)[ _]?history|(text_)?election[ _]?code)[ _]?\d\d?$/i;
const NUMBERED_HEADER = /^Election (\d+)$/;

/**
 * The election that each column of vote marks stands for, by column name; "" where each cell names its own.
 * Pennsylvania's are only numbered; the rows of its election map (county, number, description, date) name them.
 */
export function electionColumns(
  columns: string[],
  electionMap: string[][],
  thisYear: number,
): Record<string, string> {
  const found: Record<string, string> = {};
  for (const column of columns) {
    const number = NUMBERED_HEADER.exec(column)?.[1];
    const entry = electionMap.find((cells) => cells[1] === number);
    const text = entry
      ? `${entry[3]} ${entry[2]}`
      : ELECTION_HEADER.test(column)
        ? column
        : "";
    const key =
      electionKey(text, thisYear) ??
      (number && electionMap.length === 0 ? column : null);
    if (key) found[column] = key;
    else if (NAMED_IN_CELLS.test(column)) found[column] = "";
  }
  return found;
}
