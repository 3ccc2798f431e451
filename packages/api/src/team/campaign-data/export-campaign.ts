import { Readable } from "node:stream";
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

/** A zip with one JSON Lines file for each of the campaign's tables, read a page at a time. Past 4 GB it is a ZIP64. */
export async function* exportCampaign(
  transact: Transact,
): AsyncGenerator<Uint8Array> {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  for (const table of await transact(listTables))
    if (table.perCampaign && !LEFT_OUT_TABLES.test(table.name))
      zip.addReadStream(
        Readable.from(readTable(transact, table), { objectMode: false }).on(
          "error",
          (error) => output.destroy(error),
        ),
        `${table.name}.jsonl`,
        { compressionLevel: 1 },
      );
  zip.end();
  yield* output;
}

async function* readTable(
  transact: Transact,
  table: TableFacts,
): AsyncGenerator<string> {
  const sql: Queries["sql"] = (text, params) =>
    transact((scope) => scope.sql(text, params));
  for (let last: TextOrKey | undefined; ;) {
    const rows = await readPage(transact, table, last);
    const texts = withLargeRows(sql, table, asJson(table), rows);
    for await (const lines of inPagesByBytes(texts))
      yield `${lines.join("\n")}\n`;
    if (rows.length < ROWS_PER_PAGE) return;
    last = rows.at(-1);
  }
}

function readPage(
  transact: Transact,
  table: TableFacts,
  after?: TextOrKey,
): Promise<TextOrKey[]> {
  const key = table.primaryKey.map((column) => `"${column}"`);
  // Compared without the campaign's id, or each page would scan the index from the campaign's first row.
  const start = after?.key?.slice(1) ?? [];
  const past = after
    ? `and (${key.slice(1).join()}) > (${start.map((_, at) => `$${at + 2}`).join()})`
    : "";
  return transact(({ sql, campaignId }) =>
    sql<TextOrKey>(
      `select case when not ${mayBeLarge(table)} then ${asJson(table)} end as text, ${keyAsText(table)} as key
       from (select * from "${table.name}" where campaign_id = $1 ${past} order by ${key.join()} limit ${ROWS_PER_PAGE}) as whole
       order by ${key.map((column) => `whole.${column}`).join()}`,
      [campaignId, ...start],
    ),
  );
}
