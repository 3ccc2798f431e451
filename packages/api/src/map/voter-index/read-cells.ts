import type { CampaignScope } from "@field/db";

import { keptCellSql } from "../../voters";

export const VOTERS_PER_READ = 10_240;

export type Cell = string | number;

/** A value for each of these ascending ordinals. */
export type ReadCells = (
  scope: CampaignScope,
  ordinals: number[],
) => Promise<(Cell | null)[]>;

export const ASKED_FOR =
  "campaign_id = $1 and ordinal between $2 and $3 and ($4::int[] is null or ordinal = any ($4))";

/** `rows` selects `ordinal` and `cell`. Two JSON lists are parsed several times faster than rows. */
export function fromSql(
  rows: string,
  parse: (text: string) => Cell | null = (text) => text,
): ReadCells {
  return async (scope, ordinals) => {
    const [first, last] = [ordinals[0]!, ordinals.at(-1)!];
    const unbroken = last - first + 1 === ordinals.length;
    const [found] = await scope.sql<{
      owners: number[] | null;
      cells: (string | null)[];
    }>(
      `select json_agg(ordinal) as owners, json_agg(cell) as cells from (${rows} order by ordinal) found`,
      [scope.campaignId, first, last, unbroken ? null : ordinals],
    );
    const { owners, cells } = found!;
    let next = 0;
    return ordinals.map((ordinal) => {
      const text = owners?.[next] === ordinal && cells[next++];
      return text ? parse(text) : null;
    });
  };
}

export function keptCells(
  slot: number,
  parse?: (text: string) => Cell | null,
): ReadCells {
  return fromSql(
    `select ordinal, ${keptCellSql(slot)} as cell from kept_row where ${ASKED_FOR}`,
    parse,
  );
}
