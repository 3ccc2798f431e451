import { Delaunay } from "d3-delaunay";
import type { MultiPolygon } from "geojson";

import { boundsOfPoints } from "@field/rules/platform/bounds";

import { mergeCells } from "./merge-cells";
import type { Site } from "./merge-cells";

const SITE_BUDGET = 60_000;
/** How far the outlines reach past the outermost voter: a share of the whole span, and at least about 150 m. */
const MARGIN_SHARE = 0.02;
const MIN_MARGIN = 0.0015;

/** How many of each area's points are worth passing to `approximateOutlines`. */
export function pointsPerOutline(areaCount: number): number {
  return Math.max(10, Math.min(2_000, Math.floor(SITE_BUDGET / areaCount)));
}

/**
 * An outline for each list of [longitude, latitude] points: the ground nearer to them than to any other
 * area's points. The outlines meet without gaps or overlaps. An area with no point of its own has none.
 */
export function approximateOutlines(areas: Site[][]): (MultiPolygon | null)[] {
  const latitude = areas.find((points) => points.length > 0)?.[0]![1] ?? 0;
  const squeeze = Math.cos((latitude * Math.PI) / 180);
  const sites = withoutStrays(distinctSites(areas, squeeze));
  if (sites.length === 0) return areas.map(() => null);

  const points = sites.map(({ point }) => point);
  const mesh = Delaunay.from([...points, ...fenceAround(points)]);
  const outlines = areas.map((): MultiPolygon | null => null);
  for (const { owner, rings } of mergeCells(
    mesh,
    sites.map(({ area }) => area),
  ))
    (outlines[owner] ??= {
      type: "MultiPolygon",
      coordinates: [],
    }).coordinates.push(
      rings.map((ring) => ring.map(([x, y]) => [x / squeeze, y])),
    );
  return outlines;
}

interface AreaSite {
  point: Site;
  area: number;
}

/** Rounded to about a metre; a spot that several areas claim goes to the first. */
function distinctSites(areas: Site[][], squeeze: number): AreaSite[] {
  const sites = new Map<string, AreaSite>();
  areas.forEach((points, area) => {
    for (const [lng, lat] of points) {
      const key = `${Math.round(lng * 1e5)} ${Math.round(lat * 1e5)}`;
      if (!sites.has(key))
        sites.set(key, { point: [lng * squeeze, lat], area });
    }
  });
  return [...sites.values()];
}

/** A lone pin among another area's voters is a bad geocode, and would draw an island. */
function withoutStrays(sites: AreaSite[]): AreaSite[] {
  if (sites.length < 4) return sites;
  const mesh = Delaunay.from(sites.map(({ point }) => point));
  const hasCompany = sites.map(({ area }, at) =>
    [...mesh.neighbors(at)].some((next) => sites[next]?.area === area),
  );
  const settled = new Set(
    sites.filter((_, at) => hasCompany[at]).map(({ area }) => area),
  );
  return sites.filter(({ area }, at) => hasCompany[at]! || !settled.has(area));
}

/** Ownerless sites around the voters, which stop the outer cells from running to the horizon. */
function fenceAround(points: Site[]): Site[] {
  const [west, south, east, north] = boundsOfPoints(points);
  const span = Math.max(east - west, north - south);
  const reach = 2 * Math.max(MIN_MARGIN, span * MARGIN_SHARE);
  const hullOf = (all: Site[]): Site[] =>
    all.length < 4 ? all : [...Delaunay.from(all).hull].map((at) => all[at]!);

  const widened = hullOf(points).flatMap(([x, y]) =>
    Array.from({ length: 16 }, (_, step): Site => {
      const angle = (step * Math.PI) / 8;
      return [x + reach * Math.cos(angle), y + reach * Math.sin(angle)];
    }),
  );
  return hullOf(widened).flatMap(([x, y], at, hull) => {
    const [nextX, nextY] = hull[(at + 1) % hull.length]!;
    const posts = Math.ceil((2 * Math.hypot(nextX - x, nextY - y)) / reach);
    return Array.from({ length: posts }, (_, post): Site => {
      const along = post / posts;
      return [x + (nextX - x) * along, y + (nextY - y) * along];
    });
  });
}
