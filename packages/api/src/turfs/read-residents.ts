import type { CampaignScope } from "@field/db";
import { normalizeUnit } from "@field/geo/address/units";
import type { Resident } from "@field/rules/households";

export interface TurfResident extends Resident {
  ordinal: number;
  hasDeparted: boolean;
}

/** An SQL condition on `voter`. A point that stands for a whole ZIP area is never a door. */
export const HAS_DOOR = "active and placement <> 'zip'";

type Row = [number, string, string | null, number, number, boolean];

/** Those of these voters who have a door, by ordinal. */
export async function readResidents(
  scope: CampaignScope,
  ordinals: number[],
): Promise<TurfResident[]> {
  // One JSON value is parsed several times faster than as many rows.
  const [found] = await scope.sql<{ rows: Row[] | null }>(
    `select json_agg(json_build_array(ordinal, building_key, unit, lng, lat, departed is not null)) as rows
     from voter where campaign_id = $1 and ordinal = any ($2::int[]) and ${HAS_DOOR}`,
    [scope.campaignId, `{${ordinals.join()}}`],
  );
  return (found?.rows ?? [])
    .map(([ordinal, buildingKey, unit, lng, lat, hasDeparted]) => ({
      ordinal,
      buildingKey,
      unitKey: normalizeUnit(unit),
      lng,
      lat,
      hasDeparted,
    }))
    .sort((a, b) => a.ordinal - b.ordinal);
}
