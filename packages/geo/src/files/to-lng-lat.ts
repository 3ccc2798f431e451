// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- packages that import this file need the declaration too
/// <reference path="./libraries.d.ts" />
import { attempt } from "es-toolkit";
import type { Geometry, Position } from "geojson";
import proj4 from "proj4";

/** A NAD27 datum that states no shift of its own, up to where one would go. */
const BARE_NAD27 =
  /DATUM\["[^"]*(?:North.American|NAD)[^"]*27",\s*SPHEROID\[(?:[^[\]]|\[[^[\]]*\])*\](?!,\s*TOWGS84)/i;

/** Metres from NAD27 to WGS 84, by region, as in NIMA TR8350.2. Without one, proj4 takes the two datums for the same. */
function nad27Shift([lng = 0, lat = 0]: Position): string {
  if (lat > 50) return "-5,135,172";
  return lng < -95 ? "-8,159,175" : "-9,161,179";
}

/** Rewrites the corners of polygons as WGS 84 longitude and latitude. A system that is missing or unknown leaves them as they are. */
export function toLngLat(
  shapes: (Geometry | null | undefined)[],
  wkt: string | undefined,
): void {
  const [, plain] = attempt(() => proj4(wkt!));
  const points = plain ? shapes.flatMap(pointsOf) : [];
  if (!plain || !points[0]) return;
  const shift = nad27Shift(plain.inverse(points[0].slice(0, 2)));
  const system = proj4(wkt!.replace(BARE_NAD27, `$&,TOWGS84[${shift}]`));
  // A ring may end with the very array that it starts with.
  for (const point of new Set(points))
    Object.assign(point, system.inverse(point.slice(0, 2)));
}

function pointsOf(shape: Geometry | null | undefined): Position[] {
  if (shape?.type === "Polygon") return shape.coordinates.flat();
  if (shape?.type === "MultiPolygon") return shape.coordinates.flat(2);
  return shape?.type === "GeometryCollection"
    ? shape.geometries.flatMap(pointsOf)
    : [];
}

/** The system that an EPSG or Esri number stands for. The list is 15 MB, so it loads on first use. */
export async function wktOfCode(code: number): Promise<string | undefined> {
  const { lookup } = await import("@esri/proj-codes");
  return lookup(code)?.wkt;
}
