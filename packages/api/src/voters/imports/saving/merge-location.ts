import { parseAddress } from "@field/geo/address/parse-address";
import { normalizeUnit } from "@field/geo/address/units";
import type { Placement } from "@field/validators/platform/enums";

import type { Person, Voter } from "../rows/person";
import type { PersonRow } from "../rows/prepare-batch";
import type { PlacingFailure } from "../rows/rejection-reason";

const TRUST: Record<Placement, number> = {
  zip: 0,
  near: 1,
  street: 2,
  file: 3,
  admin: 4,
};

const isHomeCorrected = ({ correctedFields }: Voter): boolean =>
  correctedFields.some((field) => field === "address" || field === "zip");

const hasOtherZip = (known: Voter, { home }: Person): boolean =>
  !!home.zip && !!known.zip && home.zip !== known.zip;

function livesElsewhere(known: Voter, person: Person): boolean {
  if (!person.home.address) return false;
  const { number, street } = parseAddress(known.address);
  return (
    number !== person.address.number ||
    street !== person.address.street ||
    hasOtherZip(known, person)
  );
}

/** The row still has the address that an admin corrected, and so its precinct and district too. */
export const isBehindCorrection = (known: Voter, person: Person): boolean =>
  isHomeCorrected(known) && livesElsewhere(known, person);

/** What a row changes about where a voter lives, or why their new address cannot be placed. */
export function mergeLocation(
  known: Voter,
  { person, location }: PersonRow,
): Partial<Voter> | PlacingFailure {
  if (isHomeCorrected(known)) return {};

  const { home } = person;
  if (livesElsewhere(known, person)) {
    // They moved, so the old unit goes too, even where the new one is blank.
    if (typeof location === "string") return location;
    return {
      ...location,
      address: home.address,
      unit: home.unit,
      city: home.city ?? (hasOtherZip(known, person) ? null : known.city),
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
