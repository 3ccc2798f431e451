import type { Position } from "geojson";

import type { Bounds, Shape } from "./bounds";
import {
  boundsContain,
  boundsOfPoints,
  joinBounds,
  polygonsOf,
} from "./bounds";

export type PointTest = (lng: number, lat: number) => boolean;

/** Gives the position of the shape that holds a point, or -1. */
export type AreaFinder = (lng: number, lat: number) => number;

/** Counts the edges and boxes that tests have met, so that a caller can give up on a tangle. */
export interface Effort {
  edges: number;
}

const USUAL_BANDS = 512;
/** How often an edge may be listed in bands, or a box in the grid, on average. These bound the memory of any shape. */
const BANDS_PER_EDGE = 8;
const CELLS_PER_BOX = 64;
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

/** Fewer where edges are tall, as in a zigzag, since each is listed in every band that it crosses. */
function countBands(rings: Position[][], [, south, , north]: Bounds): number {
  let [edges, climb] = [0, 0];
  for (const ring of rings) {
    edges += ring.length;
    for (let at = 1; at < ring.length; at++)
      climb += Math.abs(ring[at]![1]! - ring[at - 1]![1]!);
  }
  const wanted = Math.max(
    Math.min(USUAL_BANDS, edges / 2),
    edges / MANY_CORNERS,
  );
  const affordable = (BANDS_PER_EDGE * edges * (north - south)) / climb;
  return Math.ceil(Math.min(wanted, affordable || 1));
}

/** Edges are sorted into horizontal bands, so that a point meets only the few at its latitude. */
function polygonTest(rings: Position[][], effort: Effort): PointTest {
  const points = rings.flat();
  const bounds = boundsOfPoints(points);
  const bandCount = countBands(rings, bounds);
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
    effort.edges += edges.length >> 2;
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
    bandCount < MANY_CORNERS / 2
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
export function shapeTest(
  shape: Shape,
  effort: Effort = { edges: 0 },
): PointTest {
  const polygons = polygonsOf(shape);
  if (polygons.length === 1) return polygonTest(polygons[0]!, effort);
  const find = areaFinder([shape], effort);
  return (lng, lat) => find(lng, lat) === 0;
}

/** Finds which of many shapes holds a point. Where shapes overlap, the first wins. */
export function areaFinder(
  shapes: readonly Shape[],
  effort: Effort = { edges: 0 },
): AreaFinder {
  const parts = shapes.flatMap((shape, area) =>
    polygonsOf(shape).map((rings) => ({ area, rings })),
  );
  const boxes = parts.map(({ rings }) => joinBounds(rings.map(boundsOfPoints)));
  const boxesNear = boxGrid(boxes);
  // Prepared on first use: a tap needs one or two of thousands.
  const tests = parts.map((): PointTest | undefined => undefined);
  return (lng, lat) => {
    for (const part of boxesNear(lng, lat) ?? []) {
      effort.edges++;
      if (!boundsContain(boxes[part]!, lng, lat)) continue;
      const { area, rings } = parts[part]!;
      if ((tests[part] ??= polygonTest(rings, effort))(lng, lat)) return area;
    }
    return -1;
  };
}

/** Gives the positions, in order, of the boxes that may hold a point. The grid is coarser where many boxes are large. */
function boxGrid(
  boxes: Bounds[],
  side = Math.min(MAX_GRID_SIDE, Math.ceil(Math.sqrt(boxes.length) * 3)),
): (lng: number, lat: number) => number[] | undefined {
  const whole = joinBounds(boxes);
  const columnOf = slotFinder(whole[0], whole[2], side);
  const rowOf = slotFinder(whole[1], whole[3], side);
  const cells = new Array<number[] | undefined>(side * side).fill(undefined);

  let room = side * side + CELLS_PER_BOX * boxes.length;
  for (const [at, [west, south, east, north]] of boxes.entries()) {
    if (west > east) continue;
    for (let row = rowOf(south); row <= rowOf(north); row++) {
      for (let column = columnOf(west); column <= columnOf(east); column++) {
        if (room-- === 0) return boxGrid(boxes, Math.ceil(side / 4));
        (cells[row * side + column] ??= []).push(at);
      }
    }
  }
  return (lng, lat) =>
    boundsContain(whole, lng, lat)
      ? cells[rowOf(lat) * side + columnOf(lng)]
      : undefined;
}
