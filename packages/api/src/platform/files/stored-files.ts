import { randomUUID } from "node:crypto";
import { and, eq } from "drizzle-orm";

import type { CampaignScope } from "@field/db";
import { fileChunk } from "@field/db/schema/platform/files";

import type { Transact } from "../services";
import { whileCampaignLasts } from "../while-campaign-lasts";

/** Every chunk but the last has this size, so a reader can seek. */
const CHUNK_BYTES = 1024 * 1024;

/** Stores a stream with one short transaction a chunk. If the stream fails, nothing is kept. */
export async function storeFile(
  transact: Transact,
  source: AsyncIterable<Buffer> | Iterable<Buffer>,
): Promise<{ fileId: string; size: number }> {
  const fileId = randomUUID();
  let position = 0;
  let size = 0;
  const save = (content: Buffer): Promise<unknown> =>
    whileCampaignLasts(transact)(({ db, campaignId, now }) =>
      db.insert(fileChunk).values({
        campaignId,
        fileId,
        position: position++,
        content,
        createdAt: now,
      }),
    );
  try {
    let waiting: Buffer[] = [];
    for await (const piece of source) {
      waiting.push(piece);
      size += piece.length;
      while (size >= (position + 1) * CHUNK_BYTES) {
        const joined = Buffer.concat(waiting);
        await save(joined.subarray(0, CHUNK_BYTES));
        waiting = [joined.subarray(CHUNK_BYTES)];
      }
    }
    await save(Buffer.concat(waiting));
  } catch (error) {
    await transact((scope) => deleteFile(scope, fileId));
    throw error;
  }
  return { fileId, size };
}

/** Yields a stored file from byte `start` on. */
export async function* readFile(
  transact: Transact,
  fileId: string,
  start = 0,
): AsyncGenerator<Buffer> {
  for (let position = Math.floor(start / CHUNK_BYTES); ; position++) {
    const [chunk] = await transact(({ db, campaignId }) =>
      db
        .select({ content: fileChunk.content })
        .from(fileChunk)
        .where(
          and(
            eq(fileChunk.campaignId, campaignId),
            eq(fileChunk.fileId, fileId),
            eq(fileChunk.position, position),
          ),
        ),
    );
    if (!chunk) return;
    yield chunk.content.subarray(Math.max(0, start - position * CHUNK_BYTES));
  }
}

export async function deleteFile(
  { db, campaignId }: CampaignScope,
  fileId: string,
): Promise<void> {
  await db
    .delete(fileChunk)
    .where(
      and(eq(fileChunk.campaignId, campaignId), eq(fileChunk.fileId, fileId)),
    );
}
