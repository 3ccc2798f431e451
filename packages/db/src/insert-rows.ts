import { getTableColumns, getTableName } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";

import type { Queries } from "./queries";

const ROWS_PER_STATEMENT = 2_000;

interface ConflictKey {
  /** The columns of the one unique key to check, which is quicker than checking all. */
  key: string[];
  replace?: boolean;
}

/**
 * Bulk insert, several times faster than Drizzle's `values`. Rows that already exist are skipped, unless replaced.
 * "fail" is quickest, for rows that are known to be new.
 * A column that no row names takes its default; one that some row names is null in the others.
 */
export async function insertRows<Table extends PgTable>(
  queries: Queries,
  table: Table,
  rows: Table["$inferInsert"][],
  onConflict?: ConflictKey | "fail",
): Promise<void> {
  const given = rows as Record<string, unknown>[];
  const columns = Object.entries<PgColumn>(getTableColumns(table))
    .filter(([key]) => given.some((row) => row[key] !== undefined))
    .map(([key, column]) => ({
      key,
      column,
      name: `"${toSnakeCase(key)}"`,
    }));
  const names = columns.map(({ name }) => name).join(", ");
  // With neither clause Citus would use COPY, which row-level security forbids.
  const ending =
    onConflict === "fail"
      ? "returning null"
      : conflictClause(columns, onConflict);

  for (let start = 0; start < given.length; start += ROWS_PER_STATEMENT) {
    const batch = given.slice(start, start + ROWS_PER_STATEMENT);
    const sources = columns.map(({ key, column }, at) =>
      columnSource(
        column,
        batch.map((row) => row[key]),
        `$${at + 1}`,
      ),
    );
    // The series gives the rows their number where every column is constant.
    await queries.sql(
      `insert into "${getTableName(table)}" (${names})
       select ${sources.map(({ expression }) => expression).join(", ")}
       from (select generate_series(1, ${batch.length})${sources.map(({ list }) => list ?? "").join("")}) as given ${ending}`,
      sources.map(({ parameter }) => parameter),
    );
  }
}

function conflictClause(
  columns: { key: string; name: string }[],
  onConflict?: ConflictKey,
): string {
  const replacements = columns
    .filter(({ key }) => !onConflict?.key.includes(key))
    .map(({ name }) => `${name} = excluded.${name}`);
  return `
    on conflict ${onConflict ? `(${onConflict.key.map(toSnakeCase).join(", ")})` : ""}
    do ${onConflict?.replace ? `update set ${replacements.join(", ")}` : "nothing"}`;
}

/** A column's values travel as one array, or as one value where they are all the same. */
function columnSource(
  column: PgColumn,
  given: unknown[],
  placeholder: string,
): { expression: string; list?: string; parameter: unknown } {
  const type = column.getSQLType();
  const isPlain = ["string", "number", "boolean"].includes(column.dataType);
  // Drizzle would inspect each of an array's numbers.
  const encode = (value: unknown): unknown =>
    type === "integer[]"
      ? `{${(value as number[]).join()}}`
      : column.mapToDriverValue(value);
  const values = isPlain
    ? given
    : given.map((value) =>
        value === null || value === undefined ? null : encode(value),
      );
  if (values.every((value) => value === values[0]))
    return { expression: `${placeholder}::${type}`, parameter: values[0] };

  // Without escapes, a JSON array is a PostgreSQL array but for its brackets, and far quicker to write.
  const json = JSON.stringify(values);
  return {
    expression: `"${placeholder}"::${type}`,
    // unnest would flatten an array of arrays, so those travel as text.
    list: `, unnest(${placeholder}::${type.endsWith("]") ? "text" : type}[]) as "${placeholder}"`,
    parameter: json.includes("\\") ? values : `{${json.slice(1, -1)}}`,
  };
}
