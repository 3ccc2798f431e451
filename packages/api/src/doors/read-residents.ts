import { chunk } from "es-toolkit";
import pMap from "p-map";

import type { CampaignScope } from "@field/db";
import { normalizeUnit } from "@field/geo/address/units";
import type { Resident } from "@field/rules/doors/households";

import type { Transact } from "../platform/services";

const VOTERS_PER_READ = 4_000;
const READS_AT_ONCE = 3;

export interface TurfResident extends Resident {
  ordinal: number;
  active: boolean;
  needsNoKnock: boolean;
}

/** An SQL condition on `voter`. A point that stands for a whole ZIP area is never a door. */
const HAS_DOOR = "placement <> 'zip'";

/** An SQL condition on `voter`: inactive, moved, deceased or already voted. */
const NEEDS_NO_KNOCK =
  "(not active or departed is not null or already_voted or says_voted)";

type Row = [number, string, string | null, number, number, boolean, boolean];

/** Those of these voters who have a door, by ordinal. */
export async function readResidents(
  scope: CampaignScope,
  ordinals: number[],
): Promise<TurfResident[]> {
  // One JSON value is parsed several times faster than as many rows.
  const [found] = await scope.sql<{ rows: Row[] | null }>(
    `select json_agg(json_build_array(ordinal, building_key, unit, lng, lat, active, ${NEEDS_NO_KNOCK})) as rows
     from voter where campaign_id = $1 and ordinal = any ($2::int[]) and ${HAS_DOOR}`,
    [scope.campaignId, `{${ordinals.join()}}`],
  );
  return (found?.rows ?? [])
    .map(([ordinal, buildingKey, unit, lng, lat, active, needsNoKnock]) => ({
      ordinal,
      buildingKey,
      unitKey: normalizeUnit(unit),
      lng,
      lat,
      active,
      needsNoKnock,
    }))
    .sort((a, b) => a.ordinal - b.ordinal);
}

/** Read in slices, so that other requests get their turn. */
export async function readManyResidents(
  transact: Transact,
  ordinals: number[],
): Promise<TurfResident[]> {
  const slices = await pMap(
    chunk(ordinals, VOTERS_PER_READ),
    (slice) => transact((scope) => readResidents(scope, slice)),
    { concurrency: READS_AT_ONCE },
  );
  return slices.flat();
}
