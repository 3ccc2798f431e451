import { createReadStream, createWriteStream } from "node:fs";
import { rename, rm } from "node:fs/promises";
import path from "node:path";
import { pipeline } from "node:stream/promises";
import { createGunzip, createGzip } from "node:zlib";
import split from "split2";

import { FLOOR_MB, requireFreeMb } from "@field/db";

import type { BackupPart } from "./backup-parts";

/** The splitter looks through a whole unfinished line for each piece, and a line may be megabytes long. */
const PIECE_BYTES = 2 ** 20;

/** Writes one part a line, gzipped. The file appears under its name only when it is whole. */
export async function writeBackupFile(
  file: string,
  parts: AsyncIterable<BackupPart>,
  keepFreeMb = FLOOR_MB,
): Promise<void> {
  const draft = `${file}.partial`;
  async function* lines(): AsyncGenerator<string> {
    for await (const part of parts) {
      requireFreeMb(path.dirname(file), keepFreeMb);
      yield `${JSON.stringify(part)}\n`;
    }
  }
  try {
    await pipeline(
      lines,
      createGzip({ level: 3 }),
      createWriteStream(draft, { mode: 0o600, flush: true }),
    );
    await rename(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
}

export async function* readBackupFile(
  file: string,
): AsyncGenerator<BackupPart> {
  const parts = split(JSON.parse);
  // A failure at any stage also fails `parts`, and is reported from there.
  pipeline(
    createReadStream(file, { highWaterMark: PIECE_BYTES }),
    createGunzip({ chunkSize: PIECE_BYTES }),
    parts,
  ).catch(() => undefined);
  try {
    yield* parts as AsyncIterable<BackupPart>;
  } catch (cause) {
    const missing = (cause as NodeJS.ErrnoException).code === "ENOENT";
    throw new Error(
      missing
        ? `There is no file ${file}.`
        : `${file} is damaged, or is not a Campaign Field backup.`,
      { cause },
    );
  }
}
