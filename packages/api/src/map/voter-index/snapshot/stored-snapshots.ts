import { hash } from "node:crypto";
import { desc, eq } from "drizzle-orm";
import { once } from "es-toolkit";

import type { CampaignScope } from "@field/db";
import { giveWay, migrationHashes, ofCampaign } from "@field/db";
import {
  voterSnapshot,
  voterSnapshotChunk,
} from "@field/db/schema/map/snapshots";
import { HOUR_MS } from "@field/rules/platform/durations";

import type { Chore } from "../../../platform/jobs/job";
import type { Services, Transact } from "../../../platform/services";
import { transactIn } from "../../../platform/services";
import { FACTS } from "../read-voter-facts";
import { VoterColumns } from "../voter-columns";

/** Raise it when a column is saved differently, or the same facts would fill it differently. */
const SNAPSHOT_VERSION = 1;
/** One that is unfinished for this long has lost its writer. */
const WRITING_MS = 10 * 60_000;

export const CHUNK_BYTES = 2 ** 19;

export type Snapshot = typeof voterSnapshot.$inferSelect;

export interface SnapshotOwner {
  services: Services;
  transact: Transact;
}

/** A migration may change voters without the log, so each one ends every snapshot. */
export const currentStamp: () => string = once(() => {
  const columns = Object.keys(new VoterColumns());
  return hash(
    "sha1",
    JSON.stringify([SNAPSHOT_VERSION, migrationHashes(), FACTS, columns]),
  );
});

const LOGGED_SINCE = `
  select count(*) = coalesce((select value from counter where campaign_id = $1 and name = 'voter_change'), 0) - $2 as unbroken,
    coalesce(sum(cardinality(ordinals)), 0) as changes
  from voter_change where campaign_id = $1 and version > $2`;

/** The newest whole snapshot, if this code wrote it and the log can catch it up, with how many changes to voters that takes. */
export async function findSnapshot(
  scope: CampaignScope,
): Promise<(Snapshot & { changes: number }) | undefined> {
  const newest = (await listSnapshots(scope)).find(
    ({ sizes, stamp }) => sizes && stamp === currentStamp(),
  );
  if (!newest) return undefined;
  const [log] = await scope.sql<{ unbroken: boolean; changes: number }>(
    LOGGED_SINCE,
    [scope.campaignId, newest.version],
  );
  return log!.unbroken ? { ...newest, changes: log!.changes } : undefined;
}

function listSnapshots(scope: CampaignScope): Promise<Snapshot[]> {
  return scope.db
    .select()
    .from(voterSnapshot)
    .where(ofCampaign(scope, voterSnapshot))
    .orderBy(desc(voterSnapshot.version), desc(voterSnapshot.takenAt));
}

/** A part at a time, so that the one embedded connection is not held for long. */
export async function dropSnapshot(
  { services, transact }: SnapshotOwner,
  id: string,
): Promise<void> {
  const { snapshotId, part } = voterSnapshotChunk;
  const itself = (scope: CampaignScope) =>
    ofCampaign(scope, voterSnapshot, eq(voterSnapshot.id, id));
  const parts = await transact(async (scope) => {
    await scope.db
      .update(voterSnapshot)
      .set({ stamp: "" })
      .where(itself(scope));
    return scope.db
      .selectDistinct({ name: part })
      .from(voterSnapshotChunk)
      .where(ofCampaign(scope, voterSnapshotChunk, eq(snapshotId, id)));
  });
  for (const { name } of parts) {
    await giveWay(services.database);
    await transact((scope) =>
      scope.db
        .delete(voterSnapshotChunk)
        .where(
          ofCampaign(
            scope,
            voterSnapshotChunk,
            eq(snapshotId, id),
            eq(part, name),
          ),
        ),
    );
  }
  await transact((scope) =>
    scope.db.delete(voterSnapshot).where(itself(scope)),
  );
}

/** Leaves the one that a start would use, and one that is being written. */
export async function dropUseless(owner: SnapshotOwner): Promise<void> {
  const useless = await owner.transact(async (scope) => {
    const [all, inUse] = [
      await listSnapshots(scope),
      await findSnapshot(scope),
    ];
    return all.filter(({ id, sizes, takenAt }) =>
      sizes ? id !== inUse?.id : +scope.now - +takenAt > WRITING_MS,
    );
  });
  for (const { id } of useless) await dropSnapshot(owner, id);
}

/** Reaches the campaigns that nobody opens, whose snapshots would keep deleted voters for good. */
export const pruneSnapshotsChore: Chore = {
  name: "prune voter snapshots",
  everyMs: HOUR_MS,
  async run(services) {
    const campaigns = await services.database.db
      .selectDistinct({ id: voterSnapshot.campaignId })
      .from(voterSnapshot);
    for (const { id } of campaigns)
      await dropUseless({ services, transact: transactIn(services, id) });
  },
};
