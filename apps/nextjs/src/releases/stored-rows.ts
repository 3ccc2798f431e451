import { DERIVED_TABLES, listTables } from "@field/db";
import type { Queries } from "@field/db";

/** A row as JSON, under the database's own column names. */
export type Row = Record<string, unknown>;

/** Every row, by table. */
export type Tables = Record<string, Row[]>;

export async function storedRows(queries: Queries): Promise<Tables> {
  const tables: Tables = {};
  for (const { name } of await listTables(queries)) {
    if (DERIVED_TABLES.includes(name)) continue;
    const rows = await queries.sql<{ row: Row }>(
      `select to_jsonb(whole) as row from "${name}" as whole`,
    );
    tables[name] = rows.map(({ row }) => row);
  }
  return tables;
}

export function emptyTables(tables: Tables): string[] {
  return Object.keys(tables).filter((name) => !tables[name]!.length);
}
