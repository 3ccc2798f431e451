import { arrayContains } from "drizzle-orm";
import { difference, sumBy } from "es-toolkit";

import { ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import { turf } from "@field/db/schema/doors/turfs";
import { boundsContain } from "@field/rules/platform/bounds";
import { TURF_LIMITS } from "@field/validators/doors/turf-options";

import type { Transact } from "../platform/services";
import { mergedOrdinals } from "../voters";
import type { VoterMerge } from "../voters";
import { readManyResidents } from "./read-residents";
import type { Newcomers } from "./sort-residents";
import { sortResidents } from "./sort-residents";
import type { ListTurf } from "./turfs-of-list";
import { lockTurfsOfList, turfsOfList } from "./turfs-of-list";

/** Up to this many, it is quicker to find the turfs near them than to read every turf's voters. */
const FEW_NEWCOMERS = 2_000;

// They go last, since a phone knows a door by its first voter.
const APPEND = `
  update turf set voter_ordinals = voter_ordinals || added.ordinals
  from jsonb_to_recordset($2) as added (id uuid, ordinals int[])
  where turf.campaign_id = $1 and turf.id = added.id`;

/** Adds newcomers to these locked turfs, as far as each has room. Returns how many joined. */
export async function addNewcomers(
  scope: CampaignScope,
  turfs: ListTurf[],
  newcomers: Newcomers,
): Promise<number> {
  const grown = turfs.flatMap(({ id, ordinals }) => {
    const room = TURF_LIMITS.voters - ordinals.length;
    const added = difference(newcomers.get(id) ?? [], ordinals).slice(0, room);
    return added.length ? { id, first: ordinals[0]!, added } : [];
  });
  if (!grown.length) return 0;
  await scope.sql(APPEND, [
    scope.campaignId,
    JSON.stringify(grown.map(({ id, added }) => ({ id, ordinals: added }))),
  ]);
  // A turf board reads a turf again when the log names a voter that it knows to be there.
  scope.touchVoters(grown.map(({ first }) => first));
  return sumBy(grown, ({ added }) => added.length);
}

/** Puts voters who are new to a list in those of its turfs that have their buildings. Returns how many joined. */
export async function joinTurfs(
  transact: Transact,
  listId: string,
  ordinals: Int32Array,
): Promise<number> {
  if (!ordinals.length) return 0;
  const turfs = await transact((scope) => turfsOfList(scope, listId));
  if (!turfs.length) return 0;
  const residents = (await readManyResidents(transact, [...ordinals])).filter(
    ({ needsNoKnock }) => !needsNoKnock,
  );
  const nearby = turfs.filter(
    ({ reach }) =>
      residents.length > FEW_NEWCOMERS ||
      residents.some(({ lng, lat }) => boundsContain(reach, lng, lat)),
  );
  const { newcomers } = await sortResidents(transact, nearby, residents);
  if (!newcomers.size) return 0;
  return transact(async (scope) =>
    addNewcomers(scope, await lockTurfsOfList(scope, listId), newcomers),
  );
}

/** The kept voter takes the other's place. A turf shows them only if they live within its reach. */
export async function mergeInTurfs(
  scope: CampaignScope,
  merge: VoterMerge,
): Promise<void> {
  await scope.db
    .update(turf)
    .set({ voterOrdinals: mergedOrdinals(turf.voterOrdinals, merge) })
    .where(
      ofCampaign(
        scope,
        turf,
        arrayContains(turf.voterOrdinals, [merge.gone.ordinal]),
      ),
    );
}
