import { pipeline } from "node:stream";
import { createGunzip, createGzip } from "node:zlib";
import { stringify } from "csv-stringify/sync";

import type { FileOutline } from "@field/db/schema/voters/imports";

import {
  deleteFile,
  readFile,
  storeFile,
} from "../../platform/files/stored-files";
import type { Transact } from "../../platform/services";
import { readTable } from "../../platform/tables/read-table";
import type { Table } from "../../platform/tables/read-table";
import { withholder } from "./rows/withhold";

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

/** Replaces an upload with a copy that lacks its withheld numbers, since it may wait a day and be in a backup. */
export async function withholdFromUpload(
  transact: Transact,
  fileId: string,
  outline: FileOutline,
): Promise<{ fileId: string; size: number }> {
  const withhold = withholder(outline);
  async function* lines({ hasHeader, batches }: Table): AsyncGenerator<Buffer> {
    let last = 0;
    for await (const rows of batches) {
      const records: string[][] = [];
      for (const { number, cells } of rows) {
        // Blank lines keep each row at its own number.
        for (let row = last + 1; row < number; row++)
          records.push(
            hasHeader && last === 0 && row === 1 ? outline.columns : [],
          );
        withhold(cells);
        records.push(cells);
        last = number;
      }
      yield Buffer.from(stringify(records));
    }
  }
  try {
    return await readTable(
      readUpload(transact, fileId),
      (table) => storeUpload(transact, lines(table)),
      { seconds: Infinity },
    );
  } finally {
    await transact((scope) => deleteFile(scope, fileId));
  }
}
