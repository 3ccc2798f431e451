import type { Position } from "geojson";

import type { Bounds, Shape } from "./bounds";
import {
  boundsContain,
  boundsOf,
  boundsOfPoints,
  joinBounds,
  polygonsOf,
} from "./bounds";

export type PointTest = (lng: number, lat: number) => boolean;

/** Gives the position of the shape that holds a point, or -1. */
export type AreaFinder = (lng: number, lat: number) => number;

const MAX_BANDS = 512;
const MAX_GRID_SIDE = 512;
const MANY_CORNERS = 64;
const CELLS_PER_SIDE = 64;
const [INSIDE, OUTSIDE, NEAR_EDGE] = [1, 2, 3];

/** Cuts a span into equal slots, and gives the slot of a value within the span. */
function slotFinder(
  from: number,
  to: number,
  slots: number,
): (value: number) => number {
  const scale = to > from ? slots / (to - from) : 0;
  return (value) => Math.min(slots - 1, Math.floor((value - from) * scale));
}

/** Edges are sorted into horizontal bands, so that a point meets only the few at its latitude. */
function polygonTest(rings: Position[][]): PointTest {
  const points = rings.flat();
  const bounds = boundsOfPoints(points);
  const bandCount = Math.min(MAX_BANDS, Math.ceil(points.length / 2));
  const bandOf = slotFinder(bounds[1], bounds[3], bandCount);
  const bands = Array.from({ length: bandCount }, (): number[] => []);

  for (const ring of rings) {
    ring.forEach((from, at) => {
      const to = ring[(at + 1) % ring.length]!;
      if (from[1] === to[1]) return;
      // South end first, so that two neighbours round their shared edge alike.
      const [low, high] = from[1]! < to[1]! ? [from, to] : [to, from];
      const slope = (high[0]! - low[0]!) / (high[1]! - low[1]!);
      for (let band = bandOf(low[1]!); band <= bandOf(high[1]!); band++) {
        bands[band]!.push(low[1]!, high[1]!, low[0]!, slope);
      }
    });
  }

  const crossesOddly: PointTest = (lng, lat) => {
    const edges = bands[bandOf(lat)]!;
    let inside = false;
    for (let at = 0; at < edges.length; at += 4) {
      const south = edges[at]!;
      if (lat < south || lat >= edges[at + 1]!) continue;
      const crossing = edges[at + 2]! + (lat - south) * edges[at + 3]!;
      if (lng < crossing) inside = !inside;
    }
    return inside;
  };
  const test =
    points.length < MANY_CORNERS
      ? crossesOddly
      : rememberByCell(rings, bounds, crossesOddly);
  return (lng, lat) => boundsContain(bounds, lng, lat) && test(lng, lat);
}

/** Every point of a grid cell that no edge comes near has the same answer, so only the first is tested. */
function rememberByCell(
  rings: Position[][],
  [west, south, east, north]: Bounds,
  test: PointTest,
): PointTest {
  const columnOf = slotFinder(west, east, CELLS_PER_SIDE);
  const rowOf = slotFinder(south, north, CELLS_PER_SIDE);
  const cells = new Uint8Array(CELLS_PER_SIDE ** 2);
  for (const ring of rings) {
    ring.forEach((from, at) => {
      const edge = boundsOfPoints([from, ring[(at + 1) % ring.length]!]);
      for (let row = rowOf(edge[1]); row <= rowOf(edge[3]); row++) {
        const start = row * CELLS_PER_SIDE;
        cells.fill(
          NEAR_EDGE,
          start + columnOf(edge[0]),
          start + columnOf(edge[2]) + 1,
        );
      }
    });
  }
  return (lng, lat) => {
    const cell = rowOf(lat) * CELLS_PER_SIDE + columnOf(lng);
    if (cells[cell] === NEAR_EDGE) return test(lng, lat);
    return (cells[cell] ||= test(lng, lat) ? INSIDE : OUTSIDE) === INSIDE;
  };
}

/**
 * Prepares a shape, with its holes and islands, for testing many points. A shape owns its west and
 * south edges only, so a point on an edge that neighbours share is in exactly one of them.
 */
export function shapeTest(shape: Shape): PointTest {
  const parts = polygonsOf(shape).map(polygonTest);
  if (parts.length === 1) return parts[0]!;
  return (lng, lat) => parts.some((part) => part(lng, lat));
}

/** Finds which of many shapes holds a point. Where shapes overlap, the first wins. */
export function areaFinder(shapes: readonly Shape[]): AreaFinder {
  const boxes: Bounds[] = shapes.map(boundsOf);
  const whole = joinBounds(boxes);
  const side = Math.min(MAX_GRID_SIDE, Math.ceil(Math.sqrt(shapes.length) * 3));
  const columnOf = slotFinder(whole[0], whole[2], side);
  const rowOf = slotFinder(whole[1], whole[3], side);
  const cells = new Array<number[] | undefined>(side * side).fill(undefined);

  boxes.forEach(([west, south, east, north], area) => {
    if (west > east) return;
    for (let row = rowOf(south); row <= rowOf(north); row++) {
      for (let column = columnOf(west); column <= columnOf(east); column++) {
        (cells[row * side + column] ??= []).push(area);
      }
    }
  });

  // Prepared on first use: a tap needs one or two of thousands.
  const tests = shapes.map((): PointTest | undefined => undefined);
  return (lng, lat) => {
    if (!boundsContain(whole, lng, lat)) return -1;
    for (const area of cells[rowOf(lat) * side + columnOf(lng)] ?? []) {
      if (!boundsContain(boxes[area]!, lng, lat)) continue;
      if ((tests[area] ??= shapeTest(shapes[area]!))(lng, lat)) return area;
    }
    return -1;
  };
}
