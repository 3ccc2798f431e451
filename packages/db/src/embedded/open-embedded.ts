import { mkdir, rm } from "node:fs/promises";
import type { Worker } from "node:worker_threads";
import pg from "pg";
import lockfile from "proper-lockfile";

import { errorCode } from "../database-error";
import { DiskGuardedPool } from "./disk-guard";
import { FLOOR_MB, requireFreeMb } from "./disk-space";
import { EngineSocket } from "./engine-socket";
import { startEngine, stopEngine } from "./start-engine";
import type { EngineOptions } from "./start-engine";

export interface EmbeddedEngine {
  pool: pg.Pool;
  engine: Worker;
  close: () => Promise<void>;
}

export async function openEmbedded(
  options: EngineOptions,
): Promise<EmbeddedEngine> {
  const unlock = options.folder ? await lockFolder(options.folder) : undefined;
  const engine = await startWithRoom(options).catch(async (error: unknown) => {
    await unlock?.();
    throw error;
  });
  const config: pg.PoolConfig = {
    stream: () => new EngineSocket(engine),
    user: "postgres",
    database: "postgres",
    ssl: false,
    max: 1,
    idleTimeoutMillis: 0,
    connectionTimeoutMillis: 60_000,
    // The engine has one session for life, so a new client inherits what the last one left.
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- The pool awaits it, though its types do not say so.
    onConnect: (client) => client.query("rollback; deallocate all"),
  };
  const pool = options.folder
    ? new DiskGuardedPool(config, options.folder)
    : new pg.Pool(config);
  return {
    pool,
    engine,
    close: async () => {
      await pool.end();
      await stopEngine(engine).finally(unlock);
    },
  };
}

export const copyOf = (folder: string): string => `${folder}-copy`;

export function removeCopy(folder: string): Promise<void> {
  return rm(copyOf(folder), { recursive: true, force: true });
}

async function startWithRoom(options: EngineOptions): Promise<Worker> {
  if (options.folder) {
    // A crash during a backup leaves one behind.
    await removeCopy(options.folder);
    requireFreeMb(options.folder, FLOOR_MB);
  }
  return startEngine(options);
}

/** Two engines on one folder lose each other's rows without an error. */
async function lockFolder(folder: string): Promise<() => Promise<void>> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  try {
    // The retries outlast the lock of a process that crashed.
    return await lockfile.lock(folder, {
      stale: 10_000,
      update: 2_000,
      retries: { retries: 24, factor: 1, minTimeout: 500 },
    });
  } catch (cause) {
    if (errorCode(cause) !== "ELOCKED") throw cause;
    throw new Error(
      `Another Campaign Field process is using ${folder}. Stop it, or set DATA_DIR to another folder.`,
      { cause },
    );
  }
}
