import { Readable } from "node:stream";
import { ZipFile } from "yazl";

import { listTables } from "@field/db";
import type { TableFacts } from "@field/db";

import type { Transact } from "../services";

/** Bookkeeping, and whatever would let the reader of an export get in. */
const LEFT_OUT_TABLES =
  /^(counter|voter_change|queue_tail|member_total|invite|.*_connection)$/;

type Row = Record<string, unknown>;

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
  for (
    let lines = await readPage(transact, table);
    lines.length;
    lines = await readPage(transact, table, JSON.parse(lines.at(-1)!) as Row)
  )
    yield `${lines.join("\n")}\n`;
}

async function readPage(
  transact: Transact,
  { name, primaryKey, pageSize }: TableFacts,
  after?: Row,
): Promise<string[]> {
  const key = primaryKey.map((column) => `"${column}"`).join();
  const past = after
    ? `and (${key}) > (${primaryKey.map((_, at) => `$${at + 2}`).join()})`
    : "";
  const rows = await transact(({ sql, campaignId }) =>
    sql<{ line: string }>(
      `select to_json(whole)::text as line from "${name}" as whole where campaign_id = $1 ${past} order by ${key} limit ${pageSize}`,
      [campaignId, ...(after ? primaryKey.map((column) => after[column]) : [])],
    ),
  );
  return rows.map(({ line }) => line);
}
