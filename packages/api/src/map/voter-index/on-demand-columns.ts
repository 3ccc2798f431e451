import { chunk, range } from "es-toolkit";
import { pMapIterable } from "p-map";

import type { CampaignScope } from "@field/db";
import { giveWay } from "@field/db";
import { isDay } from "@field/rules/voters/kept-values";
import type { KeptField } from "@field/validators/voters/kept-fields";

import { refuse } from "../../platform/errors";
import type { CampaignIndex } from "../../platform/memory/in-memory";
import { inMemory } from "../../platform/memory/in-memory";
import type { Services } from "../../platform/services";
import { transactIn } from "../../platform/services";
import { keptCellSql, readBallots } from "../../voters";
import { ValueColumn } from "./columns/value-column";
import { changesSince } from "./read-changes";
import { readHead } from "./read-head";
import type { VoterIndex } from "./voter-index";

const VOTERS_PER_READ = 10_240;
const READS_AT_ONCE = 3;
const BYTES_PER_VALUE = 100;

export type Cell = string | number;

/** A value for each of these ascending ordinals. */
type ReadCells = (
  scope: CampaignScope,
  ordinals: number[],
) => Promise<(Cell | null)[]>;

/** A column beside the voter index. It takes no memory until a filter or chip uses it, and is dropped when idle. */
export class OnDemandColumn extends ValueColumn<Cell> implements CampaignIndex {
  /** One past the highest ordinal that it has read. */
  size = 0;
  #version: number | null = null;

  constructor(
    private readonly services: Services,
    private readonly campaignId: string,
    private readonly readCells: ReadCells,
  ) {
    super();
  }

  get bytes(): number {
    return (
      this.codes.byteLength + this.size + this.values.length * BYTES_PER_VALUE
    );
  }

  async catchUp(): Promise<void> {
    const { database } = this.services;
    const read = <Result>(work: (scope: CampaignScope) => Promise<Result>) =>
      transactIn(this.services, this.campaignId)(work, {
        readOnly: true,
        keyed: true,
      });
    const { version, changed } = await read((scope) =>
      changesSince(scope, this.#version),
    );
    const stale = changed ?? range((await read(readHead)).ordinals);
    this.size = Math.max(this.size, (stale.at(-1) ?? -1) + 1);
    if (this.size > this.codes.length)
      this.grow(Math.ceil(this.size / 32) * 32);

    const pages = pMapIterable(
      chunk(stale, VOTERS_PER_READ),
      async (ordinals, turn) => {
        if (turn > 0) await giveWay(database);
        return {
          ordinals,
          cells: await read((scope) => this.readCells(scope, ordinals)),
        };
      },
      { concurrency: database.engine === "embedded" ? 1 : READS_AT_ONCE },
    );
    for await (const { ordinals, cells } of pages)
      this.setEach(ordinals, cells);
    this.#version = version;
  }
}

export type OpenColumn = (
  index: VoterIndex,
  part?: string,
) => Promise<OnDemandColumn>;

function columnKind(
  name: string,
  readerOf: (part: string) => ReadCells,
): OpenColumn {
  const kind = inMemory(
    name,
    (services, campaignId, part) =>
      new OnDemandColumn(services, campaignId, readerOf(part)),
  );
  return ({ services, campaignId }, part) =>
    kind.open(services, campaignId, part);
}

const ASKED_FOR =
  "campaign_id = $1 and ordinal between $2 and $3 and ($4::int[] is null or ordinal = any ($4))";

/** `rows` selects `ordinal` and `cell`. Two JSON lists are parsed several times faster than rows. */
function fromSql(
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

export const openLanguages: OpenColumn = columnKind("languages", () =>
  fromSql(
    `select ordinal, language as cell from voter where ${ASKED_FOR} and active and language is not null`,
  ),
);

/** Each voter's tags, as a JSON list. */
export const openTags: OpenColumn = columnKind("tags", () =>
  fromSql(
    `select ordinal, json_agg(tag order by tag)::text as cell from voter_tag where ${ASKED_FOR} group by ordinal`,
  ),
);

const keptColumns = (name: string, parse?: (text: string) => Cell | null) =>
  columnKind(name, (slot) =>
    fromSql(
      `select ordinal, ${keptCellSql(Number(slot))} as cell from kept_row where ${ASKED_FOR}`,
      parse,
    ),
  );

/** A cell that is not of its column's kind counts as unknown. */
const KEPT_COLUMNS: Record<KeptField["kind"], OpenColumn> = {
  choice: keptColumns("kept choices"),
  text: keptColumns("kept text"),
  number: keptColumns("kept numbers", (text) =>
    Number.isFinite(Number(text)) ? Number(text) : null,
  ),
  date: keptColumns("kept dates", (text) => (isDay(text) ? text : null)),
};

export function findField(
  { fields }: VoterIndex,
  key?: string,
): VoterIndex["fields"][number] {
  const field = fields.find((each) => each.key === key);
  if (!field)
    throw refuse("BAD_REQUEST", `The campaign has no kept column "${key}".`);
  return field;
}

export const openField: OpenColumn = (index, key) => {
  const { kind, slot } = findField(index, key);
  return KEPT_COLUMNS[kind](index, String(slot));
};

const ballotColumns = columnKind(
  "ballots",
  (electionId) => async (scope, ordinals) => {
    const statusOf = await readBallots(scope, electionId, ordinals);
    return ordinals
      .map(statusOf)
      .map((status) => (status === "none" ? null : status));
  },
);

/** A voter with no ballot has no value. */
export const openBallots: OpenColumn = (index, electionId) => {
  if (!index.elections.some(({ id }) => id === electionId))
    throw refuse("NOT_FOUND", "A filter names an election that was not found.");
  return ballotColumns(index, electionId);
};
