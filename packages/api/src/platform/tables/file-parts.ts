import { createWriteStream } from "node:fs";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { pipeline } from "node:stream/promises";
import { TRPCError } from "@trpc/server";
import { sumBy } from "es-toolkit";
import { fileTypeFromBuffer } from "file-type";
import { openPromise } from "yauzl";
import type { Entry, ZipFile } from "yauzl";

import { parseInWorker } from "../parsing/parse-in-worker";
import { checkLimit, unreadable } from "../parsing/table-limits";
import { lengthAtLeast, peek } from "./peek";
import { textRecords } from "./text-records";

export type Bytes = Uint8Array | AsyncIterable<Uint8Array>;

/** A file, or one member of a zip. */
export interface FilePart {
  name: string;
  /** Unzipped; 0 where it is not known. */
  size: number;
  records: (onBytes?: (count: number) => void) => AsyncIterable<string[][]>;
}

const PICTURE =
  "This is a picture, not a table. Choose a CSV, .xlsx or zip file.";
/** No other type is refused, since some signatures are two letters that a header may start with. */
const ADVICE: Record<string, string> = {
  cfb: "This is an old or password-protected Excel file. Save it as .xlsx or CSV.",
  pdf: "This is a PDF. Ask for the same data as CSV or .xlsx.",
  gz: "This is a .gz file. Unpack it, or zip it instead.",
  png: PICTURE,
  jpg: PICTURE,
};
/** Too few for the detector to start unpacking an archive, which is done here within limits. */
const SIGNATURE_BYTES = 16;
const PIECE_BYTES = 8 * 1024;
/** Whatever a zip of this size may hold is read in moments. */
const SMALL_ZIP_BYTES = 100_000;
const TABLE_NAME =
  /^(?!__MACOSX)(.*\/)?[^./][^/]*\.(csv|tsv|tab|txt|psv|dat|xls|xlsx)$/i;

/** Lends the tables in a file to `use`. A zip's index is at its end, so a zip waits in a temporary folder meanwhile. */
export async function withFileParts<Result>(
  bytes: Bytes,
  use: (parts: FilePart[]) => Promise<Result>,
): Promise<Result> {
  const { head, all } = await peek(
    bytes instanceof Uint8Array ? [bytes] : bytes,
    lengthAtLeast(SIGNATURE_BYTES),
  );
  const type = await fileTypeFromBuffer(
    Buffer.concat(head).subarray(0, SIGNATURE_BYTES),
  );
  const advice = type && ADVICE[type.ext];
  if (advice) throw unreadable(advice);
  if (type?.ext !== "zip") {
    return use([
      {
        name: "",
        size: 0,
        records: (onBytes) => textRecords(inPieces(all, onBytes)),
      },
    ]);
  }

  const folder = await mkdtemp(path.join(tmpdir(), "campaign-field-"));
  let zip: ZipFile | undefined;
  try {
    const file = path.join(folder, "upload.zip");
    await pipeline(all, createWriteStream(file));
    zip = await openPromise(file, { autoClose: false }).catch(damaged);
    return await use(await zipParts(zip, file).catch(damaged));
  } finally {
    zip?.close();
    await rm(folder, { recursive: true, force: true });
  }
}

async function zipParts(zip: ZipFile, file: string): Promise<FilePart[]> {
  checkLimit("zipMembers", zip.entryCount);
  const entries: Entry[] = [];
  for await (const entry of zip.eachEntry()) entries.push(entry);
  // yauzl holds each member to its declared size.
  const size = sumBy(entries, (entry) => entry.uncompressedSize);
  checkLimit("unzippedBytes", size);
  if (entries.some((entry) => entry.isEncrypted()))
    throw unreadable(
      "This zip has a password. Unzip it and choose the file inside.",
    );
  if (entries.some(({ fileName }) => fileName === "xl/workbook.xml")) {
    checkLimit("workbookBytes", size);
    return [
      {
        name: "",
        size: 0,
        records: () => parseInWorker("workbook", file).batches,
      },
    ];
  }

  checkLimit("zipRatio", size / Math.max(zip.fileSize, SMALL_ZIP_BYTES));
  const tables = entries.filter(({ fileName }) => TABLE_NAME.test(fileName));
  if (tables.length === 0)
    throw unreadable("This zip holds no CSV, text or .xlsx file.");
  return tables.map((entry) => ({
    name: path.basename(entry.fileName),
    size: entry.uncompressedSize,
    records: (onBytes) =>
      /\.xlsx$/i.test(entry.fileName)
        ? zippedWorkbook(zip, entry, `${file}.xlsx`)
        : textRecords(inPieces(memberBytes(zip, entry), onBytes)),
  }));
}

async function* zippedWorkbook(
  zip: ZipFile,
  entry: Entry,
  file: string,
): AsyncGenerator<string[][]> {
  checkLimit("workbookBytes", entry.uncompressedSize);
  await pipeline(memberBytes(zip, entry), createWriteStream(file));
  const workbook = await openPromise(file).catch(damaged);
  const [sheet] = await zipParts(workbook, file).catch(damaged);
  yield* sheet!.records();
}

async function* memberBytes(
  zip: ZipFile,
  entry: Entry,
): AsyncGenerator<Uint8Array> {
  try {
    yield* await zip.openReadStreamPromise(entry);
  } catch (error) {
    damaged(error);
  }
}

/** Small pieces let requests be served between them, and make progress smooth. */
async function* inPieces(
  source: AsyncIterable<Uint8Array>,
  onBytes?: (count: number) => void,
): AsyncGenerator<Uint8Array> {
  for await (const chunk of source) {
    for (let at = 0; at < chunk.length; at += PIECE_BYTES) {
      const piece = chunk.subarray(at, at + PIECE_BYTES);
      onBytes?.(piece.length);
      yield piece;
    }
  }
}

function damaged(cause: unknown): never {
  if (cause instanceof TRPCError) throw cause;
  throw unreadable(
    "This zip cannot be opened. Download it again, or unzip it and choose the file inside.",
    cause,
  );
}
