import type { Bounds, LngLat } from "@field/rules/platform/bounds";
import { longitudeScale } from "@field/rules/platform/bounds";

/** The shares of the way, from 0 to 1, at which a leg enters and leaves the view. */
function partInView(from: LngLat, to: LngLat, view: Bounds): [number, number] {
  let [enters, leaves] = [0, 1];
  for (const axis of [0, 1] as const) {
    const shares = [view[axis], view[axis + 2]!].map(
      (edge) => (edge - from[axis]) / (to[axis] - from[axis]),
    );
    enters = Math.max(enters, Math.min(...shares));
    leaves = Math.min(leaves, Math.max(...shares));
  }
  return [enters, leaves];
}

/**
 * Points along a path, `gap` degrees of longitude apart. They keep their place on the ground as
 * the view pans, and only those in view are made, as a route may set out from miles away.
 */
export function* dotsAlong(
  path: readonly LngLat[],
  gap: number,
  view: Bounds,
): Generator<LngLat> {
  for (let leg = 1; leg < path.length; leg++) {
    const [from, to] = [path[leg - 1]!, path[leg]!];
    const [east, north] = [to[0] - from[0], to[1] - from[1]];
    const length = Math.hypot(east, north / longitudeScale(to[1]));
    const dots = Math.max(1, Math.round(length / gap));
    const [enters, leaves] = partInView(from, to, view);
    for (let dot = Math.ceil(enters * dots); dot < leaves * dots; dot++)
      yield [from[0] + (east * dot) / dots, from[1] + (north * dot) / dots];
  }
}
