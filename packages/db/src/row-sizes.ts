// One row may hold megabytes, so whatever goes through a whole table does so by bytes as well as by rows.
import type { TableFacts } from "./list-tables";
import type { Queries } from "./queries";

export const ROWS_PER_PAGE = 2_000;
export const BYTES_PER_PAGE = 2 ** 21;

const LARGE_ROW_BYTES = 4_096;
/** Enough for any row's header and fixed-width columns. */
const FIXED_BYTES = 150;
/** More than PostgreSQL's own compression can reach. */
const MOST_COMPRESSION = 100;

/** SQL for about how much room a row takes. It reads no large value. */
export function storedBytes({ unsizedColumns }: TableFacts): string {
  const sizes = unsizedColumns.map(
    (name) => `coalesce(pg_column_size("${name}"), 0)`,
  );
  return [FIXED_BYTES, ...sizes].join(" + ");
}

/** SQL that is true for a row that may be too large to read with thousands of others. It reads no large value. */
export function mayBeLarge(table: TableFacts): string {
  const unpacked = table.unsizedColumns.map(
    (name) =>
      `case when pg_column_compression("${name}") is null then 0 else pg_column_size("${name}")::bigint * ${MOST_COMPRESSION} end`,
  );
  return `(${[storedBytes(table), ...unpacked].join(" + ")} > ${LARGE_ROW_BYTES})`;
}

/** SQL for a row's primary key, as a list of text. */
export function keyAsText({ primaryKey }: TableFacts): string {
  return `array[${primaryKey.map((name) => `"${name}"::text`).join()}]::text[]`;
}

/** A row's text, or for a large one only the key by which to fetch it. */
export interface TextOrKey {
  text: string | null;
  key: string[] | null;
}

/** The rows' text, with each large one fetched alone. `asText` is SQL on the row `whole`. */
export async function* withLargeRows(
  sql: Queries["sql"],
  { name, primaryKey }: TableFacts,
  asText: string,
  rows: TextOrKey[],
): AsyncGenerator<string> {
  const hasKey = primaryKey.map((column, at) => `"${column}" = $${at + 1}`);
  for (const { text, key } of rows)
    if (text !== null) yield text;
    else
      for (const large of await sql<{ text: string }>(
        `select ${asText} as text from "${name}" as whole where ${hasKey.join(" and ")}`,
        key!,
      ))
        yield large.text;
}

/** Groups rows so that no page is much larger than `BYTES_PER_PAGE`, or than its one largest row. */
export async function* inPagesByBytes(
  rows: AsyncIterable<string> | Iterable<string>,
): AsyncGenerator<string[]> {
  let page: string[] = [];
  let bytes = 0;
  for await (const row of rows) {
    page.push(row);
    bytes += row.length;
    if (bytes < BYTES_PER_PAGE) continue;
    yield page;
    [page, bytes] = [[], 0];
  }
  if (page.length) yield page;
}
