import type { GeoJsonProperties, Geometry, Position } from "geojson";

import { polygonsOf } from "@field/rules/bounds";

import { GeoFileError } from "../files/geo-file-error";
import type { Boundary } from "./boundary";
import { BOUNDARY_LIMITS } from "./boundary";

/** A feature as a parser gave it; nothing in it has been checked. */
export interface RawFeature {
  id?: string | number;
  geometry?: Geometry | null;
  properties?: GeoJsonProperties;
}

const MAX_VALUE_LENGTH = 120;

function polygonsIn(geometry: RawFeature["geometry"]): Position[][][] {
  if (geometry?.type === "GeometryCollection") {
    return checkedList(geometry.geometries).flatMap(polygonsIn);
  }
  const isShape =
    geometry?.type === "Polygon" || geometry?.type === "MultiPolygon";
  return isShape ? checkedList(polygonsOf(geometry)) : [];
}

export function hasArea(feature: RawFeature): boolean {
  return polygonsIn(feature.geometry).length > 0;
}

/** Keeps the features that enclose an area, with closed two-dimensional rings and attributes as text. */
export function toBoundaries(features: RawFeature[]): Boundary[] {
  let vertices = 0;
  const boundaries = features.flatMap((feature): Boundary[] => {
    const coordinates = polygonsIn(feature.geometry)
      .map((rings) => checkedList(rings).map(closedRing))
      .filter(([outer]) => outer && outer.length >= 4)
      .map((rings) => rings.filter((ring) => ring.length >= 4));
    if (coordinates.length === 0) return [];
    for (const ring of coordinates.flat()) vertices += ring.length;
    const shape = { type: "MultiPolygon" as const, coordinates };
    return [{ shape, fields: textFields(feature) }];
  });

  if (boundaries.length === 0) {
    throw new GeoFileError(
      "This file holds no areas. Points and lines, such as polling places or streets, cannot be a layer.",
    );
  }
  checkLimit(boundaries.length, BOUNDARY_LIMITS.areas, "areas");
  checkLimit(vertices, BOUNDARY_LIMITS.vertices, "corner points");
  return boundaries;
}

function checkLimit(count: number, limit: number, what: string): void {
  if (count <= limit) return;
  throw new GeoFileError(
    `This file has more than ${limit.toLocaleString("en-US")} ${what}. Export only your own county or district.`,
  );
}

function checkedList<Item>(list: Item[]): Item[] {
  if (Array.isArray(list)) return list;
  throw new GeoFileError("A shape in this file has damaged coordinates.");
}

function closedRing(ring: Position[]): Position[] {
  const points = checkedList(ring).map(checkedPoint);
  const [first, last] = [points[0], points.at(-1)];
  if (first && first.join() !== last?.join()) points.push(first);
  return points;
}

function checkedPoint(point: Position): Position {
  const [lng = NaN, lat = NaN] = checkedList(point);
  if (!Number.isFinite(lng) || !Number.isFinite(lat)) {
    throw new GeoFileError(
      "A shape in this file has coordinates that are not numbers.",
    );
  }
  // Alaska is often carried a little past the 180th meridian.
  if (Math.abs(lng) <= 200 && Math.abs(lat) <= 90) return [lng, lat];
  throw new GeoFileError(
    "This file's coordinates are not longitude and latitude. For a shapefile, include its .prj file in the zip; otherwise export it in WGS 84.",
  );
}

function textFields({ id, properties }: RawFeature): Map<string, string> {
  const fields = new Map<string, string>();
  const given: [string, unknown][] = Object.entries(properties ?? {});
  for (const [name, value] of given.length > 0
    ? given
    : [["id", id] as const]) {
    if (typeof value !== "string" && !Number.isFinite(value)) continue;
    const text = tidy(String(value));
    if (text && tidy(name)) fields.set(tidy(name), text);
  }
  return fields;
}

function tidy(text: string): string {
  const oneLine = text.replace(/[\s\p{Cc}]+/gu, " ").trim();
  return oneLine.slice(0, MAX_VALUE_LENGTH).replace(/\p{Cs}/gu, "");
}
