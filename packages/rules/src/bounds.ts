import type { MultiPolygon, Point, Polygon, Position } from "geojson";

export type Shape = Polygon | MultiPolygon;

export type Bounds = [west: number, south: number, east: number, north: number];

/** Each polygon of a shape as its rings: the outer one, then its holes. */
export function polygonsOf(shape: Shape): Position[][][] {
  return shape.type === "Polygon" ? [shape.coordinates] : shape.coordinates;
}

export function boundsOfPoints(points: Iterable<Position>): Bounds {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const point of points) {
    west = Math.min(west, point[0]!);
    east = Math.max(east, point[0]!);
    south = Math.min(south, point[1]!);
    north = Math.max(north, point[1]!);
  }
  return [west, south, east, north];
}

export function boundsOf(shape: Shape | Point): Bounds {
  return boundsOfPoints(
    shape.type === "Point" ? [shape.coordinates] : polygonsOf(shape).flat(2),
  );
}

export function joinBounds(all: readonly Bounds[]): Bounds {
  return boundsOfPoints(
    all
      .filter(([west, , east]) => west <= east)
      .flatMap((bounds) => [bounds.slice(0, 2), bounds.slice(2)]),
  );
}

export function boundsOverlap(a: Bounds, b: Bounds): boolean {
  return a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];
}

export function boundsContain(
  bounds: Bounds,
  lng: number,
  lat: number,
): boolean {
  return (
    lng >= bounds[0] && lng <= bounds[2] && lat >= bounds[1] && lat <= bounds[3]
  );
}
