import { deserialize } from "node:v8";
import { range, sum } from "es-toolkit";
import pMap from "p-map";

import { giveWay } from "@field/db";

import type { Frame, IndexState } from "./parts";
import { emptyState, FRAME, partsOf } from "./parts";
import type { SnapshotOwner } from "./stored-snapshots";
import { CHUNK_BYTES, dropSnapshot, findSnapshot } from "./stored-snapshots";

const READS_AT_ONCE = 3;

const CHUNK = `select content from voter_snapshot_chunk
  where campaign_id = $1 and snapshot_id = $2 and part = $3 and position = $4`;

/** It was replaced while being read, or is damaged. */
class Unreadable extends Error {}

/** The campaign's index as it was last stored, if the log can catch it up. */
export async function restoreSnapshot(
  owner: SnapshotOwner,
  onProgress: (share: number) => void,
): Promise<IndexState | undefined> {
  const snapshot = await owner.transact(findSnapshot, { readOnly: true });
  if (!snapshot) return undefined;
  const readPart = partReader(owner, snapshot.id, snapshot.sizes!, onProgress);
  try {
    const state = emptyState((await readPart(FRAME)) as Frame);
    for (const [name, part] of partsOf(state))
      part.restore(await readPart(name));
    return state;
  } catch (error) {
    if (!(error instanceof Unreadable)) throw error;
    await dropSnapshot(owner, snapshot.id);
    return restoreSnapshot(owner, onProgress);
  }
}

/** Every part is read into the same bytes, so copy its arrays before reading the next. */
function partReader(
  { services: { database }, transact }: SnapshotOwner,
  id: string,
  sizes: Record<string, number>,
  onProgress: (share: number) => void,
): (name: string) => Promise<unknown> {
  const bytes = Buffer.alloc(Math.max(...Object.values(sizes)));
  const total = sum(Object.values(sizes));
  let done = 0;
  const readChunk = async (name: string, position: number): Promise<void> => {
    await giveWay(database);
    const [chunk] = await transact(
      ({ prepared, campaignId }) =>
        prepared<{ content: Buffer }>(CHUNK, [campaignId, id, name, position]),
      { readOnly: true, keyed: true },
    );
    if (!chunk) throw new Unreadable();
    done += chunk.content.copy(bytes, position);
    onProgress(done / total);
  };
  return async (name) => {
    const size = sizes[name] ?? 0;
    await pMap(range(0, size, CHUNK_BYTES), (at) => readChunk(name, at), {
      concurrency: database.engine === "embedded" ? 1 : READS_AT_ONCE,
    });
    try {
      return deserialize(bytes.subarray(0, size)) as unknown;
    } catch {
      throw new Unreadable();
    }
  };
}
