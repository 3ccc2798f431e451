import { createReadStream, createWriteStream } from "node:fs";
import { pipeline, promises as streams } from "node:stream";
import { createGunzip, createGzip } from "node:zlib";
import { stringify } from "csv-stringify/sync";

import type { FileOutline } from "@field/db/schema/voters/imports";

import { readFile, storeFile } from "../../platform/files/stored-files";
import { unreadable } from "../../platform/parsing/table-limits";
import type { Transact } from "../../platform/services";
import { readTable } from "../../platform/tables/read-table";
import type { Table } from "../../platform/tables/read-table";
import { searchTables } from "../../platform/tables/search-tables";
import { outlineFile } from "./review/outline-file";
import { SOCIAL_SECURITY, withholder } from "./rows/withhold";

const chunkSize = 128 * 1024;
/** A failure also ends the pipeline's last stream, whose reader meets it. */
const leaveToReader = (): void => undefined;

/** Uploads are kept compressed, which is quicker than leaving that to the database. */
const packer = () => createGzip({ level: 1, chunkSize });

const unpacked = (packed: AsyncIterable<Buffer>): AsyncIterable<Buffer> =>
  pipeline(packed, createGunzip({ chunkSize }), leaveToReader);

export interface StoredUpload {
  fileId: string;
  /** Before it was compressed. */
  size: number;
  outline: FileOutline;
  sample: string[][];
}

/** Holds an upload in a temporary file until it has been searched, and returns its size. */
export async function holdUpload(
  file: string,
  chunks: AsyncIterable<Buffer>,
): Promise<number> {
  const packing = packer();
  await streams.pipeline(chunks, packing, createWriteStream(file));
  return packing.bytesWritten;
}

/** Stores a held upload, or a copy without its withheld numbers, so that they reach neither the database nor a backup. */
export async function storeUpload(
  transact: Transact,
  file: string,
  size: number,
  thisYear: number,
): Promise<StoredUpload> {
  const { holdsSecrets, ...outlined } = await readHeld(file, (held) =>
    readTable(unpacked(held), (table) => outlineFile(table, thisYear)),
  );
  if (outlined.sample.length === 0)
    throw unreadable("This file has a header but no rows below it.");
  const needsCopy =
    holdsSecrets ||
    (await readHeld(file, (held) =>
      searchTables(unpacked(held), SOCIAL_SECURITY),
    ));
  if (!needsCopy) {
    const { fileId } = await readHeld(file, (held) =>
      storeFile(transact, held),
    );
    return { ...outlined, fileId, size };
  }

  const storeCopy = async (table: Table): Promise<StoredUpload> => {
    const lines = withheldLines(table, outlined.outline);
    const copy = pipeline(lines, packer(), leaveToReader);
    const { fileId } = await storeFile(transact, copy);
    return { ...outlined, fileId, size: copy.bytesWritten };
  };
  return readHeld(file, (held) =>
    readTable(unpacked(held), storeCopy, { seconds: Infinity }),
  );
}

/** Closes the file even if `read` stops before its end. */
function readHeld<Result>(
  file: string,
  read: (held: AsyncIterable<Buffer>) => Promise<Result>,
): Promise<Result> {
  const held = createReadStream(file, { highWaterMark: chunkSize });
  return read(held).finally(() => held.destroy());
}

export const readUpload = (
  transact: Transact,
  fileId: string,
): AsyncIterable<Buffer> => unpacked(readFile(transact, fileId));

async function* withheldLines(
  { hasHeader, batches }: Table,
  outline: FileOutline,
): AsyncGenerator<Buffer> {
  const withhold = withholder(outline);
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
