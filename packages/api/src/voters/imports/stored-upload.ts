import { pipeline } from "node:stream";
import { createGunzip, createGzip } from "node:zlib";

import { readFile, storeFile } from "../../platform/files/stored-files";
import type { Transact } from "../../platform/services";

const chunkSize = 128 * 1024;
/** A failure also ends the pipeline's last stream, whose reader meets it. */
const leaveToReader = (): void => undefined;

/** Stores an upload compressed, which is quicker than leaving that to the database. `size` is as it was sent. */
export async function storeUpload(
  transact: Transact,
  chunks: AsyncIterable<Buffer>,
): Promise<{ fileId: string; size: number }> {
  const packed = pipeline(
    chunks,
    createGzip({ level: 1, chunkSize }),
    leaveToReader,
  );
  const { fileId } = await storeFile(transact, packed);
  return { fileId, size: packed.bytesWritten };
}

export function readUpload(
  transact: Transact,
  fileId: string,
): AsyncIterable<Buffer> {
  return pipeline(
    readFile(transact, fileId),
    createGunzip({ chunkSize }),
    leaveToReader,
  );
}
