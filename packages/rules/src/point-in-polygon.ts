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

  return (lng, lat) => {
    if (!boundsContain(bounds, lng, lat)) return false;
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
