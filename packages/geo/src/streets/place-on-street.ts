import type { ParsedAddress } from "../address/parse-address";
import type { Point } from "../point";
import { metresBetween } from "../point";
import { readHouseNumber } from "./house-number";
import { pointBeside } from "./point-beside";
import { nameLooseness, splitStreetName } from "./street-name";
import type { StreetSide } from "./street-sides";

export interface StreetPlace extends Point {
  /** `street` inside a range of the right parity, otherwise `near`. */
  placement: "street" | "near";
  zip: string;
}

interface Candidate {
  side: StreetSide;
  value: number;
  inRange: boolean;
  fitsParity: boolean;
  cost: number;
}

// Costs are in house numbers: a loosely named range wins only over one that is blocks further off.
const COST = {
  outOfRange: 10,
  otherParity: 5,
  looseName: 1,
  otherZip: 300,
  otherSeries: 1e7,
};
/** Equally good ranges further apart than this are different streets that share a name. */
const SAME_STREET_METRES = 3000;

/**
 * Interpolates an address on the best of `sides`, which all share its street's root, or else
 * puts it at the nearest range's end. Without a ZIP, a tie between two towns is "ambiguous".
 */
export function placeOnStreet(
  address: ParsedAddress,
  zip: string | null,
  sides: readonly StreetSide[],
  isPlausible?: (side: StreetSide) => boolean,
): StreetPlace | "ambiguous" | null {
  if (sides.length === 0) return null;
  const written = splitStreetName(address.street);
  const [likeliest, plain] = readHouseNumber(address.number ?? "");
  if (!likeliest) return null;

  let best: Candidate[] = [];
  for (const side of sides) {
    const { series, value } = side.series === plain?.series ? plain : likeliest;
    const gap = Math.max(
      0,
      Math.min(side.from, side.to) - value,
      value - Math.max(side.from, side.to),
    );
    // A highway has thousands of sides, and nearly all are ruled out here.
    if (best[0] && gap > best[0].cost) continue;
    const looseness = nameLooseness(written, side.name);
    if (looseness === null) continue;
    const fitsParity = value % 2 === side.from % 2 || value % 2 === side.to % 2;
    const cost =
      (gap > 0 ? COST.outOfRange + gap : 0) +
      (fitsParity ? 0 : COST.otherParity) +
      looseness * COST.looseName +
      (zip && zip !== side.zip ? COST.otherZip : 0) +
      (series === side.series ? 0 : COST.otherSeries);
    if ((best[0] && cost > best[0].cost) || isPlausible?.(side) === false)
      continue;
    if (cost !== best[0]?.cost) best = [];
    best.push({
      side,
      value,
      inRange: gap === 0 && series === side.series,
      fitsParity,
      cost,
    });
  }

  const [place, ...ties] = best.map(interpolate);
  if (!place) return null;
  const farTie =
    !zip && ties.some((tie) => metresBetween(place, tie) > SAME_STREET_METRES);
  return farTie ? "ambiguous" : place;
}

function interpolate({
  side,
  value,
  inRange,
  fitsParity,
}: Candidate): StreetPlace {
  const fraction =
    side.from === side.to ? 0.5 : (value - side.from) / (side.to - side.from);
  // A number of the other parity belongs across the street.
  const point = pointBeside(
    side.line,
    Math.min(1, Math.max(0, fraction)),
    side.onLeft === fitsParity,
  );
  return {
    ...point,
    zip: side.zip,
    placement: inRange && fitsParity ? "street" : "near",
  };
}
