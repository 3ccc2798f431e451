import { sumBy } from "es-toolkit/math/sumBy";

import type { AreaFigure } from "@field/validators/map/map-options";
import type { AreaTable } from "@field/validators/map/plan";

import { naturalOrder } from "../platform/natural-order";
import { counted, formatCount } from "../platform/wording";

export type AreaFigures = Partial<Record<AreaFigure | "pastShare", number>>;

export interface AreaRow extends AreaFigures {
  id: string;
  label: string;
}

/** The table's columns, in order. The first four are of the whole area, and the next five of its matching voters. */
export const AREA_COLUMNS = {
  goal: "Goal",
  supporters: "Supporters",
  gap: "Gap",
  voters: "Voters",
  matching: "Matching",
  attempted: "Attempted",
  contacted: "Contacted",
  quality: "Quality",
  ballots: "Ballots in",
  pastShare: "Past share",
} as const;
export type AreaColumn = keyof typeof AREA_COLUMNS;

export interface AreaSort {
  by: AreaColumn | "label";
  descending: boolean;
}

export function columnsOf({ figures }: AreaTable): AreaColumn[] {
  return (Object.keys(AREA_COLUMNS) as AreaColumn[]).filter(
    (column) => figures[column === "pastShare" ? "pastVotes" : column],
  );
}

function withPastShare<Figures extends AreaFigures>(figures: Figures): Figures {
  const { pastVotes = 0, pastTotal } = figures;
  if (pastTotal) figures.pastShare = pastVotes / pastTotal;
  return figures;
}

export function areaRows({ areaIds, labels, figures }: AreaTable): AreaRow[] {
  const given = Object.entries(figures) as [AreaFigure, number[]][];
  return areaIds.map((id, at) => {
    const row: AreaRow = { id, label: labels[at]! };
    for (const [name, values] of given) row[name] = values[at];
    return withPastShare(row);
  });
}

export function totalOf(
  { figures }: AreaTable,
  rows: readonly AreaRow[],
): AreaFigures {
  const total: AreaFigures = {};
  for (const name of Object.keys(figures) as AreaFigure[])
    total[name] = sumBy(rows, (row) => row[name]!);
  return withPastShare(total);
}

/** Areas with no figure come last, and ties go by label. */
export function sortAreas<Row extends AreaRow>(
  rows: readonly Row[],
  { by, descending }: AreaSort,
): Row[] {
  const way = descending ? -1 : 1;
  const byLabel = (a: Row, b: Row) => naturalOrder.compare(a.label, b.label);
  if (by === "label") return [...rows].sort((a, b) => way * byLabel(a, b));
  const key = (row: Row) => way * (row[by] ?? way * Number.MAX_SAFE_INTEGER);
  return [...rows].sort((a, b) => key(a) - key(b) || byLabel(a, b));
}

export function percentText(share: number): string {
  return `${Number((share * 100).toFixed(share < 0.1 ? 1 : 0))}%`;
}

export function figureText(figures: AreaFigures, column: AreaColumn): string {
  const value = figures[column];
  if (value === undefined) return "–";
  return column === "pastShare"
    ? `${(value * 100).toFixed(1)}%`
    : formatCount(value);
}

export function gapText(gap: number): string {
  if (gap === 0) return "goal met";
  return `${formatCount(Math.abs(gap))} ${gap > 0 ? "to go" : "over goal"}`;
}

/** Supporters against the goal, in one line. */
export function progressText({ goal, supporters = 0 }: AreaFigures): string {
  return goal === undefined
    ? counted(supporters, "supporter")
    : `${formatCount(supporters)} of ${counted(goal, "supporter")} · ${gapText(goal - supporters)}`;
}
