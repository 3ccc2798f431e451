import type { MultiPolygon, Point, Polygon, Position } from "geojson";

export type Shape = Polygon | MultiPolygon;

export type LngLat = [lng: number, lat: number];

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
  return shape.type === "Point"
    ? boundsOfPoints([shape.coordinates])
    : joinBounds(polygonsOf(shape).flat().map(boundsOfPoints));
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

export function centreOf([west, south, east, north]: Bounds): LngLat {
  return [(west + east) / 2, (south + north) / 2];
}

/** Grows a box outward to a grid as coarse as itself, so that small pans ask the server the same question. */
export function snapOutward([west, south, east, north]: Bounds): Bounds {
  const size = Math.max(east - west, north - south, 1e-6);
  const step = 2 ** Math.floor(Math.log2(size / 4));
  return [
    Math.max(-180, Math.floor(west / step) * step),
    Math.max(-90, Math.floor(south / step) * step),
    Math.min(180, Math.ceil(east / step) * step),
    Math.min(90, Math.ceil(north / step) * step),
  ];
}

/** The length of a degree of longitude at a latitude, as a share of a degree of latitude. */
export function longitudeScale(lat: number): number {
  return Math.cos((lat * Math.PI) / 180);
}

export function padBounds(
  [west, south, east, north]: Bounds,
  degrees: number,
): Bounds {
  return [west - degrees, south - degrees, east + degrees, north + degrees];
}
