import { LRUCache } from "lru-cache";

import { perServer, transactIn } from "../services";
import type { Services, Transact } from "../services";
import { changedHours, nextSpan } from "./spans-to-count";
import { tallyHours } from "./tally-hours";
import type { Span, Tally } from "./tally-hours";

/** An upload is stamped when its transaction begins, so it can commit after a look that followed its stamp. */
const SLOW_COMMIT_MS = 60_000;
/** Voters change precinct without any new capture, so everything is counted afresh this often. */
const RECOUNT_MS = 30 * 60_000;
const ASSIGNMENTS_KEPT = 50;

interface Ledger {
  hours: Map<number, Tally>;
  lookedAt: number | null;
  /** Readers take turns, so that an older count never overwrites a newer one. */
  turn: Promise<unknown>;
}

const ledgers = perServer(
  () =>
    new LRUCache<string, Ledger>({
      max: ASSIGNMENTS_KEPT,
      ttl: RECOUNT_MS,
      memoMethod: () => ({
        hours: new Map(),
        lookedAt: null,
        turn: Promise.resolve(),
      }),
    }),
);

/**
 * An assignment's counts, hour by hour. Only hours touched by new uploads are counted again, each in
 * its own short transaction, so a live report costs little however many calls came before.
 */
export async function readTallies(
  services: Services,
  campaignId: string,
  assignmentId: string,
): Promise<Tally[]> {
  const ledger = ledgers(services).memo(`${campaignId}/${assignmentId}`);
  const update = () =>
    catchUp(
      transactIn(services, campaignId),
      assignmentId,
      ledger,
      services.now().getTime(),
    );
  return (ledger.turn = ledger.turn.then(update, update));
}

async function catchUp(
  transact: Transact,
  assignmentId: string,
  ledger: Ledger,
  now: number,
): Promise<Tally[]> {
  const count = async (span: Span): Promise<void> => {
    const tallies = await transact((scope) =>
      tallyHours(scope, assignmentId, span),
    );
    // An hour whose only call was undone gives no tally to replace the old one.
    ledger.hours.delete(span.start.getTime());
    for (const [hour, tally] of tallies) ledger.hours.set(hour, tally);
  };
  if (ledger.lookedAt === null) {
    ledger.hours.clear();
    const spanFrom = (from: Date) =>
      transact((scope) => nextSpan(scope, assignmentId, from));
    for (
      let span = await spanFrom(new Date(0));
      span;
      span = await spanFrom(span.end)
    )
      await count(span);
  } else {
    const since = new Date(Math.min(ledger.lookedAt, now) - SLOW_COMMIT_MS);
    for (const hour of await transact((scope) =>
      changedHours(scope, assignmentId, since),
    ))
      await count(hour);
  }
  ledger.lookedAt = now;
  return [...ledger.hours.values()];
}
