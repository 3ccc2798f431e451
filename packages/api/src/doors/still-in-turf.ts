import type { Resident } from "@field/rules/doors/households";
import type { Bounds } from "@field/rules/platform/bounds";
import {
  boundsContain,
  boundsOf,
  padBounds,
} from "@field/rules/platform/bounds";
import type { TurfPolygon } from "@field/validators/doors/turfs";

/** About 200 metres, so that a pin that is put right keeps its turf. */
const EDGE_MARGIN = 0.002;

/** Where a turf's buildings can stand. */
export function reachOf(polygon: TurfPolygon): Bounds {
  return padBounds(boundsOf(polygon), EDGE_MARGIN);
}

/** Leaves out those whose address has since changed to a building beyond the turf's reach. */
export function stillInTurf<Person extends Resident>(
  reach: Bounds,
  residents: Person[],
): Person[] {
  const inside = residents.filter(({ lng, lat }) =>
    boundsContain(reach, lng, lat),
  );
  if (inside.length === residents.length) return inside;
  const buildings = new Set(inside.map(({ buildingKey }) => buildingKey));
  return residents.filter(({ buildingKey }) => buildings.has(buildingKey));
}
