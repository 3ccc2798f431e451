import { createReadStream, createWriteStream } from "node:fs";
import { rename, rm } from "node:fs/promises";
import { pipeline } from "node:stream/promises";
import { createGunzip, createGzip } from "node:zlib";
import split from "split2";

import type { BackupPart } from "./backup-parts";

/** Writes one part a line, gzipped. The file appears under its name only when it is whole. */
export async function writeBackupFile(
  file: string,
  parts: AsyncIterable<BackupPart>,
): Promise<void> {
  const draft = `${file}.partial`;
  async function* lines(): AsyncGenerator<string> {
    for await (const part of parts) yield `${JSON.stringify(part)}\n`;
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
  pipeline(createReadStream(file), createGunzip(), parts).catch(
    () => undefined,
  );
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
