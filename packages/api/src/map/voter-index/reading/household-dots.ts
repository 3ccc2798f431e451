import type { Bounds } from "@field/rules/platform/bounds";
import type { HouseholdDot, HouseholdDots } from "@field/validators/map/search";

import { both, ordinalsOf } from "../columns/bitset";
import type { Evaluation } from "./evaluate";
import { inBounds } from "./select-areas";

const MAX_VOTERS_IN_VIEW = 50_000;

/** A dot for each household in view. Households on the very same spot, as in a block of flats, share one. */
export function householdDots(
  { index, matching }: Evaluation,
  bounds: Bounds,
  limit: number,
): HouseholdDots {
  const tooMany = { households: [], tooMany: true };
  const { lat, lng, door } = index.voters;
  const inView = ordinalsOf(both(matching, inBounds(index, bounds)));
  if (inView.length > MAX_VOTERS_IN_VIEW) return tooMany;

  const bySpot = new Map<string, HouseholdDot>();
  const byDoor = new Map<number, HouseholdDot>();
  for (const ordinal of inView) {
    const doorId = door.ids[ordinal]!;
    if (!byDoor.has(doorId)) {
      const spot = { lat: lat[ordinal]!, lng: lng[ordinal]! };
      const key = `${spot.lat} ${spot.lng}`;
      const dot = bySpot.get(key) ?? { ...spot, doors: 0, ordinals: [] };
      dot.doors++;
      byDoor.set(doorId, dot);
      if (bySpot.set(key, dot).size > limit) return tooMany;
    }
    byDoor.get(doorId)!.ordinals.push(ordinal);
  }
  return { households: [...bySpot.values()], tooMany: false };
}
