import type { CampaignScope } from "@field/db";
import { groupHouseholds } from "@field/rules/households";
import { counted } from "@field/rules/wording";
import { TURF_LIMITS } from "@field/validators/turf-options";
import type { BuildingDot, ListCoverage } from "@field/validators/turfs";

import { found, refuse } from "../errors";
import { readList, readListOrdinals } from "../lists";
import type { Transact } from "../services";
import type { TurfResident } from "./read-residents";
import { HAS_DOOR, NEEDS_NO_KNOCK, readResidents } from "./read-residents";

const VOTERS_AT_ONCE = 20_000;

const IN_TURFS =
  "select distinct unnest(voter_ordinals) as ordinal from turf where campaign_id = $1 and list_id = $2";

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
  const slices: TurfResident[][] = [];
  while (ordinals.length) {
    const slice = ordinals.splice(0, VOTERS_AT_ONCE);
    slices.push(await transact((scope) => readResidents(scope, slice)));
  }
  return slices.flat().filter(({ needsNoKnock }) => !needsNoKnock);
}

export async function ordinalsInTurfs(
  scope: CampaignScope,
  listId: string,
): Promise<Set<number>> {
  const [row] = await scope.sql<{ ordinals: number[] | null }>(
    `select json_agg(ordinal) as ordinals from (${IN_TURFS}) held`,
    [scope.campaignId, listId],
  );
  return new Set(row?.ordinals);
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

export async function listCoverage(
  scope: CampaignScope,
  listId: string,
): Promise<ListCoverage> {
  const { name } = await readList(scope, listId);
  const [counts] = await scope.sql<Omit<ListCoverage, "name">>(
    `select count(*) filter (where ${HAS_DOOR})::int as "inNoTurf",
            count(*) filter (where placement = 'zip')::int as "withoutDoor"
     from voter where campaign_id = $1 and active and not ${NEEDS_NO_KNOCK} and ordinal = any (array(
       select unnest(voter_ordinals) from saved_list where campaign_id = $1 and id = $2 except ${IN_TURFS}))`,
    [scope.campaignId, listId],
  );
  return { name, ...counts! };
}
