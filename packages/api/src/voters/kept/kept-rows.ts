import { insertRows } from "@field/db";
import type { CampaignScope } from "@field/db";
import { keptRow } from "@field/db/schema/voters/kept";

import type { KeptFieldRow } from "./kept-fields";

export const CELL_SEPARATOR = "\x7f";

/** SQL for one field's value in a `kept_row`, which is '' where the voter has none. */
export const keptCellSql = (slot: number | string): string =>
  `split_part(cells, chr(127), ${slot})`;

/** A field's value is at its slot less one. */
export const splitCells = (cells = ""): string[] => cells.split(CELL_SEPARATOR);

export const joinCells = (values: string[]): string =>
  values.join(CELL_SEPARATOR);

export async function readKeptRows(
  { sql, campaignId }: CampaignScope,
  ordinals: readonly number[],
): Promise<Map<number, string>> {
  if (ordinals.length === 0) return new Map();
  const rows = await sql<{ ordinal: number; cells: string }>(
    "select ordinal, cells from kept_row where campaign_id = $1 and ordinal = any ($2)",
    [campaignId, ordinals],
  );
  return new Map(rows.map(({ ordinal, cells }) => [ordinal, cells]));
}

export function writeKeptRows(
  scope: CampaignScope,
  rows: [ordinal: number, values: string[]][],
  { areNew = false } = {},
): Promise<void> {
  return insertRows(
    scope,
    keptRow,
    rows.map(([ordinal, values]) => ({
      campaignId: scope.campaignId,
      ordinal,
      cells: joinCells(values),
    })),
    areNew ? "fail" : { key: ["campaignId", "ordinal"], replace: true },
  );
}

/** Each voter's values of these fields, by key. Blanks are left out. */
export async function readKeptValues(
  scope: CampaignScope,
  ordinals: readonly number[],
  fields: Pick<KeptFieldRow, "key" | "slot">[],
): Promise<Map<number, Record<string, string>>> {
  const rows = await readKeptRows(scope, fields.length > 0 ? ordinals : []);
  return new Map(
    [...rows].map(([ordinal, cells]) => {
      const values = splitCells(cells);
      const stated = fields.filter(({ slot }) => values[slot - 1]);
      return [
        ordinal,
        Object.fromEntries(
          stated.map(({ key, slot }) => [key, values[slot - 1]!]),
        ),
      ];
    }),
  );
}
