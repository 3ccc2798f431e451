import { cutText } from "@field/rules/platform/wording";

export interface TableRow {
  /** As a spreadsheet shows it. */
  number: number;
  cells: string[];
  /** The zip member, where the table comes in several. */
  part?: string;
}

export interface TableStart {
  /** The header's names, or "Column 1" and so on. No two are alike. */
  columns: string[];
  hasHeader: boolean;
  firstDataRow: number;
}

const MAX_NAME_LENGTH = 200;

const filled = ({ cells }: TableRow): number => cells.filter(Boolean).length;
const digits = (cell: string): number => cell.replace(/\D/g, "").length;
const looksLikeValue = (cell: string): boolean =>
  /^[\d(+-][\d\s()./+-]*$|^\d+ \S+ \S|^[A-Z]{1,3}\d{6,}$/i.test(cell) &&
  digits(cell) > 0;

/** A title may hold a separator, but is narrower than the names right below it and the rows below those. */
function isTitle({ cells }: TableRow, [names, ...rows]: TableRow[]): boolean {
  return (
    !!names &&
    filled(names) > cells.length &&
    !names.cells.some(looksLikeValue) &&
    rows.length > 0 &&
    rows.every((row) => row.cells.length > cells.length)
  );
}

/** Finds the header below any title lines, given the first rows that are not empty. */
export function findHeader(head: TableRow[]): TableStart {
  const fullest = Math.max(...head.map(filled));
  const at = head.findIndex(
    (row, place) =>
      filled(row) >= Math.max(Math.min(2, fullest), fullest * 0.6) &&
      !isTitle(row, head.slice(place + 1)),
  );
  const first = head[at]!;
  const below = head.slice(at + 1);

  // A header may say "2024", but then the cells below it are not numbers of that length.
  const isData = first.cells.some(
    (cell, column) =>
      looksLikeValue(cell) &&
      (below.length === 0 ||
        below.some(
          ({ cells: { [column]: other = "" } }) =>
            looksLikeValue(other) &&
            Math.abs(digits(other) - digits(cell)) <= 1,
        )),
  );
  // Utah heads most columns with the very dates that they hold, and the rest with words above numbers.
  const labels = first.cells.filter((cell, column) => {
    const others = below
      .map(({ cells }) => cells[column] ?? "")
      .filter(Boolean);
    return (
      /^\p{L}\D*$/u.test(cell) &&
      others.length > 0 &&
      others.filter(looksLikeValue).length > others.length * 0.9
    );
  });
  if (!isData || new Set(labels).size >= 3)
    return {
      columns: distinctNames(first.cells),
      hasHeader: true,
      firstDataRow: first.number + 1,
    };

  // A protected voter's row is mostly blank, but no title is as wide and as full.
  const top = head.find(
    (row) =>
      row === first ||
      (row.cells.length === first.cells.length && filled(row) > 2),
  )!;
  return {
    columns: distinctNames(first.cells.map(() => "")),
    hasHeader: false,
    firstDataRow: top.number,
  };
}

function distinctNames(header: string[]): string[] {
  const taken = new Set<string>();
  return header.map((written, at) => {
    const cell = cutText(written, MAX_NAME_LENGTH);
    let name = cell || `Column ${at + 1}`;
    while (taken.has(name)) name += ` (column ${at + 1})`;
    taken.add(name);
    return name;
  });
}
