import { cp, rm } from "node:fs/promises";

import { openDatabase } from "../open-database";
import type { Database } from "../open-database";

/**
 * Opens a copy of a running embedded database, which pauses only while its files are copied.
 * Reading everything from the original would hold its one connection for minutes.
 */
export async function openCopy(
  database: Database,
  folder: string,
): Promise<Database> {
  const copyFolder = `${folder}-copy`;
  const remove = (): Promise<void> =>
    rm(copyFolder, { recursive: true, force: true });
  await remove();
  const client = await database.pool.connect();
  try {
    await client.query("checkpoint");
    await cp(folder, copyFolder, { recursive: true });
  } catch (error) {
    await remove();
    throw error;
  } finally {
    client.release();
  }
  const copy = await openDatabase({ folder: copyFolder });
  return { ...copy, close: () => copy.close().finally(remove) };
}
