import { Duplex } from "node:stream";
import type { Worker } from "node:worker_threads";

import { hasStopped } from "./start-engine";

const STARTUP = 0;
const [QUERY, SYNC, FLUSH, TERMINATE] = Buffer.from("QSHX");

/** What `pg` takes for a TCP socket, joined to the engine's thread instead. One is open at a time. */
export class EngineSocket extends Duplex {
  #unsent: Buffer[] = [];
  #hangUp = (): void => void this.destroy();

  constructor(private readonly engine: Worker) {
    super();
  }

  connect(): this {
    this.engine.removeAllListeners("message");
    this.engine.on("message", (reply: unknown) => {
      if (reply instanceof Uint8Array)
        this.push(Buffer.from(reply.buffer, reply.byteOffset, reply.length));
    });
    this.engine.once("exit", this.#hangUp);
    this.once("close", () => this.engine.off("exit", this.#hangUp));
    process.nextTick(() =>
      hasStopped(this.engine) ? this.destroy() : this.emit("connect"),
    );
    return this;
  }

  setNoDelay(): this {
    return this;
  }

  ref(): this {
    return this;
  }

  override _read(): void {
    // Replies are pushed as the engine sends them.
  }

  /** `pg` writes one protocol message at a time; the engine needs a whole exchange at once. */
  override _write(message: Buffer, _encoding: string, done: () => void): void {
    const type = message[0];
    if (type === TERMINATE) return done();
    this.#unsent.push(message);
    if (type === STARTUP || type === QUERY || type === SYNC || type === FLUSH) {
      // Copied, because a small Buffer shares its memory with others.
      const exchange = new Uint8Array(Buffer.concat(this.#unsent));
      this.#unsent = [];
      this.engine.postMessage(exchange, [exchange.buffer]);
    }
    done();
  }

  override _final(done: () => void): void {
    done();
    this.destroy();
  }
}
