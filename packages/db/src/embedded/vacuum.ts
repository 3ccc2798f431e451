import type { TableFacts } from "../list-tables";
import type { Database } from "../open-database";
import { storedBytes } from "../row-sizes";
import { freeMbUnder } from "./disk-guard";
import { FLOOR_MB } from "./disk-space";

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

/** A table's indexes and row headers, as a generous multiple of its values. */
const REWRITE_OVERHEAD = 4;

/** Deleted rows leave their room inside the database's files. This rewrites each table for which there is space, to hand it back to the disk. */
export async function shrinkTables(
  database: Database,
  tables: Iterable<TableFacts>,
): Promise<void> {
  const rewrites: { name: string; neededMb: number }[] = [];
  for (const table of tables) {
    const [kept] = await database.sql<{ bytes: number | null }>(
      `select sum(${storedBytes(table)}) as bytes from "${table.name}"`,
    );
    const neededMb = ((kept?.bytes ?? 0) * REWRITE_OVERHEAD) / 2 ** 20;
    rewrites.push({ name: table.name, neededMb });
  }
  // The smallest first, since each makes room for the next.
  rewrites.sort((a, b) => a.neededMb - b.neededMb);
  for (const { name, neededMb } of rewrites)
    if (neededMb < freeMbUnder(database.pool) - FLOOR_MB)
      await database.sql(`vacuum full "${name}"`);
  await database.sql("checkpoint");
}
