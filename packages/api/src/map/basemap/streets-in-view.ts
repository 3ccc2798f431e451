import type { CampaignScope } from "@field/db";
import type { Bounds } from "@field/rules/platform/bounds";
import type { DrawnStreet } from "@field/validators/voters/streets";

import { streetsInBounds } from "../../voters";

export const MOST_STREETS = 6_000;

/** Where the view holds too many streets to draw, it gets the main roads alone, not a patchy sample. */
export async function streetsInView(
  scope: CampaignScope,
  bounds: Bounds,
): Promise<DrawnStreet[]> {
  const streets = await streetsInBounds(scope, bounds, { limit: MOST_STREETS });
  return streets.length < MOST_STREETS
    ? streets
    : streets.filter(({ major }) => major);
}
