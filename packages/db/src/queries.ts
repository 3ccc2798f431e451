import { drizzle } from "drizzle-orm/node-postgres";
import type { NodePgDatabase } from "drizzle-orm/node-postgres";
import pg from "pg";

export interface Queries {
  db: NodePgDatabase;
  /** Plain SQL, for hot paths and bulk work. Values go in `params`; `bigint` comes back as a number and `date` as text. */
  sql: <Row = unknown>(text: string, params?: unknown[]) => Promise<Row[]>;
  /** Like `sql`, but planned once per connection. For fixed text that runs very often. */
  prepared: <Row = unknown>(text: string, params: unknown[]) => Promise<Row[]>;
}

pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.DATE, (text) => text);

const statementNames = new Map<string, string>();
const built = new WeakMap<object, Queries>();

export function nameOf(text: string): string {
  if (!statementNames.has(text))
    statementNames.set(text, `s${statementNames.size}`);
  return statementNames.get(text)!;
}

export function queriesOn(client: pg.Pool | pg.PoolClient): Queries {
  const rows = async <Row>(query: pg.QueryConfig): Promise<Row[]> =>
    (await client.query(query)).rows as Row[];
  const queries = built.get(client) ?? {
    db: drizzle({ client, casing: "snake_case" }),
    sql: (text, values) => rows({ text, values }),
    prepared: (text, values) => rows({ text, values, name: nameOf(text) }),
  };
  built.set(client, queries);
  return queries;
}
