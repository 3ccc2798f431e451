import { parseAddress } from "@field/geo/address/parse-address";
import type { Point } from "@field/geo/point";
import { zipPoint } from "@field/geo/zip-point";
import type { VoterChanges } from "@field/validators/voters/voter-correction";

import type { Mover } from "../events";
import { voterMoving } from "../events";
import type { Location } from "../streets/locate";
import { locateAddress, locationAt } from "../streets/locate";
import { lockVoter } from "./read-voters";
import type { VoterAreas, VoterRow } from "./to-voter";

export type Relocation = Location & VoterAreas;

/** Where a corrected address puts a voter. One that is on no known street is no door until an admin gives it a pin. */
export async function relocate(
  mover: Mover,
  id: string,
  changes: VoterChanges,
): Promise<Relocation | undefined> {
  if (
    [changes.address, changes.zip, changes.city].every(
      (field) => field === undefined,
    )
  )
    return;
  const { transact } = mover;
  const row = await transact((scope) => lockVoter(scope, id));
  const { address = row.address, zip = row.zip, city = row.city } = changes;
  const [old, parsed] = [parseAddress(row.address), parseAddress(address)];
  const isOtherZip =
    !!zip && zip !== row.zip && (!!row.zip || row.placement === "zip");
  if (
    !isOtherZip &&
    parsed.number === old.number &&
    parsed.street === old.street
  )
    return locationAt(row, row.placement, parsed, zip, city);

  const located = await locateAddress(transact, address, zip, city);
  if (typeof located !== "string" && located.placement !== "zip")
    return { ...located, ...(await areasAt(mover, row, located)) };
  // Within a ZIP the old point stays, so that after a mere typo the admin need only confirm it.
  const point = (isOtherZip ? zipPoint(zip, city) : row) ?? row;
  return {
    ...locationAt(point, "zip", parsed, zip, city),
    ...(row.isPrecinctFromMap && { precinct: null, isPrecinctFromMap: false }),
  };
}

export async function areasAt(
  mover: Mover,
  row: VoterRow,
  point: Point,
): Promise<VoterAreas> {
  const [areas = {}] = await voterMoving.announce(mover, row, point);
  return areas;
}
