import { groupHouseholds } from "@field/rules/doors/households";
import { counted } from "@field/rules/platform/wording";
import { TURF_LIMITS } from "@field/validators/doors/turf-options";
import type { BuildingDot } from "@field/validators/doors/turfs";

import { readListOrdinals } from "../map";
import { found, refuse } from "../platform/errors";
import type { Transact } from "../platform/services";
import type { TurfResident } from "./read-residents";
import { readManyResidents } from "./read-residents";
import { sortResidents } from "./sort-residents";
import { turfsOfList } from "./turfs-of-list";

/** The list's voters who can be knocked. */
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
  const residents = await readManyResidents(transact, ordinals);
  return residents.filter(({ needsNoKnock }) => !needsNoKnock);
}

export async function buildingDots(
  transact: Transact,
  listId: string,
): Promise<BuildingDot[]> {
  const residents = await listResidents(transact, listId);
  const turfs = await transact((scope) => turfsOfList(scope, listId));
  const free = new Set((await sortResidents(transact, turfs, residents)).free);
  return groupHouseholds(residents).map(({ at, households }) => {
    const voters = households.flat();
    const inTurfs = voters.filter((voter) => !free.has(voter));
    return [...at, households.length, voters.length, inTurfs.length];
  });
}
