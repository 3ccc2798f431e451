import { createHash, randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, rename, writeFile } from "node:fs/promises";
import path from "node:path";
import { fileURLToPath } from "node:url";
import pg from "pg";

import { openEmbedded } from "./embedded/open-embedded";
import { migrate, migrationHashes } from "./migrate";

/** A migrated, empty embedded database as a tar file. Loading it is several times quicker than creating one. */
export async function emptySnapshot(): Promise<string> {
  const key = createHash("sha256")
    .update(migrationHashes().join())
    .digest("hex")
    .slice(0, 16);
  const file = fileURLToPath(
    new URL(`../.cache/empty-${key}.tar`, import.meta.url),
  );
  if (existsSync(file)) return file;

  const { pool, engine, close } = await openEmbedded({});
  await migrate(pool);
  await pool.query("checkpoint");
  engine.postMessage("snapshot");
  const tar = await new Promise<Blob>((resolve) =>
    engine.once("message", resolve),
  );
  await close();
  await mkdir(path.dirname(file), { recursive: true });
  // Test workers race to make it; a rename is atomic.
  const draft = `${file}.${randomUUID()}`;
  await writeFile(draft, Buffer.from(await tar.arrayBuffer()));
  await rename(draft, file);
  return file;
}

/** The PostgreSQL server that ordinary tests run on, if any. `npm test` keeps them on the embedded database. */
export const postgresForTests: string | undefined = process.env.TEST_ON_EMBEDDED
  ? undefined
  : process.env.TEST_POSTGRES_URL;

/** Creates an empty database on a PostgreSQL server. */
export async function scratchPostgres(
  serverUrl: string,
): Promise<{ url: string; drop: () => Promise<void> }> {
  const name = `field_test_${randomUUID().replaceAll("-", "")}`;
  const run = async (statement: string): Promise<void> => {
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  };
  await run(`create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return {
    url: url.href,
    drop: () => run(`drop database ${name} with (force)`),
  };
}
