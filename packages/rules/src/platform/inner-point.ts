import type { Position } from "geojson";

import type { LngLat, Shape } from "./bounds";
import { boundsOf, boundsOfPoints, centreOf, polygonsOf } from "./bounds";

/** A point inside the shape even when it is a horseshoe: the middle of its widest span at half height. */
export function innerPointOf(shape: Shape): LngLat {
  let best = centreOf(boundsOf(shape));
  let widest = 0;
  for (const rings of polygonsOf(shape)) {
    const box = boundsOfPoints(rings[0] ?? []);
    const lat = centreOf(box)[1];
    const crossings = rings
      .flatMap((ring) => crossingsAt(ring, lat))
      .sort((a, b) => a - b);
    for (let i = 0; i + 1 < crossings.length; i += 2) {
      const width = crossings[i + 1]! - crossings[i]!;
      if (width <= widest) continue;
      widest = width;
      best = [crossings[i]! + width / 2, lat];
    }
  }
  return best;
}

function crossingsAt(ring: Position[], lat: number): number[] {
  const crossings: number[] = [];
  for (let i = 1; i < ring.length; i++) {
    const [x1, y1] = ring[i - 1] as LngLat;
    const [x2, y2] = ring[i] as LngLat;
    if (y1 > lat !== y2 > lat)
      crossings.push(x1 + ((lat - y1) / (y2 - y1)) * (x2 - x1));
  }
  return crossings;
}
