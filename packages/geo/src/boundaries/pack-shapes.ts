import { sumBy } from "es-toolkit";
import type { Geometry, GeometryCollection, Position } from "geojson";
import { quantize } from "topojson-client";
import { topology } from "topojson-server";
import { filter, presimplify, simplify } from "topojson-simplify";
import type { GeometryObject } from "topojson-specification";

import type { AreaTopology } from "@field/validators/map/layers";

/** With this many corners, and this grid, a city's or a state's precincts compress to under 500 kB. */
const VERTEX_BUDGET = 80_000;
const GRID = 30_000;
/** No one edge may take so many that a phone stalls on its polygon. */
const EDGE_BUDGET = 4_000;
/** Corners that neighbours meant to share, but that differ by a hair, are joined on this grid. */
const SNAP_GRID = 300_000;

/**
 * Simplifies shapes for drawing. An edge that neighbours share is stored and simplified once, so no gap
 * opens between them, and each area keeps at least a triangle to tap.
 */
export function packShapes(shapes: (Geometry | null)[]): AreaTopology {
  const areas: GeometryCollection = {
    type: "GeometryCollection",
    // The library takes a geometry without a type as an empty one.
    geometries: shapes.map((shape) => shape ?? ({} as Geometry)),
  };
  const built = topology({ areas }, SNAP_GRID) as AreaTopology;
  if (built.arcs.length === 0) return topology({ areas }) as AreaTopology;

  const weighted = presimplify(built);
  for (const area of weighted.objects.areas.geometries) {
    keepTriangle(weighted.arcs, area);
  }
  const { arcs } = weighted;
  for (const arc of arcs) dropAllBut(EDGE_BUDGET, arc);
  dropAllBut(
    Math.max(VERTEX_BUDGET, arcs.length * 2 + VERTEX_BUDGET / 4),
    arcs.flat(),
  );
  const simplified = simplify(weighted, Number.MIN_VALUE);
  const corners = (ring: number[]): number =>
    sumBy(ring, (arc) => arcAt(simplified.arcs, arc).length - 1);
  // Each area as an object of its own: a collection would drop those that vanish, and the rest would get the wrong labels.
  const each = Object.fromEntries(
    simplified.objects.areas.geometries.entries(),
  );
  const kept = filter(
    { ...simplified, objects: each },
    (ring) => corners(ring.flat()) >= 3,
  );
  const geometries = Object.values(kept.objects);
  return quantize(
    {
      ...kept,
      objects: { areas: { type: "GeometryCollection", geometries } },
    },
    GRID,
  );
}

function arcAt(arcs: Position[][], arc: number): Position[] {
  return arcs[arc < 0 ? ~arc : arc]!;
}

/** A weighted point is [longitude, latitude, the area lost without it]; the ends of arcs weigh Infinity. */
function dropAllBut(count: number, points: Position[]): void {
  if (points.length <= count) return;
  const weights = Float64Array.from(points, (point) => point[2]!).sort();
  const heaviestDropped = weights[points.length - count - 1]!;
  for (const point of points) {
    if (point[2]! <= heaviestDropped && point[2] !== Infinity) point[2] = 0;
  }
}

function keepTriangle(arcs: Position[][], area: GeometryObject): void {
  if (area.type !== "Polygon" && area.type !== "MultiPolygon") return;
  const outerRings = (area.type === "Polygon" ? [area.arcs] : area.arcs).map(
    ([outer = []]) => heaviestFour(outer.map((arc) => arcAt(arcs, arc))),
  );
  const size = (ring: Position[]): number => ring[2]?.[2] ?? 0;
  const largest = outerRings.sort((a, b) => size(b) - size(a) || 0)[0] ?? [];
  for (const point of largest) point[2] = Infinity;
}

/** Heaviest first. An arc's first point is the last of the one before. */
function heaviestFour(ring: Position[][]): Position[] {
  const kept: Position[] = [];
  for (const arc of ring) {
    for (const point of arc.slice(1)) {
      if (kept.length === 4 && point[2]! <= kept[3]![2]!) continue;
      kept[Math.min(kept.length, 3)] = point;
      kept.sort((a, b) => b[2]! - a[2]! || 0);
    }
  }
  return kept;
}
