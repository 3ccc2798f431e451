import { range } from "es-toolkit";

import type { Bounds } from "@field/rules/platform/bounds";
import type { HouseholdDot, HouseholdDots } from "@field/validators/map/search";

import { both, ordinalsOf } from "../columns/bitset";
import type { VoterColumns } from "../voter-columns";
import type { Evaluation } from "./evaluate";
import { inBounds } from "./select-areas";

const MAX_VOTERS_IN_VIEW = 50_000;

/** A dot for each household in view. */
export function householdDots(
  { index, matching }: Evaluation,
  { bounds, limit, sample }: { bounds: Bounds; limit: number; sample: boolean },
): HouseholdDots {
  const { voters } = index;
  const inView = ordinalsOf(both(matching, inBounds(index, bounds)));
  const all =
    inView.length <= MAX_VOTERS_IN_VIEW && dotsOf(voters, inView, limit);
  if (all) return { households: all, tooMany: false };
  if (!sample) return { households: [], tooMany: true };

  // Whole spots and doors are sampled, so that a tapped dot still lists everyone there.
  const spotOf = (ordinal: number): number =>
    voters.lat[ordinal]! * Math.PI + voters.lng[ordinal]!;
  const stride = Math.ceil(inView.length / limit);
  const spots = new Set(
    range(0, inView.length, stride).map((at) => spotOf(inView[at]!)),
  );
  const doorOf = (ordinal: number): number => voters.door.ids[ordinal]!;
  const doors = new Set(
    inView.filter((ordinal) => spots.has(spotOf(ordinal))).map(doorOf),
  );
  const sampled = inView.filter((ordinal) => doors.has(doorOf(ordinal)));
  const households = dotsOf(voters, sampled, Infinity)!.slice(0, limit);
  return { households, tooMany: true };
}

/** Households on the very same spot, as in a block of flats, share one. Undefined past the limit. */
function dotsOf(
  { lat, lng, door }: VoterColumns,
  ordinals: Iterable<number>,
  limit: number,
): HouseholdDot[] | undefined {
  const bySpot = new Map<string, HouseholdDot>();
  const byDoor = new Map<number, HouseholdDot>();
  for (const ordinal of ordinals) {
    const doorId = door.ids[ordinal]!;
    if (!byDoor.has(doorId)) {
      const spot = { lat: lat[ordinal]!, lng: lng[ordinal]! };
      const key = `${spot.lat} ${spot.lng}`;
      const dot = bySpot.get(key) ?? { ...spot, doors: 0, ordinals: [] };
      dot.doors++;
      byDoor.set(doorId, dot);
      if (bySpot.set(key, dot).size > limit) return;
    }
    byDoor.get(doorId)!.ordinals.push(ordinal);
  }
  return [...bySpot.values()];
}
