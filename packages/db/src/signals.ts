import { EventEmitter } from "node:events";
import pg from "pg";

/** Short texts that every server process hears, the sender too. None is stored. */
export interface Signals {
  /** At most 7,900 bytes. */
  send: (text: string) => void;
  /** After `lost`, texts may have been missed, and none comes until `listen` is called again. */
  events: EventEmitter<{ text: [string]; lost: [] }>;
  listen: () => Promise<void>;
  close: () => Promise<void>;
}

const CHANNEL = "campaign_field";
const CHECK_MS = 5_000;
const RESEND_MS = 500;

/** The embedded database has one process, so its signals never leave it. */
export function localSignals(): Signals {
  const events: Signals["events"] = new EventEmitter();
  return {
    events,
    send: (text) => void events.emit("text", text),
    listen: () => Promise.resolve(),
    close: () => Promise.resolve(),
  };
}

/** NOTIFY runs outside the transactions that cause it, since it would put their commits in single file. */
export class PostgresSignals implements Signals {
  events: Signals["events"] = new EventEmitter();
  #unsent: string[] = [];
  #sending?: Promise<void>;
  #listener?: { client: pg.Client; ready: Promise<unknown> };

  constructor(private readonly pool: pg.Pool) {}

  send(text: string): void {
    this.#unsent.push(text);
    this.#sendNext();
  }

  #sendNext(): void {
    if (this.#sending || !this.#unsent.length || this.pool.ending) return;
    const batch = this.#unsent.splice(0);
    this.#sending = this.pool
      // With no FROM, Citus runs it on the coordinator. Numbered, because PostgreSQL drops a repeated text.
      .query("select pg_notify($1, unnest($2::text[]))", [
        CHANNEL,
        batch.map((text, place) => `${place} ${text}`),
      ])
      .then(
        () => {
          this.#sending = undefined;
          this.#sendNext();
        },
        () => {
          this.#sending = undefined;
          this.#unsent = [...batch, ...this.#unsent];
          setTimeout(() => this.#sendNext(), RESEND_MS).unref();
        },
      );
  }

  async listen(): Promise<void> {
    await (this.#listener ??= this.#connect()).ready;
  }

  #connect(): { client: pg.Client; ready: Promise<unknown> } {
    const client = new pg.Client({
      ...this.pool.options,
      query_timeout: CHECK_MS,
    });
    const listen = () => client.query(`listen ${CHANNEL}`);
    // A connection that only listens would never notice a dead network.
    const check = setInterval(() => void listen().catch(lose), CHECK_MS);
    const lose = (): void => {
      clearInterval(check);
      if (this.#listener?.client !== client) return;
      this.#listener = undefined;
      void client.end();
      this.events.emit("lost");
    };
    client
      .on("error", lose)
      .on("end", lose)
      .on("notification", ({ payload = "" }) =>
        this.events.emit("text", payload.slice(payload.indexOf(" ") + 1)),
      );
    const ready = client.connect().then(listen);
    ready.catch(lose);
    return { client, ready };
  }

  async close(): Promise<void> {
    while (this.#sending) await this.#sending;
    await this.#listener?.client.end();
  }
}
