import { sumBy } from "es-toolkit/math/sumBy";

import type { Bounds, LngLat } from "../platform/bounds";
import { boundsOfPoints, longitudeScale, padBounds } from "../platform/bounds";

interface Splittable {
  at: LngLat;
  households: readonly unknown[];
}

export interface TurfPart<Building> {
  buildings: Building[];
  /** Holds its buildings, and overlaps no other part's. */
  bounds: Bounds;
}

/** About 30 metres. */
const MARGIN = 0.0003;

export function countDoors(buildings: readonly Splittable[]): number {
  return sumBy(buildings, ({ households }) => households.length);
}

export function turfsFor(doors: number, doorsPerTurf: number): number {
  return doors && Math.max(1, Math.round(doors / doorsPerTurf));
}

/** Halves the longer side again and again, by doors, which gives compact turfs of about equal size. A building is never divided. */
export function splitTurfs<Building extends Splittable>(
  buildings: readonly Building[],
  doorsPerTurf: number,
): TurfPart<Building>[] {
  const parts = turfsFor(countDoors(buildings), doorsPerTurf);
  return parts ? divide([...buildings], parts, [-180, -90, 180, 90]) : [];
}

function divide<Building extends Splittable>(
  buildings: Building[],
  parts: number,
  cell: Bounds,
): TurfPart<Building>[] {
  const extent = boundsOfPoints(buildings.map(({ at }) => at));
  if (parts === 1 || buildings.length === 1)
    return [{ buildings, bounds: clip(padBounds(extent, MARGIN), cell) }];

  const [west, south, east, north] = extent;
  const axis = (east - west) * longitudeScale(south) >= north - south ? 0 : 1;
  const across = axis ? 0 : 1;
  buildings.sort(
    (a, b) => a.at[axis] - b.at[axis] || a.at[across] - b.at[across],
  );

  const doors = countDoors(buildings);
  const cut = cutAt(buildings, (doors * Math.floor(parts / 2)) / parts);
  const [before, after] = [buildings.slice(0, cut), buildings.slice(cut)];
  // A large building can tip the balance, so the parts follow the doors that each side really got.
  const share = Math.round((parts * countDoors(before)) / doors);
  const partsBefore = Math.min(Math.max(share, 1), parts - 1);
  const line = (before.at(-1)!.at[axis] + after[0]!.at[axis]) / 2;
  const [cellBefore, cellAfter]: [Bounds, Bounds] = [[...cell], [...cell]];
  cellBefore[axis + 2] = line;
  cellAfter[axis] = line;
  return [
    ...divide(before, partsBefore, cellBefore),
    ...divide(after, parts - partsBefore, cellAfter),
  ];
}

/** How many leading buildings come closest to this many doors, leaving at least one on each side. */
function cutAt(buildings: Splittable[], doors: number): number {
  let taken = buildings[0]!.households.length;
  let cut = 1;
  for (; cut < buildings.length - 1; cut++) {
    const next = buildings[cut]!.households.length;
    if (taken + next / 2 > doors) break;
    taken += next;
  }
  return cut;
}

function clip(a: Bounds, b: Bounds): Bounds {
  return [
    Math.max(a[0], b[0]),
    Math.max(a[1], b[1]),
    Math.min(a[2], b[2]),
    Math.min(a[3], b[3]),
  ];
}
