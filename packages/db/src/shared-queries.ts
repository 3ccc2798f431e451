// One connection for several pieces of work at once. The prepared statements that they are waiting on travel in one round trip.
import type pg from "pg";
// @ts-expect-error -- pg exports it without types.
import pgUtils from "pg/lib/utils.js";

import { nameOf, queriesOn } from "./queries";
import type { Queries } from "./queries";

const { prepareValue } = pgUtils as {
  prepareValue: (value: unknown) => string | Buffer | null;
};

interface Column {
  name: string;
  parse: (text: string) => unknown;
}

interface Statement {
  name: string;
  values: ReturnType<typeof prepareValue>[];
  columns: Column[];
  rows: unknown[];
}

/** Statements that the connection has run before, in the form that pg takes a custom query. The first failure fails them all. */
class RoundTrip implements pg.Submittable {
  #answered = 0;

  constructor(
    private readonly statements: Statement[],
    readonly handleReadyForQuery: () => void,
    readonly handleError: (error: Error) => void,
  ) {}

  submit(connection: pg.Connection): void {
    connection.stream.cork();
    for (const { name, values } of this.statements) {
      connection.bind({ statement: name, values }, true);
      connection.execute(null, true);
    }
    connection.sync();
    connection.stream.uncork();
  }

  handleDataRow({ fields }: { fields: (string | null)[] }): void {
    const { columns, rows } = this.statements[this.#answered]!;
    const row: Record<string, unknown> = {};
    fields.forEach((text, at) => {
      const { name, parse } = columns[at]!;
      row[name] = text === null ? null : parse(text);
    });
    rows.push(row);
  }

  handleCommandComplete(): void {
    this.#answered++;
  }
}

class SharedConnection {
  #columns = new Map<string, Column[]>();
  #last: Promise<unknown> = Promise.resolve();
  #boarding?: { statements: Statement[]; done: Promise<void> };

  constructor(private readonly client: pg.PoolClient) {}

  query(config: pg.QueryConfig, values?: unknown[]): Promise<pg.QueryResult> {
    // What is asked later must not overtake it on a trip that is still boarding.
    this.#boarding = undefined;
    return this.#inTurn(() => this.client.query(config, values));
  }

  async prepared<Row>(text: string, values: unknown[]): Promise<Row[]> {
    const name = nameOf(text);
    const columns = this.#columns.get(name);
    if (!columns) return this.#prepare({ name, text, values });
    const rows: Row[] = [];
    const sent = values.map((value) => prepareValue(value));
    const { statements, done } = (this.#boarding ??= this.#board());
    statements.push({ name, values: sent, columns, rows });
    await done;
    return rows;
  }

  async #prepare<Row>(config: pg.QueryConfig): Promise<Row[]> {
    const { fields, rows } = await this.query(config);
    this.#columns.set(
      config.name!,
      fields.map(({ name, dataTypeID }) => ({
        name,
        parse: this.client.getTypeParser(dataTypeID) as Column["parse"],
      })),
    );
    return rows as Row[];
  }

  /** It leaves once all the work that could go on without the database has done so. */
  #board(): { statements: Statement[]; done: Promise<void> } {
    const statements: Statement[] = [];
    const done = this.#inTurn(async () => {
      await new Promise((resolve) => process.nextTick(resolve));
      this.#boarding = undefined;
      await new Promise<void>((resolve, reject) =>
        this.client.query(new RoundTrip(statements, () => resolve(), reject)),
      );
    });
    return { statements, done };
  }

  #inTurn<Result>(send: () => Promise<Result>): Promise<Result> {
    const sent = this.#last.then(send, send);
    this.#last = sent;
    return sent;
  }
}

const built = new WeakMap<pg.PoolClient, Queries>();

export function sharedQueriesOn(client: pg.PoolClient): Queries {
  if (!built.has(client)) {
    const shared = new SharedConnection(client);
    built.set(client, {
      ...queriesOn(shared as unknown as pg.PoolClient),
      prepared: (text, values) => shared.prepared(text, values),
    });
  }
  return built.get(client)!;
}
