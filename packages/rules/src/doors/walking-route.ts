import type { LngLat } from "../platform/bounds";
import { longitudeScale } from "../platform/bounds";

/** Orders stops by always walking to the nearest one not yet visited. With no start, it begins at the westernmost. */
export function walkingRoute<Stop extends { at: LngLat }>(
  stops: readonly Stop[],
  start?: LngLat,
): Stop[] {
  const left = [...stops].sort((a, b) => a.at[0] - b.at[0]);
  const route: Stop[] = [];
  let here = start ?? left[0]?.at;
  while (here && left.length > 0) {
    const [next] = left.splice(nearestTo(here, left), 1);
    route.push(next!);
    here = next!.at;
  }
  return route;
}

function nearestTo([lng, lat]: LngLat, stops: { at: LngLat }[]): number {
  const scale = longitudeScale(lat);
  let nearest = 0;
  let least = Infinity;
  for (let position = 0; position < stops.length; position++) {
    const { at } = stops[position]!;
    const east = (at[0] - lng) * scale;
    const north = at[1] - lat;
    const gap = east * east + north * north;
    if (gap >= least) continue;
    least = gap;
    nearest = position;
  }
  return nearest;
}
