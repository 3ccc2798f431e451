import { changesSince } from "../../map";
import { inSlices } from "../../platform/in-slices";
import type { CampaignIndex } from "../../platform/memory/in-memory";
import type { Transact } from "../../platform/services";
import { callsInSpan, callsToVoters } from "./read-calls";
import type { ReportedCall } from "./read-calls";
import { RunningTally } from "./running-tally";
import type { CountedCall, Tally } from "./running-tally";
import { everySpan } from "./spans";

const CALLS_PER_SPAN = 2_000;
const BYTES_PER_VOTER_CALLED = 450;

/** An assignment's counts. Only the calls to voters in the change log are read again, so a live report costs little however many came before. */
export class CallLedger implements CampaignIndex {
  /** By voter's ordinal. */
  readonly #counted = new Map<number, CountedCall[]>();
  #sum = new RunningTally();
  #version: number | null = null;
  /** Every call, as of the last catch-up. */
  tally: Tally = this.#sum.snapshot();

  constructor(
    private readonly transact: Transact,
    private readonly assignmentId: string,
  ) {}

  get bytes(): number {
    return this.#counted.size * BYTES_PER_VOTER_CALLED;
  }

  async catchUp(): Promise<void> {
    const { version, changed } = await this.transact((scope) =>
      changesSince(scope, this.#version),
    );
    if (changed?.length === 0) return;
    // After a large import, there are fewer calls to read than voters to look up.
    const most = Math.max(CALLS_PER_SPAN, this.#counted.size);
    if (changed && changed.length <= most) await this.#follow(changed);
    else await this.#load();
    this.#version = version;
    this.tally = this.#sum.snapshot();
  }

  async #load(): Promise<void> {
    const { transact, assignmentId } = this;
    this.#version = null;
    this.#counted.clear();
    this.#sum = new RunningTally();
    for await (const span of everySpan(transact, assignmentId, CALLS_PER_SPAN))
      this.#count(
        await transact((scope) => callsInSpan(scope, assignmentId, span)),
      );
  }

  async #follow(changed: number[]): Promise<void> {
    await inSlices(this.transact, changed, async (scope, ordinals) => {
      const calls = await callsToVoters(scope, this.assignmentId, ordinals);
      for (const ordinal of ordinals) {
        for (const call of this.#counted.get(ordinal) ?? [])
          this.#sum.remove(call);
        this.#counted.delete(ordinal);
      }
      this.#count(calls);
    });
  }

  #count(calls: ReportedCall[]): void {
    for (const call of calls) {
      const earlier = this.#counted.get(call.ordinal) ?? [];
      // Unlike `push`, this leaves no spare room in each of many short lists.
      this.#counted.set(call.ordinal, earlier.concat(this.#sum.add(call)));
    }
  }
}
