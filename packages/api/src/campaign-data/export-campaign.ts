import { Zip, ZipDeflate } from "fflate";

import { listTables } from "@field/db";
import type { TableFacts } from "@field/db";

import type { Transact } from "../services";

/** Bookkeeping, and whatever would let the reader of an export get in. */
const LEFT_OUT_TABLES =
  /^(counter|voter_change|queue_tail|member_total|invite|.*_connection)$/;

type Row = Record<string, unknown>;

/** A zip with one JSON Lines file for each of the campaign's tables, read a page at a time. */
export async function* exportCampaign(
  transact: Transact,
): AsyncGenerator<Uint8Array> {
  const ready: Uint8Array[] = [];
  const zip = new Zip((_error, chunk) => ready.push(chunk));
  for (const table of await transact(listTables)) {
    if (!table.perCampaign || LEFT_OUT_TABLES.test(table.name)) continue;
    const file = new ZipDeflate(`${table.name}.jsonl`, { level: 1 });
    zip.add(file);
    for (
      let lines = await readPage(transact, table);
      lines.length;
      lines = await readPage(transact, table, JSON.parse(lines.at(-1)!) as Row)
    ) {
      file.push(Buffer.from(`${lines.join("\n")}\n`));
      yield* ready.splice(0);
    }
    file.push(new Uint8Array(), true);
  }
  zip.end();
  yield* ready;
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
