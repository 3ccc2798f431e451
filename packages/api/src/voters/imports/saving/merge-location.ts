import { parseAddress } from "@field/geo/address/parse-address";
import { normalizeUnit } from "@field/geo/address/units";
import type { Placement } from "@field/validators/platform/enums";

import type { Voter } from "../rows/person";
import type { PersonRow } from "../rows/prepare-batch";
import type { PlacingFailure } from "../rows/rejection-reason";

const TRUST: Record<Placement, number> = {
  zip: 0,
  near: 1,
  street: 2,
  file: 3,
  admin: 4,
};

/** What a row changes about where a voter lives, or why their new address cannot be placed. */
export function mergeLocation(
  known: Voter,
  { person: { home, address }, location }: PersonRow,
): Partial<Voter> | PlacingFailure {
  if (
    known.correctedFields.some(
      (field) => field === "address" || field === "zip",
    )
  )
    return {};

  const old = parseAddress(known.address);
  const otherZip = home.zip && known.zip && home.zip !== known.zip;
  if (
    home.address &&
    (old.number !== address.number || old.street !== address.street || otherZip)
  ) {
    // They moved, so the old unit goes too, even where the new one is blank.
    if (typeof location === "string") return location;
    return {
      ...location,
      address: home.address,
      unit: home.unit,
      city: home.city ?? (otherZip ? null : known.city),
      state: home.state ?? known.state,
    };
  }

  const saysLess = !home.address || (known.unit !== null && !home.unit);
  const changes = {
    ...(saysLess && { matchKey: known.matchKey }),
    unit:
      home.unit && normalizeUnit(home.unit) !== normalizeUnit(known.unit)
        ? home.unit
        : known.unit,
    city: home.city ?? known.city,
    state: home.state ?? known.state,
  };
  if (
    typeof location === "string" ||
    TRUST[location.placement] < TRUST[known.placement]
  )
    return changes;
  const { buildingKey, zip, ...point } = location;
  return {
    ...changes,
    ...point,
    ...(home.address && zip && { buildingKey, zip }),
  };
}
