// The invented town is a grid of blocks, bent so that no street is straight. It lies on open land in Kansas.
import { METRES_PER_DEGREE } from "../point";

export const TOWN = {
  name: "Sampleton",
  state: "KS",
  zip: "66952",
  timeZone: "America/Chicago",
} as const;

export type LngLat = [number, number];

export interface Block {
  column: number;
  row: number;
}

const COLUMNS = 26;
const ROWS = 22;

const CENTRE = { lng: -98.6, lat: 39.86 };
const BLOCK_METRES = 135;
const POINTS_PER_SIDE = 4;

/** Where a place on the grid lies on the earth. Whole numbers are street corners. */
export function onEarth(x: number, y: number): LngLat {
  const east =
    x -
    COLUMNS / 2 +
    0.9 * Math.sin(y / 3.4) +
    0.22 * Math.sin(y / 1.3 + x / 4);
  const north =
    y -
    ROWS / 2 +
    0.8 * Math.sin(x / 4.1 + 1) +
    0.18 * Math.sin(x / 1.4 + y / 5);
  const degrees = BLOCK_METRES / METRES_PER_DEGREE;
  const lng =
    CENTRE.lng + (east * degrees) / Math.cos((CENTRE.lat * Math.PI) / 180);
  return [
    Number(lng.toFixed(6)),
    Number((CENTRE.lat + north * degrees).toFixed(6)),
  ];
}

/** The curve of one side of a block, from one corner to the next. */
export function sideBetween([x1, y1]: LngLat, [x2, y2]: LngLat): LngLat[] {
  return Array.from({ length: POINTS_PER_SIDE + 1 }, (_, step) =>
    onEarth(
      x1 + ((x2 - x1) * step) / POINTS_PER_SIDE,
      y1 + ((y2 - y1) * step) / POINTS_PER_SIDE,
    ),
  );
}

/** 0 in the town square, and about 1 at its ragged edge. */
export function outOfTown({ column, row }: Block): number {
  const [x, y] = [
    ((column + 0.5) / COLUMNS) * 2 - 1,
    ((row + 0.5) / ROWS) * 2 - 1,
  ];
  const angle = Math.atan2(y, x);
  return (
    Math.hypot(x, y) /
    (0.9 + 0.07 * Math.sin(3 * angle + 1) + 0.05 * Math.sin(5 * angle))
  );
}

export function townBlocks(): Block[] {
  return Array.from({ length: COLUMNS * ROWS }, (_, at) => ({
    column: at % COLUMNS,
    row: Math.floor(at / COLUMNS),
  })).filter((block) => outOfTown(block) < 1);
}
