import { find } from "geo-tz";

const CELLS_PER_DEGREE = 20;
/** A cell's one zone, or null where a zone line crosses it. The US has some 500,000 cells. */
const zoneByCell = new Map<number, string | null>();

/** The IANA zone at a point. Only points near a zone line cost a polygon test. */
export function timeZoneAt(lat: number, lng: number): string {
  const row = Math.floor(lat * CELLS_PER_DEGREE);
  const column = Math.floor(lng * CELLS_PER_DEGREE);
  const cell = row * 360 * CELLS_PER_DEGREE + column;
  if (!zoneByCell.has(cell)) zoneByCell.set(cell, zoneOfCell(row, column));
  return zoneByCell.get(cell) ?? find(lat, lng)[0]!;
}

function zoneOfCell(row: number, column: number): string | null {
  const zones = new Set(
    [0, 0.5, 0.999].flatMap((up) =>
      [0, 0.5, 0.999].flatMap((across) =>
        find(
          Math.min(90, (row + up) / CELLS_PER_DEGREE),
          Math.min(180, (column + across) / CELLS_PER_DEGREE),
        ),
      ),
    ),
  );
  return zones.size === 1 ? [...zones][0]! : null;
}
