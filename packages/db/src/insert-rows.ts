import { getTableColumns, getTableName } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";

import type { Queries } from "./queries";

const ROWS_PER_STATEMENT = 2_000;
/** Few, so that the database is at work while the next statement is built. */
const ROWS_AT_FIRST = 500;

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

  const build = (batch: typeof given): [text: string, values: unknown[]] => {
    const sources = columns.map(({ key, column }, at) =>
      columnSource(
        column,
        batch.map((row) => row[key]),
        `$${at + 1}`,
      ),
    );
    // The series gives the rows their number where every column is constant.
    return [
      `insert into "${getTableName(table)}" (${names})
       select ${sources.map(({ expression }) => expression).join(", ")}
       from (select generate_series(1, ${batch.length})${sources.map(({ list }) => list ?? "").join("")}) as given ${ending}`,
      sources.map(({ parameter }) => parameter),
    ];
  };
  if (given.length === 0) return;
  let statement = build(given.slice(0, ROWS_AT_FIRST));
  for (let at = ROWS_AT_FIRST; at < given.length; at += ROWS_PER_STATEMENT)
    [, statement] = await Promise.all([
      queries.sql(...statement),
      Promise.resolve(given.slice(at, at + ROWS_PER_STATEMENT)).then(build),
    ]);
  await queries.sql(...statement);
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
  const isList = type.endsWith("]");
  // Drizzle would inspect each of an array's numbers.
  const encode = (value: unknown): unknown =>
    type === "integer[]" || (isList && (value as unknown[]).length === 0)
      ? `{${(value as number[]).join()}}`
      : column.mapToDriverValue(value);
  const values = isPlain
    ? given
    : given.map((value) =>
        value === null || value === undefined ? null : encode(value),
      );
  if (values.every((value) => value === values[0]))
    return { expression: `${placeholder}::${type}`, parameter: values[0] };

  return {
    expression: `"${placeholder}"::${type}`,
    // unnest would flatten an array of arrays, so those travel as text.
    list: `, unnest(${placeholder}::${isList ? "text" : type}[]) as "${placeholder}"`,
    parameter: arrayParameter(values),
  };
}

/** Without escapes, a JSON array is a PostgreSQL array but for its brackets, and far quicker to write. */
export function arrayParameter(values: unknown[]): unknown {
  const json = JSON.stringify(values);
  return json.includes("\\") ? values : `{${json.slice(1, -1)}}`;
}
