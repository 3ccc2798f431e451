import type { CampaignScope } from "@field/db";
import { normalizeUnit } from "@field/geo/address/units";
import type { Resident } from "@field/rules/households";

export interface TurfResident extends Resident {
  ordinal: number;
  needsNoKnock: boolean;
}

/** An SQL condition on `voter`. A point that stands for a whole ZIP area is never a door. */
const HAS_DOOR = "active and placement <> 'zip'";

/** An SQL condition on `voter`: moved, deceased or already voted. */
const NEEDS_NO_KNOCK = "(departed is not null or already_voted)";

type Row = [number, string, string | null, number, number, boolean];

/** Those of these voters who have a door, by ordinal. */
export async function readResidents(
  scope: CampaignScope,
  ordinals: number[],
): Promise<TurfResident[]> {
  // One JSON value is parsed several times faster than as many rows.
  const [found] = await scope.sql<{ rows: Row[] | null }>(
    `select json_agg(json_build_array(ordinal, building_key, unit, lng, lat, ${NEEDS_NO_KNOCK})) as rows
     from voter where campaign_id = $1 and ordinal = any ($2::int[]) and ${HAS_DOOR}`,
    [scope.campaignId, `{${ordinals.join()}}`],
  );
  return (found?.rows ?? [])
    .map(([ordinal, buildingKey, unit, lng, lat, needsNoKnock]) => ({
      ordinal,
      buildingKey,
      unitKey: normalizeUnit(unit),
      lng,
      lat,
      needsNoKnock,
    }))
    .sort((a, b) => a.ordinal - b.ordinal);
}
