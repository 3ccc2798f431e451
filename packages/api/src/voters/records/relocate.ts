import { parseAddress } from "@field/geo/address/parse-address";
import type { VoterChanges } from "@field/validators/voters/voter-correction";

import type { Transact } from "../../platform/services";
import type { Location } from "../streets/locate";
import { locateAddress, locationAt } from "../streets/locate";
import { lockVoter } from "./read-voters";

/** Where a corrected address puts a voter. The pin stays unless the streets, or a new ZIP, offer a better one. */
export async function relocate(
  transact: Transact,
  id: string,
  changes: VoterChanges,
): Promise<Location | undefined> {
  if (
    [changes.address, changes.zip, changes.city].every(
      (field) => field === undefined,
    )
  )
    return;
  const row = await transact((scope) => lockVoter(scope, id));
  const { address = row.address, zip = row.zip, city = row.city } = changes;
  const inPlace = locationAt(
    row,
    row.placement,
    parseAddress(address),
    zip,
    city,
  );
  if (inPlace.buildingKey === row.buildingKey) return;
  if (row.placement === "admin") return inPlace;

  const located = await locateAddress(transact, address, zip);
  if (typeof located === "string") return inPlace;
  return located.placement === "zip" && zip === row.zip ? inPlace : located;
}
