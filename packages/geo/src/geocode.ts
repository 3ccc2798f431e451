import type { ParsedAddress } from "./address/parse-address";
import { countyAt, countyOfZip } from "./counties";
import type { Point } from "./point";
import { metresBetween } from "./point";
import { placeOnStreet } from "./streets/place-on-street";
import { splitStreetName } from "./streets/street-name";
import type { StreetSide } from "./streets/street-sides";
import { hasCensusArea, zipPoint } from "./zip-point";

export interface KnownStreets {
  /** FIPS codes of the counties whose streets are loaded. */
  counties: ReadonlySet<string>;
  sidesOf(root: string): readonly StreetSide[];
}

export interface Geocoded extends Point {
  placement: "street" | "near" | "zip";
  zip: string;
}

export type GeocodeFailure = "no_zip" | "unknown_zip" | "unknown_street";

/** ZIP lines move, so a range in another ZIP is accepted this close to the address's own. */
const NEIGHBOURING_ZIP_METRES = 12_000;

/** The roots that `geocode` will ask `sidesOf` for. */
export function rootsOf({
  street,
  streetWithInitial,
}: ParsedAddress): string[] {
  return (streetWithInitial ? [street, streetWithInitial] : [street]).map(
    (name) => splitStreetName(name).root,
  );
}

/** Places an address on its street where the county's streets are loaded, else by its ZIP area or town. */
export function geocode(
  address: ParsedAddress,
  zip: string | null,
  streets: KnownStreets,
  city?: string | null,
): Geocoded | GeocodeFailure {
  if (address.streetWithInitial) {
    const found = geocode(
      { number: address.number, street: address.streetWithInitial, unit: "" },
      zip,
      streets,
      city,
    );
    if (typeof found !== "string" && found.placement !== "zip") return found;
  }
  const sides = streets.sidesOf(splitStreetName(address.street).root);
  if (!zip) {
    const place = placeOnStreet(address, null, sides);
    return place && place !== "ambiguous" ? place : "no_zip";
  }

  const centre = zipPoint(zip, city);
  const countyIsLoaded =
    streets.counties.size > 0 &&
    streets.counties.has(
      (countyOfZip(zip) ?? (centre && countyAt(centre)))?.fips ?? "",
    );
  // A ZIP that is newer than the Census areas has only its town's point, and its streets may be as new.
  const isNew = !hasCensusArea(zip) && !!address.number;
  const isPlausible = ({ zip: sideZip, line: [start] }: StreetSide): boolean =>
    sideZip === zip ||
    (countyIsLoaded &&
      metresBetween(centre!, { lng: start![0], lat: start![1] }) <
        NEIGHBOURING_ZIP_METRES * (isNew ? 2 : 1));
  const place = placeOnStreet(address, zip, sides, isPlausible);
  if (place && place !== "ambiguous") return { ...place, zip };
  if (!centre) return "unknown_zip";
  return countyIsLoaded && !isNew
    ? "unknown_street"
    : { lat: centre.lat, lng: centre.lng, zip, placement: "zip" };
}
