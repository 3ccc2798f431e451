import { createWriteStream } from "node:fs";
import path from "node:path";
import { pipeline } from "node:stream/promises";
import { TRPCError } from "@trpc/server";
import { sumBy } from "es-toolkit";
import { fileTypeFromBuffer } from "file-type";
import { openPromise } from "yauzl";
import type { Entry, ZipFile } from "yauzl";

import { withTemporaryFile } from "../files/temporary-file";
import { parseInWorker } from "../parsing/parse-in-worker";
import { checkLimit, unreadable } from "../parsing/table-limits";
import { lengthAtLeast, peek } from "./peek";
import { textRecords } from "./text-records";
import { toText } from "./to-text";

export type Bytes = Uint8Array | AsyncIterable<Uint8Array>;

/** A file, or one member of a zip. */
export interface FilePart {
  name: string;
  /** Unzipped; 0 where it is not known. */
  size: number;
  records: (onBytes?: (count: number) => void) => AsyncIterable<string[][]>;
  /** All that it says, in pieces, without the cost of finding its cells. */
  text: () => AsyncIterable<string>;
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

/** Lends the tables in a file to `read`. A zip's index is at its end, so a zip waits in a temporary folder meanwhile. */
export async function withFileParts<Result>(
  bytes: Bytes,
  read: (parts: FilePart[]) => Promise<Result>,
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
  if (type?.ext !== "zip") return read([textPart("", 0, () => all)]);

  return withTemporaryFile(async (file) => {
    await pipeline(all, createWriteStream(file));
    const zip = await openPromise(file, { autoClose: false }).catch(damaged);
    try {
      return await read(await zipParts(zip, file).catch(damaged));
    } finally {
      zip.close();
    }
  });
}

function textPart(
  name: string,
  size: number,
  bytes: () => AsyncIterable<Uint8Array>,
): FilePart {
  return {
    name,
    size,
    records: (onBytes) => textRecords(toText(inPieces(bytes(), onBytes))),
    text: () => toText(bytes()),
  };
}

function workbookPart(
  name: string,
  size: number,
  records: () => AsyncIterable<string[][]>,
): FilePart {
  async function* text(): AsyncGenerator<string> {
    for await (const batch of records()) yield `${batch.join("\n")}\n`;
  }
  return { name, size, records, text };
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
    return [workbookPart("", 0, () => parseInWorker("workbook", file).batches)];
  }

  checkLimit("zipRatio", size / Math.max(zip.fileSize, SMALL_ZIP_BYTES));
  const tables = entries.filter(({ fileName }) => TABLE_NAME.test(fileName));
  if (tables.length === 0)
    throw unreadable("This zip holds no CSV, text or .xlsx file.");
  return tables.map((entry) => {
    const name = path.basename(entry.fileName);
    return /\.xlsx$/i.test(name)
      ? workbookPart(name, entry.uncompressedSize, () =>
          zippedWorkbook(zip, entry, `${file}.xlsx`),
        )
      : textPart(name, entry.uncompressedSize, () => memberBytes(zip, entry));
  });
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
