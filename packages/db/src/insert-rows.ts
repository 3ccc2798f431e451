import { getTableColumns, getTableName } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgTable } from "drizzle-orm/pg-core";

import type { Queries } from "./queries";

const ROWS_PER_STATEMENT = 2_000;

/**
 * Bulk insert, several times faster than Drizzle's `values`. Rows that already exist are skipped.
 * A column that no row names takes its default; one that some row names is null in the others.
 */
export async function insertRows<Table extends PgTable>(
  queries: Queries,
  table: Table,
  rows: Table["$inferInsert"][],
): Promise<void> {
  const columns = Object.entries(getTableColumns(table)).filter(([key]) =>
    rows.some((row) => (row as Record<string, unknown>)[key] !== undefined),
  );
  const names = columns.map(([key]) => `"${toSnakeCase(key)}"`).join(", ");
  const shape = columns
    .map(([key, column]) => `"${key}" ${column.getSQLType()}`)
    .join(", ");
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    await queries.sql(
      `insert into "${getTableName(table)}" (${names})
       select * from jsonb_to_recordset($1) as given (${shape}) on conflict do nothing`,
      [JSON.stringify(rows.slice(start, start + ROWS_PER_STATEMENT))],
    );
  }
}
