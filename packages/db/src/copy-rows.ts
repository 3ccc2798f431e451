import { listTables } from "./list-tables";
import type { Database } from "./open-database";
import { queriesOn } from "./queries";
import type { Queries } from "./queries";

/** Rows in PostgreSQL's own text form, which keeps every value exactly and is the same on each engine. */
export interface RowPage {
  table: string;
  rows: string[];
}

/** Every row of every table, as of one instant. `alsoRead` sees that same instant. */
export async function* readAllRows(
  database: Database,
  alsoRead: (queries: Queries) => Promise<RowPage>,
): AsyncGenerator<RowPage> {
  const client = await database.pool.connect();
  const queries = queriesOn(client);
  try {
    await queries.sql("begin isolation level repeatable read read only");
    for (const { name, pageSize } of await listTables(queries)) {
      await queries.sql(
        `declare pages cursor for select whole::text as text from "${name}" as whole`,
      );
      for (;;) {
        const page = await queries.sql<{ text: string }>(
          `fetch ${pageSize} from pages`,
        );
        if (!page.length) break;
        yield { table: name, rows: page.map(({ text }) => text) };
      }
      await queries.sql("close pages");
    }
    yield await alsoRead(queries);
  } finally {
    await client.query("rollback").finally(() => client.release());
  }
}

/** Loads pages into a database that holds no account or campaign yet: all of them, or none. */
export async function writeAllRows(
  database: Database,
  pages: AsyncIterable<RowPage>,
): Promise<void> {
  const client = await database.pool.connect();
  const queries = queriesOn(client);
  try {
    await queries.sql("begin");
    if ((await queries.sql("select from auth_user limit 1")).length)
      throw new Error(
        "That database already holds accounts. Use an empty DATA_DIR or an empty PostgreSQL database.",
      );
    const names = (await listTables(queries)).map(({ name }) => name);
    // A server that has only been started may have left rate limits or a first-run key.
    await queries.sql(`truncate ${names.map((name) => `"${name}"`).join()}`);
    for await (const { table, rows } of pages) {
      if (!names.includes(table))
        throw new Error(`The backup names an unknown table, ${table}.`);
      await queries.sql(
        `insert into "${table}" select * from unnest($1::"${table}"[])`,
        [rows],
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
