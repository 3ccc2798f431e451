import { cp, readdir, stat } from "node:fs/promises";
import path from "node:path";

import { openDatabase } from "../open-database";
import type { Database } from "../open-database";
import { FLOOR_MB, requireFreeMb, RESERVE_MB } from "./disk-space";
import { copyOf, removeCopy } from "./open-embedded";

/**
 * Opens a copy of a running embedded database, which pauses only while its files are copied.
 * Reading everything from the original would hold its one connection for minutes.
 */
export async function openCopy(
  database: Database,
  folder: string,
): Promise<Database> {
  const remove = (): Promise<void> => removeCopy(folder);
  await remove();
  try {
    await copyFiles(database, folder);
    const copy = await openDatabase({ folder: copyOf(folder), isCopy: true });
    return { ...copy, close: () => copy.close().finally(remove) };
  } catch (error) {
    await remove();
    throw error;
  }
}

async function copyFiles({ pool }: Database, folder: string): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query("checkpoint");
    // The original must go on taking writes, so the copy stays well clear of its reserve.
    requireFreeMb(folder, (await sizeInMb(folder)) + RESERVE_MB + FLOOR_MB);
    await cp(folder, copyOf(folder), { recursive: true });
  } finally {
    client.release();
  }
}

async function sizeInMb(folder: string): Promise<number> {
  const names = await readdir(folder, { recursive: true });
  const files = await Promise.all(
    names.map((name) => stat(path.join(folder, name))),
  );
  return files.reduce((bytes, { size }) => bytes + size, 0) / 2 ** 20;
}
