import type { Database } from "../open-database";

/** The embedded engine runs no autovacuum and no checkpointer, so the server calls this on a timer. Returns the tables vacuumed. */
export async function vacuumEmbedded(
  database: Database,
  except: string[] = [],
): Promise<string[]> {
  await database.sql("select pg_stat_force_next_flush()");
  const stale = await database.sql<{ name: string }>(
    `select relid::regclass::text as name from pg_stat_user_tables
     where greatest(n_dead_tup, n_mod_since_analyze) > 200 + 0.2 * n_live_tup and relname <> all($1)`,
    [except],
  );
  for (const { name } of stale) await database.sql(`vacuum (analyze) ${name}`);
  await database.sql("checkpoint");
  return stale.map(({ name }) => name);
}
