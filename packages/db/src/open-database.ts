import pg from "pg";

import { openEmbedded } from "./embedded/open-embedded";
import type { EngineOptions } from "./embedded/start-engine";
import { migrate } from "./migrate";
import { queriesOn } from "./queries";
import type { Queries } from "./queries";

export type DatabaseLocation = { url: string } | EngineOptions;

/** Queries here bypass row-level security. Use them for global tables, and `inCampaign` for the rest. */
export interface Database extends Queries {
  engine: "embedded" | "postgres" | "citus";
  pool: pg.Pool;
  close: () => Promise<void>;
}

/** Connects, and brings the schema up to date. */
export async function openDatabase(
  location: DatabaseLocation,
): Promise<Database> {
  const { pool, close } =
    "url" in location ? openServer(location.url) : await openEmbedded(location);
  try {
    await migrate(pool);
    const citus = await pool.query(
      "select from pg_extension where extname = 'citus'",
    );
    const server = citus.rowCount ? "citus" : "postgres";
    return {
      ...queriesOn(pool),
      engine: "url" in location ? server : "embedded",
      pool,
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
}

function openServer(url: string): Pick<Database, "pool" | "close"> {
  const pool = new pg.Pool({
    connectionString: url,
    max: 16,
    connectionTimeoutMillis: 10_000,
    // Compiling a plan costs more than any of our queries gains from it.
    options: "-c jit=off -c timezone=UTC",
  });
  // A lost connection fails its next query; unheard, its event would end the process.
  const ignore = (): void => undefined;
  pool
    .on("error", ignore)
    .on("connect", (client) => client.on("error", ignore));
  return { pool, close: () => pool.end() };
}
