import { serialize } from "node:v8";
import { eq } from "drizzle-orm";
import { range } from "es-toolkit";

import { giveWay, isDiskNearlyFull, ofCampaign } from "@field/db";
import {
  voterSnapshot,
  voterSnapshotChunk,
} from "@field/db/schema/map/snapshots";
import { HOUR_MS } from "@field/rules/platform/durations";

import { whileCampaignLasts } from "../../../platform/while-campaign-lasts";
import type { VoterIndex } from "../voter-index";
import { FRAME, frameOf, partsOf } from "./parts";
import {
  CHUNK_BYTES,
  currentStamp,
  dropSnapshot,
  dropUseless,
  findSnapshot,
} from "./stored-snapshots";

/** Fewer are read from their own rows in under half a second. */
const LEAST_VOTERS = 50_000;
/** A start catches up on this many changes in about the time that it takes to restore. */
const mostChanges = (voters: number): number => 10_000 + voters / 100;
/** Well within the day for which the log is kept. */
const LONGEST_BEHIND_MS = 6 * HOUR_MS;

/** Takes a snapshot of a large campaign that has none, or one that lacks a layer or is far behind. */
export async function keepSnapshot(
  index: VoterIndex,
  stopping?: AbortSignal,
): Promise<void> {
  const { services, capacity, transact } = index;
  if (capacity < LEAST_VOTERS || isDiskNearlyFull(services.database.pool))
    return;
  const last = await transact(findSnapshot, { readOnly: true });
  if (last && partsOf(index.state).every(([name]) => name in last.sizes!)) {
    const isOld = +services.now() - +last.takenAt > LONGEST_BEHIND_MS;
    if (last.changes <= (isOld ? 0 : mostChanges(capacity))) return;
  }
  await takeSnapshot(index, stopping);
}

/**
 * The index goes on changing meanwhile, so parts may be newer than the snapshot's version. That does no harm:
 * whoever changed is in the log, and is read again whole. Only placing depends on what was held before,
 * so the snapshot is given up if anyone comes, goes or moves.
 */
export async function takeSnapshot(
  index: VoterIndex,
  stopping?: AbortSignal,
): Promise<void> {
  await dropUseless(index);
  const write = whileCampaignLasts(index.transact);
  const { state, moves, campaignId, services } = index;
  const frame = frameOf(state);
  const [claimed] = await write(({ db, now }) =>
    db
      .insert(voterSnapshot)
      .values({
        campaignId,
        stamp: currentStamp(),
        version: state.marks.version,
        takenAt: now,
      })
      .onConflictDoNothing()
      .returning(),
  );
  // Another process is writing one.
  if (!claimed) return;

  const snapshotId = claimed.id;
  const parts = [[FRAME, { save: () => frame }] as const, ...partsOf(state)];
  const sizes: Record<string, number> = {};
  let isWhole = false;
  try {
    for (const [part, source] of parts) {
      const bytes = serialize(source.save());
      sizes[part] = bytes.length;
      for (const position of range(0, bytes.length, CHUNK_BYTES)) {
        if (index.moves !== moves || stopping?.aborted) return;
        const content = bytes.subarray(position, position + CHUNK_BYTES);
        await giveWay(services.database);
        await write(({ db }) =>
          db
            .insert(voterSnapshotChunk)
            .values({ campaignId, snapshotId, part, position, content }),
        );
      }
    }
    await write((scope) =>
      scope.db
        .update(voterSnapshot)
        .set({ sizes })
        .where(
          ofCampaign(scope, voterSnapshot, eq(voterSnapshot.id, snapshotId)),
        ),
    );
    isWhole = true;
  } finally {
    await (isWhole ? dropUseless(index) : dropSnapshot(index, snapshotId));
  }
}
