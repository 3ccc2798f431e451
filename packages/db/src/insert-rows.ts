import { getTableColumns, getTableName } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgTable } from "drizzle-orm/pg-core";

import type { Queries } from "./queries";

const ROWS_PER_STATEMENT = 2_000;

/**
 * Bulk insert, several times faster than Drizzle's `values`. Rows that already exist are skipped,
 * or with `replaceBy`, the columns of a unique key, overwritten.
 * A column that no row names takes its default; one that some row names is null in the others.
 */
export async function insertRows<Table extends PgTable>(
  queries: Queries,
  table: Table,
  rows: Table["$inferInsert"][],
  { replaceBy }: { replaceBy?: string[] } = {},
): Promise<void> {
  const columns = Object.entries(getTableColumns(table)).filter(([key]) =>
    rows.some((row) => (row as Record<string, unknown>)[key] !== undefined),
  );
  const names = columns.map(([key]) => `"${toSnakeCase(key)}"`).join(", ");
  const shape = columns
    .map(([key, column]) => `"${key}" ${column.getSQLType()}`)
    .join(", ");
  const replacements = columns
    .filter(([key]) => !replaceBy?.includes(key))
    .map(([key]) => `"${toSnakeCase(key)}" = excluded."${toSnakeCase(key)}"`);
  const onConflict = replaceBy
    ? `(${replaceBy.map(toSnakeCase).join(", ")}) do update set ${replacements.join(", ")}`
    : "do nothing";
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    await queries.sql(
      `insert into "${getTableName(table)}" (${names})
       select * from jsonb_to_recordset($1) as given (${shape}) on conflict ${onConflict}`,
      [JSON.stringify(rows.slice(start, start + ROWS_PER_STATEMENT))],
    );
  }
}
