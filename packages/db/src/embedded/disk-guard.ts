import { AsyncLocalStorage } from "node:async_hooks";
import pg from "pg";

import { FLOOR_MB, freeMb, RESERVE_MB } from "./disk-space";

const DISK_CHECK_MS = 20;

type OnConnected = Parameters<pg.Pool["connect"]>[0];

/** It is withdrawn when its work ends, since any timer or job that the work starts inherits it. */
const reservePermit = new AsyncLocalStorage<{ isValid: boolean }>();

/** Lends the engine's one connection read-only while the disk is nearly full. */
export class DiskGuardedPool extends pg.Pool {
  #isReadOnly = false;
  #lastCheck = { at: -Infinity, freeMb: 0 };

  constructor(
    config: pg.PoolConfig,
    private readonly folder: string,
  ) {
    super(config);
  }

  get freeMb(): number {
    const at = performance.now();
    if (at - this.#lastCheck.at >= DISK_CHECK_MS)
      this.#lastCheck = { at, freeMb: freeMb(this.folder) };
    return this.#lastCheck.freeMb;
  }

  override connect(): Promise<pg.PoolClient>;
  override connect(onConnected: OnConnected): void;
  override connect(onConnected?: OnConnected): Promise<pg.PoolClient> | void {
    if (!onConnected) return this.#lend();
    // The form that the pool's own `query` uses.
    this.#lend().then(
      (client) =>
        onConnected(undefined, client, (error?: Error) =>
          client.release(error),
        ),
      (error: Error) => onConnected(error, undefined, () => undefined),
    );
  }

  async #lend(): Promise<pg.PoolClient> {
    const keepFreeMb = reservePermit.getStore()?.isValid
      ? FLOOR_MB
      : RESERVE_MB;
    const client = await super.connect();
    try {
      const isReadOnly = this.freeMb < keepFreeMb;
      if (isReadOnly !== this.#isReadOnly)
        await client.query(`set default_transaction_read_only = ${isReadOnly}`);
      this.#isReadOnly = isReadOnly;
      return client;
    } catch (error) {
      client.release(true);
      throw error;
    }
  }
}

/** Unlimited where the disk is not ours to watch. */
export function freeMbUnder(pool: pg.Pool): number {
  return pool instanceof DiskGuardedPool ? pool.freeMb : Infinity;
}

export function isDiskNearlyFull(pool: pg.Pool): boolean {
  return freeMbUnder(pool) < RESERVE_MB;
}

/** Lets `work` write while the disk is nearly full. For what people need to get in, take their data out and make room. */
export function usingDiskReserve<Result>(
  pool: pg.Pool,
  work: () => Promise<Result>,
): Promise<Result> {
  // Once entered, an AsyncLocalStorage slows every promise in the process.
  if (!isDiskNearlyFull(pool)) return work();
  const permit = { isValid: true };
  return reservePermit.run(permit, work).finally(() => {
    permit.isValid = false;
  });
}
