import { chunk } from "es-toolkit";
import pMap from "p-map";

import type { CampaignScope } from "@field/db";
import { groupHouseholds } from "@field/rules/households";
import { counted } from "@field/rules/wording";
import { TURF_LIMITS } from "@field/validators/turf-options";
import type { BuildingDot } from "@field/validators/turfs";

import { found, refuse } from "../errors";
import { readListOrdinals } from "../lists";
import type { Transact } from "../services";
import type { TurfResident } from "./read-residents";
import { readResidents } from "./read-residents";

const VOTERS_PER_READ = 4_000;
const READS_AT_ONCE = 3;

/** The list's voters who can be knocked, read in slices so that other requests get their turn. */
export async function listResidents(
  transact: Transact,
  listId: string,
): Promise<TurfResident[]> {
  const ordinals = found(
    await transact((scope) => readListOrdinals(scope, listId)),
    "list",
  );
  if (ordinals.length > TURF_LIMITS.listVoters)
    throw refuse(
      "BAD_REQUEST",
      `Turfs are cut from lists of up to ${counted(TURF_LIMITS.listVoters, "voter")}. Save a smaller list first.`,
    );
  const slices = await pMap(
    chunk(ordinals, VOTERS_PER_READ),
    (slice) => transact((scope) => readResidents(scope, slice)),
    { concurrency: READS_AT_ONCE },
  );
  return slices.flat().filter(({ needsNoKnock }) => !needsNoKnock);
}

export async function ordinalsInTurfs(
  scope: CampaignScope,
  listId: string,
): Promise<Set<number>> {
  const turfs = await scope.sql<{ ordinals: number[] }>(
    "select to_json(voter_ordinals) as ordinals from turf where campaign_id = $1 and list_id = $2",
    [scope.campaignId, listId],
  );
  return new Set(turfs.flatMap(({ ordinals }) => ordinals));
}

export async function buildingDots(
  transact: Transact,
  listId: string,
): Promise<BuildingDot[]> {
  const residents = await listResidents(transact, listId);
  const held = await transact((scope) => ordinalsInTurfs(scope, listId));
  return groupHouseholds(residents).map(({ at, households }) => {
    const voters = households.flat();
    const inTurfs = voters.filter(({ ordinal }) => held.has(ordinal));
    return [...at, households.length, voters.length, inTurfs.length];
  });
}
