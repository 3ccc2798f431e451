import { getTableColumns, getTableName } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";

import type { Queries } from "./queries";

const ROWS_PER_STATEMENT = 2_000;

interface OnConflict {
  /** The columns of the one unique key to check, which is quicker than checking all. */
  key: string[];
  replace?: boolean;
}

/**
 * Bulk insert, several times faster than Drizzle's `values`. Rows that already exist are skipped, unless replaced.
 * A column that no row names takes its default; one that some row names is null in the others.
 */
export async function insertRows<Table extends PgTable>(
  queries: Queries,
  table: Table,
  rows: Table["$inferInsert"][],
  onConflict?: OnConflict,
): Promise<void> {
  const given = rows as Record<string, unknown>[];
  const columns = Object.entries<PgColumn>(getTableColumns(table))
    .filter(([key]) => given.some((row) => row[key] !== undefined))
    .map(([key, column]) => ({
      key,
      column,
      name: `"${toSnakeCase(key)}"`,
      type: column.getSQLType(),
    }));
  const names = columns.map(({ name }) => name).join(", ");
  // unnest would flatten an array of arrays, so those travel as text.
  const lists = columns.map(
    ({ type }, at) => `$${at + 1}::${type.endsWith("]") ? "text" : type}[]`,
  );
  const replacements = columns
    .filter(({ key }) => !onConflict?.key.includes(key))
    .map(({ name }) => `${name} = excluded.${name}`);
  const statement = `
    insert into "${getTableName(table)}" (${names})
    select ${columns.map(({ name, type }) => `${name}::${type}`).join(", ")}
    from unnest(${lists.join(", ")}) as given (${names})
    on conflict ${onConflict ? `(${onConflict.key.map(toSnakeCase).join(", ")})` : ""}
    do ${onConflict?.replace ? `update set ${replacements.join(", ")}` : "nothing"}`;

  for (let start = 0; start < given.length; start += ROWS_PER_STATEMENT) {
    const batch = given.slice(start, start + ROWS_PER_STATEMENT);
    await queries.sql(
      statement,
      columns.map(({ key, column }) =>
        arrayParameter(
          column,
          batch.map((row) => row[key]),
        ),
      ),
    );
  }
}

function arrayParameter(column: PgColumn, given: unknown[]): unknown {
  const isPlain = ["string", "number", "boolean"].includes(column.dataType);
  const values = isPlain
    ? given
    : given.map((value) =>
        value === null || value === undefined
          ? null
          : column.mapToDriverValue(value),
      );
  // Without escapes, a JSON array is a PostgreSQL array but for its brackets, and far quicker to write.
  const json = JSON.stringify(values);
  return json.includes("\\") ? values : `{${json.slice(1, -1)}}`;
}
