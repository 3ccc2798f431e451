import { countyOfZip } from "@field/geo/counties";

import type { Location } from "../../streets/locate";
import type { Person } from "./person";
import type { PersonRow } from "./prepare-batch";

export type PlacingFailure = Exclude<PersonRow["location"], Location>;

export function placingReason(
  failure: PlacingFailure,
  { home, address, faults }: Person,
): string {
  switch (failure) {
    case "no_address":
      return faults.includes("unusableCoordinates")
        ? "No address, and the coordinates are not in the United States."
        : "No address and no coordinates, so this voter cannot be placed.";
    case "no_zip":
      return `"${home.address}" cannot be placed without a ZIP code.`;
    case "unknown_zip":
      return `ZIP code ${home.zip} is not a known home ZIP area.`;
    case "unknown_street":
      return address.number
        ? `"${home.address}" is not on a known street of ${countyOfZip(home.zip!)?.name} near ZIP code ${home.zip}.`
        : `The address "${home.address}" has no house number.`;
  }
}
