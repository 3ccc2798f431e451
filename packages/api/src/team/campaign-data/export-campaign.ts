import { Readable } from "node:stream";
import { isEqual } from "es-toolkit";
import { pMapIterable } from "p-map";
import { ZipFile } from "yazl";

import {
  inPagesByBytes,
  keyAsText,
  listTables,
  mayBeLarge,
  ROWS_PER_PAGE,
  withLargeRows,
} from "@field/db";
import type { Queries, TableFacts, TextOrKey } from "@field/db";

import type { Transact } from "../../platform/services";

/** Bookkeeping, and whatever would let the reader of an export get in. */
const LEFT_OUT_TABLES =
  /^(counter|voter_change|voter_snapshot.*|queue_tail|member_total|invite|.*_connection)$/;

/** Kept cells are stored joined, and leave as a list in the order of their fields' slots. */
const asJson = ({ name }: TableFacts): string =>
  name === "kept_row"
    ? "(to_jsonb(whole) || jsonb_build_object('cells', string_to_array(cells, chr(127))))::text"
    : "to_json(whole)::text";

/** A zip with one JSON Lines file for each of the campaign's tables, read in pages. Past 4 GB it is a ZIP64. */
export async function* exportCampaign(
  transact: Transact,
  pagesAtOnce = 1,
): AsyncGenerator<Uint8Array> {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  for (const table of await transact(listTables))
    if (table.perCampaign && !LEFT_OUT_TABLES.test(table.name))
      zip.addReadStream(
        Readable.from(readTable(transact, table, pagesAtOnce), {
          objectMode: false,
        }).on("error", (error) => output.destroy(error)),
        `${table.name}.jsonl`,
        { compressionLevel: 1 },
      );
  zip.end();
  yield* output;
}

/** Keys here leave out the campaign's id, or each page would scan the index from the campaign's first row. */
interface KeyRange {
  after?: string[];
  through?: string[];
}

const keyOf = ({ primaryKey }: TableFacts): string[] =>
  primaryKey.map((column) => `"${column}"`);

function keyIs(
  table: TableFacts,
  operator: ">" | "<=",
  bound: string[] | undefined,
  firstParam: number,
): string {
  if (!bound) return "true";
  return `(${keyOf(table).slice(1).join()}) ${operator} (${bound.map((_, at) => `$${firstParam + at}`).join()})`;
}

async function* readTable(
  transact: Transact,
  table: TableFacts,
  pagesAtOnce: number,
): AsyncGenerator<string> {
  const sql: Queries["sql"] = (text, params) =>
    transact((scope) => scope.sql(text, params));
  for await (const rows of pMapIterable(
    pageRanges(transact, table),
    (range) => readRange(transact, table, range),
    { concurrency: pagesAtOnce },
  )) {
    const texts = withLargeRows(sql, table, asJson(table), rows);
    for await (const lines of inPagesByBytes(texts))
      yield `${lines.join("\n")}\n`;
  }
}

/** From the index alone, so that the pages can be read side by side. */
async function* pageRanges(
  transact: Transact,
  table: TableFacts,
): AsyncGenerator<KeyRange> {
  const key = keyOf(table).join();
  let after: string[] | undefined;
  do {
    const [last] = await transact(({ sql, campaignId }) =>
      sql<{ key: string[] }>(
        `select ${keyAsText(table)} as key from (
           select ${key} from "${table.name}" where campaign_id = $1 and ${keyIs(table, ">", after, 2)}
           order by ${key} offset ${ROWS_PER_PAGE - 1} limit 1) as last`,
        [campaignId, ...(after ?? [])],
      ),
    );
    const through = last?.key.slice(1);
    yield { after, through };
    after = through;
  } while (after);
}

async function readRange(
  transact: Transact,
  table: TableFacts,
  { after, through }: KeyRange,
): Promise<TextOrKey[]> {
  const key = keyOf(table);
  const rows = await transact(({ sql, campaignId }) =>
    sql<TextOrKey>(
      `select case when not ${mayBeLarge(table)} then ${asJson(table)} end as text, to_json(${keyAsText(table)}) as key
       from (select * from "${table.name}" where campaign_id = $1 and ${keyIs(table, ">", after, 2)}
             order by ${key.join()} limit ${ROWS_PER_PAGE}) as whole
       where ${keyIs(table, "<=", through, 2 + (after?.length ?? 0))}
       order by ${key.map((column) => `whole.${column}`).join()}`,
      [campaignId, ...(after ?? []), ...(through ?? [])],
    ),
  );
  const reached = rows[ROWS_PER_PAGE - 1]?.key?.slice(1);
  if (!reached || isEqual(reached, through)) return rows;
  // Rows were added since the range was measured.
  return rows.concat(
    await readRange(transact, table, { after: reached, through }),
  );
}
