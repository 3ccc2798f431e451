import { listTables } from "./list-tables";
import { migrate } from "./migrate";
import type { Database } from "./open-database";
import { queriesOn } from "./queries";
import type { Queries } from "./queries";
import {
  inPagesByBytes,
  keyAsText,
  mayBeLarge,
  ROWS_PER_PAGE,
  withLargeRows,
} from "./row-sizes";
import type { TextOrKey } from "./row-sizes";

const AS_TEXT = "whole::text";

/** What a server that was only started, with nobody signed in, may have written to. */
const LEFT_BY_A_START = [
  "rate_limit",
  "auth_verification",
  "installation_fact",
];

/** Copies that a server makes again from the other tables. */
export const DERIVED_TABLES = ["voter_snapshot", "voter_snapshot_chunk"];

/** Rows in PostgreSQL's own text form, which keeps every value exactly and is the same on each engine. */
export interface RowPage {
  table: string;
  rows: string[];
}

/** Every row that is not derived, as of one instant. `alsoRead` sees that same instant. */
export async function* readAllRows(
  database: Database,
  alsoRead: (queries: Queries) => Promise<RowPage>,
): AsyncGenerator<RowPage> {
  const client = await database.pool.connect();
  const queries = queriesOn(client);
  try {
    await queries.sql("begin isolation level repeatable read read only");
    for (const table of await listTables(queries)) {
      if (DERIVED_TABLES.includes(table.name)) continue;
      const isLarge = mayBeLarge(table);
      await queries.sql(
        `declare pages cursor for
         select case when not ${isLarge} then ${AS_TEXT} end as text, case when ${isLarge} then ${keyAsText(table)} end as key
         from "${table.name}" as whole`,
      );
      for (;;) {
        const found = await queries.sql<TextOrKey>(
          `fetch ${ROWS_PER_PAGE} from pages`,
        );
        if (!found.length) break;
        const texts = withLargeRows(queries.sql, table, AS_TEXT, found);
        for await (const rows of inPagesByBytes(texts))
          yield { table: table.name, rows };
      }
      await queries.sql("close pages");
    }
    yield await alsoRead(queries);
  } finally {
    await client.query("rollback").finally(() => client.release());
  }
}

/** Readies a database that nobody has used for the rows of a backup, in the schema of the first so many migrations. */
export async function clearForRestore(
  database: Database,
  migrationCount: number,
): Promise<void> {
  const names = (await listTables(database)).map(({ name }) => name);
  for (const name of names)
    if (
      !LEFT_BY_A_START.includes(name) &&
      (await database.sql(`select from "${name}" limit 1`)).length
    )
      throw new Error(
        "That database already holds accounts or other data. Use an empty DATA_DIR or an empty PostgreSQL database.",
      );
  const tables = names.map((name) => `"${name}"`).join();
  const applied = await database.sql(
    "select from drizzle.__drizzle_migrations",
  );
  if (applied.length > migrationCount)
    await database.sql(`drop table ${tables}, drizzle.__drizzle_migrations`);
  else if (tables) await database.sql(`truncate ${tables}`);
  await migrate(database.pool, migrationCount);
}

/** Loads pages into empty tables: all of them, or none. */
export async function writeAllRows(
  database: Database,
  pages: AsyncIterable<RowPage>,
): Promise<void> {
  const client = await database.pool.connect();
  const queries = queriesOn(client);
  try {
    await queries.sql("begin");
    const names = (await listTables(queries)).map(({ name }) => name);
    for await (const { table, rows } of pages) {
      if (!names.includes(table))
        throw new Error(`The backup names an unknown table, ${table}.`);
      for await (const some of inPagesByBytes(rows))
        await queries.sql(
          `insert into "${table}" select * from unnest($1::"${table}"[])`,
          [some],
        );
    }
    await queries.sql("commit");
  } catch (error) {
    await queries.sql("rollback");
    throw error;
  } finally {
    client.release();
  }
  await database.sql("analyze");
}
