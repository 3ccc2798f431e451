import { normalizeStreet } from "@field/geo/address/normalize-street";
import { parseAddress } from "@field/geo/address/parse-address";
import { addressCase, nameCase } from "@field/rules/platform/name-case";
import { naturalOrder } from "@field/rules/platform/natural-order";

const SIDES = [
  /* i18n */ "odd side",
  /* i18n */ "even side",
  /* i18n */ "no number",
];

/** The side follows the last digit before any letter or fraction: 12B, 412 1/2 and 89-02 are even. */
function sideOf(number: string | null): number {
  const digit = number?.split(" ")[0]!.match(/\d/g)?.at(-1);
  return digit ? 1 - (Number(digit) % 2) : 2;
}

/** As the address writes it, since the form for matching has "9 AVE" for 9th Ave. */
function streetName(address: string, street: string): string {
  const endings = address
    .split(" ")
    .map((_, from, words) => words.slice(from).join(" "));
  return addressCase(
    endings.findLast((ending) => normalizeStreet(ending) === street) ?? street,
  );
}

/** By street, then odd before even, then number, each with the name of its side. Two towns' Main Streets stay apart. */
export function inStreetOrder<
  Place extends { address: string; city: string | null },
>(places: Place[]): (Place & { side: string })[] {
  const townOf = ({ city }: Place) => nameCase(city?.toUpperCase() ?? "");
  const spansTowns = new Set(places.map(townOf).filter(Boolean)).size > 1;
  const names = new Map<string, string>();
  return places
    .map((place) => {
      const { street, number } = parseAddress(place.address);
      if (!names.has(street))
        names.set(street, streetName(place.address, street));
      const town = spansTowns ? townOf(place) : "";
      return {
        place,
        town,
        street,
        side: sideOf(number),
        number: number ?? "",
      };
    })
    .sort(
      (a, b) =>
        naturalOrder.compare(a.town, b.town) ||
        naturalOrder.compare(a.street, b.street) ||
        a.side - b.side ||
        naturalOrder.compare(a.number, b.number),
    )
    .map(({ place, town, street, side }) => ({
      ...place,
      side: [names.get(street), town, SIDES[side]].filter(Boolean).join(", "),
    }));
}
