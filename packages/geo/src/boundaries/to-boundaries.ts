import type { GeoJsonProperties, Geometry, Position } from "geojson";

import { polygonsOf } from "@field/rules/platform/bounds";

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

/** The polygons and multipolygons of GeoJSON or TopoJSON, in order. Collections may nest deeper than calls can. */
export function shapesIn<Member extends { type: string | null }>(
  geometry: Member | null | undefined,
): Extract<Member, { type: "Polygon" | "MultiPolygon" }>[] {
  const shapes: Member[] = [];
  const waiting = [geometry];
  while (waiting.length > 0) {
    const next: (Member & { geometries?: Member[] }) | null | undefined =
      waiting.pop();
    if (next?.type === "Polygon" || next?.type === "MultiPolygon")
      shapes.push(next);
    if (next?.type !== "GeometryCollection") continue;
    for (const member of checkedList(next.geometries).toReversed())
      waiting.push(member);
  }
  return shapes as ReturnType<typeof shapesIn<Member>>;
}

function polygonsIn(geometry: RawFeature["geometry"]): Position[][][] {
  return shapesIn(geometry).flatMap((shape) => checkedList(polygonsOf(shape)));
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
  checkLimit("areas", boundaries.length);
  checkLimit("vertices", vertices);
  return boundaries;
}

export function checkLimit(name: "areas" | "vertices", count: number): void {
  const limit = BOUNDARY_LIMITS[name];
  const what = name === "areas" ? name : "corner points";
  if (count <= limit) return;
  throw new GeoFileError(
    `This file has more than ${limit.toLocaleString("en-US")} ${what}. Export only your own county or district.`,
  );
}

function checkedList<Item>(list: Item[] | undefined): Item[] {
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
  const given: [string, unknown][] = Object.entries(
    typeof properties === "object" ? (properties ?? {}) : {},
  );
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
