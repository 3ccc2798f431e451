import type { CampaignIndex } from "../memory";
import type { Transact } from "../services";
import { RunningTally } from "./running-tally";
import { changedHours, everySpan } from "./spans";
import { tallyHours } from "./tally-hours";
import type { Span, Tally } from "./tally-hours";

/** An upload is stamped when its transaction begins, so it can commit after a look that followed its stamp. */
const SLOW_COMMIT_MS = 60_000;
const SWEEP_AFTER_MS = 30 * 60_000;
const CALLS_PER_SPAN = 2_000;
const BYTES_PER_ROW = 150;

// An import can give any voter a VANID or a new precinct.
const IMPORTS_ENDED =
  "select count(*) from voter_import where campaign_id = $1 and started_at is not null and status <> 'running'";

/**
 * An assignment's counts, hour by hour. After the first look only the hours that new uploads touched
 * are counted again, so a live report costs little however many calls came before.
 */
export class CallLedger implements CampaignIndex {
  readonly #hours = new Map<number, Tally>();
  #lookedAt: number | null = null;
  #sweptAt = 0;
  #sweep: AsyncGenerator<Span, void> | null = null;
  #importsEnded = 0;
  readonly #sum = new RunningTally();
  /** Every hour, as of the last catch-up. */
  tally: Tally = this.#sum.snapshot();

  constructor(
    private readonly transact: Transact,
    private readonly assignmentId: string,
    private readonly now: () => Date,
  ) {}

  get bytes(): number {
    return [...this.#hours.values()].reduce(
      (bytes, { rows, answers }) =>
        bytes + (rows.length + answers.length) * BYTES_PER_ROW,
      0,
    );
  }

  async catchUp(): Promise<void> {
    const now = this.now().getTime();
    const [imports] = await this.transact(({ sql, campaignId }) =>
      sql<{ count: number }>(IMPORTS_ENDED, [campaignId]),
    );
    if (this.#lookedAt === null || imports!.count !== this.#importsEnded) {
      for (const hour of this.#hours.keys()) this.#forget(hour);
      for await (const span of this.#spans()) await this.#count(span);
      this.#sweptAt = now;
    } else {
      const since = new Date(Math.min(this.#lookedAt, now) - SLOW_COMMIT_MS);
      const changed = await this.transact((scope) =>
        changedHours(scope, this.assignmentId, since),
      );
      for (const hour of changed) await this.#count(hour);
      if (now - this.#sweptAt > SWEEP_AFTER_MS) await this.#sweepOn(now);
    }
    this.#lookedAt = now;
    this.#importsEnded = imports!.count;
    this.tally = this.#sum.snapshot();
  }

  /** Voters change precinct without any new capture, so old hours are counted again too, one span a look. */
  async #sweepOn(now: number): Promise<void> {
    const next = await (this.#sweep ??= this.#spans()).next();
    if (!next.done) return this.#count(next.value);
    this.#sweep = null;
    this.#sweptAt = now;
  }

  #spans(): AsyncGenerator<Span, void> {
    return everySpan(this.transact, this.assignmentId, CALLS_PER_SPAN);
  }

  async #count(span: Span): Promise<void> {
    const tallies = await this.transact((scope) =>
      tallyHours(scope, this.assignmentId, span),
    );
    // An hour whose only call was undone gives no tally to replace the old one.
    this.#forget(span.start.getTime());
    for (const [hour, tally] of tallies) {
      this.#forget(hour);
      this.#hours.set(hour, tally);
      this.#sum.add(tally, 1);
    }
  }

  #forget(hour: number): void {
    const tally = this.#hours.get(hour);
    if (tally) this.#sum.add(tally, -1);
    this.#hours.delete(hour);
  }
}
