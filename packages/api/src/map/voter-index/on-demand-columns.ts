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
import { readBallots } from "../../voters";
import { ValueColumn } from "./columns/value-column";
import type { Cell, ReadCells } from "./read-cells";
import { ASKED_FOR, fromSql, keptCells, VOTERS_PER_READ } from "./read-cells";
import { changesSince } from "./read-changes";
import { readHead } from "./read-head";
import type { VoterIndex } from "./voter-index";

const READS_AT_ONCE = 3;
const BYTES_PER_VALUE = 100;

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

  holds(version: number): boolean {
    return this.#version !== null && this.#version >= version;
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

/** The column, holding every change that the index does. */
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
  return async ({ services, campaignId, version }, part) => {
    const column = kind.held(services, campaignId, part);
    return column?.holds(version)
      ? column
      : kind.open(services, campaignId, part);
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
  columnKind(name, (slot) => keptCells(Number(slot), parse));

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
