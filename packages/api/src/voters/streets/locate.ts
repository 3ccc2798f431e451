import type { voter } from "@field/db/schema/voters/voters";
import { buildingKey, parseAddress } from "@field/geo/address/parse-address";
import type { ParsedAddress } from "@field/geo/address/parse-address";
import { geocode } from "@field/geo/geocode";
import type { GeocodeFailure, KnownStreets } from "@field/geo/geocode";
import type { Point } from "@field/geo/point";
import { timeZoneAt } from "@field/geo/time-zone";

import type { Transact } from "../../platform/services";
import { openStreetBook } from "./street-book";

/** The columns of a voter that follow from where they live. */
export type Location = Pick<
  typeof voter.$inferSelect,
  "buildingKey" | "zip" | "lat" | "lng" | "placement" | "timeZone"
>;

export function locationAt(
  { lat, lng }: Point,
  placement: Location["placement"],
  address: ParsedAddress,
  zip: string | null,
  city: string | null = null,
): Location {
  // The ZIP tells two Oak Streets apart, or else the town, or else the point to about a kilometre.
  const area = address.street
    ? (zip ?? city?.toUpperCase() ?? `${lat.toFixed(2)},${lng.toFixed(2)}`)
    : `${lat},${lng}`;
  return {
    buildingKey: buildingKey(address, area),
    zip,
    lat,
    lng,
    placement,
    timeZone: timeZoneAt(lat, lng),
  };
}

export function locate(
  address: ParsedAddress,
  zip: string | null,
  streets: KnownStreets,
  city?: string | null,
): Location | GeocodeFailure {
  const place = geocode(address, zip, streets, city);
  return typeof place === "string"
    ? place
    : locationAt(place, place.placement, address, place.zip);
}

/** Geocodes one address on the campaign's streets. Call it outside any transaction. */
export async function locateAddress(
  transact: Transact,
  address: string,
  zip: string | null,
  city: string | null,
): Promise<Location | GeocodeFailure> {
  const parsed = parseAddress(address);
  const streetsFor = await openStreetBook(transact);
  return locate(parsed, zip, await streetsFor([parsed]), city);
}
