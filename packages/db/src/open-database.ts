import pg from "pg";

import { errorCode } from "./database-error";
import { usingDiskReserve } from "./embedded/disk-guard";
import { openEmbedded } from "./embedded/open-embedded";
import type { EngineOptions } from "./embedded/start-engine";
import { migrate } from "./migrate";
import { queriesOn } from "./queries";
import type { Queries } from "./queries";
import { localSignals, PostgresSignals } from "./signals";
import type { Signals } from "./signals";

// Compiling a plan costs more than any of our queries gains from it.
export const SESSION_SETTINGS = ["jit=off", "timezone=UTC"];

export type DatabaseLocation = { url: string } | EngineOptions;

/** Queries here bypass row-level security. Use them for global tables, and `inCampaign` for the rest. */
export interface Database extends Queries {
  engine: "embedded" | "postgres" | "citus";
  location: DatabaseLocation;
  pool: pg.Pool;
  signals: Signals;
  close: () => Promise<void>;
}

/** Connects, and brings the schema up to date, or only as far as `migrationCount` for loading an older backup. */
export async function openDatabase(
  location: DatabaseLocation,
  migrationCount?: number,
): Promise<Database> {
  const { pool, close } =
    "url" in location ? openServer(location.url) : await openEmbedded(location);
  // A lost connection fails its next query; unheard, its event would end the process.
  const ignore = (): void => undefined;
  pool
    .on("error", ignore)
    .on("connect", (client) => client.on("error", ignore));
  try {
    await usingDiskReserve(pool, () => migrate(pool, migrationCount));
    const citus = await pool.query(
      "select from pg_extension where extname = 'citus'",
    );
    const server = citus.rowCount ? "citus" : "postgres";
    const signals =
      "url" in location ? new PostgresSignals(pool) : localSignals();
    return {
      ...queriesOn(pool),
      engine: "url" in location ? server : "embedded",
      location,
      pool,
      signals,
      close: () => signals.close().then(close),
    };
  } catch (error) {
    await close();
    if (!("url" in location)) throw error;
    throw new Error(
      `Cannot use the database at POSTGRES_URL: ${(error as Error).message || errorCode(error)}`,
      { cause: error },
    );
  }
}

function openServer(url: string): Pick<Database, "pool" | "close"> {
  const pool = new pg.Pool({
    connectionString: url,
    max: 16,
    connectionTimeoutMillis: 10_000,
    options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(" "),
  });
  return { pool, close: () => pool.end() };
}
