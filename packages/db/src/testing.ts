import { createHash, randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, rename, writeFile } from "node:fs/promises";
import path from "node:path";
import { fileURLToPath } from "node:url";
import pg from "pg";

import { distributeTables } from "./distribute";
import { openEmbedded } from "./embedded/open-embedded";
import { migrate, migrationHashes } from "./migrate";
import { openDatabase } from "./open-database";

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

const citusWorkers = process.env.TEST_CITUS_WORKERS?.split(" ") ?? [];

async function run(url: string, statement: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

const databaseOn = (serverUrl: string, name: string): string =>
  Object.assign(new URL(serverUrl), { pathname: name }).href;

async function shard(coordinator: string, workers: string[]): Promise<void> {
  for (const node of [coordinator, ...workers]) {
    const { hostname, port } = new URL(node);
    const join =
      node === coordinator ? "citus_set_coordinator_host" : "citus_add_node";
    await run(node, "create extension citus");
    await run(coordinator, `select ${join}('${hostname}', ${port})`);
  }
  const database = await openDatabase({ url: coordinator });
  await distributeTables(database).finally(() => database.close());
}

/** Creates an empty database on a PostgreSQL server. With Citus workers, it has its tables already, sharded. */
export async function scratchPostgres(
  serverUrl: string,
): Promise<{ url: string; drop: () => Promise<void> }> {
  const name = `field_test_${randomUUID().replaceAll("-", "")}`;
  const runEverywhere = async (statement: string): Promise<void> => {
    for (const node of [serverUrl, ...citusWorkers]) await run(node, statement);
  };
  await runEverywhere(`create database ${name}`);
  const url = databaseOn(serverUrl, name);
  if (citusWorkers.length > 0)
    await shard(
      url,
      citusWorkers.map((worker) => databaseOn(worker, name)),
    );
  return {
    url,
    drop: () => runEverywhere(`drop database ${name} with (force)`),
  };
}
